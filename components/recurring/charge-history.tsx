import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BarChart } from "@/components/charts/bar-chart";
import { Card } from "@/components/ui/card";
import { StatRow } from "@/components/ui/stat-row";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { sumBy } from "@/lib/collections";
import { getDayOfMonth, type IsoDate } from "@/lib/dates/iso-date";
import { getMonth } from "@/lib/dates/iso-month";
import type { SeriesDetail } from "@/lib/db/series-summaries";
import { openTransactionList } from "@/lib/navigation";
import { getYearlyAmount } from "@/lib/recurring/cadence";

const MAXIMUM_BAR_COUNT = 12;

/** The latest charges as bars. After a recent price change, only the new price is highlighted. */
export function ChargeHistory({ series }: { series: SeriesDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatMonth, formatNumber } = useFormatters();
  const category = useCategory(series.categoryId);
  const { cadence, charges, currency } = series;
  const firstDate = charges[0]?.date ?? series.lastDate;

  function getBarLabel(date: IsoDate): string {
    if (cadence === "weekly") return formatNumber(getDayOfMonth(date));
    if (cadence === "yearly") return `’${date.slice(2, 4)}`;
    return formatMonth(getMonth(date), "initial");
  }

  const bars = charges.slice(-MAXIMUM_BAR_COUNT).map(({ id, date, amountMinor }) => ({
    key: id,
    value: amountMinor,
    label: getBarLabel(date),
    accessibilityLabel: `${formatDate(date, "medium")}, ${formatMoney(amountMinor, currency)}`,
    isHighlighted: date >= (series.priceChangeDate ?? firstDate),
  }));
  const yearlyMinor = getYearlyAmount(series.typicalAmountMinor, cadence);
  const paidMinor = sumBy(charges, (charge) => charge.amountMinor);
  return (
    <Card>
      <Text variant="caption" tone="mutedForeground">
        {t("recurring.series.lastCharges", { count: bars.length })}
      </Text>
      <BarChart bars={bars} color={category?.color} />
      <StatRow
        stats={[
          { label: t("recurring.perYear"), value: formatMoney(yearlyMinor, currency) },
          {
            label: t("recurring.series.paidSoFar"),
            value: formatMoney(paidMinor, currency),
            onPress: () => openTransactionList({ recurringSeriesId: series.id }),
          },
          { label: t("recurring.series.since"), value: formatMonth(getMonth(firstDate), "short") },
        ]}
      />
    </Card>
  );
}
