import FileUp from "lucide-react-native/icons/file-up";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { BarChart } from "@/components/charts/bar-chart";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-today";
import { getMonth, listMonths } from "@/lib/dates/iso-month";
import { openImport } from "@/lib/navigation";

const ILLUSTRATION_VALUES = [5, 4, 6, 5, 7, 8, 6, 7, 5, 6, 7, 9];
/** On a shorter screen the illustration would push the button out of view. */
const MIN_ILLUSTRATED_HEIGHT = 660;

function ChartIllustration(): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(useToday());
  const bars = listMonths(currentMonth, ILLUSTRATION_VALUES.length).map((month, index) => ({
    key: month,
    value: ILLUSTRATION_VALUES[index] ?? 0,
    label: formatMonth(month, "initial"),
    accessibilityLabel: formatMonth(month, "long"),
    isHighlighted: month === currentMonth,
  }));
  return (
    <View aria-hidden>
      <Card className="gap-1">
        <Text variant="caption" tone="mutedForeground">
          {t("overview.spent")}
        </Text>
        <Skeleton className="mt-1 h-8 w-40" />
        <BarChart bars={bars} />
      </Card>
    </View>
  );
}

/** Overview before the first import. */
export function FirstImportPrompt(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
      {height >= MIN_ILLUSTRATED_HEIGHT && <ChartIllustration />}
      <View className="grow justify-center gap-2 pb-10">
        <Text
          role="heading"
          variant="title"
          className="pt-4 text-center"
          style={{ fontSize: 22, lineHeight: 28 }}
        >
          {t("overview.empty.title")}
        </Text>
        <Text tone="mutedForeground" className="px-2 pb-4 text-center">
          {t("overview.empty.message")}
        </Text>
        <Button icon={FileUp} label={t("overview.empty.action")} onPress={openImport} />
        <View className="flex-row items-center justify-center gap-1.5 pt-2">
          <Icon icon={Lock} size={14} tone="mutedForeground" />
          <Text variant="caption" tone="mutedForeground" className="shrink">
            {t("overview.empty.privacy")}
          </Text>
        </View>
      </View>
    </>
  );
}
