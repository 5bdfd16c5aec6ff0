import { sumBy } from "@/lib/collections";
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  type IsoDate,
} from "@/lib/dates/iso-date";
import { parseDate } from "@/lib/statement/parse-date";
import type { ScreenshotRow } from "./screenshot-row";
import type { PrintedTransaction } from "./select-transactions";

type DateFields = Pick<ScreenshotRow, "date" | "isYearAssumed" | "isDateOrderAssumed">;
type DateOrder = "day_first" | "month_first";

const A_MONDAY = "1970-01-05";
/** Reaches the previous 29 February. */
const MAX_YEARS_BACK = 4;
const NO_DATE: DateFields = { date: null, isYearAssumed: false, isDateOrderAssumed: false };

/** Returns a function that dates each of `transactions`, all in the same day and month order. */
export function createDateResolver(
  transactions: PrintedTransaction[],
  today: IsoDate,
): (transaction: PrintedTransaction) => DateFields {
  const dayFirst = scoreOrder(transactions, "day_first", today);
  const monthFirst = scoreOrder(transactions, "month_first", today);
  const advantage = monthFirst.validCount - dayFirst.validCount;
  const isMonthFirst = advantage === 0 ? monthFirst.age < dayFirst.age : advantage > 0;
  return (transaction) => {
    const dayFirstFields = resolveDate(transaction, "day_first", today);
    const monthFirstFields = resolveDate(transaction, "month_first", today);
    return {
      ...(isMonthFirst ? monthFirstFields : dayFirstFields),
      isDateOrderAssumed: advantage === 0 && dayFirstFields.date !== monthFirstFields.date,
    };
  };
}

/** The likelier order makes more dates valid or, failing that, puts them closer to `today`. */
function scoreOrder(transactions: PrintedTransaction[], order: DateOrder, today: IsoDate) {
  const dates = transactions.flatMap((row) => resolveDate(row, order, today).date ?? []);
  const age = sumBy(dates, (date) => Math.abs(countDaysBetween(date, today)));
  return { validCount: dates.length, age };
}

function resolveDate(
  { date, monthHeader }: PrintedTransaction,
  order: DateOrder,
  today: IsoDate,
): DateFields {
  switch (date?.kind) {
    case "relative":
      return { ...NO_DATE, date: addDaysToDate(today, -date.daysAgo) };
    case "weekday": {
      // Today's own weekday means a week ago, because apps call today "Today".
      const daysAgo = (countDaysBetween(A_MONDAY, today) - date.weekdayIndex) % 7 || 7;
      return { ...NO_DATE, date: addDaysToDate(today, -daysAgo) };
    }
    case "calendar":
      return resolveCalendarDate(date.text, order, findLatestDate(monthHeader, today));
    default:
      return NO_DATE;
  }
}

function findLatestDate(monthHeader: string | null, today: IsoDate): IsoDate {
  const monthStart = monthHeader && parseDate(`1 ${monthHeader}`, "day_first");
  return monthStart ? addDaysToDate(addMonthsToDate(monthStart, 1), -1) : today;
}

function resolveCalendarDate(text: string, order: DateOrder, latestDate: IsoDate): DateFields {
  // No locale writes the month first with dots.
  const format = /^\d{4}/.test(text) ? "year_first" : /^\d+\./.test(text) ? "day_first" : order;
  const fullDate = parseDate(text, format);
  if (fullDate) return { ...NO_DATE, date: fullDate };
  const latestYear = Number(latestDate.slice(0, 4));
  for (let year = latestYear; year >= latestYear - MAX_YEARS_BACK; year -= 1) {
    const date = parseDate(`${text} ${year}`, format);
    if (date && date <= latestDate) return { ...NO_DATE, date, isYearAssumed: true };
  }
  return NO_DATE;
}
