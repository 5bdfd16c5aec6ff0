import { getTableName, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Task } from "@/lib/tasks/task";
import type { Session } from "./database";

/**
 * Drops the indexes of `table`, runs `insertRows` and builds them again. It needs an open
 * transaction, whose rollback restores them. Building a unique index fails on a duplicate row.
 */
export async function deferIndexes(
  session: Session,
  table: SQLiteTable,
  insertRows: () => Promise<void>,
  task: Task,
): Promise<void> {
  // The primary key's index has no SQL and stays.
  const indexes = await session.values<[name: string, definition: string]>(sql`
    select name, sql from sqlite_schema
    where type = 'index' and tbl_name = ${getTableName(table)} and sql is not null
    order by rowid`);
  for (const [name] of indexes) await session.run(sql`drop index ${sql.identifier(name)}`);
  await insertRows();
  for (const [position, [, definition]] of indexes.entries()) {
    await session.run(sql.raw(definition));
    await task.checkpoint((position + 1) / indexes.length);
  }
}
