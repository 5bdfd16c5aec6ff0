import { and, countDistinct, sql } from "drizzle-orm";
import { divideOrZero } from "@/lib/analysis/divide-or-zero";
import { loadAmountSql } from "./amount-sql";
import type { Session } from "./database";
import { type MerchantSpending, rankMerchants } from "./merchant-ranking";
import { IS_UNCATEGORISED, transactions } from "./schema/transactions";

// A rule never changes a manual choice, so those transactions cannot be sorted by merchant.
const IS_SORTABLE = sql`${transactions.categorySource} <> 'manual'`;

export type UncategorisedSummary = {
  merchantCount: number;
  /** The uncategorised spending of those merchants. */
  sortableMinor: number;
};

export type SortingSummary = UncategorisedSummary & {
  /** The share of all spending that has a category, from 0 to 1. */
  categorisedShare: number;
};

export async function getUncategorisedSummary(session: Session): Promise<UncategorisedSummary> {
  const { isSpending, spendingMinor } = await loadAmountSql(session);
  const [summary] = await session
    .select({
      merchantCount: countDistinct(transactions.normalizedMerchant),
      sortableMinor: spendingMinor,
    })
    .from(transactions)
    .where(and(IS_UNCATEGORISED, IS_SORTABLE, isSpending));
  if (!summary) throw new Error("The aggregate query returned no row");
  return summary;
}

/** Apart from the summary because it reads every row, and Overview does not need it. */
export async function getSortingSummary(session: Session): Promise<SortingSummary> {
  const { spendingMinor } = await loadAmountSql(session);
  // Two statements, so that each reads one covering index.
  const [overall] = await session.select({ spendingMinor }).from(transactions);
  const [uncategorised] = await session
    .select({ spendingMinor })
    .from(transactions)
    .where(IS_UNCATEGORISED);
  const categorisedShare =
    1 - divideOrZero(uncategorised?.spendingMinor ?? 0, overall?.spendingMinor ?? 0);
  return { ...(await getUncategorisedSummary(session)), categorisedShare };
}

/** Returns the `limit` merchants with the most uncategorised spending, largest first. */
export async function listUncategorisedMerchants(
  session: Session,
  limit: number,
): Promise<MerchantSpending[]> {
  const amounts = await loadAmountSql(session);
  const condition = and(IS_UNCATEGORISED, IS_SORTABLE, amounts.isSpending);
  return rankMerchants(session, amounts, condition, { offset: 0, limit });
}
