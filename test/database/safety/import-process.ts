// The child process of process-kill.test.ts. It imports 20,000 rows into the database at
// `filePath`, and waits for the parent's message before the COMMIT and after it.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createAccount, createContext } from "@/dev/create-context";
import { importStatement } from "@/dev/import-statement";
import { openNodeConnection } from "@/dev/node-connection";
import type { SqlConnection } from "@/lib/db/database";
import { createNumberedStatement } from "./numbered-statement";

async function waitForParent(): Promise<void> {
  process.send("waiting");
  await once(process, "message");
}

async function runImport(filePath: string, cacheSpill: string): Promise<void> {
  const fileConnection = openNodeConnection(filePath);
  const execute: SqlConnection["execute"] = async (sql, parameters) => {
    if (sql === "commit") await waitForParent();
    return fileConnection.execute(sql, parameters);
  };
  const services = { getCurrentTime: () => new Date(), createId: randomUUID };
  const context = await createContext({ execute }, services);
  await execute("pragma cache_size = 100", []);
  await execute(`pragma cache_spill = ${cacheSpill}`, []);
  const account = createAccount(context, "Card", "EUR");
  await importStatement(context, account, createNumberedStatement(20_000));
  await waitForParent();
}

const [filePath, cacheSpill] = process.argv.slice(2);
void runImport(filePath, cacheSpill);
