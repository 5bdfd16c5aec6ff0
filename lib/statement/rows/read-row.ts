import { memoize } from "@/lib/collections";
import type { IsoDate } from "@/lib/dates/iso-date";
import type { ColumnMapping } from "../column-mapping";
import { getDateText } from "../date-text";
import { getDataRows, getHeaderLabels } from "../header-row";
import { parseDate } from "../parse-date";
import type { SkipReason } from "../parsed-statement";
import { getCellText, type StatementTable, type TableRow } from "../statement-table";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import { findStatus } from "../vocabulary/markers";
import {
  findSummaryReason,
  isSummaryPrefix,
  SUMMARY_PREFIX_LENGTH,
} from "../vocabulary/summary-phrases";
import { classifyUndatedRow, type Rejection } from "./classify-undated-row";
import { createPendingSectionTest } from "./pending-sections";
import { readDescription } from "./read-description";
import { createMoneyReader, type RowMoney } from "./read-money";
import { createRowAligner } from "./row-alignment";
import { findDeclaredCurrency } from "./statement-currency";

export type RowEntry = RowMoney & { lineNumber: number; date: IsoDate; description: string };

/** Returns a function that reads one table row as a dated amount, or says why it is not one. */
export function createRowReader(
  table: StatementTable,
  mapping: ColumnMapping,
  accountCurrency: string,
): (row: TableRow) => RowEntry | Rejection {
  const dataRows = getDataRows(table, mapping.headerRowIndex);
  const defaultCurrency = findDeclaredCurrency(table, mapping, accountCurrency) ?? accountCurrency;
  const headerText = table.rows[mapping.headerRowIndex ?? -1]?.cells.filter(Boolean).join() ?? "";
  const labels = getHeaderLabels(table, mapping.headerRowIndex);
  const typeColumn = findTypeColumn(labels);
  // Some banks put an amount that is only reserved in a column of its own.
  const holdColumn = labels.findIndex((label) => findStatus(label) === "pending");
  const readMoney = createMoneyReader(mapping, {
    accountCurrency,
    defaultCurrency,
    dataRows,
    labels,
  });
  const readDate = memoize((text: string) =>
    parseDate(text, mapping.dateFormat, table.serialEpoch),
  );
  const readStatus = memoize(findStatus);
  const readSummaryReason = createSummaryReader(mapping, typeColumn);
  const alignRow = createRowAligner(table, mapping, dataRows);
  const isInPendingSection = createPendingSectionTest(table);

  return (tableRow) => {
    const alignedRow = alignRow(tableRow);
    const row = alignedRow ?? tableRow;
    const status = readStatus(getCellText(row, mapping.statusColumn));
    if (status && status !== "completed") return { skipReason: status };
    const date = readDate(getDateText(row, mapping.dateColumn));
    const money = readMoney(row);
    if (date === null) return classifyUndatedRow(row, mapping, money, headerText);
    const summaryReason = readSummaryReason(row);
    if (summaryReason) return { skipReason: summaryReason };
    if (isInPendingSection(row.lineNumber)) return { skipReason: "pending" };
    if (alignedRow === null) return { errorReason: "misaligned_columns" };
    if (money === "missing_amount" && getCellText(row, holdColumn) !== "")
      return { skipReason: "pending" };
    if (typeof money === "string") return { errorReason: money };
    const { amountMinor, balanceMinor, currency, isCurrencyNamed } = money;
    const description = readDescription(row, mapping, amountMinor, typeColumn);
    const { lineNumber } = row;
    return { lineNumber, date, description, amountMinor, balanceMinor, currency, isCurrencyNamed };
  };
}

function findTypeColumn(labels: string[]): number | null {
  const index = labels
    .map(findHeaderConcepts)
    .findIndex((concepts) => concepts.size === 1 && concepts.has("type"));
  return index < 0 ? null : index;
}

/** A dated row is a summary when its first text is a marker: a memo "Balance" is a payment. */
function createSummaryReader(
  mapping: ColumnMapping,
  typeColumn: number | null,
): (row: TableRow) => SkipReason | null {
  const columns = [
    mapping.payeeColumn,
    mapping.payerColumn,
    ...mapping.descriptionColumns,
    typeColumn,
  ].filter((column) => column !== null);
  const mayBeSummary = memoize(isSummaryPrefix);
  return (row) => {
    for (const column of columns) {
      const text = getCellText(row, column);
      if (text === "") continue;
      return mayBeSummary(text.slice(0, SUMMARY_PREFIX_LENGTH)) ? findSummaryReason(text) : null;
    }
    return null;
  };
}
