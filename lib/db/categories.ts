import { sql } from "drizzle-orm";
import type { Session } from "./database";
import { type Category, categories } from "./schema/categories";

/** Returns the categories in creation order, with Uncategorised last. */
export function listCategories(session: Session): Promise<Category[]> {
  return session
    .select()
    .from(categories)
    .orderBy(sql`${categories.key} is 'uncategorised'`, sql`rowid`);
}

export async function insertCategories(session: Session, values: Category[]): Promise<void> {
  await session.insert(categories).values(values);
}
