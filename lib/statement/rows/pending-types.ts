import { memoize } from "@/lib/collections";
import { getCell, getCellText, type TableRow } from "../statement-table";
import { createLazy } from "../vocabulary/create-lazy";
import { findWholeMarkers } from "../vocabulary/markers";

/**
 * Returns a function that says whether a row's type marks it as not booked. "Authorisation" also
 * names booked payments, so it counts only when the row repeats an adjacent row's balance.
 */
export function createPendingTypeReader(
  rows: TableRow[],
  typeColumn: number | null,
  balanceColumn: number | null,
): (row: TableRow) => boolean {
  const readMarkers = memoize(findWholeMarkers);
  const getIndexesByLine = createLazy(
    () => new Map(rows.map(({ lineNumber }, index) => [lineNumber, index])),
  );

  function repeatsBalance(row: TableRow): boolean {
    const balance = getCell(row, balanceColumn);
    const index = getIndexesByLine().get(row.lineNumber);
    if (balance === "" || index === undefined) return false;
    const adjacentRows = [rows[index - 1], rows[index + 1]];
    return adjacentRows.some((other) => other && getCell(other, balanceColumn) === balance);
  }

  return (row) => {
    const type = getCellText(row, typeColumn);
    if (type === "" || /\d/.test(type)) return false;
    const kinds = readMarkers(type);
    return kinds.includes("pendingPrefix") || (kinds.includes("pending") && repeatsBalance(row));
  };
}
