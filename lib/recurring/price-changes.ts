import type { IsoDate } from "@/lib/dates/iso-date";
import type { Charge } from "./detect-series";

export type PriceChange = { date: IsoDate; previousAmountMinor: number; amountMinor: number };

export function listPriceChanges(charges: Charge[]): PriceChange[] {
  return charges.flatMap(({ date, amountMinor }, index) => {
    const previousAmountMinor = charges[index - 1]?.amountMinor ?? amountMinor;
    const isStep =
      previousAmountMinor !== amountMinor &&
      charges[index - 2]?.amountMinor === previousAmountMinor;
    return isStep ? [{ date, previousAmountMinor, amountMinor }] : [];
  });
}
