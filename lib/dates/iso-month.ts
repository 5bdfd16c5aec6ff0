import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import {
  addMonthsToDate,
  type DateRange,
  getDayOfMonth,
  type IsoDate,
  toIsoDate,
} from "./iso-date";

/** A calendar month, as `yyyy-MM`. Text order is date order. */
export type IsoMonth = string;

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(addMonthsToDate(`${month}-01`, monthCount));
}

export function getEarlierMonth(left: IsoMonth, right: IsoMonth): IsoMonth {
  return left.localeCompare(right) < 0 ? left : right;
}

/** Returns the date of `day` in `month`, or the last day of a shorter month. */
export function getDateInMonth(month: IsoMonth, day: number): IsoDate {
  const lastDay = getDayOfMonth(getMonthRange(month).endDate);
  return `${month}-${String(Math.min(day, lastDay)).padStart(2, "0")}`;
}

/** Returns the dates of the `monthCount` months that end with `endMonth`. */
export function getMonthRange(endMonth: IsoMonth, monthCount = 1): DateRange {
  return {
    startDate: `${addMonthsToMonth(endMonth, 1 - monthCount)}-01`,
    endDate: toIsoDate(endOfMonth(parseISO(endMonth))),
  };
}

/** Returns the `monthCount` months that end with `endMonth`, oldest first. */
export function listMonths(endMonth: IsoMonth, monthCount: number): IsoMonth[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonthsToMonth(endMonth, index + 1 - monthCount),
  );
}
