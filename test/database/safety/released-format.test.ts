// The fixtures are what a release stored on users' phones, so they never change. A failure here
// calls for a migration (`npm run db:generate`) or for a higher NORMALIZER_VERSION.
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { importStatement } from "@/dev/import-statement";
import { openNodeConnection } from "@/dev/node-connection";
import { listAccounts } from "@/lib/db/accounts";
import { listCategories } from "@/lib/db/categories";
import { listCategoryRules } from "@/lib/db/category-rules";
import { listImportSummaries } from "@/lib/db/import-batches";
import { listMappingProfiles } from "@/lib/db/mapping-profiles";
import { transactions } from "@/lib/db/schema/transactions";
import { transferPairs } from "@/lib/db/schema/transfers";
import { listSeriesSummaries } from "@/lib/db/series-summaries";
import { getSettings } from "@/lib/db/settings";
import { getTransactionTotals } from "@/lib/db/transaction-list";
import { listUncategorisedMerchants } from "@/lib/db/uncategorised-spending";
import { normalizeMerchant } from "@/lib/merchant/normalize-merchant";
import { NORMALIZER_VERSION } from "@/lib/merchant/normalizer-version";
import { buildSearchIndexText } from "@/lib/text/search-index";
import { startApp } from "@/lib/use-cases/start-app";
import { createTestDatabase, getTestTime } from "../../support/test-database";
import { countTableRows, describeSchema } from "./database-contents";
import wordListChecksums from "./fixtures/word-list-checksums.json";
import { STATEMENT_FILE } from "./populated-database";
import { registerTemporaryDirectory } from "./temporary-directory";
import { getWordListChecksum } from "./word-list-checksum";

const UNCATEGORISED_ID_SQL = "(select id from categories where key = 'uncategorised')";

const getDirectory = registerTemporaryDirectory();

/** `editSql` changes the rows in their old format, before the app opens them. */
async function openReleasedDatabase(editSql = "") {
  const filePath = join(getDirectory(), "tallyglass.db");
  const dumpSql = readFileSync(join(__dirname, "fixtures/format-1.sql"), "utf8");
  new Sqlite(filePath).exec(dumpSql + editSql).close();
  const connection = openNodeConnection(filePath);
  const { value: context } = await startApp({
    openConnection: async () => connection,
    deletePickerCopies: async () => undefined,
    getCurrentTime: getTestTime,
    createId: randomUUID,
  });
  const { read } = context.database;
  const rows = await read((session) =>
    session.select().from(transactions).orderBy(transactions.date),
  );
  const categoryNames = new Map((await read(listCategories)).map(({ id, name }) => [id, name]));
  const reimportStatement = async () => {
    const [account] = await read(listAccounts);
    return (await importStatement(context, account, STATEMENT_FILE)).value.batch;
  };
  return { connection, read, rows, categoryNames, reimportStatement };
}

