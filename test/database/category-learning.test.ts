import { listCategories } from "@/lib/db/categories";
import { listCategoryRules } from "@/lib/db/category-rules";
import { countSimilarTransactions } from "@/lib/db/transaction-categories";
import {
  getUncategorisedSummary,
  listUncategorisedMerchants,
} from "@/lib/db/uncategorised-spending";
import { categorizeMerchant } from "@/lib/use-cases/categorize-merchant";
import { categorizeTransaction } from "@/lib/use-cases/categorize-transaction";
import { setTransactionExcluded } from "@/lib/use-cases/set-transaction-excluded";
import { undoCategoryChange } from "@/lib/use-cases/undo-category-change";
import { createTestDatabase } from "../support/test-database";

/** Imports one row per description on consecutive days, so that a row's index identifies it. */
async function createLearningDatabase(descriptions: string[], amounts: number[] = []) {
  const database = await createTestDatabase();
  const { context, read, getCategoryId, listTransactions } = database;
  await database.importRows(
    descriptions.map((text, index) => [`2026-12-${index + 13}`, text, amounts[index] ?? -1000]),
  );
  const rows = await listTransactions();
  return {
    ...database,
    rows,
    listRules: () => read(listCategoryRules),
    categorizeRow: async (index, key, appliesToSimilar = false) =>
      categorizeTransaction(context, {
        id: rows[index].id,
        categoryId: await getCategoryId(key),
        appliesToSimilar,
      }),
    createRule: async (normalizedMerchant, key) =>
      categorizeMerchant(context, { normalizedMerchant, categoryId: await getCategoryId(key) }),
    async listAssignments() {
      const keysById = new Map((await read(listCategories)).map(({ id, key }) => [id, key]));
      const storedRows = await listTransactions();
      return storedRows.map((row) => `${keysById.get(row.categoryId)}:${row.categorySource}`);
    },
  };
}

describe("a manual choice", () => {
  it("changes that transaction alone", async () => {
    const { categorizeRow, listAssignments } = await createLearningDatabase(["Zelkova", "Zelkova"]);

    await categorizeRow(0, "health");

    expect(await listAssignments()).toEqual(["health:manual", "uncategorised:default"]);
  });

  it("made twice is learned by the next import", async () => {
    const database = await createLearningDatabase(["Zelkova", "Zelkova"]);
    await database.categorizeRow(0, "health");
    await database.categorizeRow(1, "health");

    await database.importRows([["2027-01-05", "Zelkova", -700]]);

    expect((await database.listAssignments())[2]).toBe("health:learned");
  });
});

describe("apply to similar", () => {
  it("never changes another manual choice", async () => {
    const database = await createLearningDatabase(["Zelkova", "Zelkova", "Zelkova 4471"]);
    await database.categorizeRow(1, "travel");

    await database.categorizeRow(0, "health", true);

    expect(await database.listAssignments()).toEqual([
      "health:manual",
      "travel:manual",
      "health:rule",
    ]);
  });

  it("creates the rule when the category is the one already suggested", async () => {
    const database = await createLearningDatabase(["Linden Pharmacy", "Linden Pharmacy"]);

    await database.categorizeRow(0, "health", true);

    expect(await database.listRules()).toMatchObject([{ pattern: "linden pharmacy", hits: 1 }]);
  });

  it("matches whole tokens only", async () => {
    const database = await createLearningDatabase(["Zelkova", "Zelkova Vrint", "Zelkovax"]);

    await database.categorizeRow(0, "health", true);

    expect(await database.listAssignments()).toEqual([
      "health:manual",
      "health:rule",
      "uncategorised:default",
    ]);
  });

  it("leaves a merchant to its longer rule", async () => {
    const database = await createLearningDatabase(["Zelkova", "Zelkova Vrint"]);
    await database.createRule("zelkova vrint", "travel");

    await database.categorizeRow(0, "health", true);

    expect(await database.listAssignments()).toEqual(["health:manual", "travel:rule"]);
  });

  it("assigns what the next import assigns", async () => {
    const descriptions = ["Zelkova", "Zelkova Vrint", "Olmar Zelkova", "Zelkovax", "Olmar"];
    const database = await createLearningDatabase(descriptions);
    await database.createRule("zelkova vrint", "travel");
    await database.createRule("zelkova", "health");
    await database.createRule("olmar", "cash");

    await database.importRows(
      descriptions.map((text, index) => [`2027-01-0${index + 1}`, text, -5]),
    );

    const expected = [
      "health:rule",
      "travel:rule",
      "health:rule",
      "uncategorised:default",
      "cash:rule",
    ];
    expect(await database.listAssignments()).toEqual([...expected, ...expected]);
  });

  it("counts the other non-manual transactions that the rule would apply to", async () => {
    const descriptions = ["Zelkova", "Zelkova", "Zelkova", "Zelkova Vrint", "Zelkovax"];
    const { rows, read, categorizeRow } = await createLearningDatabase(descriptions);
    await categorizeRow(1, "travel");

    const similar = await read((session) => countSimilarTransactions(session, rows[0]));

    expect(similar).toMatchObject({
      categoryCounts: [{ transactionCount: 2 }],
      hasOtherMerchants: true,
    });
  });
});

