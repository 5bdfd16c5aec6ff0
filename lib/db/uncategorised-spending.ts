import { and, count, desc, sql } from "drizzle-orm";
import type { IsoDate } from "@/lib/dates/iso-date";
import { loadAmountSql } from "./amount-sql";
import type { Session } from "./database";
import { transactions } from "./schema/transactions";

const IS_UNCATEGORISED = sql`${transactions.categoryId} = (select id from categories where key = 'uncategorised')`;

// A rule never changes a manual choice, so those transactions cannot be sorted by merchant.
const IS_SORTABLE = sql`${transactions.categorySource} <> 'manual'`;

export type UncategorisedSummary = {
  merchantCount: number;
  /** The uncategorised spending of those merchants. */
  sortableMinor: number;
  /** The share of all spending that has a category, from 0 to 1. */
  categorisedShare: number;
};

export type UncategorisedMerchant = {
  normalizedMerchant: string;
  spendingMinor: number;
  transactionCount: number;
  lastDate: IsoDate;
  /** The name and description of the newest transaction. */
  merchantName: string;
  description: string;
};

export async function getUncategorisedSummary(session: Session): Promise<UncategorisedSummary> {
  const { baseAmountMinor, isSpending, spendingMinor } = await loadAmountSql(session);
  // Two statements, so that each reads one covering index.
  const [overall] = await session.select({ spendingMinor }).from(transactions);
  const [uncategorised] = await session
    .select({
      spendingMinor,
      sortableMinor: sql<number>`total(-${baseAmountMinor}) filter (where ${IS_SORTABLE})`,
      merchantCount: sql<number>`count(distinct ${transactions.normalizedMerchant}) filter (where ${IS_SORTABLE})`,
    })
    .from(transactions)
    .where(and(IS_UNCATEGORISED, isSpending));
  if (!overall || !uncategorised) throw new Error("The aggregate query returned no row");
  const { merchantCount, sortableMinor } = uncategorised;
  const categorisedShare = 1 - uncategorised.spendingMinor / (overall.spendingMinor || 1);
  return { merchantCount, sortableMinor, categorisedShare };
}

/** Returns the `limit` merchants with the most uncategorised spending, largest first. */
export async function listUncategorisedMerchants(
  session: Session,
  limit: number,
): Promise<UncategorisedMerchant[]> {
  const { isSpending, spendingMinor } = await loadAmountSql(session);
  const { normalizedMerchant, merchantName, description, date } = transactions;
  // Next to max(), SQLite takes the bare columns from the row that has the maximum.
  return session
    .select({
      normalizedMerchant,
      spendingMinor,
      transactionCount: count(),
      lastDate: sql<IsoDate>`max(${date})`,
      merchantName,
      description,
    })
    .from(transactions)
    .where(and(IS_UNCATEGORISED, IS_SORTABLE, isSpending))
    .groupBy(normalizedMerchant)
    .orderBy(desc(spendingMinor), normalizedMerchant)
    .limit(limit);
}
