import type { DraftRow } from "@/lib/screenshot/draft-row";
import type { PreparedImport, PreparedRow } from "./prepared-import";

export type CategoryChoice = { normalizedMerchant: string; categoryId: string };

type ReviewChoices = {
  /** A later choice for a merchant replaces an earlier one. */
  categoryChoices: readonly CategoryChoice[];
  includedLineNumbers: readonly number[];
};

/** Returns the new rows and the likely duplicates in `includedLineNumbers`, in source order. */
function listIncludedRows(
  { newRows, likelyDuplicates }: PreparedImport,
  includedLineNumbers: readonly number[],
): PreparedRow[] {
  const includedRows = likelyDuplicates
    .map(({ row }) => row)
    .filter(({ lineNumber }) => includedLineNumbers.includes(lineNumber));
  return newRows.concat(includedRows).sort((left, right) => left.lineNumber - right.lineNumber);
}

function applyCategory(row: PreparedRow, categoryId: string | null | undefined): PreparedRow {
  return categoryId ? { ...row, categoryId, categorySource: "manual", ruleId: null } : row;
}

/** Returns the rows of a file to store, after the user's choices in Review. */
export function applyReviewChoices(
  prepared: PreparedImport,
  { categoryChoices, includedLineNumbers }: ReviewChoices,
): PreparedRow[] {
  const categoryIdsByMerchant = new Map(
    categoryChoices.map(({ normalizedMerchant, categoryId }) => [normalizedMerchant, categoryId]),
  );
  return listIncludedRows(prepared, includedLineNumbers).map((row) =>
    applyCategory(row, categoryIdsByMerchant.get(row.normalizedMerchant)),
  );
}

/** Returns every prepared row of a screenshot, likely duplicates too, in its draft's category. */
export function applyDraftCategories(
  prepared: PreparedImport,
  drafts: readonly DraftRow[],
): PreparedRow[] {
  const categoryIds = new Map(drafts.map((draft) => [draft.lineNumber, draft.values.categoryId]));
  return listIncludedRows(prepared, [...categoryIds.keys()]).map((row) =>
    applyCategory(row, categoryIds.get(row.lineNumber)),
  );
}
