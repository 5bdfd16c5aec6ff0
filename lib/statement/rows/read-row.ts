import { memoize } from "@/lib/collections";
import type { IsoDate } from "@/lib/dates/iso-date";
import type { ColumnMapping } from "../column-mapping";
import { getDateText } from "../date-text";
import { getDataRows, getHeaderLabels } from "../header-row";
import { parseDate } from "../parse-date";
import type { StatementTable, TableRow } from "../statement-table";
import { findHeaderConcepts, hasConcept } from "../vocabulary/header-concepts";
import { classifyUndatedRow, type Rejection } from "./classify-undated-row";
import { hasImpliedDates } from "./implied-dates";
import { readDescription } from "./read-description";
import { createMoneyReader, type RowMoney } from "./read-money";
import { createRowAligner } from "./row-alignment";
import { findSectionColumns, reorderCells, type SectionColumns } from "./section-columns";
import { createStatusReader, createSummaryReader } from "./skip-reasons";
import { findDeclaredCurrency } from "./statement-currency";

export type RowEntry = RowMoney & { lineNumber: number; date: IsoDate; description: string };

/**
 * Returns a function that reads one table row as a dated amount, or says why it is not one. Pass it
 * rows in file order: a row can depend on the date or on a later header above it.
 */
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
  const readMoney = createMoneyReader(mapping, {
    accountCurrency,
    defaultCurrency,
    dataRows,
    labels,
  });
  const readDate = memoize((text: string) =>
    parseDate(text, mapping.dateFormat, table.serialEpoch),
  );
  const readStatus = createStatusReader(table, mapping, labels, typeColumn);
  const readSummaryReason = createSummaryReader(mapping, typeColumn, dataRows);
  const alignRow = createRowAligner(table, mapping, dataRows);
  let areDatesImplied: boolean | undefined;
  let previousDate: IsoDate | null = null;
  let sectionColumns: SectionColumns | null = null;

  /** Returns whether `row` is a header, and reads the rows below it in its order of columns. */
  function enterSection(row: TableRow): boolean {
    const isRepeat = row.cells.filter(Boolean).join() === headerText;
    const columns = isRepeat ? null : findSectionColumns(labels, row);
    if (isRepeat || columns) sectionColumns = columns;
    return isRepeat || columns !== null;
  }

  function findImpliedDate(dateText: string): IsoDate | null {
    if (dateText !== "") return null;
    areDatesImplied ??= hasImpliedDates(dataRows, mapping, readMoney);
    return areDatesImplied ? previousDate : null;
  }

  return (tableRow) => {
    const alignedRow = sectionColumns ? reorderCells(tableRow, sectionColumns) : alignRow(tableRow);
    const row = alignedRow ?? tableRow;
    const dateText = getDateText(row, mapping.dateColumn);
    const writtenDate = readDate(dateText);
    if (dateText !== "") previousDate = writtenDate;
    if (writtenDate === null && enterSection(tableRow)) return { skipReason: "repeated_header" };
    const money = readMoney(row);
    const status = readStatus(row, money !== "missing_amount");
    if (status) return { skipReason: status };
    const date = writtenDate ?? classifyUndatedRow(row, mapping, money, findImpliedDate(dateText));
    if (typeof date !== "string") return date;
    const summaryReason = readSummaryReason(row);
    if (summaryReason) return { skipReason: summaryReason };
    if (alignedRow === null) return { errorReason: "misaligned_columns" };
    if (typeof money === "string") return { errorReason: money };
    const { amountMinor, balanceMinor, currency, isCurrencyNamed } = money;
    const description = readDescription(row, mapping, amountMinor, typeColumn);
    const { lineNumber } = row;
    return { lineNumber, date, description, amountMinor, balanceMinor, currency, isCurrencyNamed };
  };
}

export function findTypeColumn(labels: string[]): number | null {
  const index = labels
    .map(findHeaderConcepts)
    .findIndex((concepts) => concepts.size === 1 && hasConcept(concepts, "type", "reference"));
  return index < 0 ? null : index;
}
