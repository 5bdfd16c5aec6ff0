import type { IsoDate } from "@/lib/dates/iso-date";
import type { DateFormat } from "./column-mapping";
import type { Cell } from "./statement-table";

/** Returns the date as written in `cell`, or null when it is not a date in `format`. */
export function parseDate(cell: Cell, format: DateFormat): IsoDate | null {
  const [first, second, third] = String(cell).match(/\d+/g) ?? [];
  if (!first || !second || !third) return null;
  if (first.length === 4) return `${first}-${second}-${third}`;
  return format === "month_first" ? `${third}-${first}-${second}` : `${third}-${second}-${first}`;
}
