import type { ColumnMapping } from "./column-mapping";
import { formatRowText, getCellText, type StatementTable } from "./statement-table";

/** `label` is "" when the column has no header text. */
export type ColumnSummary = { index: number; label: string; sampleValue: string };

export type HeaderRowCandidate = { rowIndex: number; lineNumber: number; text: string };

export function listColumns(table: StatementTable, mapping: ColumnMapping): ColumnSummary[] {
  const header = table.rows[mapping.headerRowIndex ?? -1];
  const firstRow = table.rows[(mapping.headerRowIndex ?? -1) + 1];
  return (firstRow?.cells ?? []).map((cell, index) => ({
    index,
    label: header ? getCellText(header, index) : "",
    sampleValue: String(cell),
  }));
}

/** Lists the rows that the user may pick as the header; pass the choice to `detectMapping`. */
export function listHeaderRowCandidates(table: StatementTable): HeaderRowCandidate[] {
  return table.rows
    .slice(0, 30)
    .map((row, rowIndex) => ({ rowIndex, lineNumber: row.lineNumber, text: formatRowText(row) }));
}
