import { sumBy } from "@/lib/collections";
import type { IsoMonth } from "@/lib/dates/iso-month";

export type Totals = { spendingMinor: number; incomeMinor: number; paymentCount: number };

/** The figures of one category in one account and month, in the base currency. */
export type MonthlyTotal = Totals & {
  accountId: string;
  categoryId: string;
  month: IsoMonth;
  /** The spending up to the day on which this account's data stops in the selected month. */
  spendingToCutoffMinor: number;
};

/** Adds up the entries of `totals` that fall in `months`. */
export function sumMonths(totals: readonly MonthlyTotal[], months: readonly IsoMonth[]): Totals {
  const selectedTotals = totals.filter(({ month }) => months.includes(month));
  return {
    spendingMinor: sumBy(selectedTotals, (total) => total.spendingMinor),
    incomeMinor: sumBy(selectedTotals, (total) => total.incomeMinor),
    paymentCount: sumBy(selectedTotals, (total) => total.paymentCount),
  };
}

export type MonthTotals = Totals & { month: IsoMonth };

/** Returns one entry for each of `months`, with zeros where `totals` has none. */
export function listMonthTotals(
  totals: readonly MonthlyTotal[],
  months: readonly IsoMonth[],
): MonthTotals[] {
  return months.map((month) => ({ month, ...sumMonths(totals, [month]) }));
}
