import CalendarClock from "lucide-react-native/icons/calendar-clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { HeroAmount } from "@/components/ui/hero-amount";
import { StatRow } from "@/components/ui/stat-row";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import type { SeriesActions } from "@/hooks/use-series-actions";
import { useToday } from "@/hooks/use-today";
import type { SeriesSummary } from "@/lib/db/series-summaries";
import { openImport, openRateField } from "@/lib/navigation";
import { isAwaitingStatement, type SeriesGroup } from "@/lib/recurring/group-series";
import { getSeriesTotals } from "@/lib/recurring/series-totals";

type RecurringSummaryProps = {
  groups: Record<SeriesGroup, SeriesSummary[]>;
  actions: SeriesActions;
};

/** The totals of the confirmed series or, before there is one, of those to review. */
export function RecurringSummary({ groups, actions }: RecurringSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const { toReview, comingUp, lapsed } = groups;
  const isPreview = comingUp.length === 0 && toReview.length > 0;
  const totals = getSeriesTotals(isPreview ? toReview : comingUp, today);
  const [currency] = totals.unconvertedCurrencies;
  return (
    <View className="gap-3">
      <Card>
        <Text variant="caption" tone="mutedForeground" className="pb-1">
          {t(isPreview ? "recurring.summary.perMonthPreview" : "recurring.summary.perMonth")}
        </Text>
        <HeroAmount amountMinor={totals.subscriptionsPerMonth} />
        <StatRow
          stats={[
            { label: t("recurring.perYear"), value: formatMoney(totals.subscriptionsPerYear) },
            { label: t("recurring.summary.otherBills"), value: formatMoney(totals.billsPerMonth) },
            { label: t("recurring.summary.upcoming"), value: formatMoney(totals.upcoming) },
          ]}
        />
        {(isPreview || toReview.length > 1) && (
          <Button
            variant={isPreview ? "primary" : "secondary"}
            isCompact
            label={t("recurring.confirmAll")}
            onPress={() => actions.confirmAllSeries(toReview)}
            className="mt-4"
          />
        )}
      </Card>
      {currency !== undefined && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t("recurring.summary.addRate", {
            currencies: totals.unconvertedCurrencies.join(", "),
          })}
          detail={t("recurring.summary.withoutRate", { count: totals.unconvertedCount })}
          onPress={() => openRateField(currency)}
        />
      )}
      {lapsed.some((series) => isAwaitingStatement(series, today)) && (
        <Banner
          icon={CalendarClock}
          tone="accent"
          message={t("recurring.summary.outOfDate")}
          detail={t("recurring.summary.outOfDateDetail")}
          onPress={openImport}
        />
      )}
    </View>
  );
}
