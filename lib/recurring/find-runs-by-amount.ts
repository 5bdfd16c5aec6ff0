import { groupBy } from "@/lib/collections";
import { CADENCES } from "./cadence";
import {
  AMOUNT_TOLERANCE_PERCENT,
  hasIdenticalAmounts,
  isSimilarAmount,
  splitCharges,
} from "./charge";
import { findRegularRuns, MINIMUM_SHARE } from "./find-regular-runs";
import { countOnTimeIntervals, linkRuns, MINIMUM_CHARGE_COUNT, type Run } from "./runs";
import { compareCharges, type TimedCharge } from "./schedule";

const MINIMUM_VARYING_CHARGE_COUNT = 6;
const IDENTICAL_AMOUNT_TOLERANCE_PERCENT = 1;

/** Finds runs in each cluster of amounts; a gap of more than 10% separates two clusters. */
export function findSimilarAmountRuns(charges: TimedCharge[]): Run[] {
  const chargesByAmount = [...charges].sort((left, right) => left.amountMinor - right.amountMinor);
  const clusters = splitCharges(
    chargesByAmount,
    (previous, charge) => !isSimilarAmount(charge.amountMinor, previous.amountMinor),
  );
  // Among many random purchases, a few of similar size are evenly spaced by chance.
  const minimumCount = Math.min(MINIMUM_VARYING_CHARGE_COUNT, MINIMUM_SHARE * charges.length);
  return clusters
    .flatMap((cluster) => findRegularRuns(cluster.sort(compareCharges)))
    .filter((run) => hasIdenticalAmounts(run.charges) || run.charges.length >= minimumCount);
}

/** A run of only 3 charges, or a weekly one, arises by chance more easily and needs a wider margin. */
function isDominantAtItsPrice(run: Run, charges: TimedCharge[]): boolean {
  const priceMinor = run.first.amountMinor;
  const isWeakEvidence = run.charges.length <= MINIMUM_CHARGE_COUNT || run.cadence === "weekly";
  const percent = isWeakEvidence ? AMOUNT_TOLERANCE_PERCENT : IDENTICAL_AMOUNT_TOLERANCE_PERCENT;
  const nearbyCharges = charges.filter(({ amountMinor }) => {
    const differenceMinor = Math.abs(amountMinor - priceMinor);
    return differenceMinor > 0 && differenceMinor * 100 <= priceMinor * percent;
  });
  return run.charges.length >= MINIMUM_SHARE * (run.charges.length + nearbyCharges.length);
}

function groupByAmount(charges: TimedCharge[]): TimedCharge[][] {
  return [...groupBy(charges, (charge) => charge.amountMinor).values()];
}

/** Finds fixed-price runs among purchases of a similar size. */
export function findIdenticalAmountRuns(charges: TimedCharge[]): Run[] {
  return groupByAmount(charges)
    .flatMap(findRegularRuns)
    .filter((run) => isDominantAtItsPrice(run, charges));
}

/** Finds prices that were charged exactly twice, one period apart. */
export function findRepeatedPriceRuns(charges: TimedCharge[]): Run[] {
  return groupByAmount(charges)
    .filter((group) => group.length === 2)
    .flatMap((pair) =>
      CADENCES.filter((cadence) => countOnTimeIntervals(pair, cadence) === 1).flatMap((cadence) =>
        linkRuns(pair, cadence),
      ),
    );
}
