import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { DecisionButtons } from "@/components/ui/decision-buttons";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { useScheduleText } from "@/hooks/use-schedule-text";
import type { SeriesActions } from "@/hooks/use-series-actions";
import type { SeriesSummary } from "@/lib/db/series-summaries";
import { openSeries } from "@/lib/navigation";
import type { SeriesGroup } from "@/lib/recurring/group-series";

type SeriesRowProps = { series: SeriesSummary; group: SeriesGroup; actions: SeriesActions };

function PriceChangeMark({ series }: { series: SeriesSummary }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(Math.abs(series.priceChangeMinor), series.currency);
  const isRise = series.priceChangeMinor > 0;
  return (
    <Text
      variant="caption"
      tone={isRise ? "negative" : "positive"}
      aria-label={t(isRise ? "recurring.priceUp" : "recurring.priceDown", { amount })}
    >
      {`${isRise ? "↑" : "↓"} ${amount}`}
    </Text>
  );
}

function ScheduleLines({ series }: { series: SeriesSummary }): ReactNode {
  const { shortText, absence } = useScheduleText(series);
  return (
    <>
      <Text variant="caption" tone="mutedForeground">
        {shortText}
      </Text>
      {absence && (
        <Text variant="caption" tone={absence.reason === "lapsed" ? "mutedForeground" : "warning"}>
          {absence.text}
        </Text>
      )}
    </>
  );
}

function DismissedRow({ series, actions }: Omit<SeriesRowProps, "group">): ReactNode {
  const { t } = useTranslation();
  const category = useCategory(series.categoryId);
  const amount = useFormatters().formatMoney(series.typicalAmountMinor, series.currency);
  return (
    <View className="flex-row items-center">
      <ListRow
        className="flex-1 pr-0"
        leading={<CategoryTile category={category} />}
        title={series.merchantName}
        titleTone="mutedForeground"
        subtitle={
          <Text variant="caption" tone="mutedForeground">
            {`${t(`recurring.cadence.${series.cadence}`)} · ${amount}`}
          </Text>
        }
        onPress={() => openSeries(series.id)}
      />
      <Button
        variant="ghost"
        isCompact
        label={t("recurring.restore")}
        accessibilityLabel={t("recurring.restoreNamed", { name: series.merchantName })}
        onPress={() => actions.restoreSeries(series)}
      />
    </View>
  );
}

export function SeriesRow({ series, group, actions }: SeriesRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const category = useCategory(series.categoryId);
  if (group === "dismissed") return <DismissedRow series={series} actions={actions} />;

  const name = series.merchantName;
  const isToReview = group === "toReview";
  const chargeCount = isToReview && t("recurring.chargeCount", { count: series.chargeCount });
  return (
    <>
      <ListRow
        leading={<CategoryTile category={category} />}
        title={name}
        hasWideTitle
        titleAccessory={
          series.isSubscription && (
            <View className="py-0.5">
              <Badge label={t("recurring.subscription")} />
            </View>
          )
        }
        subtitle={<ScheduleLines series={series} />}
        value={
          <RowValue
            text={formatMoney(series.typicalAmountMinor, series.currency)}
            tone={group === "lapsed" ? "mutedForeground" : "foreground"}
            caption={series.priceChangeMinor ? <PriceChangeMark series={series} /> : chargeCount}
          />
        }
        onPress={() => openSeries(series.id)}
      />
      {isToReview && (
        <DecisionButtons
          decline={{
            label: t("recurring.dismiss"),
            accessibilityLabel: t("recurring.dismissNamed", { name }),
            onPress: () => actions.dismissSeries(series),
          }}
          accept={{
            label: t("recurring.confirm"),
            accessibilityLabel: t("recurring.confirmNamed", { name }),
            onPress: () => actions.confirmSeries(series),
          }}
        />
      )}
    </>
  );
}
