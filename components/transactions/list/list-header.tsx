import ChartColumn from "lucide-react-native/icons/chart-column";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-theme";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import type { TransactionTotals } from "@/lib/db/transaction-list";
import { openCategory, openMerchant } from "@/lib/navigation";
import { MerchantLinkRow } from "../merchant-link-row";
import { getAnalysisParameters } from "./filter-month";

type ListHeaderProps = {
  filter: TransactionFilter;
  totals: TransactionTotals;
  /** The name on the newest row. */
  merchantName: string;
};

function Totals({ totals }: { totals: TransactionTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { transactionCount, spendingMinor, incomeMinor, unconvertedCount } = totals;
  const amounts = [
    spendingMinor > 0 && t("transactions.totals.out", { amount: formatMoney(spendingMinor) }),
    incomeMinor > 0 && t("transactions.totals.in", { amount: formatMoney(incomeMinor) }),
  ];
  return (
    <View accessible aria-live="polite" className="px-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="mutedForeground">
          {t("common.transactionCount", { count: transactionCount })}
        </Text>
        <Text variant="caption" tone="mutedForeground" className="shrink">
          {amounts.filter(Boolean).join(hasLargeText ? "\n" : " · ")}
        </Text>
      </View>
      {unconvertedCount > 0 && (
        <Text variant="caption" tone="warning">
          {t("transactions.totals.unconverted", { count: unconvertedCount })}
        </Text>
      )}
    </View>
  );
}

/** The filter's count and totals, and a link to the analysis of its category or merchant. */
export function ListHeader({ filter, totals, merchantName }: ListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { categoryId, normalizedMerchant } = filter;
  const category = useCategory(categoryId);
  const parameters = getAnalysisParameters(filter);
  return (
    <View className="gap-3 pt-1">
      <Totals totals={totals} />
      {Boolean(category ?? normalizedMerchant) && (
        <ListCard>
          {category && (
            <ListRow
              leading={<IconTile icon={ChartColumn} />}
              title={category.name}
              subtitle={t("transactions.categoryTrend")}
              hasChevron
              onPress={() => openCategory(category.id, parameters)}
            />
          )}
          {normalizedMerchant && (
            <MerchantLinkRow
              merchantName={merchantName}
              subtitle={t("transactions.merchantTrend")}
              onPress={() => openMerchant(normalizedMerchant, parameters)}
            />
          )}
        </ListCard>
      )}
    </View>
  );
}
