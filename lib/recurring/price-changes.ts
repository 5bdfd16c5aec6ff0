import { addMonthsToDate, type IsoDate } from "@/lib/dates/iso-date";
import type { Cadence } from "./cadence";
import { type Charge, getMedianAmount } from "./charge";

export type PriceChange = { date: IsoDate; previousAmountMinor: number; amountMinor: number };

const MAXIMUM_OUTLIER_SHARE = 0.1;
const RECENT_CHARGE_COUNT = 3;
const RECENT_CHANGE_MONTH_COUNT = 6;

// A step in a varying bill is measured against a baseline of the preceding charges.
const MINIMUM_BASELINE_COUNT = 5;
const MAXIMUM_BASELINE_COUNT = 12;
const MINIMUM_STEP_RATIO = 0.12;
const MINIMUM_STEP_TO_RANGE_RATIO = 2.5;

/** Drops each charge that is above both of its neighbours or below both, such as a one-time fee. */
function removeOutliers(charges: Charge[]): Charge[] {
  return charges.filter(({ amountMinor }, index) => {
    const previousMinor = charges[index - 1]?.amountMinor ?? amountMinor;
    const nextMinor = charges[index + 1]?.amountMinor ?? amountMinor;
    return (amountMinor - previousMinor) * (amountMinor - nextMinor) <= 0;
  });
}

/** Starts a new level at each charge for which `isNewLevel` is true. */
function splitIntoLevels(
  charges: Charge[],
  isNewLevel: (level: Charge[], charge: Charge, index: number) => boolean,
): Charge[][] {
  const levels: Charge[][] = [];
  charges.forEach((charge, index) => {
    const level = levels.at(-1);
    if (level && !isNewLevel(level, charge, index)) level.push(charge);
    else levels.push([charge]);
  });
  return levels;
}

function splitAtAmountChanges(charges: Charge[]): Charge[][] {
  return splitIntoLevels(charges, ([first], charge) => first?.amountMinor !== charge.amountMinor);
}

/** True when the date-ordered `charges` repeat one price, apart from clean steps and rare outliers. */
export function hasFixedPrice(charges: Charge[]): boolean {
  const regularCharges = removeOutliers(charges);
  if (charges.length - regularCharges.length > MAXIMUM_OUTLIER_SHARE * charges.length) return false;
  const levelCount = splitAtAmountChanges(regularCharges).length;
  const repeatCount = regularCharges.length - levelCount;
  return repeatCount >= levelCount - 1;
}

/** True when all `nextCharges` lie on one side of `baseline`, far outside its range. */
function isStep(baseline: Charge[], nextCharges: Charge[]): boolean {
  if (baseline.length < MINIMUM_BASELINE_COUNT) return false;
  const amounts = baseline.map((charge) => charge.amountMinor);
  const medianMinor = getMedianAmount(baseline);
  const thresholdMinor = Math.max(
    MINIMUM_STEP_RATIO * medianMinor,
    MINIMUM_STEP_TO_RANGE_RATIO * (Math.max(...amounts) - Math.min(...amounts)),
  );
  return (
    nextCharges.every((charge) => charge.amountMinor > medianMinor + thresholdMinor) ||
    nextCharges.every((charge) => charge.amountMinor < medianMinor - thresholdMinor)
  );
}

function splitAtSteps(charges: Charge[]): Charge[][] {
  return splitIntoLevels(charges, (level, _, index) =>
    isStep(level.slice(-MAXIMUM_BASELINE_COUNT), charges.slice(index, index + RECENT_CHARGE_COUNT)),
  );
}

/** Splits date-ordered `charges` into consecutive groups at one price. */
function listPriceLevels(charges: Charge[]): Charge[][] {
  return hasFixedPrice(charges)
    ? splitAtAmountChanges(removeOutliers(charges))
    : splitAtSteps(charges);
}

function getRecentAmount(level: Charge[]): number {
  return Math.round(getMedianAmount(level.slice(-RECENT_CHARGE_COUNT)));
}

/** Returns the latest price, or a recent median for a bill that varies within a year. */
export function getCurrentAmount(charges: Charge[], cadence: Cadence): number {
  const level = cadence === "yearly" ? charges.slice(-1) : listPriceLevels(charges).at(-1);
  return getRecentAmount(level ?? []);
}

/** Lists the price changes in the date-ordered `charges` of one series, oldest first. */
export function listPriceChanges(charges: Charge[]): PriceChange[] {
  const levels = listPriceLevels(charges);
  return levels.flatMap(([first], index) => {
    const previousLevel = levels[index - 1];
    if (!first || !previousLevel) return [];
    const previousAmountMinor = getRecentAmount(previousLevel);
    return [{ date: first.date, previousAmountMinor, amountMinor: first.amountMinor }];
  });
}

/** Returns the latest price change, unless it lies more than 6 months before the last charge. */
export function findRecentPriceChange(charges: Charge[]): PriceChange | null {
  const change = listPriceChanges(charges).at(-1);
  const lastCharge = charges.at(-1);
  if (!change || !lastCharge) return null;
  return lastCharge.date <= addMonthsToDate(change.date, RECENT_CHANGE_MONTH_COUNT) ? change : null;
}
