import type { IsoDate } from "@/lib/dates/iso-date";
import type { ColumnMapping } from "../column-mapping";
import type { RowErrorReason, SkipReason } from "../parsed-statement";
import { getCellText, type TableRow } from "../statement-table";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import { findStatus } from "../vocabulary/markers";
import { findSummaryReason } from "../vocabulary/summary-phrases";
import type { RowMoney } from "./read-money";

export type Rejection = { skipReason: SkipReason } | { errorReason: RowErrorReason };

/** A cell that was meant as a date: it starts with a digit, or ends with one and is short. */
const DATE_ATTEMPT_PATTERN = /^\d|^.{0,12}\d$/;

const DECIMAL_AMOUNT_PATTERN = /^-?(?:[\d,]+\.|[\d.]+,)\d\d$/;

/**
 * Decides whether a row without a readable date is a broken transaction or no transaction.
 * Returns `impliedDate` for a transaction that lacks nothing but its date.
 */
export function classifyUndatedRow(
  row: TableRow,
  mapping: ColumnMapping,
  money: RowMoney | RowErrorReason,
  impliedDate: IsoDate | null,
): IsoDate | Rejection {
  const dateText = getCellText(row, mapping.dateColumn);
  const texts = row.cells.map(String).filter((text) => /\p{L}/u.test(text));
  const hasMoneyCell = money !== "missing_amount";
  const status = findStatus(dateText);
  if (status && status !== "completed" && hasMoneyCell) return { skipReason: status };
  const exactReason = texts.map(findSummaryReason).find(Boolean);
  if (exactReason) return { skipReason: exactReason };
  // The figures of a summary table put an amount where a transaction has its date.
  if (texts.length === 0 && DECIMAL_AMOUNT_PATTERN.test(dateText))
    return { skipReason: "total_line" };
  if (hasMoneyCell && DATE_ATTEMPT_PATTERN.test(dateText)) return { errorReason: "invalid_date" };
  const looseReason = findSummaryWord(texts[0] ?? "");
  // Where transactions routinely have no date, "Total Fitness" may be one.
  if (looseReason && hasMoneyCell && impliedDate) return { errorReason: "missing_date" };
  if (looseReason && (hasMoneyCell || dateText !== "")) return { skipReason: looseReason };
  if (typeof money === "string") {
    return { skipReason: isContinuation(row, mapping) ? "continuation" : "note" };
  }
  if (dateText !== "") return { errorReason: "invalid_date" };
  if (texts.length === 0) return { skipReason: "total_line" };
  return impliedDate ?? { errorReason: "missing_date" };
}

/** Without a date, one word is enough: "Total for card 1234" is not the fuel station. */
function findSummaryWord(text: string): SkipReason | null {
  const concepts = findHeaderConcepts(text);
  if (concepts.has("balance")) return "balance_line";
  return concepts.has("total") ? "total_line" : null;
}

/** Footers start in the first column; a continued description is under the description. */
function isContinuation(row: TableRow, mapping: ColumnMapping): boolean {
  if (row.cells[0] !== "" || getCellText(row, mapping.dateColumn) !== "") return false;
  return mapping.descriptionColumns.some((column) => getCellText(row, column) !== "");
}
