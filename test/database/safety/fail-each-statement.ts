import type { SqlConnection } from "@/lib/db/database";
import { readAllTables } from "./database-contents";

/** These run after the outcome of a transaction is decided. */
const CLEANUP_STATEMENTS = ["rollback", "vacuum"];

/** Returns undefined when `runOperation` has no statement at `failureIndex` and so completes. */
async function failStatement(
  connection: SqlConnection,
  runOperation: () => Promise<unknown>,
  failureIndex: number,
) {
  const { execute } = connection;
  const statements: string[] = [];
  connection.execute = async (sql, parameters) => {
    if (CLEANUP_STATEMENTS.includes(sql)) return execute(sql, parameters);
    statements.push(sql);
    if (statements.length - 1 !== failureIndex) return execute(sql, parameters);
    throw new Error(`Injected failure with parameters ${parameters}`);
  };
  const [outcome] = await Promise.allSettled([runOperation()]);
  connection.execute = execute;

  const error = outcome.status === "rejected" ? outcome.reason : undefined;
  const sql = statements[failureIndex];
  if (sql !== undefined) return { sql, error, tables: await readAllTables(connection) };
  if (error) throw error;
  return undefined;
}

/**
 * Runs the operation once per SQL statement, failing that statement, and then once without a
 * failure. Returns each failed statement with the operation's error and the tables after it.
 */
export async function failEachStatement(
  connection: SqlConnection,
  runOperation: () => Promise<unknown>,
) {
  const failures = [];
  for (;;) {
    const failure = await failStatement(connection, runOperation, failures.length);
    if (!failure) return failures;
    failures.push(failure);
  }
}
