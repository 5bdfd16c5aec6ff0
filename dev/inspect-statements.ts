// Usage: npm run --silent statement:inspect -- [CURRENCY:]FILE...
// Imports each file into a new in-memory database and prints the result as one line of JSON.
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { eq } from "drizzle-orm";
import type { Session } from "@/lib/db/database";
import { categories } from "@/lib/db/schema/categories";
import { recurringSeries } from "@/lib/db/schema/recurring";
import { transactions } from "@/lib/db/schema/transactions";
import type { PreparedRow } from "@/lib/import/prepared-import";
import { completeOnboarding } from "@/lib/use-cases/complete-onboarding";
import statementMessages from "@/locales/en/statement.json";
import { createAccount, createContext } from "./create-context";
import { importStatement } from "./import-statement";
import { openNodeConnection } from "./node-connection";

const DEFAULT_CURRENCY = "EUR";

/** Returns the stored transactions in the order of `importedRows`, which is that of the file. */
async function readStoredRecords(
  session: Session,
  importedRows: readonly PreparedRow[],
): Promise<object> {
  const { fingerprint, date, amountMinor, currency, description, normalizedMerchant } =
    transactions;
  const storedRows = await session
    .select({
      fingerprint,
      seriesId: transactions.recurringSeriesId,
      date,
      amountMinor,
      currency,
      description,
      normalizedMerchant,
      categoryKey: categories.key,
    })
    .from(transactions)
    .innerJoin(categories, eq(categories.id, transactions.categoryId));
  const rowsByFingerprint = new Map(storedRows.map((row) => [row.fingerprint, row]));
  const rows = importedRows.flatMap((row) => rowsByFingerprint.get(row.fingerprint) ?? []);
  const seriesRows = await session.select().from(recurringSeries);
  return {
    transactions: rows.map(({ seriesId, fingerprint, ...transaction }) => transaction),
    recurringSeries: seriesRows.map((series) => ({
      cadence: series.cadence,
      isSubscription: series.isSubscription,
      nextExpected: series.nextExpected,
      transactionIndexes: rows.flatMap((row, index) => (row.seriesId === series.id ? [index] : [])),
    })),
  };
}

async function inspectStatement(filePath: string, currency: string): Promise<object> {
  const context = await createContext(openNodeConnection(), {
    getCurrentTime: () => new Date(),
    createId: randomUUID,
  });
  await completeOnboarding(context, currency);
  const file = { name: basename(filePath), bytes: new Uint8Array(readFileSync(filePath)) };
  const result = await importStatement(context, createAccount(context, "Account", currency), file);
  if (!result.ok) {
    return { status: "rejected", message: statementMessages.readErrors[result.errorCode] };
  }
  const { questions, statement, batch } = result.value;
  return {
    status: "imported",
    questions: questions.map(({ kind }) => kind),
    errorCount: statement.errors.length,
    skippedCount: statement.skipped.length,
    ...(await context.database.read((session) => readStoredRecords(session, batch.rows))),
  };
}

async function printReports(fileArguments: string[]): Promise<void> {
  if (fileArguments.length === 0) throw new Error("Expected arguments: [CURRENCY:]FILE...");
  for (const fileArgument of fileArguments) {
    const [, currency = DEFAULT_CURRENCY, filePath = fileArgument] =
      /^([A-Z]{3}):(.+)$/.exec(fileArgument) ?? [];
    console.log(JSON.stringify(await inspectStatement(filePath, currency)));
  }
}

printReports(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
