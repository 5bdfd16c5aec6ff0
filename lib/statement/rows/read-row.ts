import { memoize } from "@/lib/collections";
import type { IsoDate } from "@/lib/dates/iso-date";
import type { ColumnMapping } from "../column-mapping";
import { getDataRows, getHeaderLabels } from "../header-row";
import { parseDate, removeTime } from "../parse-date";
import type { SkipReason } from "../parsed-statement";
import { getCellText, type StatementTable, type TableRow } from "../statement-table";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import {
  findStatus,
  findSummaryReason,
  isSummaryPrefix,
  SUMMARY_PREFIX_LENGTH,
} from "../vocabulary/markers";
import { classifyUndatedRow, type Rejection } from "./classify-undated-row";
import { createMisalignmentTest } from "./is-misaligned";
import { readDescription } from "./read-description";
import { createMoneyReader, type RowMoney } from "./read-money";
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
  const typeColumns = listTypeColumns(getHeaderLabels(table, mapping.headerRowIndex));
  const readMoney = createMoneyReader(mapping, { accountCurrency, defaultCurrency, dataRows });
  const readDate = memoize((text: string) =>
    parseDate(text, mapping.dateFormat, table.serialEpoch),
  );
  const readStatus = memoize(findStatus);
  const readSummaryReason = createSummaryReader(mapping, typeColumns);
  const isMisaligned = createMisalignmentTest(table, mapping, dataRows);

  return (row) => {
    const status = readStatus(getCellText(row, mapping.statusColumn));
    if (status && status !== "completed") return { skipReason: status };
    const date = readDate(removeTime(getCellText(row, mapping.dateColumn)));
    const money = readMoney(row);
    if (date === null) return classifyUndatedRow(row, mapping, money, headerText);
    const summaryReason = readSummaryReason(row);
    if (summaryReason) return { skipReason: summaryReason };
    if (isMisaligned(row)) return { errorReason: "misaligned_columns" };
    if (typeof money === "string") return { errorReason: money };
    const { amountMinor, balanceMinor, currency, isCurrencyNamed } = money;
    const description = readDescription(row, mapping, amountMinor, typeColumns);
    const { lineNumber } = row;
    return { lineNumber, date, description, amountMinor, balanceMinor, currency, isCurrencyNamed };
  };
}

function listTypeColumns(labels: string[]): number[] {
  return labels
    .flatMap((label, index) => {
      const concepts = findHeaderConcepts(label);
      return concepts.size === 1 && concepts.has("type") ? [index] : [];
    })
    .slice(0, 1);
}

/** A dated row is a summary when its first text is a marker: a memo "Balance" is a payment. */
function createSummaryReader(
  mapping: ColumnMapping,
  typeColumns: number[],
): (row: TableRow) => SkipReason | null {
  const columns = [
    mapping.payeeColumn,
    mapping.payerColumn,
    ...mapping.descriptionColumns,
    ...typeColumns,
  ];
  const mayBeSummary = memoize(isSummaryPrefix);
  return (row) => {
    const text = getCellText(
      row,
      columns.find((column) => getCellText(row, column) !== "") ?? null,
    );
    return mayBeSummary(text.slice(0, SUMMARY_PREFIX_LENGTH)) ? findSummaryReason(text) : null;
  };
}
