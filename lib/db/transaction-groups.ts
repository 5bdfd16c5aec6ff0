import { count, eq } from "drizzle-orm";
import { groupBy } from "@/lib/collections";
import type { Session } from "./database";
import type { MerchantScope } from "./recurring-series";
import { transactions } from "./schema/transactions";

/** Maps each value of `idColumn` to its number of transactions. An unused value is absent. */
export async function countTransactionsBy(
  session: Session,
  idColumn: typeof transactions.accountId | typeof transactions.categoryId,
): Promise<Map<string, number>> {
  const rows = await session
    .select({ id: idColumn, transactionCount: count() })
    .from(transactions)
    .groupBy(idColumn);
  return new Map(rows.map(({ id, transactionCount }) => [id, transactionCount]));
}

/** Returns the merchants of the transactions of one import or category, per account. */
export async function listMerchantScopes(
  session: Session,
  parent: { batchId: string } | { categoryId: string },
): Promise<MerchantScope[]> {
  const { accountId, normalizedMerchant, batchId, categoryId } = transactions;
  const rows = await session
    .selectDistinct({ accountId, normalizedMerchant })
    .from(transactions)
    .where("batchId" in parent ? eq(batchId, parent.batchId) : eq(categoryId, parent.categoryId));
  return [...groupBy(rows, (row) => row.accountId)].map(([id, accountRows]) => ({
    accountId: id,
    normalizedMerchants: accountRows.map((row) => row.normalizedMerchant),
  }));
}
