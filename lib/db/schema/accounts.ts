import { sqliteTable, text } from "drizzle-orm/sqlite-core";

export const accounts = sqliteTable("accounts", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  currency: text("currency").notNull(),
  createdAt: text("created_at").notNull(),
});

export type Account = typeof accounts.$inferSelect;
