import { getMedian } from "@/lib/collections";
import { isAmountCell } from "../cell-kinds";
import { type ColumnMapping, listMoneyColumns } from "../column-mapping";
import {
  type Cell,
  getCell,
  getCellText,
  type StatementTable,
  type TableRow,
} from "../statement-table";

const WIDTH_SAMPLE_SIZE = 200;
const INTEGER_PART_PATTERN = /^\D{0,4}\d+$/;
const SPLIT_REMAINDER_PATTERN = /^\d{1,3}(?:\.\d+)?$/;

/**
 * Returns a function for rows in which an unquoted delimiter has split a field. It rejoins a split
 * description, and returns null for a split number or a missing field: the 1 of "1,234.50" must
 * not be imported.
 */
export function createRowAligner(
  table: StatementTable,
  mapping: ColumnMapping,
  dataRows: TableRow[],
): (row: TableRow) => TableRow | null {
  const { delimiter } = table;
  if (delimiter === undefined) return (row) => row;
  // Title and footer lines can outnumber the transactions of a short file.
  const datedRows = dataRows
    .slice(0, WIDTH_SAMPLE_SIZE)
    .filter((row) => /\d/.test(getCellText(row, mapping.dateColumn)));
  const usualWidth = getMedian(datedRows.map(({ cells }) => cells.length));
  const headerWidth = table.rows[mapping.headerRowIndex ?? -1]?.cells.length ?? usualWidth;
  const moneyColumns = listMoneyColumns(mapping);
  const textColumn = mapping.descriptionColumns.find((column) =>
    moneyColumns.some((moneyColumn) => moneyColumn > column),
  );

  function hasSplitNumber(row: TableRow, column: number): boolean {
    return (
      delimiter === "," &&
      INTEGER_PART_PATTERN.test(getCellText(row, column)) &&
      SPLIT_REMAINDER_PATTERN.test(getCellText(row, column + 1)) &&
      (row.cells.length > usualWidth || column + 1 >= headerWidth)
    );
  }

  /** A row that lacks its description has the amount there, and the balance as its amount. */
  function isShiftedLeft(row: TableRow): boolean {
    const text = getCellText(row, textColumn ?? null);
    return /[.,]/.test(text) && isAmountCell(text);
  }

  /** An interrupted download ends inside a row, where "-12" may be the start of "-120.00". */
  function isCutOff(row: TableRow): boolean {
    const endsInAmount = row === dataRows.at(-1) && row.cells.length - 1 === mapping.amountColumn;
    return endsInAmount && !/[.,]\d\d/.test(getCellText(row, mapping.amountColumn));
  }

  return (row) => {
    if (row.cells.length < usualWidth) return isShiftedLeft(row) || isCutOff(row) ? null : row;
    if (row.cells.length <= headerWidth) return row;
    const extraCount = row.cells.length - Math.max(headerWidth, Math.floor(usualWidth));
    const rejoinedRow =
      textColumn === undefined ? null : rejoinText(row, textColumn, extraCount, delimiter);
    // Text in a money column shows that the split is before it, and not in a later memo.
    if (rejoinedRow && moneyColumns.some((column) => isText(getCell(row, column))))
      return rejoinedRow;
    const isOverflowing =
      extraCount > 0 && row.cells.slice(-extraCount).some((cell) => cell !== "");
    const isMisaligned = moneyColumns.some(
      (column) =>
        hasSplitNumber(row, column) || (isOverflowing && isAmountCell(getCell(row, column + 1))),
    );
    return isMisaligned ? null : row;
  };
}

function isText(cell: Cell): boolean {
  return /\p{L}/u.test(String(cell)) && !isAmountCell(cell);
}

/** Joins the `extraCount` cells after `column` to it, provided that each of them is text. */
function rejoinText(
  row: TableRow,
  column: number,
  extraCount: number,
  delimiter: string,
): TableRow | null {
  const fragments = row.cells.slice(column, column + extraCount + 1);

  if (extraCount < 1 || !fragments.every(isText)) return null;
  return {
    ...row,
    cells: row.cells.toSpliced(column, fragments.length, fragments.join(`${delimiter} `)),
  };
}
