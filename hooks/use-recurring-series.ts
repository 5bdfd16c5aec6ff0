import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import {
  findSeriesDetail,
  listSeriesSummaries,
  listUnseenSeries,
  type SeriesDetail,
  type SeriesSummary,
} from "@/lib/db/series-summaries";
import { markSeriesSeen } from "@/lib/use-cases/mark-series-seen";
import { useDatabaseQuery, useUseCase } from "./use-database";

export function useSeriesSummaries(): UseQueryResult<SeriesSummary[]> {
  return useDatabaseQuery(["series", "all"], listSeriesSummaries);
}

export function useUnseenSeries(): UseQueryResult<SeriesSummary[]> {
  return useDatabaseQuery(["series", "unseen"], listUnseenSeries);
}

export function useSeriesDetail(seriesId: string): UseQueryResult<SeriesDetail | null> {
  return useDatabaseQuery(["series", "detail", seriesId], (session) =>
    findSeriesDetail(session, seriesId),
  );
}

/** Marks `seriesList` as seen while the calling screen has focus. */
export function useMarkSeriesSeen(seriesList: readonly SeriesSummary[]): void {
  const isFocused = useIsFocused();
  // The user asked for no write. After a failure the notice stays until the next visit.
  const { mutate } = useUseCase(markSeriesSeen, { onError: () => undefined });
  const hasUnseen = seriesList.some((series) => series.isUnseen || series.hasUnseenPriceRise);
  useEffect(() => {
    if (isFocused && hasUnseen) mutate(undefined);
  }, [isFocused, hasUnseen, mutate]);
}
