import { listAccountSummaries } from "@/lib/db/accounts";
import { listImportSummaries } from "@/lib/db/import-batches";
import { deleteImportBatch } from "@/lib/use-cases/delete-import-batch";
import { deleteTransaction } from "@/lib/use-cases/delete-transaction";
import { createTestDatabase } from "../../support/test-database";
import { createMonthlyRows, failDeletions, listSeriesRows } from "./settings-fixtures";

const SUMMER_ROWS = createMonthlyRows("STREAMFLIX", ["2026-07", "2026-08", "2026-09"]);
const AUTUMN_ROWS = createMonthlyRows("STREAMFLIX", ["2026-09", "2026-10", "2026-11"]);

/** Two statements that overlap in September. */
async function createOverlappingImports() {
  const database = await createTestDatabase();
  await database.importRows(SUMMER_ROWS, { fileName: "summer.csv" });
  await database.importRows(AUTUMN_ROWS, { fileName: "autumn.csv" });

  async function deleteImport(fileName: string) {
    const summaries = await database.read(listImportSummaries);
    const summary = summaries.find((candidate) => candidate.fileName === fileName);
    if (!summary) throw new Error(`No import has the fileName ${fileName}`);
    await deleteImportBatch(database.context, summary.id);
  }
  return { ...database, deleteImport };
}

describe("import history", () => {
  it("lists the newest import first, with the count and dates of what it added", async () => {
    const { read } = await createOverlappingImports();

    expect(await read(listImportSummaries)).toMatchObject([
      {
        fileName: "autumn.csv",
        accountName: "Checking",
        rowsDuplicate: 1,
        transactionCount: 2,
        coverage: { startDate: "2026-10-05", endDate: "2026-11-05" },
      },
      { fileName: "summer.csv", transactionCount: 3 },
    ]);
  });

  it("still lists an import whose transactions were all deleted", async () => {
    const { context, read, importRows, listTransactions } = await createTestDatabase();
    await importRows([["2026-12-20", "BAKERY", -300]]);

    for (const { id } of await listTransactions()) await deleteTransaction(context, id);

    expect(await read(listImportSummaries)).toMatchObject([
      { rowsAdded: 1, transactionCount: 0, coverage: null },
    ]);
  });
});

describe("deleting an import", () => {
  it("deletes only the transactions that it added", async () => {
    const { deleteImport, listTransactions } = await createOverlappingImports();

    await deleteImport("autumn.csv");

    const dates = (await listTransactions()).map(({ date }) => date);
    expect(dates).toEqual(["2026-07-05", "2026-08-05", "2026-09-05"]);
  });

  it("moves a series back to its last remaining charge", async () => {
    const { read, deleteImport } = await createOverlappingImports();

    await deleteImport("autumn.csv");

    expect(await read(listSeriesRows)).toMatchObject([
      { lastDate: "2026-09-05", nextExpected: "2026-10-05" },
    ]);
  });

  it("deletes a series that has too few charges left", async () => {
    const { read, deleteImport } = await createOverlappingImports();

    await deleteImport("summer.csv");

    expect(await read(listSeriesRows)).toEqual([]);
  });

  it("keeps the account after its last import", async () => {
    const { read, deleteImport } = await createOverlappingImports();

    await deleteImport("summer.csv");
    await deleteImport("autumn.csv");

    expect(await read(listAccountSummaries)).toMatchObject([
      { name: "Checking", transactionCount: 0, coverage: null },
    ]);
  });

  it("lets the same file be imported again", async () => {
    const { deleteImport, importRows } = await createOverlappingImports();

    await deleteImport("summer.csv");

    expect((await importRows(SUMMER_ROWS)).rows).toHaveLength(3);
  });

  it("deletes nothing when the series cannot be recomputed", async () => {
    const { context, deleteImport, listTransactions } = await createOverlappingImports();
    await context.database.write((session) => failDeletions(session, "recurring_series"));

    await expect(deleteImport("summer.csv")).rejects.toThrow();

    expect(await listTransactions()).toHaveLength(5);
  });
});
