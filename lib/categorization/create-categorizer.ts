import { memoize } from "@/lib/collections";
import type { Merchant } from "@/lib/merchant/normalize-merchant";
import { indexKeywords } from "./index-keywords";
import { KEYWORD_FILES } from "./keyword-files";
import { learnCategories, type ManualAssignment } from "./learn-categories";
import { matchKeyword } from "./match-keyword";
import { type CategoryRulePattern, createRuleMatcher } from "./match-rule";
import { createKeywordSearch } from "./search-keywords";
import type { CategoryKey, CategorySource } from "./system-categories";

export type CategorySuggestion = {
  categoryId: string;
  categorySource: CategorySource;
  ruleId: string | null;
};

type CategorizerOptions = {
  rules: CategoryRulePattern[];
  manualAssignments: ManualAssignment[];
  /** The system categories that still exist. It must contain `uncategorised`. */
  categoryIdsByKey: ReadonlyMap<CategoryKey, string>;
  accountCurrency: string;
};

// Indexing the keywords costs more than categorising a typical statement, so the index is kept.
const getKeywordSearch = memoize((accountCurrency: string) =>
  createKeywordSearch(indexKeywords(KEYWORD_FILES, accountCurrency)),
);

/** Returns a function that suggests a category: user rule, learned, keyword, Uncategorised. */
export function createCategorizer({
  rules,
  manualAssignments,
  categoryIdsByKey,
  accountCurrency,
}: CategorizerOptions): (merchant: Merchant, amountMinor: number) => CategorySuggestion {
  const uncategorisedId = categoryIdsByKey.get("uncategorised");
  if (uncategorisedId === undefined) {
    throw new Error('categoryIdsByKey has no entry for "uncategorised"');
  }
  const matchRule = createRuleMatcher(rules);
  const learnedCategoryIds = learnCategories(manualAssignments);
  const searchKeywords = memoize(getKeywordSearch(accountCurrency));

  const suggestCategory = (merchant: Merchant, isMoneyIn: boolean): CategorySuggestion => {
    const { normalizedMerchant } = merchant;
    // One person can both pay and be paid, and money out is never Income.
    const isAllowed = (categoryId: string): boolean =>
      isMoneyIn || categoryId !== categoryIdsByKey.get("income");
    const rule = matchRule(normalizedMerchant);
    if (rule && isAllowed(rule.categoryId))
      return { categoryId: rule.categoryId, categorySource: "rule", ruleId: rule.id };

    const learnedId = learnedCategoryIds.get(normalizedMerchant);
    if (learnedId && isAllowed(learnedId))
      return { categoryId: learnedId, categorySource: "learned", ruleId: null };

    const categoryKey = matchKeyword(searchKeywords, merchant, isMoneyIn);
    const categoryId = categoryIdsByKey.get(categoryKey) ?? uncategorisedId;
    return { categoryId, categorySource: "default", ruleId: null };
  };

  // `createMerchantNormalizer` returns one object for repeat visits, so these caches hit by identity.
  const suggestIncoming = memoize((merchant: Merchant) => suggestCategory(merchant, true));
  const suggestOutgoing = memoize((merchant: Merchant) => suggestCategory(merchant, false));
  return (merchant, amountMinor) =>
    amountMinor > 0 ? suggestIncoming(merchant) : suggestOutgoing(merchant);
}
