import { getMedian } from "@/lib/collections";
import { isAmountCell } from "../cell-kinds";
import { type ColumnMapping, listMoneyColumns } from "../column-mapping";
import { getCell, getCellText, type StatementTable, type TableRow } from "../statement-table";

const WIDTH_SAMPLE_SIZE = 200;
const INTEGER_PART_PATTERN = /^\D{0,4}\d+$/;
const SPLIT_REMAINDER_PATTERN = /^\d{1,3}(?:\.\d+)?$/;

/**
 * Returns a test for rows in which an unquoted delimiter has split a field. The mapped cell may
 * still hold a number, such as the 1 of "1,234.50", so such a row must not be read.
 */
export function createMisalignmentTest(
  table: StatementTable,
  mapping: ColumnMapping,
  dataRows: TableRow[],
): (row: TableRow) => boolean {
  if (table.delimiter === undefined) return () => false;
  const usualWidth = getMedian(
    dataRows.slice(0, WIDTH_SAMPLE_SIZE).map(({ cells }) => cells.length),
  );
  const headerWidth = table.rows[mapping.headerRowIndex ?? -1]?.cells.length ?? usualWidth;
  const moneyColumns = listMoneyColumns(mapping);
  return (row) => {
    if (row.cells.length <= headerWidth) return false;
    const isOverflowing =
      row.cells.findLastIndex((cell) => cell !== "") >= Math.max(headerWidth, usualWidth);
    return moneyColumns.some((column) => {
      const isSplitNumber =
        table.delimiter === "," &&
        INTEGER_PART_PATTERN.test(getCellText(row, column)) &&
        SPLIT_REMAINDER_PATTERN.test(getCellText(row, column + 1)) &&
        (row.cells.length > usualWidth || column + 1 >= headerWidth);
      return isSplitNumber || (isOverflowing && isAmountCell(getCell(row, column + 1)));
    });
  };
}
