import { type ColumnMapping, listMoneyColumns } from "@/lib/statement/column-mapping";
import { detectMapping, type MappingDetection } from "@/lib/statement/detect-mapping";
import type { MappingQuestion } from "@/lib/statement/mapping-question";
import { previewRows } from "@/lib/statement/parse-rows";
import type { StatementTable } from "@/lib/statement/statement-table";
import type { Task } from "@/lib/tasks/task";
import { correctMapping, isFormatColumnChanged, type MappingPatch } from "./correct-mapping";
import type { MappedTable } from "./open-statement";

const SAMPLE_ROW_COUNT = 10;

/** Saved values that answer no question: a serial number is never a rival of a date order. */
const UNANSWERED_FORMATS: MappingPatch = {
  dateFormat: "excel_serial",
  spendingSign: "negative",
  isSignAnswered: false,
};

/** `detectMapping` drops a saved mapping when other columns read more rows, so those are emptied. */
function clearUnmappedColumns(table: StatementTable, mapping: ColumnMapping): StatementTable {
  const mappedColumns = new Set([
    ...listMoneyColumns(mapping),
    ...mapping.descriptionColumns,
    mapping.dateColumn,
    mapping.currencyColumn,
    mapping.balanceColumn,
    mapping.directionColumn,
    mapping.feeColumn,
    mapping.statusColumn,
    mapping.payerColumn,
    mapping.payeeColumn,
  ]);
  const clearCells = (row: StatementTable["rows"][number]): typeof row => ({
    ...row,
    cells: row.cells.map((cell, index) => (mappedColumns.has(index) ? cell : "")),
  });
  const firstDataIndex = (mapping.headerRowIndex ?? -1) + 1;
  const rows = table.rows.map((row, index) => (index < firstDataIndex ? row : clearCells(row)));
  return { ...table, rows };
}

/** Copies the formats and the question of one `kind` from `detection`. */
function adoptFormats(
  mapped: MappedTable,
  detection: MappingDetection,
  kind: "date_order" | "sign",
): MappedTable {
  const { dateFormat, decimalSeparator, spendingSign, isSignAnswered, directionColumn } =
    detection.mapping;
  const moneyFormats = { decimalSeparator, spendingSign, isSignAnswered, directionColumn };
  const formats = kind === "date_order" ? { dateFormat } : moneyFormats;
  const questions = detection.questions.filter((question) => question.kind === kind);
  return {
    ...mapped,
    mapping: { ...mapped.mapping, ...formats },
    questions: [...mapped.questions, ...questions],
  };
}

/**
 * Applies `patch`, which chooses another date or money column, and detects the formats of that
 * column. What it leaves ambiguous becomes a question. Answers about the other column stay.
 */
export async function detectColumnFormats(
  previous: MappedTable,
  patch: MappingPatch,
  accountCurrency: string,
  task: Task,
): Promise<MappedTable> {
  const corrected = correctMapping(previous, patch);
  const { table, mapping } = corrected;
  const savedMapping = { ...mapping, ...UNANSWERED_FORMATS };
  const options = { accountCurrency, savedMapping, headerRowIndex: mapping.headerRowIndex };
  const detection = await detectMapping(clearUnmappedColumns(table, mapping), options, task);

  // A mapping that read no rows could not settle either format.
  const previousRows = previewRows(table, previous.mapping, accountCurrency, SAMPLE_ROW_COUNT).rows;
  const isAsked = (kind: MappingQuestion["kind"]): boolean =>
    corrected.questions.some((question) => question.kind === kind);
  let result = corrected;
  for (const kind of ["date_order", "sign"] as const) {
    const isStale =
      isFormatColumnChanged(kind, previous.mapping, mapping) ||
      (previousRows.length === 0 && !isAsked(kind));
    const isDetected = !isFormatColumnChanged(kind, mapping, detection.mapping);
    if (isStale && isDetected) result = adoptFormats(result, detection, kind);
  }
  return result;
}
