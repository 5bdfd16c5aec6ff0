import { getDay } from "date-fns/getDay";
import { parseISO } from "date-fns/parseISO";
import { addDaysToDate, getDayOfMonth, type IsoDate } from "@/lib/dates/iso-date";
import { getMonth, getMonthRange, type IsoMonth } from "@/lib/dates/iso-month";

const DAYS_PER_WEEK = 7;
export const MAX_INTENSITY = 4;

export type DailySpending = { date: IsoDate; spendingMinor: number };

export type CalendarDay = DailySpending & {
  isInMonth: boolean;
  /** 0 without spending, otherwise 1 to `MAX_INTENSITY`. */
  intensity: number;
};

/** By rank and not by amount, so that the day of the rent does not wash out all the others. */
function getIntensity(spendingMinor: number, amountsMinor: number[]): number {
  if (spendingMinor === 0) return 0;
  const rank =
    amountsMinor.filter((amount) => amount <= spendingMinor).length / amountsMinor.length;
  return Math.ceil(rank ** 2 * MAX_INTENSITY);
}

/** Lays `month` out in whole weeks. `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function buildCalendarWeeks(
  month: IsoMonth,
  days: readonly DailySpending[],
  firstWeekday: number,
): CalendarDay[][] {
  const { startDate, endDate } = getMonthRange(month);
  const spendingByDate = new Map(days.map(({ date, spendingMinor }) => [date, spendingMinor]));
  const amountsMinor = [...spendingByDate.values()];
  const leadingDayCount =
    (getDay(parseISO(startDate)) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + getDayOfMonth(endDate)) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
      const date = addDaysToDate(startDate, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount);
      const spendingMinor = spendingByDate.get(date) ?? 0;
      const intensity = getIntensity(spendingMinor, amountsMinor);
      return { date, spendingMinor, intensity, isInMonth: getMonth(date) === month };
    }),
  );
}
