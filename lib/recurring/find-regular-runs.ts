import { sumBy } from "@/lib/collections";
import { CADENCES, type Cadence, getPeriodDays, PERIODS } from "./cadence";
import { hasBillingDay, isEstablished, linkRuns, MINIMUM_CHARGE_COUNT, type Run } from "./runs";
import { isOnTime, measureInterval, type TimedCharge } from "./schedule";

/** The share of the charges of one size that series must account for. */
export const MINIMUM_SHARE = 0.75;

const MAXIMUM_PARALLEL_PLAN_COUNT = 4;
/** A charge after a skipped period or a moved date is weaker evidence than one on time. */
const IRREGULAR_CHARGE_WEIGHT = 0.5;
const MAXIMUM_WEIGHTED_SHIFT_RATIO = 0.15;

/** A cheap precondition: at least half of `charges` have a successor in the cadence window. */
function hasPlausibleSpacing(charges: TimedCharge[], cadence: Cadence): boolean {
  const { minimumDays, maximumDays } = PERIODS[cadence];
  const planLimit = cadence === "weekly" ? 1 : MAXIMUM_PARALLEL_PLAN_COUNT;
  let missCount = 0;
  return charges.every(({ dayNumber }, index) => {
    let intervalDays = 0;
    // One charge more than `planLimit` leaves room for a purchase between two billing dates.
    for (let offset = 1; offset <= planLimit + 1 && intervalDays < minimumDays; offset += 1) {
      intervalDays = (charges[index + offset]?.dayNumber ?? dayNumber) - dayNumber;
    }
    if (intervalDays < minimumDays || intervalDays > maximumDays) missCount += 1;
    return missCount <= Math.ceil(charges.length / 2);
  });
}

function getChargeWeight(previous: TimedCharge, charge: TimedCharge, cadence: Cadence): number {
  if (isOnTime(previous, charge, cadence)) return 1;
  const shiftDays = measureInterval(previous, charge, cadence)?.shiftDays ?? Infinity;
  const isNearSchedule = shiftDays <= MAXIMUM_WEIGHTED_SHIFT_RATIO * getPeriodDays(cadence);
  return isNearSchedule ? IRREGULAR_CHARGE_WEIGHT : 0;
}

function getRunWeight(run: Run): number {
  const intervalWeights = run.charges.map((charge, index) => {
    const next = run.charges[index + 1];
    return next ? getChargeWeight(charge, next, run.cadence) : 0;
  });
  const firstChargeWeight = isEstablished(run) ? 1 : 0;
  return firstChargeWeight + sumBy(intervalWeights, (weight) => weight);
}

function isOverlapping(left: Run, right: Run): boolean {
  return (
    left.first.dayNumber <= right.last.dayNumber && right.first.dayNumber <= left.last.dayNumber
  );
}

/** Frequent purchases also split into parallel runs, but those keep no day of the month. */
function selectRuns(runs: Run[]): Run[] {
  const establishedRuns = runs.filter(isEstablished);
  if (establishedRuns.length === 0) return [];
  return runs.filter((run) => {
    const isParallel = establishedRuns.some((other) => other !== run && isOverlapping(run, other));
    return isParallel ? hasBillingDay(run) : run.charges.length > 1;
  });
}

/** Returns the runs of the first cadence that accounts for most of the date-ordered `charges`. */
export function findRegularRuns(charges: TimedCharge[]): Run[] {
  if (charges.length < MINIMUM_CHARGE_COUNT) return [];
  for (const cadence of CADENCES) {
    if (!hasPlausibleSpacing(charges, cadence)) continue;
    const runs = selectRuns(linkRuns(charges, cadence));
    if (sumBy(runs, getRunWeight) >= MINIMUM_SHARE * charges.length) return runs;
  }
  return [];
}
