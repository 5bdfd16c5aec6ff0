import { getPeriodDays, PERIODS } from "./cadence";
import { getAmountRatio, isSimilarAmount } from "./charge";
import { appendCharge, type Run } from "./runs";
import { compareCharges, measureInterval, type TimedCharge } from "./schedule";

// Limits for a new price that was charged only once, at a merchant with other purchases.
const MAXIMUM_NEW_PRICE_RATIO = 1.5;
const MAXIMUM_NEW_PRICE_SHIFT_DAYS = 3;

/** Returns the shift in days, or Infinity when `next` cannot continue `run`. */
function getJoinCost(run: Run, next: Run): number {
  if (run.cadence !== next.cadence || run.last.dayNumber >= next.first.dayNumber) return Infinity;
  const interval = measureInterval(run.last, next.first, run.cadence);
  if (interval) return interval.shiftDays + getAmountRatio(run.last, next.first);
  const isResumed = isSimilarAmount(next.first.amountMinor, run.last.amountMinor);
  return isResumed ? Number.MAX_VALUE : Infinity;
}

function findCheapest<Item>(items: Iterable<Item>, getCost: (item: Item) => number): Item | null {
  let bestItem: Item | null = null;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}

/** Joins runs across a price change on the same schedule, or across a pause at a similar price. */
export function joinRuns(runs: Run[]): Run[] {
  const joinedRuns: Run[] = [];
  for (const next of [...runs].sort((left, right) => compareCharges(left.first, right.first))) {
    const predecessor = findCheapest(joinedRuns, (run) => getJoinCost(run, next));
    if (predecessor) for (const charge of next.charges) appendCharge(predecessor, charge);
    else joinedRuns.push({ ...next, charges: [...next.charges] });
  }
  return joinedRuns;
}

/** Returns Infinity when `charge` is neither the same price again nor a new price on the due date. */
function getLatestChargeCost({ last, cadence }: Run, charge: TimedCharge): number {
  if (charge.dayNumber - last.dayNumber < PERIODS[cadence].minimumDays) return Infinity;
  const priceRatio = getAmountRatio(last, charge);
  if (priceRatio === 1) return 0;
  const interval = measureInterval(last, charge, cadence);
  if (!interval || interval.skippedPeriodCount > 0) return Infinity;
  const isPlausible =
    interval.shiftDays <= MAXIMUM_NEW_PRICE_SHIFT_DAYS && priceRatio <= MAXIMUM_NEW_PRICE_RATIO;
  return isPlausible ? interval.shiftDays + priceRatio : Infinity;
}

/**
 * Appends to each run the first charge at a new price or after a pause. Only a charge within one
 * period of `latestDayNumber` qualifies: an older one would have been repeated since.
 */
export function appendLatestCharges(
  runs: Run[],
  unlinkedCharges: TimedCharge[],
  latestDayNumber: number,
): void {
  const candidates = new Set(unlinkedCharges);
  for (const run of runs) {
    const earliestDayNumber = latestDayNumber - getPeriodDays(run.cadence);
    const latest = findCheapest(candidates, (charge) =>
      charge.dayNumber >= earliestDayNumber ? getLatestChargeCost(run, charge) : Infinity,
    );
    if (!latest) continue;
    appendCharge(run, latest);
    candidates.delete(latest);
  }
}
