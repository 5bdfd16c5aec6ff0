import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "@/hooks/use-formatters";
import { sumBy } from "@/lib/collections";
import { applyOpacity } from "@/lib/theme/tokens";
import {
  findSystemCategory,
  IllustrationCanvas,
  IllustrationText,
  PaymentCard,
} from "./illustration-parts";

const DAY_TINT_OPACITY = 0.45;
const DAYS = Array.from({ length: 14 }, (_, index) => index + 1);

const SUBSCRIPTIONS = [
  {
    name: "streaming",
    categoryKey: "entertainment",
    day: 3,
    amountMinor: -1299,
    className: "top-[158px] right-0",
    rotationDegrees: 2,
  },
  {
    name: "gym",
    categoryKey: "health",
    day: 8,
    amountMinor: -3799,
    className: "top-[219px] left-0",
    rotationDegrees: -2,
  },
  {
    name: "storage",
    categoryKey: "software",
    day: 13,
    amountMinor: -299,
    className: "top-[279px] right-3",
    rotationDegrees: 1.5,
  },
] as const;

function CalendarDay({ day }: { day: number }): ReactNode {
  const subscription = SUBSCRIPTIONS.find((candidate) => candidate.day === day);
  const color = subscription && findSystemCategory(subscription.categoryKey)?.color;
  return (
    <View
      className={cx("h-7 w-7 items-center justify-center rounded-lg", !subscription && "bg-muted")}
      style={color !== undefined && { backgroundColor: applyOpacity(color, DAY_TINT_OPACITY) }}
    >
      <IllustrationText variant="micro" tone={subscription ? "foreground" : "mutedForeground"}>
        {day}
      </IllustrationText>
    </View>
  );
}

export function RecurringIllustration(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <IllustrationCanvas>
      <View className="h-[190px] w-[270px] rounded-sheet border border-border bg-card px-[18px] pt-4">
        <IllustrationText variant="caption" tone="mutedForeground">
          {t("onboarding.illustration.subscriptions")}
        </IllustrationText>
        <View className="flex-row items-baseline gap-1.5">
          <IllustrationText variant="title">
            {formatMoney(-sumBy(SUBSCRIPTIONS, ({ amountMinor }) => amountMinor))}
          </IllustrationText>
          <IllustrationText variant="caption" tone="mutedForeground">
            {t("onboarding.illustration.perMonth")}
          </IllustrationText>
        </View>
        <View className="flex-row flex-wrap justify-between gap-[5px] pt-3">
          {DAYS.map((day) => (
            <CalendarDay key={day} day={day} />
          ))}
        </View>
      </View>
      {SUBSCRIPTIONS.map(({ name, categoryKey, amountMinor, className, rotationDegrees }) => (
        <PaymentCard
          key={name}
          className={cx("w-[298px]", className)}
          rotationDegrees={rotationDegrees}
          categoryKey={categoryKey}
          title={t(`onboarding.illustration.${name}`)}
          subtitle={t("onboarding.illustration.monthly")}
          amountMinor={amountMinor}
        />
      ))}
    </IllustrationCanvas>
  );
}
