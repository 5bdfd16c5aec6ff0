import { countSimilarTransactions } from "@/lib/db/transaction-categories";
import { undoCategoryChange } from "@/lib/use-cases/undo-category-change";
import { createLearningDatabase } from "../support/learning-database";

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

    const similar = await read((session) =>
      countSimilarTransactions(session, rows[0], "another category"),
    );

    expect(similar).toMatchObject({
      changedCount: 2,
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

describe("an Income rule", () => {
  it("leaves the merchant's stored money out alone", async () => {
    const database = await createLearningDatabase(
      ["Zelkova", "Zelkova", "Zelkova"],
      [500, 700, -80],
    );

    await database.categorizeRow(0, "income", true);

    expect(await database.listAssignments()).toEqual([
      "income:manual",
      "income:rule",
      "uncategorised:default",
    ]);
  });

  it("leaves the money out of a later import alone", async () => {
    const database = await createLearningDatabase(["Zelkova"], [500]);
    await database.createRule("zelkova", "income");

    await database.importRows([["2026-12-30", "Zelkova", -80]]);

    expect(await database.listAssignments()).toEqual(["income:rule", "uncategorised:default"]);
  });
});
