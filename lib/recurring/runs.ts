import { groupBy } from "@/lib/collections";
import { getDayOfMonth } from "@/lib/dates/iso-date";
import type { Cadence } from "./cadence";
import {
  getAmountRatio,
  getMedianAmount,
  groupByAmount,
  hasIdenticalAmounts,
  isSimilarAmount,
} from "./charge";
import { type Interval, isOnTime, measureInterval, type TimedCharge } from "./schedule";

/** Charges on one schedule, by date. A series consists of one or more runs. */
export type Run = {
  cadence: Cadence;
  charges: TimedCharge[];
  first: TimedCharge;
  last: TimedCharge;
};

export const MINIMUM_CHARGE_COUNT = 3;

/** Covers four plans over three periods, and keeps the search linear. */
const LOOKAHEAD_CHARGE_COUNT = 12;
export const MAXIMUM_PRICE_RATIO = 3;

// Costs are in days of shift.
const SKIPPED_PERIOD_COST = 6;
const PRICE_CHANGE_COST = 2;

export function appendCharge(run: Run, charge: TimedCharge): void {
  run.charges.push(charge);
  run.last = charge;
}

export function countOnTimeIntervals(charges: TimedCharge[], cadence: Cadence): number {
  return charges.filter((charge, index) => {
    const next = charges[index + 1];
    return next !== undefined && isOnTime(charge, next, cadence);
  }).length;
}

/** The base rule: 3 or more charges, all on time and all within 10% of their median. */
export function meetsBaseRule(charges: TimedCharge[], cadence: Cadence): boolean {
  if (charges.length < MINIMUM_CHARGE_COUNT) return false;
  const isRegular = charges.every((charge, index) => {
    const next = charges[index + 1];
    return next === undefined || isOnTime(charge, next, cadence);
  });
  if (!isRegular) return false;
  const medianMinor = getMedianAmount(charges);
  return charges.every((charge) => isSimilarAmount(charge.amountMinor, medianMinor));
}

/** True when `run` can form a series. Any other run can only continue one. */
export function isEstablished({ charges, cadence }: Run): boolean {
  if (hasIdenticalAmounts(charges)) {
    return countOnTimeIntervals(charges, cadence) >= MINIMUM_CHARGE_COUNT - 1;
  }
  return charges.some((_, index) =>
    meetsBaseRule(charges.slice(index, index + MINIMUM_CHARGE_COUNT), cadence),
  );
}

/** True when at least 3 charges, and at least half of `run`, fall on one day of the month. */
export function hasBillingDay({ charges, cadence }: Run): boolean {
  if (cadence === "weekly") return false;
  const chargesByDay = groupBy(charges, (charge) => getDayOfMonth(charge.date));
  const minimumCount = Math.max(MINIMUM_CHARGE_COUNT, charges.length / 2);
  return [...chargesByDay.values()].some((group) => group.length >= minimumCount);
}

/** True when one amount occurs in `charges` often enough to form a series. */
export function hasRepeatedPrice(charges: TimedCharge[]): boolean {
  return groupByAmount(charges).some((group) => group.length >= MINIMUM_CHARGE_COUNT);
}

export function listUnlinkedCharges(charges: TimedCharge[], runs: Run[]): TimedCharge[] {
  if (runs.length === 0) return charges;
  const linkedCharges = new Set(runs.flatMap((run) => run.charges));
  return charges.filter((charge) => !linkedCharges.has(charge));
}

function getLinkCost({ shiftDays, skippedPeriodCount }: Interval, priceRatio: number): number {
  const priceCost = priceRatio === 1 ? 0 : PRICE_CHANGE_COST * priceRatio;
  return shiftDays + skippedPeriodCount * SKIPPED_PERIOD_COST + priceCost;
}

/** Returns the index of the charge that best continues `run`, or null when none does. */
function findSuccessorIndex(
  { last, cadence }: Run,
  lastIndex: number,
  unlinkedCharges: (TimedCharge | null)[],
): number | null {
  let bestIndex: number | null = null;
  let bestCost = Number.POSITIVE_INFINITY;
  for (let index = lastIndex + 1; index <= lastIndex + LOOKAHEAD_CHARGE_COUNT; index += 1) {
    const charge = unlinkedCharges[index];
    if (!charge) continue;
    const priceRatio = getAmountRatio(last, charge);
    const interval = priceRatio <= MAXIMUM_PRICE_RATIO && measureInterval(last, charge, cadence);
    if (!interval) continue;
    const cost = getLinkCost(interval, priceRatio);
    if (cost < bestCost) {
      bestIndex = index;
      bestCost = cost;
    }
  }
  return bestIndex;
}

/** Partitions date-ordered `charges` into runs, ordered by their first date. */
export function linkRuns(charges: TimedCharge[], cadence: Cadence): Run[] {
  const unlinkedCharges: (TimedCharge | null)[] = [...charges];
  const runs: Run[] = [];
  unlinkedCharges.forEach((first, firstIndex) => {
    if (!first) return;
    const run: Run = { cadence, charges: [first], first, last: first };
    let index = findSuccessorIndex(run, firstIndex, unlinkedCharges);
    while (index !== null) {
      const successor = unlinkedCharges[index];
      if (successor) appendCharge(run, successor);
      unlinkedCharges[index] = null;
      index = findSuccessorIndex(run, index, unlinkedCharges);
    }
    runs.push(run);
  });
  return runs;
}
