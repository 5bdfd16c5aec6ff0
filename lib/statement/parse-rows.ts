import { forEachChunk, type Task } from "@/lib/tasks/task";
import type { ColumnMapping } from "./column-mapping";
import { getDataRows } from "./header-row";
import type { ParsedStatement } from "./parsed-statement";
import { createStatementBuilder } from "./rows/statement-builder";
import type { StatementTable } from "./statement-table";

/** Bounds a preview under a wrong mapping, where every row may be skipped. */
const MAX_PREVIEW_TABLE_ROW_COUNT = 300;

export async function parseRows(
  table: StatementTable,
  mapping: ColumnMapping,
  accountCurrency: string,
  task: Task,
): Promise<ParsedStatement> {
  const builder = createStatementBuilder(table, mapping, accountCurrency);
  const dataRows = getDataRows(table, mapping.headerRowIndex);
  await forEachChunk(dataRows, task, (rows) => rows.forEach(builder.addRow));
  return builder.build();
}

/** Parses rows from the top and returns the first `rowCount` that are transactions or errors. */
export function previewRows(
  table: StatementTable,
  mapping: ColumnMapping,
  accountCurrency: string,
  rowCount: number,
): ParsedStatement {
  const builder = createStatementBuilder(table, mapping, accountCurrency);
  const dataRows = getDataRows(table, mapping.headerRowIndex);
  // Further rows can continue a description or show a sign, so more are read than returned.
  dataRows.slice(0, Math.max(rowCount, MAX_PREVIEW_TABLE_ROW_COUNT)).forEach(builder.addRow);
  const statement = builder.build();
  const lineNumbers = [...statement.rows, ...statement.errors].map(({ lineNumber }) => lineNumber);
  const endLineNumber = lineNumbers.sort((left, right) => left - right)[rowCount] ?? Infinity;
  const isShown = ({ lineNumber }: { lineNumber: number }) => lineNumber < endLineNumber;
  return {
    ...statement,
    rows: statement.rows.filter(isShown),
    errors: statement.errors.filter(isShown),
    skipped: statement.skipped.filter(isShown),
  };
}
