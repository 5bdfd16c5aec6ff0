import { addDaysToDate, addMonthsToDate, type IsoDate } from "@/lib/dates/iso-date";
import type { Charge } from "@/lib/recurring/charge";
import { detectSeries } from "@/lib/recurring/detect-series";

export function createCharge(date: IsoDate, amountMinor: number): Charge {
  return { id: `${date}/${amountMinor}`, date, amountMinor };
}

export function repeatAmount(amountMinor: number, count: number): number[] {
  return Array.from({ length: count }, () => amountMinor);
}

export function createMonthlyCharges(firstDate: IsoDate, amounts: number[]): Charge[] {
  return amounts.map((amount, index) => createCharge(addMonthsToDate(firstDate, index), amount));
}

export function createSpacedCharges(
  firstDate: IsoDate,
  intervalDays: number,
  amounts: number[],
): Charge[] {
  return amounts.map((amount, index) =>
    createCharge(addDaysToDate(firstDate, index * intervalDays), amount),
  );
}

/** Returns the charges of each detected series. */
export function detectChargeGroups(charges: Charge[]): Charge[][] {
  return detectSeries(charges).map((series) => series.charges);
}
