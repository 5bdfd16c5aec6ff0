import type { ColumnMapping } from "../column-mapping";
import { getDataRows, getHeaderLabels } from "../header-row";
import { createRowReader, type RowEntry } from "../rows/read-row";
import type { StatementTable, TableRow } from "../statement-table";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import type { HeaderConcept } from "../vocabulary/languages";

const SAMPLE_ROW_COUNT = 150;

/** The table under one choice of header row, and the sample on which mappings are tried. */
export type DetectionContext = {
  table: StatementTable;
  accountCurrency: string;
  headerRowIndex: number | null;
  labels: string[];
  dataRows: TableRow[];
  /** The first data rows, without gaps, so that a running balance can be followed. */
  leadingRows: TableRow[];
};

export function createDetectionContext(
  table: StatementTable,
  headerRowIndex: number | null,
  accountCurrency: string,
): DetectionContext {
  const dataRows = getDataRows(table, headerRowIndex);
  const labels = getHeaderLabels(table, headerRowIndex);
  const leadingRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  return { table, accountCurrency, headerRowIndex, labels, dataRows, leadingRows };
}

export function hasLabel({ labels }: DetectionContext, concept: HeaderConcept): boolean {
  return labels.some((label) => findHeaderConcepts(label).has(concept));
}

/** Returns the leading rows that `mapping` reads as dated amounts. */
export function readSampleEntries(context: DetectionContext, mapping: ColumnMapping): RowEntry[] {
  const { table, headerRowIndex, leadingRows, accountCurrency } = context;
  const rows = table.rows.slice(0, (headerRowIndex ?? -1) + 1 + leadingRows.length);
  const readRow = createRowReader({ ...table, rows }, mapping, accountCurrency);
  return leadingRows.map(readRow).filter((outcome) => "date" in outcome);
}
