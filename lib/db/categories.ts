import { eq, sql } from "drizzle-orm";
import type { Session } from "./database";
import { type Category, categories, categoryRules } from "./schema/categories";
import { transactions } from "./schema/transactions";
import { countTransactionsBy } from "./transaction-groups";

export type CategoryFields = Pick<Category, "name" | "color" | "icon">;

export type CategorySummary = Category & { transactionCount: number; ruleCount: number };

/** Returns the categories in creation order, with Uncategorised last. */
export function listCategories(session: Session): Promise<Category[]> {
  return session
    .select()
    .from(categories)
    .orderBy(sql`${categories.key} is 'uncategorised'`, sql`rowid`);
}

export async function listCategorySummaries(session: Session): Promise<CategorySummary[]> {
  const transactionCounts = await countTransactionsBy(session, transactions.categoryId);
  const rules = await session.select({ categoryId: categoryRules.categoryId }).from(categoryRules);
  return (await listCategories(session)).map((category) => ({
    ...category,
    transactionCount: transactionCounts.get(category.id) ?? 0,
    ruleCount: rules.filter(({ categoryId }) => categoryId === category.id).length,
  }));
}

export async function insertCategories(session: Session, values: Category[]): Promise<void> {
  await session.insert(categories).values(values);
}

export async function updateCategory(
  session: Session,
  categoryId: string,
  fields: CategoryFields,
): Promise<void> {
  await session.update(categories).set(fields).where(eq(categories.id, categoryId));
}

/** The source becomes "default": a later rule may change it, and nothing is learned from it. */
export async function moveCategoryTransactions(
  session: Session,
  fromCategoryId: string,
  toCategoryId: string,
): Promise<void> {
  await session
    .update(transactions)
    .set({ categoryId: toCategoryId, categorySource: "default" })
    .where(eq(transactions.categoryId, fromCategoryId));
}

/** A foreign key deletes the category's rules. It must have no transactions. */
export async function deleteCategoryRow(session: Session, categoryId: string): Promise<void> {
  await session.delete(categories).where(eq(categories.id, categoryId));
}
