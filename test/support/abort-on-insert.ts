import type { SqlConnection } from "@/lib/db/database";

/** Returns a signal that aborts when `connection` first inserts transactions. */
export function abortOnInsert(connection: SqlConnection): AbortSignal {
  const controller = new AbortController();
  const { execute } = connection;
  connection.execute = (sql, parameters) => {
    if (sql.includes("insert into transactions")) controller.abort();
    return execute(sql, parameters);
  };
  return controller.signal;
}
