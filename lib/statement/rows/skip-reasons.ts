import { memoize } from "@/lib/collections";
import { isBlankCell } from "../cell-kinds";
import type { ColumnMapping } from "../column-mapping";
import { getDataRows } from "../header-row";
import type { SkipReason } from "../parsed-statement";
import { getCell, getCellText, type StatementTable, type TableRow } from "../statement-table";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import type { HeaderConcept } from "../vocabulary/languages";
import { findDirection, findStatus, startsWithPendingWord } from "../vocabulary/markers";
import {
  findSummaryReason,
  isSummaryPrefix,
  SUMMARY_PREFIX_LENGTH,
} from "../vocabulary/summary-phrases";
import { findPendingLineNumbers } from "./pending-sections";
import { createPendingTypeReader } from "./pending-types";

const TRUE_PATTERN = /^(?:true|yes|y|1)$/i;

/** Returns a function that says why a row moved no money, or null when it did. */
export function createStatusReader(
  table: StatementTable,
  { headerRowIndex, statusColumn, balanceColumn }: ColumnMapping,
  labels: string[],
  typeColumn: number | null,
): (row: TableRow, hasAmount: boolean) => SkipReason | null {
  const readStatus = memoize(findStatus);
  const readDirection = memoize(findDirection);
  const pendingLineNumbers = findPendingLineNumbers(table);
  const dataRows = getDataRows(table, headerRowIndex);
  const hasPendingType = createPendingTypeReader(dataRows, typeColumn, balanceColumn);
  const findColumn = (concept: HeaderConcept) =>
    labels.findIndex((label) => findHeaderConcepts(label).has(concept));
  const [impactColumn, declineColumn] = [findColumn("balanceImpact"), findColumn("declineReason")];
  const valueDateColumn = findColumn("secondaryDate");
  // A column headed "Pending" holds a flag, or an amount that is only reserved.
  const holdColumn = labels.findIndex((label) => findStatus(label) === "pending");

  const isPendingText = (text: string) => !/\d/.test(text) && readStatus(text) === "pending";

  function isPending(row: TableRow, hasAmount: boolean): boolean {
    const holdText = holdColumn < 0 ? "" : getCellText(row, holdColumn);
    if (!hasAmount) return holdText !== "";
    if (holdText !== "" && TRUE_PATTERN.test(holdText)) return true;
    if (pendingLineNumbers.has(row.lineNumber) || hasPendingType(row)) return true;
    if (valueDateColumn >= 0 && isPendingText(getCellText(row, valueDateColumn))) return true;
    // The word alone could start a shop's name; a booked row would also have a balance.
    const lacksBalance = balanceColumn !== null && isBlankCell(getCell(row, balanceColumn));
    return lacksBalance && row.cells.some((cell) => startsWithPendingWord(String(cell)));
  }

  return (row, hasAmount) => {
    const status = statusColumn === null ? null : readStatus(getCellText(row, statusColumn));
    if (status && status !== "completed") return status;
    if (isPending(row, hasAmount)) return "pending";
    if (!hasAmount) return null;
    if (declineColumn >= 0 && !isBlankCell(getCell(row, declineColumn))) return "declined";
    // Wallets list an authorisation beside its payment, as neither a debit nor a credit.
    const impact = impactColumn < 0 ? "" : getCellText(row, impactColumn);
    return impact !== "" && readDirection(impact) === null ? "zero_amount" : null;
  };
}

/** A dated row is a summary when its first text is a marker: a memo "Balance" is a payment. */
export function createSummaryReader(
  mapping: ColumnMapping,
  typeColumn: number | null,
  dataRows: TableRow[],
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
    return mapping.headerRowIndex === null && isShortEdgeRow(row, dataRows) ? "balance_line" : null;
  };
}

/** A file without a header may open or close with a shorter row of just a date and a balance. */
function isShortEdgeRow(row: TableRow, rows: TableRow[]): boolean {
  const isShorterThan = (other?: TableRow) => row.cells.length < (other?.cells.length ?? 0) - 1;
  return (
    (row === rows[0] && isShorterThan(rows[1])) ||
    (row === rows.at(-1) && isShorterThan(rows.at(-2)))
  );
}
