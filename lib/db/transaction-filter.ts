import { and, eq, gt, gte, lt, lte, or, type SQL, sql } from "drizzle-orm";
import type { IsoDate } from "@/lib/dates/iso-date";
import { listAmountPrefixes, listSearchTerms } from "@/lib/text/search-index";
import { transactions } from "./schema/transactions";

/** A missing field does not restrict. Every field is a string, so a filter fits in a route. */
export type TransactionFilter = {
  accountId?: string;
  categoryId?: string;
  normalizedMerchant?: string;
  recurringSeriesId?: string;
  startDate?: IsoDate;
  endDate?: IsoDate;
  direction?: "out" | "in";
  searchText?: string;
};

/** A term matches anywhere in the wording, or at the start of the amount: 12.50 is not 112.50. */
function matchesSearchTerm(term: string): SQL | undefined {
  const { searchIndexText } = transactions;
  const wording = sql`substr(${searchIndexText}, instr(${searchIndexText}, char(10)))`;
  // instr() has no wildcards, so % and _ stay text. Most rows fail before the costly substr().
  return or(
    sql`(instr(${searchIndexText}, ${term}) and instr(${wording}, ${term}))`,
    ...listAmountPrefixes(term).map(
      (prefix) => sql`substr(${searchIndexText}, 1, ${prefix.length}) = ${prefix}`,
    ),
  );
}

/** The unary plus keeps SQLite off the account's index. */
function isInAccountUnindexed(accountId: string | undefined): SQL | undefined {
  return accountId ? sql`+${transactions.accountId} = ${accountId}` : undefined;
}

/** Lists and analysis share this condition, so a total equals the list that it opens. */
export function matchesFilter(filter: TransactionFilter): SQL | undefined {
  const { accountId, categoryId, normalizedMerchant, recurringSeriesId } = filter;
  const { startDate, endDate, direction, searchText = "" } = filter;
  const hasNarrowerIndex = Boolean(normalizedMerchant || recurringSeriesId);
  return and(
    accountId && !hasNarrowerIndex
      ? eq(transactions.accountId, accountId)
      : isInAccountUnindexed(accountId),
    // The unary plus keeps SQLite off the index of uncategorised rows, which is not in date order.
    categoryId ? sql`+${transactions.categoryId} = ${categoryId}` : undefined,
    normalizedMerchant ? eq(transactions.normalizedMerchant, normalizedMerchant) : undefined,
    recurringSeriesId ? eq(transactions.recurringSeriesId, recurringSeriesId) : undefined,
    startDate ? gte(transactions.date, startDate) : undefined,
    endDate ? lte(transactions.date, endDate) : undefined,
    direction === "out" ? lt(transactions.amountMinor, 0) : undefined,
    direction === "in" ? gt(transactions.amountMinor, 0) : undefined,
    ...listSearchTerms(searchText).map(matchesSearchTerm),
  );
}

/**
 * `matchesFilter` for a query that reads every match. Over all time it scans the merchant index,
 * which holds accounts and amounts, so one account never costs more than all accounts. The
 * account's own index needs a table lookup per row.
 */
export function matchesAggregateFilter(filter: TransactionFilter): SQL | undefined {
  if (filter.startDate || filter.searchText) return matchesFilter(filter);
  const { accountId, ...otherFields } = filter;
  return and(isInAccountUnindexed(accountId), matchesFilter(otherFields));
}
