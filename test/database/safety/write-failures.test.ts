import { inspect } from "node:util";
import { createAccount } from "@/dev/create-context";
import { createStatementFile } from "@/dev/create-statement-file";
import { reviewStatement } from "@/dev/import-statement";
import { listCategoryRules } from "@/lib/db/category-rules";
import { createTask } from "@/lib/tasks/task";
import { categorizeMerchant } from "@/lib/use-cases/categorize-merchant";
import { categorizeTransaction } from "@/lib/use-cases/categorize-transaction";
import { changeBaseCurrency } from "@/lib/use-cases/change-base-currency";
import { completeOnboarding } from "@/lib/use-cases/complete-onboarding";
import { deleteAccount } from "@/lib/use-cases/delete-account";
import { deleteCategory } from "@/lib/use-cases/delete-category";
import { deleteCategoryRule } from "@/lib/use-cases/delete-category-rule";
import { deleteImportBatch } from "@/lib/use-cases/delete-import-batch";
import { deleteTransaction } from "@/lib/use-cases/delete-transaction";
import { eraseAllData } from "@/lib/use-cases/erase-all-data";
import { restoreTransaction } from "@/lib/use-cases/restore-transaction";
import { saveImportBatch } from "@/lib/use-cases/save-import-batch";
import { setSeriesStatus } from "@/lib/use-cases/set-series-status";
import { setSeriesSubscription } from "@/lib/use-cases/set-series-subscription";
import { setTransactionExcluded } from "@/lib/use-cases/set-transaction-excluded";
import { setTransferStatus } from "@/lib/use-cases/set-transfer-status";
import { undoCategoryChange } from "@/lib/use-cases/undo-category-change";
import { upgradeMerchantKeys } from "@/lib/use-cases/upgrade-merchant-keys";
import { readAllTables } from "./database-contents";
import { failEachStatement } from "./fail-each-statement";
import { createPopulatedDatabase } from "./populated-database";

type Fixture = Awaited<ReturnType<typeof createPopulatedDatabase>>;
type PrepareOperation = (fixture: Fixture) => Promise<() => Promise<unknown>>;

const SERVICES = { deletePickerCopies: async () => undefined };
const PRIVATE_TEXT_PATTERN = /streamflix|olmar|savings/i;

/** A new account and layout, with rule hits, a series, a transfer and `purchaseCount` other rows. */
async function prepareImportSave({ context }: Fixture, purchaseCount: number) {
  const file = createStatementFile("card.csv", "EUR", [
    ...["2026-10-07", "2026-11-07", "2026-12-07"].map((date) => {
      return { date, description: "STREAMFLIX.COM", amountMinor: -1299 };
    }),
    { date: "2026-12-16", description: "Top-up", amountMinor: 1200 },
    ...Array(purchaseCount).fill({ date: "2026-12-01", description: "Zelkova", amountMinor: -150 }),
  ]);
  const { value } = await reviewStatement(context, createAccount(context, "Card", "EUR"), file);
  return () => saveImportBatch(context, value.batch, createTask());
}

