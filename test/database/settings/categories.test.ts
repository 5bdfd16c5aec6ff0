import { listCategories, listCategorySummaries } from "@/lib/db/categories";
import { listCategoryRules, listManualAssignments } from "@/lib/db/category-rules";
import { transactions } from "@/lib/db/schema/transactions";
import { categorizeMerchant } from "@/lib/use-cases/categorize-merchant";
import { deleteCategory } from "@/lib/use-cases/delete-category";
import { deleteCategoryRule } from "@/lib/use-cases/delete-category-rule";
import { restoreCategoryRule } from "@/lib/use-cases/restore-category-rule";
import { saveCategory } from "@/lib/use-cases/save-category";
import { createTestDatabase } from "../../support/test-database";
import { createMonthlyRows, failDeletions, listSeriesRows } from "./settings-fixtures";

/** Three monthly charges that a rule puts in Housing. */
async function createHousingDatabase() {
  const database = await createTestDatabase();
  const housingId = await database.getCategoryId("housing");
  await database.importRows(createMonthlyRows("ZORVEX", ["2026-10", "2026-11", "2026-12"]));
  await categorizeMerchant(database.context, {
    normalizedMerchant: "zorvex",
    categoryId: housingId,
  });
  return { ...database, housingId };
}

describe("saving a category", () => {
  const fields = { name: "Pets", color: "#B0709F", icon: "paw-print" };

  it("adds a new category before Uncategorised", async () => {
    const { context, read } = await createTestDatabase();

    await saveCategory(context, fields);

    expect((await read(listCategories)).slice(-2)).toMatchObject([
      { ...fields, key: null, isSystem: false },
      { name: "Uncategorised" },
    ]);
  });

  it("keeps the key of a renamed system category, which keywords rely on", async () => {
    const { context, read, getCategoryId } = await createTestDatabase();

    await saveCategory(context, { ...fields, id: await getCategoryId("groceries") });

    expect((await read(listCategories))[0]).toMatchObject({ ...fields, key: "groceries" });
  });
});

describe("deleting a category", () => {
  it("knows how many transactions and rules it affects", async () => {
    const { read } = await createHousingDatabase();

    expect(await read(listCategorySummaries)).toContainEqual(
      expect.objectContaining({ key: "housing", transactionCount: 3, ruleCount: 1 }),
    );
  });

  it("moves its transactions to Uncategorised", async () => {
    const { context, read, housingId } = await createHousingDatabase();

    await deleteCategory(context, housingId);

    const summaries = await read(listCategorySummaries);
    expect(summaries.map(({ key }) => key)).not.toContain("housing");
    expect(summaries.at(-1)).toMatchObject({ key: "uncategorised", transactionCount: 3 });
  });

  it("deletes its rules", async () => {
    const { context, read, housingId } = await createHousingDatabase();

    await deleteCategory(context, housingId);

    expect(await read(listCategoryRules)).toEqual([]);
  });

  it("lets a later rule recategorise transactions that were assigned by hand", async () => {
    const { context, housingId, getCategoryId, listTransactions } = await createHousingDatabase();
    await context.database.write((session) =>
      session.update(transactions).set({ categorySource: "manual" }),
    );
    const travelId = await getCategoryId("travel");

    await deleteCategory(context, housingId);
    await categorizeMerchant(context, { normalizedMerchant: "zorvex", categoryId: travelId });

    const categoryIds = (await listTransactions()).map(({ categoryId }) => categoryId);
    expect(categoryIds).toEqual([travelId, travelId, travelId]);
  });

  it("does not teach later imports to choose Uncategorised", async () => {
    const { context, read, housingId } = await createHousingDatabase();
    await context.database.write((session) =>
      session.update(transactions).set({ categorySource: "manual" }),
    );

    await deleteCategory(context, housingId);

    expect(await read(listManualAssignments)).toEqual([]);
  });

  it("recomputes the subscription badge of its series", async () => {
    const { context, read, housingId } = await createHousingDatabase();
    expect(await read(listSeriesRows)).toMatchObject([{ isSubscription: false }]);

    await deleteCategory(context, housingId);

    expect(await read(listSeriesRows)).toMatchObject([{ isSubscription: true }]);
  });

  it("sends a later import's keyword matches for it to Uncategorised", async () => {
    const { context, importRows, getCategoryId, listTransactions } = await createTestDatabase();
    await deleteCategory(context, await getCategoryId("groceries"));

    await importRows([["2026-12-20", "CITY SUPERMARKET", -1200]]);

    const categoryId = await getCategoryId("uncategorised");
    expect(await listTransactions()).toMatchObject([{ categoryId }]);
  });

  it("refuses Uncategorised", async () => {
    const { context, getCategoryId } = await createTestDatabase();

    const deletion = deleteCategory(context, await getCategoryId("uncategorised"));

    await expect(deletion).rejects.toThrow("categoryId must not be");
  });

  it("moves no transaction when the deletion fails", async () => {
    const { context, housingId, listTransactions } = await createHousingDatabase();
    const storedTransactions = await listTransactions();
    await context.database.write((session) => failDeletions(session, "categories"));

    await expect(deleteCategory(context, housingId)).rejects.toThrow();

    expect(await listTransactions()).toEqual(storedTransactions);
  });
});

describe("deleting a rule", () => {
  it("leaves stored transactions in their category and stops applying to imports", async () => {
    const database = await createHousingDatabase();
    const { context, read, housingId } = database;

    for (const rule of await read(listCategoryRules)) await deleteCategoryRule(context, rule);
    await database.importRows([["2027-01-05", "ZORVEX", -999]]);

    const categoryIds = (await database.listTransactions()).map(({ categoryId }) => categoryId);
    const uncategorisedId = await database.getCategoryId("uncategorised");
    expect(categoryIds).toEqual([housingId, housingId, housingId, uncategorisedId]);
  });

  it("can be undone with the rule's use count", async () => {
    const { context, read } = await createHousingDatabase();

    for (const rule of await read(listCategoryRules)) {
      await deleteCategoryRule(context, rule);
      await restoreCategoryRule(context, rule);
    }

    expect(await read(listCategoryRules)).toMatchObject([{ pattern: "zorvex", hits: 3 }]);
  });
});
