import { groupBy, sumBy } from "@/lib/collections";
import {
  countFilledCells,
  isAmountCell,
  isDateCell,
  isLabelRow,
  isTransactionLike,
} from "./cell-kinds";
import { MAX_COLUMN_COUNT } from "./limits";
import { countMatches, findBest } from "./scoring";
import { getCellText, type StatementTable, type TableRow } from "./statement-table";
import { findHeaderConcepts, hasConcept } from "./vocabulary/header-concepts";

export const HEADER_SEARCH_ROW_COUNT = 120;
/** Bounds the search in a very wide table; a date and an amount come well before this column. */
const SCANNED_LABEL_COUNT = 48;

/** Several steps of one import ask for the header row, and a table never changes. */
const headerRowIndexes = new WeakMap<StatementTable, number | null>();

/** Returns the index of the header, or of its lower row if it has two; null if there is none. */
export function findHeaderRowIndex(table: StatementTable): number | null {
  if (!headerRowIndexes.has(table)) {
    const rows = table.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
    const transactionFlags = rows.map(isTransactionLike);
    const index = findByWords(table, transactionFlags) ?? findByPosition(rows, transactionFlags);
    headerRowIndexes.set(table, index);
  }
  return headerRowIndexes.get(table) ?? null;
}

export function getDataRows(table: StatementTable, headerRowIndex: number | null): TableRow[] {
  return table.rows.slice((headerRowIndex ?? -1) + 1);
}

/** Returns the heading of each column, joined with the row above where the header has two rows. */
export function getHeaderLabels(table: StatementTable, headerRowIndex: number | null): string[] {
  const row = table.rows[headerRowIndex ?? -1];
  if (headerRowIndex === null || row === undefined) return [];
  const labels = row.cells.map(String);
  const upperRow = table.rows[headerRowIndex - 1];
  if (!isLabelRow(upperRow) || !isUpperHeader(upperRow.cells.map(String), labels)) return labels;
  return Array.from({ length: Math.max(labels.length, upperRow.cells.length) }, (_, index) =>
    `${getCellText(upperRow, index)} ${getCellText(row, index)}`.trim(),
  );
}

/** An upper row belongs to the header when it fills its gaps or tells equal headings apart. */
function isUpperHeader(upperLabels: string[], labels: string[]): boolean {
  if (upperLabels.findLastIndex(Boolean) < 2 || countKnownLabels(upperLabels) < 2) return false;
  return upperLabels.some((upperLabel, index) => {
    const label = labels[index] ?? "";
    return upperLabel !== "" && (label === "" || labels.indexOf(label) !== index);
  });
}

function countKnownLabels(labels: string[]): number {
  return countMatches(
    labels.slice(0, SCANNED_LABEL_COUNT),
    (label) => findHeaderConcepts(label).size > 0,
  );
}

/** A header may carry one stray figure, such as the account number, if its words are known. */
function mayBeHeader(row: TableRow | undefined): boolean {
  if (row === undefined || isTransactionLike(row)) return false;
  const labels = row.cells.filter((cell) => !isAmountCell(cell) && !isDateCell(cell)).map(String);
  const figureCount = row.cells.length - labels.length;
  if (figureCount === 0) return countFilledCells(row) > 1;
  return figureCount === 1 && !isDateCell(row.cells[0] ?? "") && countKnownLabels(labels) > 3;
}

export function namesDateAndMoney(labels: string[]): boolean {
  const conceptSets = labels.slice(0, SCANNED_LABEL_COUNT).map(findHeaderConcepts);
  const dateIndex = conceptSets.findIndex((concepts) =>
    hasConcept(concepts, "date", "secondaryDate"),
  );
  const isMoneyLabel = conceptSets.map((concepts) =>
    hasConcept(concepts, "amount", "debit", "credit", "billed"),
  );
  return dateIndex >= 0 && isMoneyLabel.some((isMoney, index) => isMoney && index !== dateIndex);
}

/** Summary tables have headers too, so the most transactions below win, then the most columns. */
function findByWords(table: StatementTable, transactionFlags: boolean[]): number | undefined {
  const indexes = [...transactionFlags.keys()].filter(
    (index) => mayBeHeader(table.rows[index]) && namesDateAndMoney(getHeaderLabels(table, index)),
  );
  const sections = indexes.map((index, position) => ({
    index,
    width: table.rows[index]?.cells.length ?? 0,
    rowCount: countMatches(transactionFlags.slice(index, indexes[position + 1]), Boolean),
  }));
  const repeats = groupBy(sections, ({ index }) => table.rows[index]?.cells.filter(Boolean).join());
  const bestRepeat = findBest(
    [...repeats.values()],
    (group) =>
      sumBy(group, ({ rowCount }) => rowCount) + (group[0]?.width ?? 0) / (MAX_COLUMN_COUNT + 1),
  );
  return bestRepeat?.[0]?.index;
}

/** Without known words, the header is a full row of text directly above the first transaction. */
function findByPosition(rows: TableRow[], transactionFlags: boolean[]): number | null {
  const index = rows.findIndex((row, rowIndex) => {
    const nextRow = rows[rowIndex + 1];
    if (!nextRow || !transactionFlags[rowIndex + 1] || !isLabelRow(row)) return false;
    return countFilledCells(row) >= countFilledCells(nextRow) - 1 && countFilledCells(row) > 2;
  });
  const firstRow = rows[index + 1];
  if (index < 0 || !firstRow) return null;
  // In a file without a header, such a row is a continued description between two transactions.
  const isAmongTransactions = rows
    .slice(0, index)
    .some(
      (row, rowIndex) =>
        transactionFlags[rowIndex] && countFilledCells(row) >= countFilledCells(firstRow),
    );
  return isAmongTransactions ? null : index;
}
