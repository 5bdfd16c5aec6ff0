import { getCurrencyDecimals } from "@/lib/money/currencies";
import type { DecimalSeparator } from "../column-mapping";
import { countMatches } from "../scoring";
import { splitAmount } from "../split-amount";
import { getCell } from "../statement-table";
import type { DetectionContext } from "./detection-context";

const SAMPLE_ROW_COUNT = 1000;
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

/** Decides by the amounts in `columns`. `savedSeparator` applies where they prove nothing. */
export function detectDecimalSeparator(
  context: DetectionContext,
  columns: (number | null)[],
  savedSeparator?: DecimalSeparator,
): DecimalSeparator {
  const digitTexts = context.dataRows
    .slice(0, SAMPLE_ROW_COUNT)
    .flatMap((row) => columns.map((column) => getCell(row, column)))
    .flatMap((cell) => (typeof cell === "string" ? (splitAmount(cell)?.digits ?? []) : []));
  const votes = digitTexts.map(findProvenSeparator);
  const pointCount = countMatches(votes, (vote) => vote === ".");
  const commaCount = countMatches(votes, (vote) => vote === ",");
  if (pointCount !== commaCount) return pointCount > commaCount ? "." : ",";
  return savedSeparator ?? chooseForThreeDigitGroups(context, digitTexts);
}

/** "1.250" is a thousands group unless the currency, or padding on every amount, says otherwise. */
function chooseForThreeDigitGroups(
  context: DetectionContext,
  digitTexts: string[],
): DecimalSeparator {
  const { accountCurrency, table } = context;
  const usualSeparator = table.delimiter === ";" ? "," : ".";
  const example = digitTexts.find((digits) => AMBIGUOUS_PATTERN.test(digits));
  if (example === undefined) return usualSeparator;
  const separator = example.includes(".") ? "." : ",";
  const decimals = getCurrencyDecimals(accountCurrency);
  const isPadded =
    decimals > 0 &&
    separator === usualSeparator &&
    !WHOLE_UNIT_CURRENCIES.has(accountCurrency) &&
    digitTexts.every((digits) => AMBIGUOUS_PATTERN.test(digits) && digits.endsWith("0"));
  return decimals === 3 || isPadded ? separator : getOther(separator);
}
