import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openNodeConnection } from "@/dev/node-connection";
import { createRandom } from "@/dev/random";
import { addDaysToDate } from "@/lib/dates/iso-date";
import { listImportSummaries } from "@/lib/db/import-batches";
import { categorizeMerchant } from "@/lib/use-cases/categorize-merchant";
import { deleteAccount } from "@/lib/use-cases/delete-account";
import { deleteImportBatch } from "@/lib/use-cases/delete-import-batch";
import { eraseAllData } from "@/lib/use-cases/erase-all-data";
import { createTestDatabase, type TestRow } from "../../support/test-database";
import { createMonthlyRows, failDeletions, listPopulatedTables } from "./settings-fixtures";

const services = { deletePickerCopies: async () => undefined };

async function createPopulatedDatabase() {
  const database = await createTestDatabase();
  await database.importRows(createMonthlyRows("ZORVEX", ["2026-10", "2026-11", "2026-12"]));
  await database.setRate("USD", 1.1);
  const categoryId = await database.getCategoryId("travel");
  await categorizeMerchant(database.context, { normalizedMerchant: "zorvex", categoryId });
  return database;
}

describe("erasing all data", () => {
  it("empties every table", async () => {
    const { context, read } = await createPopulatedDatabase();

    await eraseAllData(context, services);

    expect(await read(listPopulatedTables)).toEqual([]);
  });

  it("empties a table that a later release adds, whatever it references", async () => {
    const { context, connection, read } = await createPopulatedDatabase();
    await connection.execute("create table tags (account_id text references accounts (id))", []);
    await connection.execute("insert into tags select id from accounts", []);

    await eraseAllData(context, services);

    expect(await read(listPopulatedTables)).toEqual([]);
  });

  it("erases nothing when one table cannot be emptied", async () => {
    const { context, listTransactions } = await createPopulatedDatabase();
    await context.database.write((session) => failDeletions(session, "settings"));

    await expect(eraseAllData(context, services)).rejects.toThrow();

    expect(await listTransactions()).toHaveLength(3);
  });

  it("succeeds when the picker copies cannot be deleted", async () => {
    const { context } = await createPopulatedDatabase();
    const deletePickerCopies = jest.fn().mockRejectedValue(new Error("directory is busy"));

    await expect(eraseAllData(context, { deletePickerCopies })).resolves.toBeUndefined();

    expect(deletePickerCopies).toHaveBeenCalledTimes(1);
  });
});

describe("the database file", () => {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "tallyglass-"));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  /** Counts `text` in the bytes of the database file and of any journal beside it. */
  function countOccurrences(text: string): number {
    const contents = readdirSync(directory).map((name) =>
      readFileSync(join(directory, name), "latin1"),
    );
    return contents.join().toLowerCase().split(text).length - 1;
  }

  /** Random merchants and dates make the rows of two accounts share index pages. */
  function createRows(marker: string, seed: number): TestRow[] {
    const random = createRandom(seed);
    const createLetter = () => String.fromCharCode(65 + random.getInteger(0, 25));
    return Array.from({ length: 3000 }, () => [
      addDaysToDate("2026-01-01", random.getInteger(0, 360)),
      `${createLetter()}A${createLetter()}O ${marker}`,
      -random.getInteger(100, 9000),
    ]);
  }

  async function createFileDatabase() {
    const connection = openNodeConnection(join(directory, "tallyglass.db"));
    const database = await createTestDatabase({ connection });
    const { account } = await database.importRows(createRows("ZORVEX", 1));
    await database.importRows(createRows("QUILLON", 2), { accountName: "Card" });
    expect(countOccurrences("zorvex")).toBeGreaterThan(3000);
    return { ...database, account };
  }

  it("holds no text of a transaction after all data is erased", async () => {
    const { context } = await createFileDatabase();

    await eraseAllData(context, services);

    expect(countOccurrences("zorvex") + countOccurrences("quillon")).toBe(0);
  });

  it("holds no text of a deleted account's transactions", async () => {
    const { context, account } = await createFileDatabase();

    await deleteAccount(context, account.id);

    expect(countOccurrences("zorvex")).toBe(0);
  });

  it("holds no text of a deleted import's transactions", async () => {
    const { context, read, account } = await createFileDatabase();
    const summaries = await read(listImportSummaries);

    for (const { id, accountId } of summaries) {
      if (accountId === account.id) await deleteImportBatch(context, id);
    }

    expect(countOccurrences("zorvex")).toBe(0);
  });
});
