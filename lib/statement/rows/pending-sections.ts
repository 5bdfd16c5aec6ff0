import { countFilledCells, isLabelRow } from "../cell-kinds";
import { getCellText, type StatementTable } from "../statement-table";
import { findStatus } from "../vocabulary/markers";

/** A title has at most three words and no figure. */
const TITLE_PATTERN = /^[^\s\d]+(?: [^\s\d]+){0,2}$/;

/**
 * Returns a test for lines in a table titled "Pending transactions" or the like. The title counts
 * only in a file of several tables, since a lone one may be a remark about the whole statement.
 */
export function createPendingSectionTest({
  rows,
}: StatementTable): (lineNumber: number) => boolean {
  const titles = rows.filter((row, index) => {
    const isTitle = getCellText(row, 1) === "" && TITLE_PATTERN.test(getCellText(row, 0));
    return isTitle && countFilledCells(row) === 1 && isLabelRow(rows[index + 1]);
  });
  const sections = titles.flatMap((title, index) => {
    const isPending = titles.length > 1 && findStatus(getCellText(title, 0)) === "pending";
    return isPending
      ? [{ start: title.lineNumber, end: titles[index + 1]?.lineNumber ?? Infinity }]
      : [];
  });
  return (lineNumber) => sections.some(({ start, end }) => lineNumber > start && lineNumber < end);
}
