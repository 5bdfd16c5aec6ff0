import type { IsoDate } from "@/lib/dates/iso-date";

/** One transaction as read from a screenshot. A field that is not legible is null or empty. */
export type ScreenshotRow = {
  date: IsoDate | null;
  description: string;
  /** Positive, in minor units of `currency`. */
  magnitudeMinor: number | null;
  direction: "out" | "in";
  currency: string;
  /** The date has a day and a month but no year. */
  isYearAssumed: boolean;
  /** The date, such as 03/04, is also valid with its day and month swapped. */
  isDateOrderAssumed: boolean;
  /** `direction` is inferred from the other rows, not read from this row's sign. */
  isDirectionAssumed: boolean;
};
