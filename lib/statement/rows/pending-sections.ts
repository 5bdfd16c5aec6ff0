import { countFilledCells, isLabelRow } from "../cell-kinds";
import { getCellText, type StatementTable, type TableRow } from "../statement-table";
import { findStatus } from "../vocabulary/markers";

/** A title has at most three words and no figure. */
const TITLE_PATTERN = /^[^\s\d]+(?: [^\s\d]+){0,2}$/;

/**
 * Returns the lines of a table titled "Pending transactions" or the like. The title counts
 * only in a file of several tables, since a lone one may be a remark about the whole statement.
 */
export function findPendingLineNumbers({ rows }: StatementTable): Set<number> {
  const pendingLineNumbers = new Set<number>();
  let titleCount = 0;
  let isPending = false;
  rows.forEach((row, index) => {
    if (isTitle(row) && isLabelRow(rows[index + 1])) {
      titleCount += 1;
      isPending = findStatus(getCellText(row, 0)) === "pending";
    } else if (isPending) pendingLineNumbers.add(row.lineNumber);
  });
  return titleCount > 1 ? pendingLineNumbers : new Set();
}

function isTitle(row: TableRow): boolean {
  return !row.cells[1] && TITLE_PATTERN.test(getCellText(row, 0)) && countFilledCells(row) === 1;
}
