import { and, eq, or } from "drizzle-orm";
import { loadAmountSql } from "./amount-sql";
import type { Session } from "./database";
import { isInList } from "./json-sql";
import { accounts } from "./schema/accounts";
import { type Category, categories } from "./schema/categories";
import { type ImportBatch, importBatches } from "./schema/imports";
import { type RecurringSeries, recurringSeries } from "./schema/recurring";
import { type Transaction, transactions } from "./schema/transactions";
import { transferPairs } from "./schema/transfers";

export type TransactionDetail = {
  transaction: Transaction;
  /** Null without an exchange rate. */
  baseAmountMinor: number | null;
  category: Category;
  accountName: string;
  batch: ImportBatch;
  series: RecurringSeries | null;
};

/** A deleted transaction with the rows that its deletion cascaded to. */
export type DeletedTransaction = {
  transaction: Transaction;
  transferPairs: (typeof transferPairs.$inferSelect)[];
};

export async function getTransaction(session: Session, id: string): Promise<Transaction> {
  const [transaction] = await session.select().from(transactions).where(eq(transactions.id, id));
  if (!transaction) throw new Error(`No transaction has the id ${id}`);
  return transaction;
}

export async function findTransactionDetail(
  session: Session,
  id: string,
): Promise<TransactionDetail | null> {
  const { baseAmountMinor } = await loadAmountSql(session);
  const [detail] = await session
    .select({
      transaction: transactions,
      baseAmountMinor,
      category: categories,
      accountName: accounts.name,
      batch: importBatches,
      series: recurringSeries,
    })
    .from(transactions)
    .innerJoin(categories, eq(categories.id, transactions.categoryId))
    .innerJoin(accounts, eq(accounts.id, transactions.accountId))
    .innerJoin(importBatches, eq(importBatches.id, transactions.batchId))
    .leftJoin(recurringSeries, eq(recurringSeries.id, transactions.recurringSeriesId))
    .where(eq(transactions.id, id));
  return detail ?? null;
}

export async function updateTransaction(
  session: Session,
  id: string,
  changes: Partial<Transaction>,
): Promise<void> {
  await session.update(transactions).set(changes).where(eq(transactions.id, id));
}

/** Returns the transactions that changed. */
export function updateExclusion(
  session: Session,
  ids: readonly string[],
  isExcluded: boolean,
): Promise<Pick<Transaction, "id" | "accountId" | "normalizedMerchant">[]> {
  const { id, accountId, normalizedMerchant, excluded } = transactions;
  return session
    .update(transactions)
    .set({ excluded: isExcluded })
    .where(and(isInList(id, ids), eq(excluded, !isExcluded)))
    .returning({ id, accountId, normalizedMerchant });
}

export async function deleteTransactionRow(
  session: Session,
  id: string,
): Promise<DeletedTransaction> {
  const transaction = await getTransaction(session, id);
  const pairs = await session
    .select()
    .from(transferPairs)
    .where(or(eq(transferPairs.outgoingId, id), eq(transferPairs.incomingId, id)));
  await session.delete(transactions).where(eq(transactions.id, id));
  return { transaction, transferPairs: pairs };
}

/** Leaves the series link empty, because the series may have ended with the deletion. */
export async function insertDeletedTransaction(
  session: Session,
  deleted: DeletedTransaction,
): Promise<void> {
  await session.insert(transactions).values({ ...deleted.transaction, recurringSeriesId: null });
  for (const pair of deleted.transferPairs) await session.insert(transferPairs).values(pair);
}
