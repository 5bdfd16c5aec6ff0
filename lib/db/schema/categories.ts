import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { CategoryKey } from "@/lib/categorization/system-categories";

export const categories = sqliteTable("categories", {
  id: text("id").primaryKey(),
  /** Identifies a system category after a rename; null for a category that the user added. */
  key: text("key").$type<CategoryKey>().unique(),
  name: text("name").notNull(),
  color: text("color").notNull(),
  icon: text("icon").notNull(),
  isSystem: integer("is_system", { mode: "boolean" }).notNull(),
});

export const categoryRules = sqliteTable("category_rules", {
  id: text("id").primaryKey(),
  pattern: text("pattern").notNull().unique(),
  categoryId: text("category_id")
    .notNull()
    .references(() => categories.id, { onDelete: "cascade" }),
  /** The number of transactions that this rule has categorised. */
  hits: integer("hits").notNull(),
  createdAt: text("created_at").notNull(),
});

export type Category = typeof categories.$inferSelect;
export type CategoryRule = typeof categoryRules.$inferSelect;
