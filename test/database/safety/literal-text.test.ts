import { createAccount } from "@/dev/create-context";
import { listCategories } from "@/lib/db/categories";
import { listSeriesSummaries } from "@/lib/db/series-summaries";
import { listTransactionPage } from "@/lib/db/transaction-list";
import { categorizeTransaction } from "@/lib/use-cases/categorize-transaction";
import { saveCategory } from "@/lib/use-cases/save-category";
import { saveTransactionNote } from "@/lib/use-cases/save-transaction-note";
import { createMonthlyRows } from "../../support/recurring-rows";
import { createTestDatabase, type TestRow } from "../../support/test-database";
import { importScreenshotRows } from "./populated-database";
import { MALFORMED_TEXTS, SPECIAL_TEXTS } from "./special-texts";

const OTHER_ROW: TestRow = ["2026-12-20", "Olmar", -2000];

/** Stores three monthly charges with `description`, and then `OTHER_ROW`. */
async function createTextDatabase(description: string) {
  const database = await createTestDatabase();
  const { context } = database;
  const account = createAccount(context, "Checking", "EUR");
  const importRows = (rows: TestRow[]) => importScreenshotRows(context, account, rows);
  await importRows([...createMonthlyRows(description, "2026-10-05", 999, 3), OTHER_ROW]);
  return { ...database, importRows, rows: await database.listTransactions() };
}

describe.each(SPECIAL_TEXTS)("%j", (text) => {
  it("is stored unchanged from a CSV file, as description, account name and file name", async () => {
    const { importRows, connection } = await createTestDatabase();

    await importRows([["2026-12-05", text, -999], OTHER_ROW], {
      accountName: text,
      fileName: text,
    });

    const query = `select description, name, file_name from transactions, accounts, import_batches
      where amount_minor = -999`;
    expect(await connection.execute(query, [])).toEqual([[text, text, text]]);
  });

  it("is stored unchanged as a note", async () => {
    const { context, rows, listTransactions } = await createTextDatabase("Zelkova");

    await saveTransactionNote(context, { id: rows[0].id, note: text });

    expect((await listTransactions())[0].note).toBe(text);
  });

  it("is stored unchanged as a category name", async () => {
    const { context, read } = await createTestDatabase();

    await saveCategory(context, { name: text, color: "#E8742C", icon: "paw-print" });

    expect((await read(listCategories)).map(({ name }) => name)).toContain(text);
  });
});

describe.each([...SPECIAL_TEXTS, ...MALFORMED_TEXTS])("the description %j", (text) => {
  it("is found by a search for it, which finds nothing else", async () => {
    const { read, rows } = await createTextDatabase(text);
    const searchText = rows[0].description;

    const page = await read((session) => listTransactionPage(session, { searchText }, null));

    expect(page.rows.map(({ amountMinor }) => amountMinor)).toEqual([-999, -999, -999]);
  });

  it("forms a series", async () => {
    const { read } = await createTextDatabase(text);

    expect(await read(listSeriesSummaries)).toMatchObject([{ chargeCount: 3 }]);
  });

  it("gives a rule that matches its own merchant only, now and in the next import", async () => {
    const { context, rows, importRows, getCategoryId, listTransactions } =
      await createTextDatabase(text);
    const categoryId = await getCategoryId("travel");

    await categorizeTransaction(context, { id: rows[0].id, categoryId, appliesToSimilar: true });
    await importRows([["2027-01-05", text, -999]]);

    const sources = (await listTransactions()).map(({ categorySource }) => categorySource);
    expect(sources).toEqual(["manual", "rule", "rule", "default", "rule"]);
  });
});

describe.each([
  ["Zel\0kova", "Zel\ufffdkova"],
  ["🍕 \ud83c", "🍕 \ufffd"],
  ["\udf55", "\ufffd"],
])("%j is stored as %j", (text, expected) => {
  it("in a description", async () => {
    const { rows } = await createTextDatabase(text);

    expect(rows[0].description).toBe(expected);
  });

  it("in a note", async () => {
    const { context, rows, listTransactions } = await createTextDatabase("Zelkova");

    await saveTransactionNote(context, { id: rows[0].id, note: text });

    expect((await listTransactions())[0].note).toBe(expected);
  });
});
