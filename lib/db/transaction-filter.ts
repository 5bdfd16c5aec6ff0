import { and, eq, gt, gte, lt, lte, type SQL, sql } from "drizzle-orm";
import type { IsoDate } from "@/lib/dates/iso-date";
import { listSearchTerms } from "@/lib/text/search-index";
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

/** Lists and analysis share this condition, so a total equals the list that it opens. */
export function matchesFilter(filter: TransactionFilter): SQL | undefined {
  const { accountId, categoryId, normalizedMerchant, recurringSeriesId } = filter;
  const { startDate, endDate, direction, searchText = "" } = filter;
  return and(
    accountId ? eq(transactions.accountId, accountId) : undefined,
    categoryId ? eq(transactions.categoryId, categoryId) : undefined,
    normalizedMerchant ? eq(transactions.normalizedMerchant, normalizedMerchant) : undefined,
    recurringSeriesId ? eq(transactions.recurringSeriesId, recurringSeriesId) : undefined,
    startDate ? gte(transactions.date, startDate) : undefined,
    endDate ? lte(transactions.date, endDate) : undefined,
    direction === "out" ? lt(transactions.amountMinor, 0) : undefined,
    direction === "in" ? gt(transactions.amountMinor, 0) : undefined,
    // instr() has no wildcards, so % and _ stay text.
    ...listSearchTerms(searchText).map(
      (term) => sql`instr(${transactions.searchIndexText}, ${term})`,
    ),
  );
}
