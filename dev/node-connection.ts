import Sqlite from "better-sqlite3";
import type { SqlConnection } from "@/lib/db/database";

type NodeConnection = SqlConnection & { close: () => void };

/** Opens better-sqlite3 behind the app's connection type, so Node runs the app's real SQL. */
export function openNodeConnection(filePath = ":memory:"): NodeConnection {
  const sqlite = new Sqlite(filePath);
  // expo-sqlite starts with foreign keys off; better-sqlite3 would hide a missing pragma.
  sqlite.pragma("foreign_keys = off");
  return {
    async execute(sql, parameters) {
      const statement = sqlite.prepare<unknown[], unknown[]>(sql);
      if (statement.reader) return statement.raw().all(parameters);
      statement.run(parameters);
      return [];
    },
    close: () => sqlite.close(),
  };
}
