import { getCurrencyDecimals } from "@/lib/money/currencies";
import { parseAmount } from "@/lib/statement/parse-amount";
import { resolveCurrency } from "@/lib/statement/vocabulary/currency-names";
import type { PrintedAmount } from "./extract-amounts";
import type { ScreenshotRow } from "./screenshot-row";

type DirectionFields = Pick<ScreenshotRow, "direction" | "isDirectionAssumed">;
type AmountFields = DirectionFields & Pick<ScreenshotRow, "magnitudeMinor" | "currency">;

/** How a screen tells money in from money out. */
type SignConvention = "unsigned_out" | "unsigned_in" | "credit_card";

/** Whether a screen prints two decimals. "5.00" shows that it always does. */
type FractionStyle = "always" | "sometimes" | "never";

/** Returns a function that values each of `amounts` by the conventions that they share. */
export function createAmountResolver(
  amounts: PrintedAmount[],
  accountCurrency: string,
): (amount: PrintedAmount | null) => AmountFields {
  const convention = detectSignConvention(amounts);
  const fractionStyle = detectFractionStyle(amounts);
  return (amount) => {
    const currencyText = amount?.currencyText ?? "";
    const currency = resolveCurrency(currencyText, accountCurrency) ?? accountCurrency;
    const decimals = getCurrencyDecimals(currency);
    return {
      magnitudeMinor: amount && readMagnitude(amount.digits, decimals, fractionStyle),
      currency,
      ...resolveDirection(amount, convention),
    };
  };
}

/** Most rows of a list are spending, so the prevailing form is taken for money out. */
function detectSignConvention(amounts: PrintedAmount[]): SignConvention {
  const countSign = (sign: PrintedAmount["sign"]) =>
    amounts.filter((amount) => amount.sign === sign).length;
  if (countSign("plus") > 0 || countSign("minus") === 0) return "unsigned_out";
  return countSign(null) > 2 * countSign("minus") ? "credit_card" : "unsigned_in";
}

function resolveDirection(
  amount: PrintedAmount | null,
  convention: SignConvention,
): DirectionFields {
  switch (amount?.sign) {
    case "plus":
    case "credit":
      return { direction: "in", isDirectionAssumed: false };
    case "debit":
      return { direction: "out", isDirectionAssumed: false };
    case "minus":
      return convention === "credit_card"
        ? { direction: "in", isDirectionAssumed: true }
        : { direction: "out", isDirectionAssumed: false };
    default: {
      const isIncome = amount !== null && convention === "unsigned_in";
      return { direction: isIncome ? "in" : "out", isDirectionAssumed: true };
    }
  }
}

function detectFractionStyle(amounts: PrintedAmount[]): FractionStyle {
  if (amounts.some(({ digits }) => /[.,]00$/.test(digits))) return "always";
  return amounts.some(({ digits }) => /[.,]\d{2}$/.test(digits)) ? "sometimes" : "never";
}

function readMagnitude(digits: string, decimals: number, style: FractionStyle): number | null {
  const text = decimals === 2 ? restoreSeparator(digits, style) : digits;
  if (text === null) return null;
  const [, separator, lastDigits = ""] = /([.,])(\d{1,3})$/.exec(text) ?? [];
  const isFraction = lastDigits.length < 3 || decimals === 3;
  const hasDecimalComma = isFraction ? separator === "," : separator === ".";
  return parseAmount(text, hasDecimalComma ? "," : ".", decimals) || null;
}

/** Recognition can drop a decimal separator. Returns null when the value is then in doubt. */
function restoreSeparator(digits: string, style: FractionStyle): string | null {
  if (style === "never" || !/^\d+$/.test(digits)) return digits;
  // A whole amount of four digits would normally have a group separator.
  if (style === "sometimes") return digits.length < 4 ? digits : null;
  return digits.length > 2 ? `${digits.slice(0, -2)}.${digits.slice(-2)}` : null;
}
