import { memoize } from "@/lib/collections";
import type { Merchant } from "@/lib/merchant/normalize-merchant";
import type { Keyword } from "./parse-keywords";
import type { KeywordMatch, KeywordSearch } from "./search-keywords";
import type { CategoryKey } from "./system-categories";

/** Bank operations, best first. They outrank a merchant that the description also names. */
const OPERATION_KEYS: CategoryKey[] = ["income", "fees", "cash"];

/** Returns a function that gives the category of the best keyword in a merchant's wording. */
export function createKeywordMatcher(
  searchKeywords: KeywordSearch,
): (merchant: Merchant, amountMinor: number) => CategoryKey {
  const rankKeywords = memoize((keywordText: string) => {
    const matches = searchKeywords(keywordText);
    const outgoingMatches = matches.filter(({ keyword }) => keyword.categoryKey !== "income");
    return { incoming: rankMatches(matches), outgoing: rankMatches(outgoingMatches) };
  });

  return ({ keywordText, normalizedMerchant }, amountMinor) => {
    const { incoming, outgoing } = rankKeywords(keywordText);
    const keyword = (amountMinor > 0 ? incoming : outgoing).find(
      ({ isAnchored, searchText }) =>
        !isAnchored || ` ${normalizedMerchant} `.startsWith(searchText),
    );
    return keyword?.categoryKey ?? "uncategorised";
  };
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
