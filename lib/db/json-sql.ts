import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** `column IN values` with one bound parameter, so `values` may exceed SQLite's variable limit. */
export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
