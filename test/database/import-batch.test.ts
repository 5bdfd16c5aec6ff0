import fc from "fast-check";
import { createAccount } from "@/dev/create-context";
import { listAccounts } from "@/lib/db/accounts";
import { listCategoryRules, upsertCategoryRule } from "@/lib/db/category-rules";
import type { ImportBatch } from "@/lib/db/schema/imports";
import { applyReviewChoices, listRelevantChoices } from "@/lib/import/review-choices";
import { createTask, TaskCancelledError } from "@/lib/tasks/task";
import { prepareImport } from "@/lib/use-cases/prepare-import";
import { saveImportBatch } from "@/lib/use-cases/save-import-batch";
import { abortOnInsert } from "../support/abort-on-insert";
import { createTestDatabase, type TestRow } from "../support/test-database";

const COFFEE: TestRow = ["2026-12-03", "Coffee Corner 1234", -380];
const GROCERIES: TestRow = ["2026-12-03", "Green Basket", -4218];
const SALARY: TestRow = ["2026-12-30", "Alder & Finch salary", 392_000];

async function createImporter() {
  const database = await createTestDatabase();
  const { context } = database;
  const account = createAccount(context, "Checking", "EUR");

  function prepareRows(testRows: TestRow[], source: ImportBatch["source"] = "csv") {
    const rows = testRows.map(([date, description, amountMinor], index) => ({
      lineNumber: index + 1,
      date,
      description,
      amountMinor,
      currency: "EUR",
    }));
    return prepareImport(context, { account, source, rows }, createTask());
  }

  function saveRows(rows, source: ImportBatch["source"] = "csv", task = createTask()) {
    const counts = { rowsTotal: rows.length, rowsDuplicate: 0, rowsError: 0 };
    return saveImportBatch(
      context,
      { account, source, fileName: "statement", rows, ...counts },
      task,
    );
  }

  async function storeRows(testRows: TestRow[], source: ImportBatch["source"] = "csv") {
    return saveRows((await prepareRows(testRows, source)).newRows, source);
  }

  async function addCoffeeRule() {
    const categoryId = await database.getCategoryId("travel");
    const rule = {
      id: "rule",
      pattern: "coffee corner",
      categoryId,
      hits: 0,
      createdAt: "2026-12-01",
    };
    await context.database.write((session) => upsertCategoryRule(session, rule));
  }

  return { ...database, account, prepareRows, saveRows, storeRows, addCoffeeRule };
}

const getLineNumbers = (rows) => rows.map(({ lineNumber }) => lineNumber);

describe("duplicates", () => {
  it("stores both of two identical purchases on one day", async () => {
    const { storeRows, listTransactions } = await createImporter();

    await storeRows([COFFEE, COFFEE]);

    expect(await listTransactions()).toHaveLength(2);
  });

  it("finds nothing new in a reordered export", async () => {
    const { storeRows, prepareRows } = await createImporter();
    await storeRows([COFFEE, GROCERIES, COFFEE, SALARY]);

    const { newRows, duplicateRows } = await prepareRows([SALARY, COFFEE, COFFEE, GROCERIES]);

    expect(newRows).toEqual([]);
    expect(duplicateRows).toHaveLength(4);
  });

  it("takes only the additional rows of an overlapping statement", async () => {
    const { storeRows, prepareRows } = await createImporter();
    await storeRows([GROCERIES, COFFEE]);

    const { newRows } = await prepareRows([COFFEE, COFFEE, SALARY]);

    expect(getLineNumbers(newRows)).toEqual([2, 3]);
  });

  it("does not count another account's rows as duplicates", async () => {
    const { importRows, prepareRows } = await createImporter();
    await importRows([COFFEE], { accountName: "Savings" });

    expect((await prepareRows([COFFEE])).newRows).toHaveLength(1);
  });

  it("adds nothing when any statement is imported again in any order", async () => {
    const rowArbitrary = fc.tuple(
      fc.constantFrom("2026-11-30", "2026-12-01", "2026-12-31"),
      fc.oneof(
        fc.constantFrom("Coffee Corner 1", "COFFEE CORNER 2"),
        fc.string({ unit: "grapheme" }),
      ),
      fc.constantFrom(-380, -381, 380),
    );
    const exportsArbitrary = fc
      .array(rowArbitrary, { minLength: 1, maxLength: 30 })
      .chain((rows) =>
        fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
      );

    await fc.assert(
      fc.asyncProperty(exportsArbitrary, async ([rows, shuffledRows]) => {
        const { storeRows, prepareRows } = await createImporter();
        expect((await storeRows(rows)).addedCount).toBe(rows.length);
        expect((await prepareRows(shuffledRows)).duplicateRows).toHaveLength(rows.length);
      }),
      { seed: 20_270_110, numRuns: 40 },
    );
  });
});

