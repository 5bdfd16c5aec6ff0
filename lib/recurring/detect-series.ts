import { getMedian } from "@/lib/collections";
import { countDaysBetween, type IsoDate } from "@/lib/dates/iso-date";
import { CADENCES, type Cadence, getNextExpectedDate, isInCadenceWindow } from "./cadence";

export type Charge = { id: string; date: IsoDate; amountMinor: number };

export type DetectedSeries = {
  cadence: Cadence;
  charges: Charge[];
  typicalAmountMinor: number;
  firstDate: IsoDate;
  lastDate: IsoDate;
  nextExpected: IsoDate;
  hasFixedPrice: boolean;
};

export function detectSeries(unsortedCharges: Charge[]): DetectedSeries[] {
  const charges = [...unsortedCharges].sort((left, right) =>
    countDaysBetween(right.date, left.date),
  );
  const first = charges[0];
  const last = charges.at(-1);
  if (!first || !last || charges.length < 3) return [];
  const median = getMedian(charges.map((charge) => charge.amountMinor));
  if (charges.some((charge) => Math.abs(charge.amountMinor - median) * 10 > median)) return [];
  const intervals = charges
    .slice(1)
    .map((charge, index) => countDaysBetween((charges[index] ?? first).date, charge.date));
  return CADENCES.filter((cadence) =>
    intervals.every((days) => isInCadenceWindow(days, cadence)),
  ).map((cadence) => ({
    cadence,
    charges,
    typicalAmountMinor: Math.round(median),
    firstDate: first.date,
    lastDate: last.date,
    nextExpected: getNextExpectedDate(last.date, cadence),
    hasFixedPrice: charges.every((charge) => charge.amountMinor === median),
  }));
}
