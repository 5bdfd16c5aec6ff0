import { arc, type PieArcDatum, pie } from "d3-shape";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-today";
import type { CategoryKey } from "@/lib/categorization/system-categories";
import { addMonthsToMonth, getMonth } from "@/lib/dates/iso-month";
import {
  findSystemCategory,
  IllustrationCanvas,
  IllustrationText,
  PaymentCard,
} from "./illustration-parts";

type Slice = { key: CategoryKey; share: number };

const RING_RADIUS = 98;
const SLICES: Slice[] = [
  { key: "housing", share: 40 },
  { key: "groceries", share: 17 },
  { key: "shopping", share: 14 },
  { key: "eating_out", share: 11 },
  { key: "transport", share: 7 },
  { key: "travel", share: 11 },
];
const ARCS = pie<Slice>()
  .value(({ share }) => share)
  .sort(null)
  .padAngle(0.04)(SLICES);
const createArcPath = arc<PieArcDatum<Slice>>()
  .innerRadius(RING_RADIUS - 21)
  .outerRadius(RING_RADIUS)
  .cornerRadius(6);

function Ring(): ReactNode {
  const size = RING_RADIUS * 2;
  return (
    <Svg width={size} height={size} viewBox={`${-RING_RADIUS} ${-RING_RADIUS} ${size} ${size}`}>
      {ARCS.map((slice) => (
        <Path
          key={slice.data.key}
          d={createArcPath(slice) ?? ""}
          fill={findSystemCategory(slice.data.key)?.color}
        />
      ))}
    </Svg>
  );
}

export function SpendingIllustration(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const previousMonth = addMonthsToMonth(getMonth(useToday()), -1);
  const totalText = formatMoney(284_760);
  return (
    <IllustrationCanvas>
      <View className="h-[244px] w-[262px] items-center rounded-sheet border border-border bg-card pt-4">
        <View>
          <Ring />
          <View className="absolute inset-0 items-center justify-center">
            <IllustrationText variant="caption" tone="mutedForeground">
              {formatMonth(previousMonth, "name")}
            </IllustrationText>
            <IllustrationText variant={totalText.length > 10 ? "section" : "title"}>
              {totalText}
            </IllustrationText>
            <IllustrationText variant="caption" tone="mutedForeground">
              {t("common.transactionCount", { count: 64 })}
            </IllustrationText>
          </View>
        </View>
      </View>
      <PaymentCard
        className="top-[218px] left-0 w-[298px]"
        rotationDegrees={-2.5}
        categoryKey="groceries"
        title={t("onboarding.illustration.grocer")}
        subtitle={t("onboarding.illustration.groceries")}
        amountMinor={-4218}
      />
      <PaymentCard
        className="top-[279px] right-0 w-[298px]"
        rotationDegrees={2}
        categoryKey="entertainment"
        title={t("onboarding.illustration.streaming")}
        subtitle={t("onboarding.illustration.monthly")}
        amountMinor={-1299}
      />
    </IllustrationCanvas>
  );
}
