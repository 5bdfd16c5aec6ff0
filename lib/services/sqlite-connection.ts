import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "@/lib/db/database";
import { excludeFromBackup } from "@/modules/backup-exclusion/exclude-from-backup";

const DATABASE_FILE_NAME = "tallyglass.db";

export async function openSqliteConnection(fileName = DATABASE_FILE_NAME): Promise<SqlConnection> {
  await excludeFromBackup(defaultDatabaseDirectory);
  const database = await openDatabaseAsync(fileName);
  return {
    async execute(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
