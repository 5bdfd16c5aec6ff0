import { isLabelRow, isTransactionLike } from "../cell-kinds";
import type { ColumnMapping } from "../column-mapping";
import { findHeaderRowIndex } from "../header-row";
import type { StatementTable } from "../statement-table";

/** The number of title lines varies between exports, so a saved header row is checked too. */
export function resolveHeaderRowIndex(
  table: StatementTable,
  savedMapping?: ColumnMapping,
): number | null {
  const savedIndex = savedMapping?.headerRowIndex;
  if (savedIndex === undefined) return findHeaderRowIndex(table);
  const firstDataIndex = (savedIndex ?? -1) + 1;
  const isHeader = savedIndex === null || isLabelRow(table.rows[savedIndex]);
  const isAboveData = isTransactionLike(table.rows[firstDataIndex]);
  const detectedIndex = findHeaderRowIndex(table);
  const losesRows =
    table.rows.slice((detectedIndex ?? -1) + 1, firstDataIndex).filter(isTransactionLike).length >
    1;
  const gainsTitles = (detectedIndex ?? -1) >= firstDataIndex;
  return isHeader && isAboveData && !losesRows && !gainsTitles ? savedIndex : detectedIndex;
}
