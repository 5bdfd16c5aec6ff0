import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useSeriesActions } from "@/hooks/use-series-actions";
import { useToday } from "@/hooks/use-today";
import type { SeriesSummary } from "@/lib/db/series-summaries";
import { openTransactionList } from "@/lib/navigation";
import { getSeriesGroup } from "@/lib/recurring/group-series";

export function SeriesSettings({ series }: { series: SeriesSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { dismissSeries, setSubscription } = useSeriesActions();
  const group = getSeriesGroup(series, useToday());
  const isCounted = group === "toReview" || group === "comingUp";
  const role = series.isSubscription ? "asSubscription" : "asBill";
  return (
    <ListCard>
      <SwitchRow
        title={t("recurring.subscription")}
        subtitle={t(
          isCounted ? `recurring.series.${group}.${role}` : "recurring.series.notCounted",
        )}
        isOn={series.isSubscription}
        onChange={(isOn) => setSubscription(series, isOn)}
      />
      <ListRow
        title={t("recurring.series.allCharges")}
        subtitle={series.accountName}
        trailing={<Text tone="mutedForeground">{formatNumber(series.chargeCount)}</Text>}
        hasChevron
        onPress={() => openTransactionList({ recurringSeriesId: series.id })}
      />
      {group !== "dismissed" && (
        <ListRow
          title={t("recurring.series.dismiss")}
          titleTone="negative"
          onPress={() => dismissSeries(series)}
        />
      )}
    </ListCard>
  );
}
