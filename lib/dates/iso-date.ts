import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

const MILLISECONDS_PER_DAY = 86_400_000;

/** A calendar date without a time zone, as `yyyy-MM-dd`. Text order is date order. */
export type IsoDate = string;

/** Both ends are inclusive. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Returns the days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(parseISO(date), monthCount));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function isSameYear(left: IsoDate, right: IsoDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** Returns the smallest range that contains every date, or null when `dates` is empty. */
export function getEnclosingRange(dates: Iterable<IsoDate>): DateRange | null {
  let range: DateRange | null = null;
  for (const date of dates) {
    range ??= { startDate: date, endDate: date };
    if (date < range.startDate) range.startDate = date;
    if (date > range.endDate) range.endDate = date;
  }
  return range;
}

export function padDateRange({ startDate, endDate }: DateRange, dayCount: number): DateRange {
  return {
    startDate: addDaysToDate(startDate, -dayCount),
    endDate: addDaysToDate(endDate, dayCount),
  };
}
