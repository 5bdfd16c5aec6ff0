import { sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Session } from "./database";

/**
 * Returns the sorted distinct values of a text `column` that leads an index, optionally only those
 * that contain `substring`. It takes one index seek per value; SELECT DISTINCT reads every row.
 */
export async function listDistinctValues(
  session: Session,
  column: SQLiteColumn,
  substring = "",
): Promise<string[]> {
  const selectMinimum = sql`select min(${column}) from ${column.table}`;
  const rows = await session.values<[string]>(sql`
    with recursive found(value) as (
      ${selectMinimum}
      union all
      select (${selectMinimum} where ${column} > found.value) from found where value is not null
    )
    select value from found where instr(value, ${substring})`);
  return rows.map(([value]) => value);
}
