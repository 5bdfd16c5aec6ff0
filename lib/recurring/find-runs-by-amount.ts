import { groupBy } from "@/lib/collections";
import { CADENCES } from "./cadence";
import { AMOUNT_TOLERANCE_PERCENT, groupByAmount, isSimilarAmount } from "./charge";
import { findRegularRuns, MINIMUM_SHARE } from "./find-regular-runs";
import { hasFixedPrice } from "./price-changes";
import {
  countOnTimeIntervals,
  hasRepeatedPrice,
  linkRuns,
  listUnlinkedCharges,
  MINIMUM_CHARGE_COUNT,
  type Run,
} from "./runs";
import type { TimedCharge } from "./schedule";

const FIXED_PRICE_TOLERANCE_PERCENT = 1;

function listSortedAmounts(charges: TimedCharge[]): Float64Array {
  return new Float64Array(charges.map((charge) => charge.amountMinor)).sort();
}

/** Returns how many of the ascending `amounts` are below `limitMinor`, by binary search. */
function countAmountsBelow(amounts: Float64Array, limitMinor: number): number {
  let lowIndex = 0;
  let highIndex = amounts.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((amounts[middleIndex] ?? limitMinor) < limitMinor) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** A gap of more than 10% between amounts separates two clusters. Each keeps the input order. */
function clusterByAmount(charges: TimedCharge[]): TimedCharge[][] {
  const upperBounds = listSortedAmounts(charges).filter(
    (amountMinor, index, amounts) => !isSimilarAmount(amounts[index + 1] ?? Infinity, amountMinor),
  );
  const clusters = groupBy(charges, (charge) => countAmountsBelow(upperBounds, charge.amountMinor));
  return [...clusters.values()];
}

/** Leaves fixed prices to `findIdenticalAmountRuns`, which admits no purchase of a similar size. */
export function findVaryingAmountRuns(charges: TimedCharge[]): Run[] {
  return clusterByAmount(charges)
    .flatMap(findRegularRuns)
    .filter((run) => !(hasFixedPrice(run.charges) && hasRepeatedPrice(run.charges)));
}

function countAmountsNear(amounts: Float64Array, priceMinor: number, percent: number): number {
  const marginMinor = Math.floor((priceMinor * percent) / 100);
  const belowCount = countAmountsBelow(amounts, priceMinor - marginMinor);
  return countAmountsBelow(amounts, priceMinor + marginMinor + 1) - belowCount;
}

/** Finds fixed-price runs that account for most of the charges near their price. */
export function findIdenticalAmountRuns(charges: TimedCharge[]): Run[] {
  const runs = groupByAmount(charges)
    .filter((group) => group.length >= MINIMUM_CHARGE_COUNT)
    .flatMap(findRegularRuns);
  if (runs.length === 0) return [];
  const allAmounts = listSortedAmounts(charges);
  const purchaseAmounts = listSortedAmounts(listUnlinkedCharges(charges, runs));
  return runs.filter((run) => {
    const { cadence, first } = run;
    const chargeCount = run.charges.length;
    // Weekly runs at close prices are a habit, not plans, so they count against each other.
    if (cadence === "weekly") {
      const similarCount = countAmountsNear(
        allAmounts,
        first.amountMinor,
        AMOUNT_TOLERANCE_PERCENT,
      );
      return chargeCount >= MINIMUM_SHARE * similarCount;
    }
    // Beyond the minimum count, an identical amount is evidence enough to narrow the comparison.
    const percent =
      chargeCount > MINIMUM_CHARGE_COUNT ? FIXED_PRICE_TOLERANCE_PERCENT : AMOUNT_TOLERANCE_PERCENT;
    const purchaseCount = countAmountsNear(purchaseAmounts, first.amountMinor, percent);
    return chargeCount >= MINIMUM_SHARE * (chargeCount + purchaseCount);
  });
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
