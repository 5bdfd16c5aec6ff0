import { DrizzleQueryError } from "drizzle-orm/errors";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

type SqlParameter = string | number | null;

/** One open SQLite connection. `execute` resolves to the result rows, each an array of values. */
export type SqlConnection = {
  execute: (sql: string, parameters: SqlParameter[]) => Promise<unknown[][]>;
};

/** Exclusive use of the connection for one operation. Every repository function takes one. */
export type Session = SqliteRemoteDatabase;

type Operation<Value> = (session: Session) => Promise<Value>;

/** Operations run one at a time in call order, so an operation must not start another. */
export type Database = {
  /** Runs `operation` outside a transaction. It sees only committed rows. */
  read: <Value>(operation: Operation<Value>) => Promise<Value>;
  /** Runs `operation` in one transaction, which rolls back when `operation` throws. */
  write: <Value>(operation: Operation<Value>) => Promise<Value>;
  /** Rewrites the database file without its free pages. */
  vacuum: () => Promise<void>;
};

/** Replaces Drizzle's error, whose message lists the bound parameters: the user's transactions. */
class StorageError extends Error {
  constructor(query: string) {
    super(`SQL statement failed: ${query}`);
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const session = drizzle(async (sql, parameters, method) => {
    const rows = await connection.execute(sql, parameters);
    return { rows: method === "get" ? (rows[0] ?? []) : rows };
  });
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Value>(operation: Operation<Value>): Promise<Value> {
    const result = queueTail
      .then(() => operation(session))
      .catch((error: unknown) => {
        throw error instanceof DrizzleQueryError ? new StorageError(error.query) : error;
      });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueue,
    write: (operation) => enqueue(() => runInTransaction(connection, () => operation(session))),
    vacuum: async () => {
      await enqueue(() => connection.execute("vacuum", []));
    },
  };
}

export async function runInTransaction<Value>(
  connection: SqlConnection,
  operation: () => Promise<Value>,
): Promise<Value> {
  await connection.execute("begin immediate", []);
  try {
    const value = await operation();
    await connection.execute("commit", []);
    return value;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk; ROLLBACK then fails.
    await connection.execute("rollback", []).catch(() => undefined);
    throw error;
  }
}
