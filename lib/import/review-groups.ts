import type { ParsedStatement } from "@/lib/statement/parsed-statement";
import type { LikelyDuplicate, PreparedImport, PreparedRow } from "./prepared-import";

export type ReviewItem =
  | { group: "new" | "duplicates"; row: PreparedRow }
  | ({ group: "likelyDuplicates" } & LikelyDuplicate)
  | { group: "errors"; row: ParsedStatement["errors"][number] }
  | { group: "skipped"; row: ParsedStatement["skipped"][number] };

export type ReviewGroup = ReviewItem["group"];

/** Sorts the lines of a file into Review's lists. `newRows` are the rows that will be stored. */
export function groupReviewItems(
  { errors, skipped }: ParsedStatement,
  { duplicateRows, likelyDuplicates }: PreparedImport,
  newRows: readonly PreparedRow[],
): Record<ReviewGroup, ReviewItem[]> {
  return {
    new: newRows.map((row) => ({ group: "new", row })),
    duplicates: duplicateRows.map((row) => ({ group: "duplicates", row })),
    likelyDuplicates: likelyDuplicates.map((match) => ({ group: "likelyDuplicates", ...match })),
    errors: errors.map((row) => ({ group: "errors", row })),
    skipped: skipped.map((row) => ({ group: "skipped", row })),
  };
}
