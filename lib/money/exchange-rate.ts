import { getMinorUnitFactor } from "./currencies";

const MAX_FRACTION_DIGITS = 20;

/** Returns the fraction digits that show `rate` with `significantDigits` significant digits. */
export function getRateDecimals(rate: number, significantDigits: number): number {
  const decimals = significantDigits - 1 - Math.floor(Math.log10(rate));
  return Math.min(MAX_FRACTION_DIGITS, Math.max(0, decimals));
}

/** Writes `rate` as the user would type it: no exponent, no grouping and no trailing zeros. */
export function formatRateInput(rate: number, decimalSeparator: string): string {
  return new Intl.NumberFormat("en", {
    useGrouping: false,
    maximumFractionDigits: getRateDecimals(rate, 8),
  })
    .format(rate)
    .replace(".", decimalSeparator);
}

type Conversion = { currency: string; baseCurrency: string; ratePerBase: number };

/** For a rate that is not stored yet. Stored rates convert through `loadAmountSql`. */
export function previewBaseAmount(amountMinor: number, conversion: Conversion): number {
  const { currency, baseCurrency, ratePerBase } = conversion;
  const dividend = amountMinor * getMinorUnitFactor(baseCurrency);
  return Math.round(dividend / (ratePerBase * getMinorUnitFactor(currency)));
}
