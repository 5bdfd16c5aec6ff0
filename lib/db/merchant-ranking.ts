import { count, desc, eq, max, type SQL, sql } from "drizzle-orm";
import type { IsoDate } from "@/lib/dates/iso-date";
import type { AmountSql } from "./amount-sql";
import type { Session } from "./database";
import type { Page } from "./page";
import { transactions } from "./schema/transactions";

export type MerchantSpending = {
  normalizedMerchant: string;
  spendingMinor: number;
  paymentCount: number;
  lastDate: IsoDate;
  /** The name, description and category are those of the latest payment. */
  merchantName: string;
  description: string;
  categoryId: string;
};

/** Ranks the merchants of the rows that meet `condition`: largest total first, then by key. */
export function rankMerchants(
  session: Session,
  amounts: AmountSql,
  condition: SQL | undefined,
  { offset, limit }: Page,
): Promise<MerchantSpending[]> {
  const { date, normalizedMerchant, merchantName, description, categoryId } = transactions;
  const spendingMinor = amounts.spendingMinor.as("spending_minor");
  // The ranking reads only indexed columns; the table is read for the merchants of the page.
  const ranking = session
    .select({
      // With max() in the select list, SQLite takes the rowid from that row.
      lastDate: max(date).as("last_date"),
      lastRowId: sql`rowid`.as("last_rowid"),
      spendingMinor,
      paymentCount: count().as("payment_count"),
    })
    .from(transactions)
    .where(condition)
    .groupBy(normalizedMerchant)
    .orderBy(desc(spendingMinor), normalizedMerchant)
    .limit(limit)
    .offset(offset)
    .as("ranking");
  return session
    .select({
      normalizedMerchant,
      spendingMinor: ranking.spendingMinor,
      paymentCount: ranking.paymentCount,
      lastDate: date,
      merchantName,
      description,
      categoryId,
    })
    .from(ranking)
    .innerJoin(transactions, eq(sql`transactions.rowid`, ranking.lastRowId))
    .orderBy(desc(ranking.spendingMinor), normalizedMerchant);
}
