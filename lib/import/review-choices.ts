import { type CategoryRulePattern, createRuleScope } from "@/lib/categorization/match-rule";
import { memoize } from "@/lib/collections";
import type { DraftRow } from "@/lib/screenshot/draft-row";
import type { PreparedImport, PreparedRow } from "./prepared-import";

export type CategoryChoice = { normalizedMerchant: string; categoryId: string };

type ReviewChoices = {
  /** A later choice for a merchant replaces an earlier one, but Income only for money in. */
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

/** Returns the choices that reach a merchant when each is stored as a rule in turn. */
function createChoiceFinder(
  storedRules: readonly CategoryRulePattern[],
  choices: readonly CategoryChoice[],
): (normalizedMerchant: string) => CategoryChoice[] {
  const rules = [...storedRules];
  const scopes = choices.map(({ normalizedMerchant: pattern, categoryId }) => {
    rules.push({ id: "", pattern, categoryId });
    return createRuleScope(rules, pattern);
  });
  return memoize((merchant) => choices.filter((_, index) => scopes[index]?.(merchant)));
}

/** Returns the rows of a file as Review shows them, after the user's choices. */
export function applyReviewChoices(
  prepared: PreparedImport,
  { categoryChoices, includedLineNumbers }: ReviewChoices,
  incomeCategoryId: string | undefined,
): PreparedRow[] {
  const rows = listIncludedRows(prepared, includedLineNumbers);
  const findChoices = createChoiceFinder(
    prepared.rules,
    listRelevantChoices(categoryChoices, rows),
  );
  return rows.map((row) => {
    const choice = findChoices(row.normalizedMerchant).findLast(
      ({ categoryId }) => row.amountMinor > 0 || categoryId !== incomeCategoryId,
    );
    if (!choice) return row;
    // The source becomes "rule" when the choice is stored as one, which also counts the rule's uses.
    return { ...row, categoryId: choice.categoryId, categorySource: "default", ruleId: null };
  });
}

/** Drops the choices for merchants that left the import when its mapping or account changed. */
export function listRelevantChoices(
  categoryChoices: readonly CategoryChoice[],
  rows: readonly PreparedRow[],
): CategoryChoice[] {
  const merchants = new Set(rows.map((row) => row.normalizedMerchant));
  return categoryChoices.filter((choice) => merchants.has(choice.normalizedMerchant));
}

/** Returns every prepared row of a screenshot, likely duplicates too, in its draft's category. */
export function applyDraftCategories(
  prepared: PreparedImport,
  drafts: readonly DraftRow[],
): PreparedRow[] {
  const categoryIds = new Map(drafts.map((draft) => [draft.lineNumber, draft.values.categoryId]));
  return listIncludedRows(prepared, [...categoryIds.keys()]).map((row) => {
    const categoryId = categoryIds.get(row.lineNumber);
    return categoryId ? { ...row, categoryId, categorySource: "manual", ruleId: null } : row;
  });
}
