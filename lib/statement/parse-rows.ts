import { getCurrencyDecimals } from "@/lib/money/currencies";
import type { Task } from "@/lib/tasks/task";
import type { ColumnMapping } from "./column-mapping";
import { parseAmount } from "./parse-amount";
import { parseDate } from "./parse-date";
import type { ParsedStatement } from "./parsed-statement";
import { formatRowText, getCell, type StatementTable } from "./statement-table";

export async function parseRows(
  table: StatementTable,
  mapping: ColumnMapping,
  accountCurrency: string,
  task: Task,
): Promise<ParsedStatement> {
  await task.checkpoint(1);
  return previewRows(table, mapping, accountCurrency, table.rows.length);
}

/** Parses rows from the top until `rowCount` of them are transactions or errors. */
export function previewRows(
  table: StatementTable,
  mapping: ColumnMapping,
  accountCurrency: string,
  rowCount: number,
): ParsedStatement {
  const statement: ParsedStatement = {
    rows: [],
    errors: [],
    skipped: [],
    balanceCheck: { status: "absent" },
    statementCurrency: null,
  };
  for (const row of table.rows.slice((mapping.headerRowIndex ?? -1) + 1).slice(0, rowCount)) {
    const { lineNumber } = row;
    const readAmount = (column: number | null) =>
      parseAmount(
        getCell(row, column),
        mapping.decimalSeparator,
        getCurrencyDecimals(accountCurrency),
      ) ?? 0;
    const date = parseDate(getCell(row, mapping.dateColumn), mapping.dateFormat);
    const amountMinor =
      readAmount(mapping.amountColumn) +
      readAmount(mapping.creditColumn) -
      readAmount(mapping.debitColumn);
    const description = mapping.descriptionColumns.map((column) => getCell(row, column)).join(" ");
    if (date && amountMinor)
      statement.rows.push({
        lineNumber,
        date,
        description,
        amountMinor,
        currency: accountCurrency,
      });
    else
      statement.errors.push({
        lineNumber,
        text: formatRowText(row),
        reason: date ? "invalid_amount" : "invalid_date",
      });
  }
  return statement;
}
