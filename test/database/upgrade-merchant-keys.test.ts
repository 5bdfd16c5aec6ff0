import { listCategoryRules, upsertCategoryRule } from "@/lib/db/category-rules";
import { recurringSeries, seriesDecisions } from "@/lib/db/schema/recurring";
import { getSettings } from "@/lib/db/settings";
import { NORMALIZER_VERSION } from "@/lib/merchant/normalizer-version";
import { saveTransactionNote } from "@/lib/use-cases/save-transaction-note";
import { startApp } from "@/lib/use-cases/start-app";
import { createTestDatabase, type TestRow } from "../support/test-database";

const ROWS: TestRow[] = [
  ["2026-10-14", "CARD PAYMENT TO STREAMFLIX", -999],
  ["2026-11-14", "CARD PAYMENT TO STREAMFLIX", -999],
  ["2026-12-14", "CARD PAYMENT TO STREAMFLIX", -999],
  ["2026-12-20", "CARD PAYMENT TO ZELKOVA", -500],
  ["2026-12-20", "POS ZELKOVA", -500],
];

/** Stores `ROWS` as a normaliser that keeps the channel wording would have. */
async function createOutdatedDatabase() {
  const database = await createTestDatabase();
  const { connection, context } = database;
  await database.importRows(ROWS);
  const [firstRow] = await database.listTransactions();
  await saveTransactionNote(context, { id: firstRow.id, note: "Shared" });
  const currentRows = await database.listTransactions();

  const oldKey = "iif(description like 'POS%', 'pos zelkova', 'card payment to')";
  const statements = [
    `update transactions set normalized_merchant = ${oldKey}, merchant_name = upper(${oldKey}),
      search_index_text = '', fingerprint = date || '|' || amount_minor || '|' || ${oldKey} || '|0'`,
    "update recurring_series set normalized_merchant = 'card payment to'",
    "update settings set normalizer_version = 0",
  ];
  for (const statement of statements) await connection.execute(statement, []);

  async function storeRule(pattern, key, createdAt = "2026-12-01T00:00:00.000Z") {
    const categoryId = await database.getCategoryId(key);
    const rule = { id: pattern, pattern, categoryId, hits: 4, createdAt };
    await context.database.write((session) => upsertCategoryRule(session, rule));
  }
  const restartApp = (execute = connection.execute) =>
    startApp({
      ...context,
      openConnection: async () => ({ execute }),
      deletePickerCopies: async () => undefined,
    });
  const listSeries = () => database.read((session) => session.select().from(recurringSeries));
  return { ...database, currentRows, storeRule, restartApp, listSeries };
}

const omitSeriesId = ({ recurringSeriesId: _, ...row }) => row;

describe("starting with another normaliser version", () => {
  it("derives the fields that an import would store now", async () => {
    const { currentRows, restartApp, listTransactions } = await createOutdatedDatabase();

    await restartApp();

    expect((await listTransactions()).map(omitSeriesId)).toEqual(currentRows.map(omitSeriesId));
  });

  it("lets a re-import add nothing", async () => {
    const { restartApp, importRows } = await createOutdatedDatabase();

    await restartApp();

    expect(await importRows(ROWS)).toMatchObject({ rows: [], rowsDuplicate: 5 });
  });

  it("gives a row a fingerprint that another row had before", async () => {
    const { connection, currentRows, restartApp, importRows } = await createOutdatedDatabase();
    const parameters = [currentRows[3].fingerprint, currentRows[4].id];
    await connection.execute("update transactions set fingerprint = ? where id = ?", parameters);

    await restartApp();

    expect((await importRows(ROWS)).rows).toEqual([]);
  });

  it("stores the current version", async () => {
    const { restartApp, read } = await createOutdatedDatabase();

    await restartApp();

    expect((await read(getSettings)).normalizerVersion).toBe(NORMALIZER_VERSION);
  });

  it("carries a rule to every merchant that its key splits into", async () => {
    const { storeRule, restartApp, read } = await createOutdatedDatabase();
    await storeRule("card payment to", "health");

    await restartApp();

    expect(await read(listCategoryRules)).toMatchObject([
      { pattern: "streamflix", hits: 4 },
      { pattern: "zelkova", hits: 0 },
    ]);
  });

  it("keeps the newer of two rules whose keys merge", async () => {
    const { storeRule, restartApp, read, getCategoryId } = await createOutdatedDatabase();
    await storeRule("card payment to", "health", "2026-12-02T00:00:00.000Z");
    await storeRule("pos zelkova", "travel", "2026-12-01T00:00:00.000Z");

    await restartApp();

    const rule = (await read(listCategoryRules)).find(({ pattern }) => pattern === "zelkova");
    expect(rule.categoryId).toBe(await getCategoryId("health"));
  });

  it("normalises the pattern of a rule that has no transactions", async () => {
    const { storeRule, restartApp, read } = await createOutdatedDatabase();
    await storeRule("pos olmar", "health");

    await restartApp();

    expect(await read(listCategoryRules)).toMatchObject([{ pattern: "olmar" }]);
  });

  it("replaces the series that were stored under old keys", async () => {
    const { restartApp, listSeries } = await createOutdatedDatabase();

    await restartApp();

    expect(await listSeries()).toMatchObject([{ normalizedMerchant: "streamflix" }]);
  });

  it("keeps a dismissed series dismissed", async () => {
    const { context, restartApp, listSeries } = await createOutdatedDatabase();
    const [series] = await listSeries();
    const decision = { ...series, chargeDate: "2026-12-14", amountMinor: 999, status: "dismissed" };
    await context.database.write((session) => session.insert(seriesDecisions).values(decision));

    await restartApp();

    expect(await listSeries()).toMatchObject([
      { normalizedMerchant: "streamflix", status: "dismissed" },
    ]);
  });

  it("changes nothing when its last write fails", async () => {
    const { connection, restartApp, listTransactions } = await createOutdatedDatabase();
    const rowsBefore = await listTransactions();
    const failSettingsUpdate = (sql, parameters) =>
      sql.startsWith('update "settings"')
        ? Promise.reject(new Error("disk full"))
        : connection.execute(sql, parameters);

    await expect(restartApp(failSettingsUpdate)).rejects.toThrow("SQL statement failed");

    expect(await listTransactions()).toEqual(rowsBefore);
  });
});

describe("starting with the current normaliser version", () => {
  it("leaves the stored keys alone", async () => {
    const { connection, restartApp, listTransactions } = await createOutdatedDatabase();
    await connection.execute("update settings set normalizer_version = ?", [NORMALIZER_VERSION]);

    await restartApp();

    expect((await listTransactions())[0].normalizedMerchant).toBe("card payment to");
  });
});
