import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import type { SortingSummary } from "@/lib/db/uncategorised-spending";

export function SortingProgress({ summary }: { summary: SortingSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  // Rounded down, so that 100% means that nothing is left.
  const percent = Math.floor(summary.categorisedShare * 100);
  const label = t("transactions.sort.progress", { share: formatPercent(percent / 100) });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 px-1"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionStrong">{label}</Text>
        {summary.merchantCount > 0 && (
          <Text variant="caption" tone="mutedForeground">
            {t("transactions.sort.remaining", { count: summary.merchantCount })}
          </Text>
        )}
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-chart-inactive">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
