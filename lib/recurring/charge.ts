import { getMedian, groupBy } from "@/lib/collections";
import type { IsoDate } from "@/lib/dates/iso-date";

/** One spending transaction. `amountMinor` is positive. */
export type Charge = { date: IsoDate; amountMinor: number };

export type StoredCharge = Charge & { id: number };

export const AMOUNT_TOLERANCE_PERCENT = 10;

export function getMedianAmount(charges: readonly Charge[]): number {
  return getMedian(charges.map((charge) => charge.amountMinor));
}

export function isSimilarAmount(amountMinor: number, referenceMinor: number): boolean {
  return Math.abs(amountMinor - referenceMinor) * 100 <= referenceMinor * AMOUNT_TOLERANCE_PERCENT;
}

/** Returns the larger amount divided by the smaller one. */
export function getAmountRatio(
  left: Pick<Charge, "amountMinor">,
  right: Pick<Charge, "amountMinor">,
): number {
  return Math.max(left.amountMinor / right.amountMinor, right.amountMinor / left.amountMinor);
}

export function hasIdenticalAmounts(charges: readonly Charge[]): boolean {
  return charges.every((charge) => charge.amountMinor === charges[0]?.amountMinor);
}

export function groupByAmount<Item extends Charge>(charges: readonly Item[]): Item[][] {
  return [...groupBy(charges, (charge) => charge.amountMinor).values()];
}
