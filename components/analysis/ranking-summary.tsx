import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ShareBar } from "@/components/charts/share-bar";
import { Card } from "@/components/ui/card";
import { HeroAmount } from "@/components/ui/hero-amount";
import { Text } from "@/components/ui/text";
import { useCategories } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { usePalette } from "@/hooks/use-theme";
import { divideOrZero } from "@/lib/analysis/divide-or-zero";
import { sumBy } from "@/lib/collections";
import { TOP_FIVE } from "@/lib/reports/ranked-payments";
import { getEntryKey, type TopExpensesPage } from "@/lib/reports/top-expenses-report";

/** The share of spending that the first five of a ranking make up. */
export function RankingSummary({ firstPage }: { firstPage: TopExpensesPage }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const palette = usePalette();
  const { data: categories } = useCategories();
  const { selection, spendingMinor } = firstPage;
  const topEntries = firstPage.entries.slice(0, TOP_FIVE.limit);
  const topMinor = sumBy(topEntries, (entry) => entry.spendingMinor);
  const percent = formatPercent(divideOrZero(topMinor, spendingMinor));
  const titleKey = selection.grouping === "payments" ? "largestPayments" : "largestMerchants";
  const segments = topEntries.map((entry) => ({
    key: getEntryKey(entry),
    share: divideOrZero(entry.spendingMinor, spendingMinor),
    color: categories?.find(({ id }) => id === entry.categoryId)?.color ?? palette.primary,
  }));

  return (
    <Card className="mb-3">
      <Text variant="caption" tone="mutedForeground">
        {t(`analysis.topExpenses.${titleKey}`, { count: topEntries.length })}
      </Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-3">
        <HeroAmount amountMinor={topMinor} />
        <Text variant="caption" tone="mutedForeground">
          {selection.isRecurringHidden
            ? t("analysis.topExpenses.shareOfOneOff", { percent })
            : t("analysis.shareOfSpending", { percent })}
        </Text>
      </View>
      <ShareBar segments={segments} />
    </Card>
  );
}