describe("a format-1 database", () => {
  it("opens with the schema of a new database", async () => {
    const { connection } = await openReleasedDatabase();
    const { connection: newConnection } = await createTestDatabase();

    expect(await describeSchema(connection)).toEqual(await describeSchema(newConnection));
  });

  it("keeps the rows of every table", async () => {
    const { connection } = await openReleasedDatabase();

    expect(await countTableRows(connection)).toMatchObject({
      accounts: 3,
      categories: 18,
      category_rules: 1,
      exchange_rates: 1,
      import_batches: 3,
      mapping_profiles: 2,
      recurring_series: 2,
      series_decisions: 2,
      settings: 1,
      transactions: 14,
      transfer_pairs: 1,
    });
    expect(await connection.execute("pragma foreign_key_check", [])).toEqual([]);
  });

  it("keeps every transaction", async () => {
    const { rows } = await openReleasedDatabase();

    expect(rows.map((row) => [row.date, row.description, row.amountMinor, row.currency])).toEqual([
      ["2026-10-05", "CARD PAYMENT TO STREAMFLIX.COM REF 884213", -999, "EUR"],
      ["2026-10-12", "SEPA DIRECT DEBIT Olmar Fitness GmbH", -3500, "EUR"],
      ["2026-11-05", "CARD PAYMENT TO STREAMFLIX.COM REF 901377", -999, "EUR"],
      ["2026-11-12", "SEPA DIRECT DEBIT Olmar Fitness GmbH", -3500, "EUR"],
      ["2026-12-05", "CARD PAYMENT TO STREAMFLIX.COM REF 917052", -999, "EUR"],
      ["2026-12-12", "SEPA DIRECT DEBIT Olmar Fitness GmbH", -3500, "EUR"],
      ["2026-12-14", "POS 4821 CAFÉ ZELKOVA BERLIN DE", -380, "EUR"],
      ["2026-12-14", "POS 4821 CAFÉ ZELKOVA BERLIN DE", -380, "EUR"],
      ["2026-12-15", "PAYPAL *QUILLON'S BOOKS 4029357733", -2450, "EUR"],
      ["2026-12-16", "Оплата ООО Лавка №12", -1200, "EUR"],
      ["2026-12-20", "Transfer to savings", -50_000, "EUR"],
      ["2026-12-21", "From checking", 50_000, "EUR"],
      ["2026-12-23", "らーめん 山びこ", -1600, "JPY"],
      ["2026-12-30", "Alder & Finch Ltd salary", 392_000, "EUR"],
    ]);
  });

  it("keeps the categories that the user chose", async () => {
    const { rows, categoryNames } = await openReleasedDatabase();

    const assignments = rows
      .filter(({ categorySource }) => categorySource !== "default")
      .map((row) => [row.date, categoryNames.get(row.categoryId), row.categorySource]);
    expect(assignments).toEqual([
      ["2026-10-05", "Travel", "manual"],
      ["2026-11-05", "Travel", "rule"],
      ["2026-12-05", "Travel", "rule"],
      ["2026-12-16", "Groceries", "manual"],
    ]);
    expect([...categoryNames.values()]).toContain("Pets");
  });

  it("offers its uncategorised merchants for sorting", async () => {
    const { read } = await openReleasedDatabase(
      `update transactions set category_id = ${UNCATEGORISED_ID_SQL} where date = '2026-12-14'`,
    );

    expect(await read((session) => listUncategorisedMerchants(session, 10))).toMatchObject([
      { merchantName: "Café Zelkova", paymentCount: 2 },
    ]);
  });

  it("keeps a rule that chooses Uncategorised", async () => {
    const { read, categoryNames } = await openReleasedDatabase(
      `update category_rules set category_id = ${UNCATEGORISED_ID_SQL}`,
    );

    const [rule] = await read(listCategoryRules);

    expect(categoryNames.get(rule.categoryId)).toBe("Uncategorised");
  });

  it("keeps the note, the exclusions and the transfer pair", async () => {
    const { rows, read } = await openReleasedDatabase();

    const excludedRows = rows.filter(({ excluded }) => excluded);
    expect(excludedRows).toMatchObject([
      { date: "2026-12-15", note: "Sam's gift 🎁" },
      { date: "2026-12-20", note: null },
      { date: "2026-12-21", note: null },
    ]);
    expect(await read((session) => session.select().from(transferPairs))).toMatchObject([
      { outgoingId: excludedRows[1].id, incomingId: excludedRows[2].id, status: "confirmed" },
    ]);
  });

  it("keeps the rule on its merchant", async () => {
    const { read, rows } = await openReleasedDatabase();

    expect(await read(listCategoryRules)).toMatchObject([
      { pattern: rows[0].normalizedMerchant, categoryId: rows[0].categoryId, hits: 2 },
    ]);
  });

  it("keeps the decisions about series", async () => {
    const { read } = await openReleasedDatabase();

    expect(await read(listSeriesSummaries)).toMatchObject([
      { typicalAmountMinor: 999, cadence: "monthly", chargeCount: 3, status: "confirmed" },
      { typicalAmountMinor: 3500, cadence: "monthly", chargeCount: 3, status: "dismissed" },
    ]);
  });

  it("keeps the import history with its accounts", async () => {
    const { read } = await openReleasedDatabase();

    expect(await read(listImportSummaries)).toMatchObject([
      { accountName: "Travel card", source: "screenshot", fileName: "screen.png", rowsAdded: 1 },
      { accountName: "Savings", source: "csv", fileName: "statement.csv", rowsAdded: 1 },
      { accountName: "Checking", source: "csv", fileName: "statement.csv", rowsAdded: 12 },
    ]);
  });

  it("keeps the base currency and the rate, and so its totals", async () => {
    const { read } = await openReleasedDatabase();

    expect(await read(getSettings)).toMatchObject({ baseCurrency: "EUR", onboarded: true });
    expect(await read((session) => getTransactionTotals(session, {}))).toMatchObject({
      spendingMinor: 16_457,
      incomeMinor: 392_000,
    });
  });

  it("holds the merchants and search text that an import derives now", async () => {
    const { rows } = await openReleasedDatabase();

    for (const row of rows) {
      const { normalizedMerchant, merchantName } = normalizeMerchant(row.description);
      const searchIndexText = buildSearchIndexText(row);
      expect(row).toMatchObject({ normalizedMerchant, merchantName, searchIndexText });
    }
  });

  it("gains no row when its statement is imported again", async () => {
    const { reimportStatement } = await openReleasedDatabase();

    expect(await reimportStatement()).toMatchObject({ rows: [], rowsDuplicate: 12 });
  });

  it("finds the saved profile for its statement", async () => {
    const { read, reimportStatement } = await openReleasedDatabase();
    const { account, profile } = await reimportStatement();

    const profiles = await read((session) => listMappingProfiles(session, profile.headerSignature));

    expect(profiles.find(({ accountId }) => accountId === account.id).mapping).toEqual(
      profile.mapping,
    );
  });
});

// A word can change the key of a description that the fixture lacks. After editing a list, raise
// NORMALIZER_VERSION and add that version's checksum to the fixture.
it("has the merchant word lists that NORMALIZER_VERSION stands for", () => {
  expect(wordListChecksums[NORMALIZER_VERSION]).toBe(getWordListChecksum());
});
