import { count, desc, eq, max, min, sql } from "drizzle-orm";
import type { DateRange } from "@/lib/dates/iso-date";
import type { Session } from "./database";
import { accounts } from "./schema/accounts";
import { type ImportBatch, importBatches } from "./schema/imports";
import { transactions } from "./schema/transactions";

export type ImportSummary = ImportBatch & {
  accountName: string;
  /** The transactions still stored; fewer than `rowsAdded` after the user has deleted some. */
  transactionCount: number;
  /** The dates of those transactions; null when none remains. */
  coverage: DateRange | null;
};

/** Returns the newest import first. */
export async function listImportSummaries(session: Session): Promise<ImportSummary[]> {
  const rows = await session
    .select({
      batch: importBatches,
      accountName: accounts.name,
      transactionCount: count(transactions.batchId),
      startDate: min(transactions.date),
      endDate: max(transactions.date),
    })
    .from(importBatches)
    .innerJoin(accounts, eq(accounts.id, importBatches.accountId))
    .leftJoin(transactions, eq(transactions.batchId, importBatches.id))
    .groupBy(importBatches.id)
    .orderBy(desc(sql`${importBatches}.rowid`));
  return rows.map(({ batch, accountName, transactionCount, startDate, endDate }) => ({
    ...batch,
    accountName,
    transactionCount,
    coverage: startDate && endDate ? { startDate, endDate } : null,
  }));
}

export async function insertImportBatch(session: Session, batch: ImportBatch): Promise<void> {
  await session.insert(importBatches).values(batch);
}

/** A foreign key deletes the batch's transactions. */
export async function deleteImportBatchRow(session: Session, batchId: string): Promise<void> {
  await session.delete(importBatches).where(eq(importBatches.id, batchId));
}
