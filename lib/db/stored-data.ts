import { sql } from "drizzle-orm";
import { countAccounts } from "./accounts";
import type { Session } from "./database";
import { categories, categoryRules } from "./schema/categories";
import { importBatches } from "./schema/imports";
import { transactions } from "./schema/transactions";

export type RecordCounts = {
  accountCount: number;
  categoryCount: number;
  ruleCount: number;
  importCount: number;
  transactionCount: number;
};

export async function countRecords(session: Session): Promise<RecordCounts> {
  return {
    accountCount: await countAccounts(session),
    categoryCount: await session.$count(categories),
    ruleCount: await session.$count(categoryRules),
    importCount: await session.$count(importBatches),
    transactionCount: await session.$count(transactions),
  };
}

/** Empties every table that the database's own catalogue lists. It needs an open transaction. */
export async function deleteAllRows(session: Session): Promise<void> {
  // Foreign keys are then checked at the commit, so the tables can be emptied in any order.
  await session.run(sql`pragma defer_foreign_keys = on`);
  const tables = await session.values<[string]>(
    sql`select name from sqlite_schema where type = 'table'`,
  );
  for (const [tableName] of tables) {
    await session.run(sql`delete from ${sql.identifier(tableName)}`);
  }
}