describe("a rule", () => {
  it("replaces the rule with the same pattern", async () => {
    const { createRule, listRules, getCategoryId } = await createLearningDatabase(["Zelkova"]);
    await createRule("zelkova", "travel");

    await createRule("zelkova", "health");

    expect(await listRules()).toMatchObject([
      { categoryId: await getCategoryId("health"), hits: 1 },
    ]);
  });

  it("counts each transaction once when it is saved again", async () => {
    const { createRule, importRows, listRules } = await createLearningDatabase(["Zelkova"]);
    await createRule("zelkova", "health");
    await importRows([["2027-01-05", "Zelkova", -700]]);

    await createRule("zelkova", "health");

    expect(await listRules()).toMatchObject([{ hits: 2 }]);
  });
});

describe("undoing a category change", () => {
  it("restores each transaction's category and source", async () => {
    const database = await createLearningDatabase(["Zelkova", "Zelkova", "Zelkova Pharmacy"]);

    await undoCategoryChange(database.context, await database.categorizeRow(0, "travel", true));

    expect(await database.listTransactions()).toEqual(database.rows);
  });

  it("removes the rule", async () => {
    const { context, createRule, listRules } = await createLearningDatabase(["Zelkova"]);

    await undoCategoryChange(context, await createRule("zelkova", "health"));

    expect(await listRules()).toEqual([]);
  });

  it("restores the replaced rule", async () => {
    const { context, createRule, listRules } = await createLearningDatabase(["Zelkova"]);
    await createRule("zelkova", "travel");
    const rulesBefore = await listRules();

    await undoCategoryChange(context, await createRule("zelkova", "health"));

    expect(await listRules()).toEqual(rulesBefore);
  });

  it("keeps a choice that the user made afterwards", async () => {
    const database = await createLearningDatabase(["Zelkova", "Zelkova"]);
    const change = await database.createRule("zelkova", "health");
    await database.categorizeRow(1, "travel");

    await undoCategoryChange(database.context, change);

    expect(await database.listAssignments()).toEqual(["uncategorised:default", "travel:manual"]);
  });
});

describe("uncategorised spending", () => {
  const DESCRIPTIONS = ["Zelkova", "Zelkova", "Olmar", "Vrint", "Linden Pharmacy"];
  const AMOUNTS = [-1500, -1500, -2000, 9000, -5000];
  const listMerchants = (session) => listUncategorisedMerchants(session, 10);

  it("lists money out by merchant, largest total first", async () => {
    const { read } = await createLearningDatabase(DESCRIPTIONS, AMOUNTS);

    expect(await read(listMerchants)).toMatchObject([
      { merchantName: "Zelkova", spendingMinor: 3000, transactionCount: 2, lastDate: "2026-12-14" },
      { merchantName: "Olmar", spendingMinor: 2000, transactionCount: 1, lastDate: "2026-12-15" },
    ]);
  });

  it("leaves out an excluded transaction", async () => {
    const { context, rows, read } = await createLearningDatabase(DESCRIPTIONS, AMOUNTS);

    await setTransactionExcluded(context, { id: rows[2].id, excluded: true });

    expect(await read(listMerchants)).toMatchObject([{ merchantName: "Zelkova" }]);
  });

  it("leaves out a transaction that the user chose to keep uncategorised", async () => {
    const { categorizeRow, read } = await createLearningDatabase(DESCRIPTIONS, AMOUNTS);

    await categorizeRow(2, "uncategorised");

    expect(await read(listMerchants)).toMatchObject([{ merchantName: "Zelkova" }]);
  });

  it("measures progress as the share of spending that has a category", async () => {
    const { createRule, read } = await createLearningDatabase(DESCRIPTIONS, AMOUNTS);

    await createRule("zelkova", "health");

    expect(await read(getUncategorisedSummary)).toEqual({
      merchantCount: 1,
      sortableMinor: 2000,
      categorisedShare: 0.8,
    });
  });

  it("has nothing to sort in an empty database", async () => {
    const { read } = await createTestDatabase();

    expect(await read(getUncategorisedSummary)).toEqual({
      merchantCount: 0,
      sortableMinor: 0,
      categorisedShare: 1,
    });
  });
});
