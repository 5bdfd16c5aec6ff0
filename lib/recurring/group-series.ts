import { groupBy } from "@/lib/collections";
import type { IsoDate } from "@/lib/dates/iso-date";
import { type Cadence, isLapsed } from "./cadence";
import type { SeriesStatus } from "./series-status";

export const SERIES_GROUPS = ["toReview", "comingUp", "lapsed", "dismissed"] as const;

export type SeriesGroup = (typeof SERIES_GROUPS)[number];

export type ScheduledSeries = { status: SeriesStatus; cadence: Cadence; nextExpected: IsoDate };

export function getSeriesGroup(series: ScheduledSeries, today: IsoDate): SeriesGroup {
  if (series.status === "dismissed") return "dismissed";
  if (isLapsed(series.nextExpected, series.cadence, today)) return "lapsed";
  return series.status === "confirmed" ? "comingUp" : "toReview";
}

/** Orders each group by expected date: the soonest first, and the most recently lapsed first. */
export function groupSeries<Series extends ScheduledSeries>(
  seriesList: readonly Series[],
  today: IsoDate,
): Record<SeriesGroup, Series[]> {
  const sortedSeries = [...seriesList].sort(
    (left, right) => Date.parse(left.nextExpected) - Date.parse(right.nextExpected),
  );
  const groups = groupBy(sortedSeries, (series) => getSeriesGroup(series, today));
  return {
    toReview: groups.get("toReview") ?? [],
    comingUp: groups.get("comingUp") ?? [],
    lapsed: groups.get("lapsed")?.reverse() ?? [],
    dismissed: groups.get("dismissed") ?? [],
  };
}

/** True when the expected date has passed and no imported statement could show the charge. */
export function isAwaitingStatement(
  { nextExpected, accountEndDate }: { nextExpected: IsoDate; accountEndDate: IsoDate },
  today: IsoDate,
): boolean {
  return nextExpected < today && accountEndDate < nextExpected;
}
