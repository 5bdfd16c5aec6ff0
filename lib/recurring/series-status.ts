export const SERIES_STATUSES = ["detected", "confirmed", "dismissed"] as const;

export type SeriesStatus = (typeof SERIES_STATUSES)[number];
