import type { IsoDate } from "@/lib/dates/iso-date";
import type { DateFormat } from "./column-mapping";
import { parseAmount } from "./parse-amount";
import { createDateReader, parseDate } from "./parse-date";
import type { Cell, TableRow } from "./statement-table";

const TEXT_DATE_FORMATS: DateFormat[] = ["year_first", "day_first", "month_first"];
const PLACEHOLDER_PATTERN = /^(?:[-–—]{0,3}|n\/a|null)$/i;

/** Returns whether `cell` is empty or holds a stand-in for "nothing", such as a dash. */
export function isBlankCell(cell: Cell): boolean {
  if (cell === "") return true;
  return typeof cell === "string" && cell.length <= 4 && PLACEHOLDER_PATTERN.test(cell);
}

/** Returns whether `cell` reads as a date. Six bare digits are more often an amount or a code. */
export function isDateCell(cell: Cell): boolean {
  const text = String(cell);
  if (!/\p{Nd}/u.test(text) || /^\d{6}$/.test(text)) return false;
  const readDate = createDateReader(text);
  return readDate !== null && TEXT_DATE_FORMATS.some(readDate);
}

/** Returns the date that `text` is under each order that fits it. */
export function listPossibleDates(text: string): IsoDate[] {
  const readDate = createDateReader(text);
  return TEXT_DATE_FORMATS.flatMap((format) => readDate?.(format) ?? []);
}

export function isSerialCell(cell: Cell): boolean {
  return parseDate(cell, "excel_serial") !== null;
}

/** Parses `cell` in hundredths, under whichever decimal separator fits. */
export function parseAnyAmount(cell: Cell): number | null {
  return parseAmount(cell, ".", 2) ?? parseAmount(cell, ",", 2);
}

export function isAmountCell(cell: Cell): boolean {
  return parseAnyAmount(cell) !== null;
}

/** Returns whether `cells` hold a date and, in another cell, an amount. */
export function hasDateAndAmount(cells: Cell[]): boolean {
  const textDateIndex = cells.findIndex(isDateCell);
  const dateIndex = textDateIndex >= 0 ? textDateIndex : cells.findIndex(isSerialCell);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isAmountCell(cell));
}

export function isTransactionLike(row: TableRow | undefined): boolean {
  return row !== undefined && hasDateAndAmount(row.cells);
}

export function countFilledCells(row: TableRow): number {
  return row.cells.filter((cell) => cell !== "").length;
}

/** Returns whether `row` has two or more cells with text and none with a date or an amount. */
export function isLabelRow(row: TableRow | undefined): row is TableRow {
  if (row === undefined || countFilledCells(row) < 2) return false;
  return !row.cells.some((cell) => isAmountCell(cell) || isDateCell(cell));
}
