import { memoize } from "@/lib/collections";
import { getCurrencyDecimals, getMinorUnitFactor } from "./currencies";

const MINUS_SIGN = "−";

/** ISO 4217 gives these two decimals, but prices and statements leave out a zero fraction. */
const WHOLE_UNIT_CURRENCIES = new Set(["COP", "HUF", "IDR", "IRR", "LAK", "LBP", "MMK", "UZS"]);

// A separator and the 2 or 3 digits after it, when no other digit follows.
const FRACTION_PATTERN = /[.,٫]\p{Nd}{2,3}(?=\P{Nd}*$)/u;

/** A formatted amount, split so that the minor units can be drawn smaller. */
type MoneyParts = { whole: string; fraction: string; suffix: string };

export type MoneyFormatter = {
  /** Shows a minus sign for a negative amount and no sign otherwise. */
  formatMoney: (amountMinor: number, currency?: string) => string;
  /** Also shows a plus sign for a positive amount. */
  formatSignedMoney: (amountMinor: number, currency?: string) => string;
  splitMoney: (amountMinor: number, currency?: string) => MoneyParts;
};

function getDisplayDecimals(amountMinor: number, currency: string): number {
  const isWhole = amountMinor % getMinorUnitFactor(currency) === 0;
  return isWhole && WHOLE_UNIT_CURRENCIES.has(currency) ? 0 : getCurrencyDecimals(currency);
}

/** Signs and parts are built here because Hermes on iOS lacks `signDisplay` and `formatToParts`. */
export function createMoneyFormatter(locale: string, defaultCurrency: string): MoneyFormatter {
  const getNumberFormat = memoize((currency: string) =>
    memoize(
      (decimals: number) =>
        new Intl.NumberFormat(locale, {
          style: "currency",
          currency,
          minimumFractionDigits: decimals,
          maximumFractionDigits: decimals,
        }),
    ),
  );

  function formatMoney(amountMinor: number, currency = defaultCurrency): string {
    const wholeMinor = Math.round(amountMinor);
    const numberFormat = getNumberFormat(currency)(getDisplayDecimals(wholeMinor, currency));
    const magnitude = numberFormat.format(Math.abs(wholeMinor) / getMinorUnitFactor(currency));
    return wholeMinor < 0 ? MINUS_SIGN + magnitude : magnitude;
  }

  return {
    formatMoney,
    formatSignedMoney: (amountMinor, currency) =>
      (amountMinor > 0 ? "+" : "") + formatMoney(amountMinor, currency),
    splitMoney(amountMinor, currency = defaultCurrency) {
      const text = formatMoney(amountMinor, currency);
      const match = getDisplayDecimals(amountMinor, currency) > 0 && FRACTION_PATTERN.exec(text);
      if (!match) return { whole: text, fraction: "", suffix: "" };
      const [fraction] = match;
      const suffix = text.slice(match.index + fraction.length);
      return { whole: text.slice(0, match.index), fraction, suffix };
    },
  };
}
