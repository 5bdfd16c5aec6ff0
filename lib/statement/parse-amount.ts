import type { DecimalSeparator } from "./column-mapping";
import type { Cell } from "./statement-table";

/** Returns the signed amount of `cell` in minor units, or null when it is not an amount. */
export function parseAmount(
  cell: Cell,
  decimalSeparator: DecimalSeparator,
  decimals: number,
): number | null {
  const text = String(cell);
  if (!/\d/.test(text)) return null;
  const [integer = "", fraction = ""] = text
    .split(decimalSeparator)
    .map((part) => part.replace(/\D/g, ""));
  const magnitude = Number(integer + fraction.padEnd(decimals, "0").slice(0, decimals));
  return /[-−(]/.test(text) ? -magnitude : magnitude;
}
