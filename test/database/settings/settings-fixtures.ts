import { sql } from "drizzle-orm";
import type { Session } from "@/lib/db/database";
import { recurringSeries } from "@/lib/db/schema/recurring";
import type { TestRow } from "../../support/test-database";

/** One charge of 9.99 on the 5th of each of `months`, given as `yyyy-MM`. */
export function createMonthlyRows(description: string, months: string[]): TestRow[] {
  return months.map((month) => [`${month}-05`, description, -999]);
}

export function listSeriesRows(session: Session) {
  return session.select().from(recurringSeries).orderBy(recurringSeries.normalizedMerchant);
}

/** Returns the names of the tables that hold at least one row. */
export async function listPopulatedTables(session: Session): Promise<string[]> {
  const tables = await session.values<[string]>(
    sql`select name from sqlite_schema where type = 'table' order by name`,
  );
  const populatedTables: string[] = [];
  for (const [name] of tables) {
    const rows = await session.values(sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) populatedTables.push(name);
  }
  return populatedTables;
}

/** Makes every deletion from `tableName` fail, as a full disk would. */
export async function failDeletions(session: Session, tableName: string): Promise<void> {
  await session.run(sql`
    create trigger fail_deletion before delete on ${sql.identifier(tableName)}
    begin select raise(abort, 'deletion failed'); end`);
}
