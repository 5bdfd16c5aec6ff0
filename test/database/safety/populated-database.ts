import { readFileSync } from "node:fs";
import { join } from "node:path";
import { createAccount } from "@/dev/create-context";
import { importStatement } from "@/dev/import-statement";
import { openNodeConnection } from "@/dev/node-connection";
import type { Account } from "@/lib/db/schema/accounts";
import { listSeriesSummaries } from "@/lib/db/series-summaries";
import { listTransferSuggestions } from "@/lib/db/transfer-suggestions";
import { createTask } from "@/lib/tasks/task";
import { categorizeTransaction } from "@/lib/use-cases/categorize-transaction";
import { prepareImport } from "@/lib/use-cases/prepare-import";
import { saveCategory } from "@/lib/use-cases/save-category";
import { saveImportBatch } from "@/lib/use-cases/save-import-batch";
import { saveTransactionNote } from "@/lib/use-cases/save-transaction-note";
import { setSeriesStatus } from "@/lib/use-cases/set-series-status";
import { setTransactionExcluded } from "@/lib/use-cases/set-transaction-excluded";
import { setTransferStatus } from "@/lib/use-cases/set-transfer-status";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";
import { createTestDatabase, type TestRow } from "../../support/test-database";

export const STATEMENT_FILE = {
  name: "statement.csv",
  bytes: new Uint8Array(readFileSync(join(__dirname, "fixtures/format-1-statement.csv"))),
};

/** Stores `testRows` as a screenshot import, whose text passes through no file decoder. */
export async function importScreenshotRows(
  context: UseCaseContext,
  account: Account,
  testRows: TestRow[],
) {
  const { currency } = account;
  const source = "screenshot";
  const rows = testRows.map(([date, description, amountMinor], index) => {
    return { lineNumber: index + 1, date, description, amountMinor, currency };
  });
  const { newRows } = await prepareImport(context, { account, source, rows }, createTask());
  const counts = { rowsTotal: rows.length, rowsDuplicate: 0, rowsError: 0 };
  const batch = { account, source, fileName: "screen.png", rows: newRows, ...counts } as const;
  await saveImportBatch(context, batch, createTask());
}

/** Fills every table through the app's use cases. */
export async function createPopulatedDatabase(connection = openNodeConnection()) {
  const database = await createTestDatabase({ connection });
  const { context, read, getCategoryId } = database;
  await importStatement(context, createAccount(context, "Checking", "EUR"), STATEMENT_FILE);
  await database.importRows([["2026-12-21", "From checking", 50_000]], { accountName: "Savings" });
  await importScreenshotRows(context, createAccount(context, "Travel card", "JPY"), [
    ["2026-12-23", "らーめん 山びこ", -1600],
  ]);
  await database.setRate("JPY", 160);
  await saveCategory(context, { name: "Pets", color: "#E8742C", icon: "paw-print" });

  const rows = await database.listTransactions();
  const findRow = (date: string) => rows.find((row) => row.date === date);
  const categorizeRow = async (date: string, key: string, appliesToSimilar: boolean) =>
    categorizeTransaction(context, {
      id: findRow(date).id,
      categoryId: await getCategoryId(key),
      appliesToSimilar,
    });
  const categoryChange = await categorizeRow("2026-10-05", "travel", true);
  await categorizeRow("2026-12-16", "groceries", false);
  await saveTransactionNote(context, { id: findRow("2026-12-15").id, note: "Sam's gift 🎁" });
  await setTransactionExcluded(context, { id: findRow("2026-12-15").id, excluded: true });

  const [streamingSeries, fitnessSeries] = await read(listSeriesSummaries);
  await setSeriesStatus(context, { seriesIds: [streamingSeries.id], status: "confirmed" });
  await setSeriesStatus(context, { seriesIds: [fitnessSeries.id], status: "dismissed" });
  const pairs = await read(listTransferSuggestions);
  await setTransferStatus(context, { pairs, status: "confirmed" });
  return { ...database, findRow, categoryChange, streamingSeries, pairs };
}
