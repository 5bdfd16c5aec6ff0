import { memoize } from "@/lib/collections";
import { type DateRange, getEnclosingRange, padDateRange } from "@/lib/dates/iso-date";
import { forEachChunk, type Task } from "@/lib/tasks/task";
import { isDateCell, listPossibleDates } from "./cell-kinds";
import { findHeaderRowIndex, getDataRows, getHeaderLabels } from "./header-row";
import { type Cell, getCell, type StatementTable, type TableRow } from "./statement-table";
import { findHeaderConcepts } from "./vocabulary/header-concepts";

const SAMPLE_ROW_COUNT = 20;
const MAX_TITLE_LENGTH = 300;
/** A purchase can be dated some days before the period in which it is booked. */
const PERIOD_MARGIN_DAYS = 10;
/** "14/03", "14.03.", "14 Mar" and "Mar 14". */
const YEARLESS_PATTERN =
  /^'?(?:\d{1,2}[./-]\d{1,2}|\d{1,2}[ ./-]{0,2}\p{L}{3,12}|\p{L}{3,12}[ .-]{1,2}\d{1,2})\.?$/u;
const TITLE_DATE_PATTERN =
  /\d{4}[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?[./-]\d{4}|\d\d?[ .-]{1,2}\p{L}{3,12}[ .,-]{1,2}\d{4}|\p{L}{3,12}\.? \d\d?,? \d{4}/gu;

/** Adds the year to dates that lack one, where the title lines give the statement's period. */
export async function completeYears(table: StatementTable, task: Task): Promise<StatementTable> {
  const headerRowIndex = findHeaderRowIndex(table);
  if (headerRowIndex === null) return table;
  const dataRows = getDataRows(table, headerRowIndex);
  const columns = getHeaderLabels(table, headerRowIndex).flatMap((label, column) => {
    const cells = dataRows.slice(0, SAMPLE_ROW_COUNT).map((row) => getCell(row, column));
    const lacksYears = cells.some(isYearless) && !cells.some(isDateCell);
    return lacksYears && findHeaderConcepts(label).has("date") ? [column] : [];
  });
  const period = columns.length > 0 ? findPeriod(table.rows.slice(0, headerRowIndex)) : null;
  if (!period) return table;
  const completeCell = memoize((cell: Cell) => (isYearless(cell) ? addYear(cell, period) : cell));
  const completeRow = ({ lineNumber, cells }: TableRow): TableRow => ({
    lineNumber,
    cells: cells.map((cell, column) => (columns.includes(column) ? completeCell(cell) : cell)),
  });
  const rows = table.rows.slice(0, headerRowIndex + 1);
  await forEachChunk(dataRows, task, (chunk) => rows.push(...chunk.map(completeRow)));
  return { ...table, rows };
}

function isYearless(cell: Cell): cell is string {
  return typeof cell === "string" && YEARLESS_PATTERN.test(cell);
}

/** One date is not a period: it may be the day on which an old statement was downloaded. */
function findPeriod(titleRows: TableRow[]): DateRange | null {
  const dateTexts = titleRows.flatMap(
    ({ cells }) => cells.join(" ").slice(0, MAX_TITLE_LENGTH).match(TITLE_DATE_PATTERN) ?? [],
  );
  const range = getEnclosingRange(dateTexts.flatMap(listPossibleDates));
  return range && new Set(dateTexts).size > 1 ? padDateRange(range, PERIOD_MARGIN_DAYS) : null;
}

/** Returns `text` unchanged, and so unreadable, unless exactly one year puts it in the period. */
function addYear(text: string, { startDate, endDate }: DateRange): string {
  const startYear = Number.parseInt(startDate, 10);
  const separator = /[./-]/.exec(text)?.[0] ?? " ";
  const [completedText, ...rivals] = [startYear, startYear + 1, startYear + 2]
    .map((year) => `${text.replace(/^'|\.$/g, "")}${separator}${year}`)
    .filter((candidate) =>
      listPossibleDates(candidate).some((date) => date >= startDate && date <= endDate),
    );
  return completedText !== undefined && rivals.length === 0 ? completedText : text;
}
