import { removeTime } from "./parse-date";
import { getCellText, type TableRow } from "./statement-table";

const YEAR_PATTERN = /^(?:19|20)\d\d$/;
/** A numeric date before a time, or before a second date as in "03/17/2025 as of 03/15/2025". */
const LEADING_DATE_PATTERN = /^(\d{1,4}[./-]\d\d?[./-]\d{1,4})(?:[ T]\d\d?:\d\d| as of \d)/;

/** Returns a row's date without its time. A bare year takes its month and day from the next cells. */
export function getDateText(row: TableRow, dateColumn: number | null): string {
  const text = getCellText(row, dateColumn);
  if (text.length > "yyyy-MM-dd".length) {
    return LEADING_DATE_PATTERN.exec(text)?.[1] ?? removeTime(text);
  }
  if (dateColumn === null || text.length !== 4 || !YEAR_PATTERN.test(text)) return text;
  return row.cells.slice(dateColumn, dateColumn + 3).join("-");
}