const OPERATIONS: Record<string, PrepareOperation> = {
  saveImportBatch: (fixture) => prepareImportSave(fixture, 1500),
  "saveImportBatch as a bulk load": (fixture) => prepareImportSave(fixture, 2500),
  async deleteTransaction({ context, findRow }) {
    return () => deleteTransaction(context, findRow("2026-11-05").id);
  },
  async restoreTransaction({ context, findRow }) {
    const deleted = await deleteTransaction(context, findRow("2026-12-20").id);
    return () => restoreTransaction(context, deleted);
  },
  async deleteImportBatch({ context, findRow }) {
    return () => deleteImportBatch(context, findRow("2026-11-05").batchId);
  },
  async deleteAccount({ context, findRow }) {
    return () => deleteAccount(context, findRow("2026-11-05").accountId);
  },
  async deleteCategory({ context, categoryChange }) {
    return () => deleteCategory(context, categoryChange.categoryId);
  },
  async deleteCategoryRule({ context, read }) {
    const [rule] = await read(listCategoryRules);
    return () => deleteCategoryRule(context, rule);
  },
  async eraseAllData({ context }) {
    return () => eraseAllData(context, SERVICES);
  },
  async "categorizeTransaction with appliesToSimilar"({ context, findRow, getCategoryId }) {
    const input = { id: findRow("2026-11-12").id, categoryId: await getCategoryId("housing") };
    return () => categorizeTransaction(context, { ...input, appliesToSimilar: true });
  },
  async categorizeMerchant({ context, findRow, getCategoryId }) {
    const { normalizedMerchant } = findRow("2026-11-12");
    const categoryId = await getCategoryId("housing");
    return () => categorizeMerchant(context, { normalizedMerchant, categoryId });
  },
  async undoCategoryChange({ context, categoryChange }) {
    return () => undoCategoryChange(context, categoryChange);
  },
  async setTransactionExcluded({ context, findRow }) {
    return () => setTransactionExcluded(context, { id: findRow("2026-11-05").id, excluded: true });
  },
  async setTransferStatus({ context, pairs }) {
    return () => setTransferStatus(context, { pairs, status: "suggested" });
  },
  async setSeriesStatus({ context, streamingSeries: { id } }) {
    return () => setSeriesStatus(context, { seriesIds: [id], status: "dismissed" });
  },
  async setSeriesSubscription({ context, streamingSeries: { id } }) {
    return () => setSeriesSubscription(context, { seriesId: id, isSubscription: false });
  },
  async changeBaseCurrency({ context }) {
    return () => changeBaseCurrency(context, "JPY");
  },
  async completeOnboarding({ context }) {
    await eraseAllData(context, SERVICES);
    return () => completeOnboarding(context, "EUR");
  },
  async upgradeMerchantKeys({ context, connection }) {
    await connection.execute("update settings set normalizer_version = 0", []);
    return () => upgradeMerchantKeys(context);
  },
};

describe.each(Object.entries(OPERATIONS))("%s", (_, prepareOperation) => {
  let initialTables: Awaited<ReturnType<typeof readAllTables>>;
  let finalTables: typeof initialTables;
  let failures: Awaited<ReturnType<typeof failEachStatement>>;

  beforeAll(async () => {
    const fixture = await createPopulatedDatabase();
    const runOperation = await prepareOperation(fixture);
    initialTables = await readAllTables(fixture.connection);
    failures = await failEachStatement(fixture.connection, runOperation);
    finalTables = await readAllTables(fixture.connection);
  });

  it("rejects and changes nothing, whichever statement fails", () => {
    expect(failures.at(-1).sql).toBe("commit");
    for (const { sql, error, tables } of failures) {
      expect({ sql, error, tables }).toEqual({
        sql,
        error: expect.any(Error),
        tables: initialTables,
      });
    }
  });

  it("keeps transaction text out of its errors", () => {
    expect(failures.map(({ error }) => inspect(error)).join()).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  it("succeeds on a retry", () => {
    expect(finalTables).not.toEqual(initialTables);
  });
});

it("covers an import that writes to every table that an import can change", async () => {
  const fixture = await createPopulatedDatabase();
  const saveImport = await prepareImportSave(fixture, 1500);
  const initialTables = await readAllTables(fixture.connection);

  await saveImport();

  const changedTableNames = Object.entries(await readAllTables(fixture.connection))
    .filter(([name, rows]) => JSON.stringify(rows) !== JSON.stringify(initialTables[name]))
    .map(([name]) => name);
  expect(changedTableNames).toEqual([
    "accounts",
    "category_rules",
    "import_batches",
    "mapping_profiles",
    "recurring_series",
    "transactions",
    "transfer_pairs",
  ]);
});

it("stores nothing of an import that fills the disk", async () => {
  const fixture = await createPopulatedDatabase();
  const saveImport = await prepareImportSave(fixture, 1500);
  const initialTables = await readAllTables(fixture.connection);
  // SQLite raises a lower limit to the current size, and then reports growth as SQLITE_FULL.
  await fixture.connection.execute("pragma max_page_count = 1", []);

  await expect(saveImport()).rejects.toThrow("SQL statement failed");

  expect(await readAllTables(fixture.connection)).toEqual(initialTables);
});

it("reports a committed deletion as done when the VACUUM after it fails", async () => {
  const { context, findRow, listTransactions } = await createPopulatedDatabase();
  jest.spyOn(context.database, "vacuum").mockRejectedValue(new Error("database or disk is full"));

  await deleteAccount(context, findRow("2026-11-05").accountId);

  expect(await listTransactions()).toHaveLength(2);
});
