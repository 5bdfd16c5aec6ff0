import { getCurrencyDecimals } from "@/lib/money/currencies";
import type { DecimalSeparator } from "../column-mapping";
import { countMatches } from "../scoring";
import { splitAmount } from "../split-amount";
import { getCell } from "../statement-table";
import type { DetectionContext } from "./detection-context";

const SAMPLE_ROW_COUNT = 1000;
const MIN_PADDED_AMOUNT_COUNT = 5;
/** These have minor units on paper, but their statements show whole amounts in thousands. */
const WHOLE_UNIT_CURRENCIES = new Set(["ARS", "COP", "HUF", "IDR", "IRR", "LBP", "TZS", "UZS"]);
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

const getOther = (separator: DecimalSeparator) => (separator === "." ? "," : ".");

/** Returns the decimal separator that `digits` prove, or null for "1234" and "1,234". */
function findProvenSeparator(digits: string): DecimalSeparator | null {
  const lastIndex = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","));
  if (lastIndex < 0 || AMBIGUOUS_PATTERN.test(digits)) return null;
  const last = digits[lastIndex] === "." ? "." : ",";
  return digits.indexOf(last) < lastIndex ? getOther(last) : last;
}

/** When `isSettled` is false, `separator` is only the one to preselect. */
type SeparatorDetection = { separator: DecimalSeparator; isSettled: boolean };

/** Decides by the amounts in `columns`. `savedSeparator` applies where they leave it open. */
export function detectDecimalSeparator(
  context: DetectionContext,
  columns: (number | null)[],
  savedSeparator?: DecimalSeparator,
): SeparatorDetection {
  const digitTexts = context.dataRows
    .slice(0, SAMPLE_ROW_COUNT)
    .flatMap((row) => columns.map((column) => getCell(row, column)))
    .flatMap((cell) => (typeof cell === "string" ? (splitAmount(cell)?.digits ?? []) : []));
  const votes = digitTexts.map(findProvenSeparator);
  const pointCount = countMatches(votes, (vote) => vote === ".");
  const commaCount = countMatches(votes, (vote) => vote === ",");
  if (pointCount !== commaCount) {
    return { separator: pointCount > commaCount ? "." : ",", isSettled: true };
  }
  return detectFromThreeDigitGroups(context, digitTexts, savedSeparator);
}

/** "1.250" has a thousands separator, unless the currency has three decimals or may be padded. */
function detectFromThreeDigitGroups(
  { accountCurrency, table }: DetectionContext,
  digitTexts: string[],
  savedSeparator?: DecimalSeparator,
): SeparatorDetection {
  const usualSeparator = table.delimiter === ";" && accountCurrency !== "CHF" ? "," : ".";
  const example = digitTexts.find((digits) => AMBIGUOUS_PATTERN.test(digits));
  if (!example) return { separator: savedSeparator ?? usualSeparator, isSettled: true };
  const written = example.includes(".") ? "." : ",";
  const decimals = getCurrencyDecimals(accountCurrency);
  const mayBePadded =
    decimals > 0 &&
    !WHOLE_UNIT_CURRENCIES.has(accountCurrency) &&
    digitTexts.every((digits) => AMBIGUOUS_PATTERN.test(digits) && digits.endsWith("0"));
  if (decimals !== 3 && !mayBePadded) return { separator: getOther(written), isSettled: true };
  if (savedSeparator) return { separator: savedSeparator, isSettled: true };
  const isUsual = written === usualSeparator;
  if (decimals === 3) return { separator: written, isSettled: isUsual };
  // Many different amounts are rarely all round thousands, but a rent and a salary may be.
  const isVaried = new Set(digitTexts).size >= MIN_PADDED_AMOUNT_COUNT;
  if (isVaried) return { separator: written, isSettled: isUsual };
  // A comma or a semicolon between fields suggests the decimal separator; a tab suggests none.
  const isSuggested = table.delimiter === "," || table.delimiter === ";";
  return { separator: usualSeparator, isSettled: isSuggested && !isUsual };
}
