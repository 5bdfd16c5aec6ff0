import type { ParsedStatement } from "@/lib/statement/parsed-statement";

type BatchRowCounts = { rowsTotal: number; rowsDuplicate: number; rowsError: number };

/** Returns the counts that an import records when it adds `addedCount` of the statement's rows. */
export function countBatchRows(
  { rows, errors, skipped }: ParsedStatement,
  addedCount: number,
): BatchRowCounts {
  return {
    rowsTotal: rows.length + errors.length + skipped.length,
    rowsDuplicate: rows.length - addedCount,
    rowsError: errors.length,
  };
}