describe("likely duplicates", () => {
  const REWORDED_COFFEE: TestRow = ["2026-12-06", "POS CC ESPRESSO BAR", -380];

  it.each([
    ["screenshot", "csv"],
    ["csv", "screenshot"],
  ] as const)("pairs one stored %s row with only one %s row", async (storedSource, source) => {
    const { storeRows, prepareRows } = await createImporter();
    await storeRows([COFFEE], storedSource);

    const prepared = await prepareRows([REWORDED_COFFEE, REWORDED_COFFEE], source);

    expect(prepared.likelyDuplicates).toMatchObject([
      { row: { lineNumber: 1 }, storedRow: { date: "2026-12-03" } },
    ]);
    expect(getLineNumbers(prepared.newRows)).toEqual([2]);
  });

  it.each<[string, TestRow]>([
    ["4 days later", ["2026-12-07", "POS CC ESPRESSO BAR", -380]],
    ["with another amount", ["2026-12-03", "POS CC ESPRESSO BAR", -381]],
  ])("treats a row %s as new", async (_difference, row) => {
    const { storeRows, prepareRows } = await createImporter();
    await storeRows([COFFEE], "screenshot");

    expect((await prepareRows([row])).newRows).toHaveLength(1);
  });

  it("never pairs two file rows", async () => {
    const { storeRows, prepareRows } = await createImporter();
    await storeRows([COFFEE]);

    expect((await prepareRows([REWORDED_COFFEE])).likelyDuplicates).toEqual([]);
  });

  it.each([
    [[], [2]],
    [[1], [1, 2]],
  ])("with lines %j included, Review stores lines %j", async (includedLineNumbers, expected) => {
    const { storeRows, prepareRows } = await createImporter();
    await storeRows([COFFEE], "screenshot");
    const prepared = await prepareRows([REWORDED_COFFEE, SALARY]);

    const rows = applyReviewChoices(
      prepared,
      { categoryChoices: [], includedLineNumbers },
      undefined,
    );

    expect(getLineNumbers(rows)).toEqual(expected);
  });
});

describe("categories", () => {
  it("counts a rule hit for each stored row and none for a duplicate", async () => {
    const { storeRows, addCoffeeRule, read } = await createImporter();
    await addCoffeeRule();

    await storeRows([COFFEE, COFFEE, GROCERIES]);
    await storeRows([COFFEE, COFFEE, COFFEE]);

    expect(await read(listCategoryRules)).toMatchObject([{ hits: 3 }]);
  });

  it("drops a Review choice whose merchant is no longer in the import", async () => {
    const { newRows } = await (await createImporter()).prepareRows([COFFEE]);
    const choices = ["coffee corner", "bakery"].map((normalizedMerchant) => ({
      normalizedMerchant,
      categoryId: "travel",
    }));

    expect(listRelevantChoices(choices, newRows)).toEqual([
      { normalizedMerchant: "coffee corner", categoryId: "travel" },
    ]);
  });

  it("stores a category chosen in Review as the merchant's rule", async () => {
    const { context, account, prepareRows, getCategoryId, read } = await createImporter();
    const categoryId = await getCategoryId("travel");
    const categoryChoices = [{ normalizedMerchant: "coffee corner", categoryId }];
    const prepared = await prepareRows([COFFEE, COFFEE]);
    const rows = applyReviewChoices(
      prepared,
      { categoryChoices, includedLineNumbers: [] },
      undefined,
    );
    const counts = { rowsTotal: 2, rowsDuplicate: 0, rowsError: 0 };

    await saveImportBatch(
      context,
      { account, source: "csv", fileName: "statement", rows, categoryChoices, ...counts },
      createTask(),
    );

    expect(await read(listCategoryRules)).toMatchObject([
      { pattern: "coffee corner", categoryId, hits: 2 },
    ]);
  });
});

describe("saveImportBatch", () => {
  it("returns the month of the latest row", async () => {
    const { storeRows } = await createImporter();

    const saved = await storeRows([COFFEE, ["2027-01-02", "Kiosk Nord", -240], SALARY]);

    expect(saved.latestMonth).toBe("2027-01");
  });

  it("stores no account, batch or transaction when it is cancelled", async () => {
    const { prepareRows, saveRows, read, connection, listTransactions } = await createImporter();
    const { newRows } = await prepareRows([COFFEE, SALARY]);

    const saving = saveRows(newRows, "csv", createTask({ signal: abortOnInsert(connection) }));

    await expect(saving).rejects.toBeInstanceOf(TaskCancelledError);
    expect(await read(listAccounts)).toEqual([]);
    expect(await connection.execute("select id from import_batches", [])).toEqual([]);
    expect(await listTransactions()).toEqual([]);
  });
});
