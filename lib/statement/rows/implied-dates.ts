import { sumBy } from "@/lib/collections";
import type { ColumnMapping } from "../column-mapping";
import { getDateText } from "../date-text";
import type { RowErrorReason } from "../parsed-statement";
import type { TableRow } from "../statement-table";
import { type BalanceEntry, measureBalanceFit } from "./check-balance";
import type { RowMoney } from "./read-money";

const SAMPLE_ROW_COUNT = 200;

type Day = { dateText: string; first: BalanceEntry; undated: BalanceEntry[] };

/**
 * Returns whether the file writes each date once, so that a blank date means "same as above".
 * A lone blank may be damage, blanks at the end may be pending rows, and rows that add up to the
 * one above them are its details.
 */
export function hasImpliedDates(
  dataRows: TableRow[],
  mapping: ColumnMapping,
  readMoney: (row: TableRow) => RowMoney | RowErrorReason,
): boolean {
  const days: Day[] = [];
  for (const row of dataRows.slice(0, SAMPLE_ROW_COUNT)) {
    const money = readMoney(row);
    if (typeof money === "string") continue;
    const entry = { ...money, lineNumber: row.lineNumber };
    const dateText = getDateText(row, mapping.dateColumn);
    if (dateText === "") days.at(-1)?.undated.push(entry);
    else days.push({ dateText, first: entry, undated: [] });
  }
  if (days.some(({ dateText }, index) => dateText === days[index - 1]?.dateText)) return false;
  const innerUndatedCount = sumBy(days.slice(0, -1), ({ undated }) => undated.length);
  if (innerUndatedCount === 0) return false;
  if (mapping.balanceColumn === null) return innerUndatedCount > 1 && !days.some(isItemised);
  const fit = measureBalanceFit(days.flatMap(({ first, undated }) => [first, ...undated]));
  return fit.matchCount > measureBalanceFit(days.map(({ first }) => first)).matchCount;
}

function isItemised({ first, undated }: Day): boolean {
  const sumMinor = sumBy(undated, ({ amountMinor }) => amountMinor);
  return undated.length > 0 && Math.abs(sumMinor) === Math.abs(first.amountMinor);
}
