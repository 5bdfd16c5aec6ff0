import { groupBy, sumBy } from "@/lib/collections";
import type { ParsedRow } from "@/lib/statement/parsed-row";

/** Both totals are magnitudes. */
type CurrencyTotal = { currency: string; outMinor: number; inMinor: number };

/** Sums money out and money in for each currency of `rows`, without converting. */
export function sumByCurrency(rows: readonly ParsedRow[]): CurrencyTotal[] {
  return [...groupBy(rows, ({ currency }) => currency)].map(([currency, currencyRows]) => ({
    currency,
    outMinor: sumBy(currencyRows, ({ amountMinor }) => Math.max(-amountMinor, 0)),
    inMinor: sumBy(currencyRows, ({ amountMinor }) => Math.max(amountMinor, 0)),
  }));
}
