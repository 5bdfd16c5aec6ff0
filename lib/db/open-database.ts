import migrationBundle from "@/drizzle/migrations";
import type { Result } from "@/lib/result";
import { createDatabase, type Database, runInTransaction, type SqlConnection } from "./database";

const PAGE_SIZE_BYTES = 8192;
const CACHE_SIZE_KIBIBYTES = 32_768;

/** The script at index `n` takes the database from format `n` to format `n + 1`. */
const MIGRATION_SCRIPTS: string[] = Object.values(migrationBundle.migrations);

async function applyMigration(
  connection: SqlConnection,
  script: string,
  formatVersion: number,
): Promise<void> {
  await runInTransaction(connection, async () => {
    for (const statement of script.split("--> statement-breakpoint")) {
      await connection.execute(statement, []);
    }
    await connection.execute(`pragma user_version = ${formatVersion}`, []);
  });
}

/** Brings the database to the current format. One from a newer release is left untouched. */
export async function openDatabase(
  connection: SqlConnection,
): Promise<Result<Database, "newer_format">> {
  const versionRows = await connection.execute("pragma user_version", []);
  const storedVersion = Number(versionRows[0]?.[0]);
  if (storedVersion > MIGRATION_SCRIPTS.length) return { ok: false, errorCode: "newer_format" };

  await connection.execute("pragma secure_delete = on", []);
  // The page size applies only to a new file. Smaller pages slow imports; larger ones slow edits.
  await connection.execute(`pragma page_size = ${PAGE_SIZE_BYTES}`, []);
  await connection.execute(`pragma cache_size = -${CACHE_SIZE_KIBIBYTES}`, []);
  // Sorting and VACUUM then write no copy of the user's rows to a temporary file.
  await connection.execute("pragma temp_store = memory", []);
  // With foreign keys on, a migration that rebuilds a parent table would delete its child rows.
  await connection.execute("pragma foreign_keys = off", []);
  for (const [index, script] of MIGRATION_SCRIPTS.entries()) {
    if (index >= storedVersion) await applyMigration(connection, script, index + 1);
  }
  await connection.execute("pragma foreign_keys = on", []);
  return { ok: true, value: createDatabase(connection) };
}
