import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  type IsoDate,
} from "@/lib/dates/iso-date";

export const CADENCES = ["weekly", "monthly", "quarterly", "yearly"] as const;

export type Cadence = (typeof CADENCES)[number];

type Period = {
  minimumDays: number;
  maximumDays: number;
  /** The largest move of a billing date that a series continues through. */
  shiftDays: number;
  countPerYear: number;
};

export const PERIODS: Record<Cadence, Period> = {
  weekly: { minimumDays: 6, maximumDays: 8, shiftDays: 3, countPerYear: 52 },
  monthly: { minimumDays: 27, maximumDays: 33, shiftDays: 6, countPerYear: 12 },
  quarterly: { minimumDays: 85, maximumDays: 95, shiftDays: 8, countPerYear: 4 },
  yearly: { minimumDays: 355, maximumDays: 375, shiftDays: 14, countPerYear: 1 },
};

const DAYS_PER_YEAR = 365.25;
const LAPSE_PERIOD_COUNT = 1.5;

/** Returns the mean length of one period. */
export function getPeriodDays(cadence: Cadence): number {
  return cadence === "weekly" ? 7 : DAYS_PER_YEAR / PERIODS[cadence].countPerYear;
}

export function isInCadenceWindow(intervalDays: number, cadence: Cadence): boolean {
  const { minimumDays, maximumDays } = PERIODS[cadence];
  return intervalDays >= minimumDays && intervalDays <= maximumDays;
}

export function addPeriods(date: IsoDate, cadence: Cadence, periodCount: number): IsoDate {
  return cadence === "weekly"
    ? addDaysToDate(date, 7 * periodCount)
    : addMonthsToDate(date, (12 / PERIODS[cadence].countPerYear) * periodCount);
}

export function getNextExpectedDate(lastDate: IsoDate, cadence: Cadence): IsoDate {
  return addPeriods(lastDate, cadence, 1);
}

/** True when `today` is more than 1.5 periods after `nextExpected`. */
export function isLapsed(nextExpected: IsoDate, cadence: Cadence, today: IsoDate): boolean {
  return countDaysBetween(nextExpected, today) > LAPSE_PERIOD_COUNT * getPeriodDays(cadence);
}

export function getYearlyAmount(amountMinor: number, cadence: Cadence): number {
  return amountMinor * PERIODS[cadence].countPerYear;
}
