import { MINIMUM_SHARE } from "./find-regular-runs";
import { hasFixedPrice } from "./price-changes";
import { hasBillingDay, hasRepeatedPrice, listUnlinkedCharges, type Run } from "./runs";
import type { TimedCharge } from "./schedule";

const CONCLUSIVE_CHARGE_COUNT = 6;

/**
 * Among many purchases, a few of one size are evenly spaced by chance. A short run there needs a
 * fixed price, and also a billing day when the other purchases repeat prices too, as on a menu.
 */
export function removeChanceRuns(runs: Run[], charges: TimedCharge[]): Run[] {
  const purchases = listUnlinkedCharges(charges, runs);
  if (purchases.length <= (1 - MINIMUM_SHARE) * charges.length) return runs;
  const hasPriceList = hasRepeatedPrice(purchases);
  return runs.filter((run) => {
    if (run.charges.length >= CONCLUSIVE_CHARGE_COUNT) return true;
    return hasFixedPrice(run.charges) && (!hasPriceList || hasBillingDay(run));
  });
}
