import type { Merchant } from "@/lib/merchant/normalize-merchant";
import type { Keyword } from "./parse-keywords";
import type { KeywordMatch, KeywordSearch } from "./search-keywords";
import type { CategoryKey } from "./system-categories";

/** Bank operations, best first. They outrank a merchant that the description also names. */
const OPERATION_KEYS: CategoryKey[] = ["income", "fees", "cash"];

/** Returns the category of the best keyword in the wording of `merchant`. */
export function matchKeyword(
  searchKeywords: KeywordSearch,
  { keywordText, normalizedMerchant }: Merchant,
  isMoneyIn: boolean,
): CategoryKey {
  const matches = searchKeywords(keywordText).filter(
    ({ keyword }) =>
      (isMoneyIn || keyword.categoryKey !== "income") && isAnchorMet(keyword, normalizedMerchant),
  );
  return rankMatches(matches)[0]?.categoryKey ?? "uncategorised";
}

function isAnchorMet({ anchor, searchText }: Keyword, normalizedMerchant: string): boolean {
  if (anchor === "none") return true;
  const key = ` ${normalizedMerchant} `;
  return anchor === "whole" ? key === searchText : key.startsWith(searchText);
}

/** Sorts by rank. Within a rank the leftmost wins, since a name comes before its address. */
function rankMatches(matches: KeywordMatch[]): Keyword[] {
  return matches
    .filter((match) => !matches.some((other) => isOverridden(match, other)))
    .map(({ keyword }) => keyword)
    .filter(({ categoryKey }) => categoryKey !== "uncategorised")
    .sort((left, right) => getRank(left) - getRank(right));
}

/** The longer of two overlapping phrases wins: "uber eats" over "uber". */
function isOverridden(match: KeywordMatch, other: KeywordMatch): boolean {
  const isShorter = match.end - match.start < other.end - other.start;
  return isShorter && other.start < match.end && match.start < other.end;
}

function getRank({ categoryKey, strength }: Keyword): number {
  const merchantRank = OPERATION_KEYS.length;
  // A transfer is often only the channel by which a merchant was paid.
  if (strength === "weak") return merchantRank + (categoryKey === "transfers" ? 3 : 2);
  if (OPERATION_KEYS.includes(categoryKey)) return OPERATION_KEYS.indexOf(categoryKey);
  return merchantRank + (strength === "local" ? 1 : 0);
}
