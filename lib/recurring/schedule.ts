import { getDayOfMonth, toDayNumber } from "@/lib/dates/iso-date";
import { type Cadence, getPeriodDays, isInCadenceWindow, PERIODS } from "./cadence";
import type { StoredCharge } from "./charge";

/** A charge whose date is parsed once, because detection compares it many times. */
export type TimedCharge = StoredCharge & { dayNumber: number };

/** The position of a charge on the schedule of an earlier one. */
export type Interval = { skippedPeriodCount: number; shiftDays: number };

const MAXIMUM_SKIPPED_PERIOD_COUNT = 2;

export function toTimedCharge({ id, date, amountMinor }: StoredCharge): TimedCharge {
  return { id, date, amountMinor, dayNumber: toDayNumber(date) };
}

export function compareCharges(left: TimedCharge, right: TimedCharge): number {
  return left.dayNumber - right.dayNumber || left.amountMinor - right.amountMinor;
}

export function isOnTime(previous: TimedCharge, charge: TimedCharge, cadence: Cadence): boolean {
  return isInCadenceWindow(charge.dayNumber - previous.dayNumber, cadence);
}

/** Counts every month as equally long, so that 5 February to 5 March has no shift. */
function countCalendarDays(previous: TimedCharge, charge: TimedCharge): number {
  const monthDays = getPeriodDays("monthly");
  const dayOfMonthDifference = getDayOfMonth(charge.date) - getDayOfMonth(previous.date);
  const wholeMonthDays = charge.dayNumber - previous.dayNumber - dayOfMonthDifference;
  return Math.round(wholeMonthDays / monthDays) * monthDays + dayOfMonthDifference;
}

/** Returns null when `charge` is not on the schedule of `previous`. */
export function measureInterval(
  previous: TimedCharge,
  charge: TimedCharge,
  cadence: Cadence,
): Interval | null {
  const periodDays = getPeriodDays(cadence);
  const elapsedDays = charge.dayNumber - previous.dayNumber;
  const periodCount = Math.round(elapsedDays / periodDays);
  if (periodCount < 1 || periodCount > MAXIMUM_SKIPPED_PERIOD_COUNT + 1) return null;
  const days = cadence === "weekly" ? elapsedDays : countCalendarDays(previous, charge);
  const shiftDays = Math.abs(days - periodCount * periodDays);
  if (shiftDays > PERIODS[cadence].shiftDays) return null;
  return { skippedPeriodCount: periodCount - 1, shiftDays };
}
