import { listCategories } from "@/lib/db/categories";
import { listCategoryRules } from "@/lib/db/category-rules";
import { categorizeMerchant } from "@/lib/use-cases/categorize-merchant";
import { categorizeTransaction } from "@/lib/use-cases/categorize-transaction";
import { createTestDatabase } from "./test-database";

/** Imports one row per description on consecutive days, so that a row's index identifies it. */
export async function createLearningDatabase(descriptions: string[], amounts: number[] = []) {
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
