import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { ListCard } from "@/components/ui/card";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { GroupLabel } from "@/components/ui/section-header";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-today";
import { getMonth, listMonths } from "@/lib/dates/iso-month";
import type { SeriesDetail } from "@/lib/db/series-summaries";
import { type Cadence, getYearlyAmount } from "@/lib/recurring/cadence";
import {
  findRecentPriceChange,
  listPriceChanges,
  type PriceChange,
} from "@/lib/recurring/price-changes";

function getYearlyEffect(change: PriceChange, cadence: Cadence): number {
  return getYearlyAmount(change.amountMinor - change.previousAmountMinor, cadence);
}

export function PriceChangeBanner({ series }: { series: SeriesDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const recentMonths = listMonths(getMonth(useToday()), 12);
  const change = findRecentPriceChange(series.charges);
  if (!change) return null;

  const yearlyMinor = getYearlyEffect(change, series.cadence);
  const isRise = yearlyMinor > 0;
  const month = getMonth(change.date);
  return (
    <Banner
      icon={isRise ? TrendingUp : TrendingDown}
      tone={isRise ? "warning" : "positive"}
      message={t(isRise ? "recurring.series.priceRose" : "recurring.series.priceFell", {
        previous: formatMoney(change.previousAmountMinor, series.currency),
        month: formatMonth(month, recentMonths.includes(month) ? "name" : "long"),
        yearly: formatMoney(Math.abs(yearlyMinor), series.currency),
      })}
    />
  );
}

/** Every price change, newest first. Omitted when the banner already shows the only one. */
export function PriceChangeList({ series }: { series: SeriesDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const changes = listPriceChanges(series.charges).reverse();
  if (changes.every(({ date }) => date === series.priceChangeDate)) return null;

  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, series.currency);
  return (
    <>
      <GroupLabel title={t("recurring.series.priceChanges")} />
      <ListCard>
        {changes.map((change) => {
          const yearlyMinor = getYearlyEffect(change, series.cadence);
          return (
            <ListRow
              key={change.date}
              title={t("recurring.series.priceStep", {
                previous: formatAmount(change.previousAmountMinor),
                current: formatAmount(change.amountMinor),
              })}
              subtitle={formatDate(change.date, "medium")}
              isMultiline
              value={
                <RowValue
                  text={`${yearlyMinor > 0 ? "↑" : "↓"} ${formatAmount(Math.abs(yearlyMinor))}`}
                  tone={yearlyMinor > 0 ? "negative" : "positive"}
                  caption={t("recurring.series.aYear")}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
