import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardSegment } from "@/components/ui/card";
import { useContentStyle } from "@/components/ui/screen";
import { GroupLabel } from "@/components/ui/section-header";
import { useFormatters } from "@/hooks/use-formatters";
import { useMarkSeriesSeen } from "@/hooks/use-recurring-series";
import { useSeriesActions } from "@/hooks/use-series-actions";
import { useToday } from "@/hooks/use-today";
import type { SeriesSummary } from "@/lib/db/series-summaries";
import { groupSeries, SERIES_GROUPS, type SeriesGroup } from "@/lib/recurring/group-series";
import { RecurringSummary } from "./recurring-summary";
import { SeriesRow } from "./series-row";

type ListItem = { series: SeriesSummary; group: SeriesGroup; index: number; groupSize: number };

function SeriesGroupLabel({ group, count }: { group: SeriesGroup; count: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View className="py-3">
      <GroupLabel title={t(`recurring.groups.${group}`)} detail={formatNumber(count)} />
    </View>
  );
}

export function SeriesList({ seriesList }: { seriesList: SeriesSummary[] }): ReactNode {
  const actions = useSeriesActions();
  const groups = groupSeries(seriesList, useToday());
  useMarkSeriesSeen(seriesList);
  const items: ListItem[] = SERIES_GROUPS.flatMap((group) =>
    groups[group].map((series, index, { length }) => ({ series, group, index, groupSize: length })),
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ series }) => series.id}
      getItemType={({ group }) => group}
      renderItem={({ item: { series, group, index, groupSize } }) => (
        <>
          {index === 0 && <SeriesGroupLabel group={group} count={groupSize} />}
          <CardSegment isFirst={index === 0} isLast={index === groupSize - 1}>
            <SeriesRow series={series} group={group} actions={actions} />
          </CardSegment>
        </>
      )}
      ListHeaderComponent={<RecurringSummary groups={groups} actions={actions} />}
      // The list would otherwise scroll after a confirmed row into its new group.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentStyle()}
    />
  );
}
