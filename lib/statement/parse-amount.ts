import type { DecimalSeparator } from "./column-mapping";
import { type AmountParts, splitAmount } from "./split-amount";
import type { Cell } from "./statement-table";

/** Keeps every amount, and sums of many, exact as a double. */
const MAX_MINOR_UNITS = 10 ** 15;
/** Enough for any currency, and few enough to drop the binary noise of a numeric cell. */
const NUMERIC_CELL_DECIMALS = 6;
const SEPARATOR_PATTERN = /\D/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:[.,' ]\d{2,3})*[.,' ]\d{3}$/;

/** Returns the signed amount of `cell` in minor units, or null when it is not an amount. */
export function parseAmount(
  cell: Cell,
  decimalSeparator: DecimalSeparator,
  decimals: number,
): number | null {
  const parts = splitAmount(toAmountText(cell, decimalSeparator));
  return parts && toMinorUnits(parts, decimalSeparator, decimals);
}

/** Returns a text cell as it is, and writes a numeric cell out with `decimalSeparator`. */
export function toAmountText(cell: Cell, decimalSeparator: DecimalSeparator): string {
  if (typeof cell === "string") return cell;
  return cell.toFixed(NUMERIC_CELL_DECIMALS).replace(".", decimalSeparator);
}

/** Rounds half away from zero. Returns null when the digits contradict `decimalSeparator`. */
export function toMinorUnits(
  { digits, isNegative, direction }: AmountParts,
  decimalSeparator: DecimalSeparator,
  decimals: number,
): number | null {
  const separatorIndex = digits.indexOf(decimalSeparator);
  const integerPart = separatorIndex < 0 ? digits : digits.slice(0, separatorIndex);
  const fraction = separatorIndex < 0 ? "" : digits.slice(separatorIndex + 1);
  let integer = integerPart;
  if (SEPARATOR_PATTERN.test(integerPart + fraction)) {
    if (SEPARATOR_PATTERN.test(fraction)) return null;
    // Without a fraction, "12,50" under a decimal point must not become 1250.
    if (fraction === "" && !GROUPED_INTEGER_PATTERN.test(integerPart)) return null;
    integer = integerPart.replace(/\D/g, "");
  }
  const keptFraction =
    fraction.length === decimals ? fraction : fraction.slice(0, decimals).padEnd(decimals, "0");
  const magnitude = Number(integer + keptFraction) + ((fraction[decimals] ?? "0") >= "5" ? 1 : 0);
  if (magnitude >= MAX_MINOR_UNITS) return null;
  const isDebit = direction === null ? isNegative : direction === "debit";
  return isDebit && magnitude > 0 ? -magnitude : magnitude;
}
