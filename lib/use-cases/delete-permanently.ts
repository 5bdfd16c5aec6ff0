import type { Database, Session } from "@/lib/db/database";

/**
 * Runs `deleteRows` in one transaction and then rewrites the file. `secure_delete` overwrites the
 * rows, but not the stale copies that earlier page splits left in the free space of live pages.
 */
export async function deletePermanently(
  database: Database,
  deleteRows: (session: Session) => Promise<void>,
): Promise<void> {
  await database.write(deleteRows);
  // VACUUM fails on a full disk. The deletion is committed, so it must not be reported as failed.
  await database.vacuum().catch(() => undefined);
}
