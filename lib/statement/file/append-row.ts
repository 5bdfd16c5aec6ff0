import { MAX_COLUMN_COUNT, MAX_TABLE_ROW_COUNT } from "../limits";
import type { Cell, ReadErrorCode, TableRow } from "../statement-table";

/** Adds a row to `rows` unless it is empty. Returns the code of the limit that it exceeds. */
export function appendRow(
  rows: TableRow[],
  lineNumber: number,
  cells: Cell[],
): ReadErrorCode | null {
  let filledWidth = cells.length;
  while (cells[filledWidth - 1] === "") filledWidth -= 1;
  if (filledWidth === 0) return null;
  if (filledWidth > MAX_COLUMN_COUNT) return "too_many_columns";
  if (rows.length >= MAX_TABLE_ROW_COUNT) return "too_many_rows";
  const isPadded = cells.length > MAX_COLUMN_COUNT;
  rows.push({ lineNumber, cells: isPadded ? cells.slice(0, filledWidth) : cells });
  return null;
}
