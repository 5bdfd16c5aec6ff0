import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { getEnclosingRange } from "@/lib/dates/iso-date";
import { sumByCurrency } from "@/lib/import/currency-totals";
import type { ParsedRow } from "@/lib/statement/parsed-row";

type ReviewSummaryProps = { accountName: string; rows: readonly ParsedRow[] };

/** The account, the date range, and money out and in for each currency of `rows`. */
export function ReviewSummary({ accountName, rows }: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormatters();
  const dateRange = getEnclosingRange(rows.map(({ date }) => date));
  if (!dateRange) return null;
  return (
    <View className="gap-1 px-1">
      <Text variant="caption" tone="mutedForeground">
        {accountName} · {formatDateRange(dateRange, "medium")}
      </Text>
      {sumByCurrency(rows).map(({ currency, outMinor, inMinor }) => (
        <View key={currency} className="flex-row flex-wrap gap-x-4">
          <Text variant="amount">
            {t("import.review.moneyOut", { amount: formatMoney(outMinor, currency) })}
          </Text>
          <Text variant="amount" tone={inMinor > 0 ? "positive" : "mutedForeground"}>
            {t("import.review.moneyIn", { amount: formatMoney(inMinor, currency) })}
          </Text>
        </View>
      ))}
    </View>
  );
}
