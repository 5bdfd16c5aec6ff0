import { removeTime } from "./parse-date";
import { getCellText, type TableRow } from "./statement-table";

const YEAR_PATTERN = /^(?:19|20)\d\d$/;

/** Returns a row's date without its time. A bare year takes its month and day from the next cells. */
export function getDateText(row: TableRow, dateColumn: number | null): string {
  const text = getCellText(row, dateColumn);
  if (dateColumn === null || text.length !== 4 || !YEAR_PATTERN.test(text)) return removeTime(text);
  return row.cells.slice(dateColumn, dateColumn + 3).join("-");
}
