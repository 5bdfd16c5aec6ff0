import { isLabelRow, isTransactionLike } from "./cell-kinds";
import type { ColumnMapping } from "./column-mapping";
import { getHeaderLabels, HEADER_SEARCH_ROW_COUNT } from "./header-row";
import { formatRowText, getCellText, type StatementTable } from "./statement-table";

const SAMPLE_ROW_COUNT = 30;

/** `label` is "" when the column has no header text. */
export type ColumnSummary = { index: number; label: string; sampleValue: string };

export type HeaderRowCandidate = { rowIndex: number; lineNumber: number; text: string };

/** Lists the columns that have a heading or a value, each with its first value. */
export function listColumns(table: StatementTable, mapping: ColumnMapping): ColumnSummary[] {
  const labels = getHeaderLabels(table, mapping.headerRowIndex);
  const startIndex = (mapping.headerRowIndex ?? -1) + 1;
  const leadingRows = table.rows.slice(startIndex, startIndex + SAMPLE_ROW_COUNT);
  const rows = [...leadingRows.filter(isTransactionLike), ...leadingRows];
  const width = Math.max(labels.length, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => ({
    index,
    label: labels[index] ?? "",
    sampleValue: rows.map((row) => getCellText(row, index)).find(Boolean) ?? "",
  })).filter(({ label, sampleValue }) => label !== "" || sampleValue !== "");
}

/** Lists the rows that the user may pick as the header; pass the choice to `detectMapping`. */
export function listHeaderRowCandidates(table: StatementTable): HeaderRowCandidate[] {
  const rows = table.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstTransactionIndex = rows.findIndex(isTransactionLike);
  return rows
    .map((row, rowIndex) => ({ rowIndex, lineNumber: row.lineNumber, text: formatRowText(row) }))
    .filter(
      ({ rowIndex }) =>
        rowIndex <= Math.max(firstTransactionIndex, 0) || isLabelRow(rows[rowIndex]),
    );
}
