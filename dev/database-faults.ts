import type { SqlConnection } from "@/lib/db/database";

/** `hang` never answers, which keeps a screen loading; the others throw. */
export type DatabaseFault = "hang" | "fail" | "fail_writes";

declare global {
  /** Set it from the debugger's console to see a screen's loading or failure state. */
  var databaseFault: DatabaseFault | undefined;
}

const WRITE_PATTERN = /^\s*(insert|update|delete)\b/i;

export function injectFaults(connection: SqlConnection): SqlConnection {
  return {
    async execute(sql, parameters) {
      const fault = globalThis.databaseFault;
      if (fault === "hang") await new Promise(() => undefined);
      if (fault === "fail" || (fault === "fail_writes" && WRITE_PATTERN.test(sql))) {
        throw new Error(`databaseFault is "${fault}"`);
      }
      return connection.execute(sql, parameters);
    },
  };
}
