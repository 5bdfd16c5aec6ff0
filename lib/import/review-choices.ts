import type { PreparedImport, PreparedRow } from "./prepared-import";

export type CategoryChoice = { normalizedMerchant: string; categoryId: string };

type ReviewChoices = {
  /** A later choice for a merchant replaces an earlier one. */
  categoryChoices: readonly CategoryChoice[];
  includedLineNumbers: readonly number[];
};

/** Returns the rows to store, in file order, after the user's choices in Review. */
export function applyReviewChoices(
  { newRows, likelyDuplicates }: PreparedImport,
  { categoryChoices, includedLineNumbers }: ReviewChoices,
): PreparedRow[] {
  const includedRows = likelyDuplicates
    .map(({ row }) => row)
    .filter(({ lineNumber }) => includedLineNumbers.includes(lineNumber));
  const categoryIdsByMerchant = new Map(
    categoryChoices.map(({ normalizedMerchant, categoryId }) => [normalizedMerchant, categoryId]),
  );
  return newRows
    .concat(includedRows)
    .sort((left, right) => left.lineNumber - right.lineNumber)
    .map((row): PreparedRow => {
      const categoryId = categoryIdsByMerchant.get(row.normalizedMerchant);
      return categoryId ? { ...row, categoryId, categorySource: "manual", ruleId: null } : row;
    });
}
