import { saveSeriesStatus } from "@/lib/db/series-decisions";
import type { SeriesStatus } from "@/lib/recurring/series-status";
import type { UseCaseContext } from "./use-case-context";

type SeriesStatusInput = { seriesIds: readonly string[]; status: SeriesStatus };

/** Confirms or dismisses series, or returns them to review. */
export function setSeriesStatus(
  { database }: UseCaseContext,
  { seriesIds, status }: SeriesStatusInput,
): Promise<void> {
  return database.write((session) => saveSeriesStatus(session, seriesIds, status));
}
