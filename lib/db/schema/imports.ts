import { integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import type { SavedMapping } from "@/lib/import/open-statement";
import { accounts } from "./accounts";

export const importBatches = sqliteTable("import_batches", {
  id: text("id").primaryKey(),
  accountId: text("account_id")
    .notNull()
    .references(() => accounts.id, { onDelete: "cascade" }),
  source: text("source", { enum: ["csv", "xlsx", "screenshot"] }).notNull(),
  fileName: text("file_name").notNull(),
  importedAt: text("imported_at").notNull(),
  rowsTotal: integer("rows_total").notNull(),
  rowsAdded: integer("rows_added").notNull(),
  rowsDuplicate: integer("rows_duplicate").notNull(),
  rowsError: integer("rows_error").notNull(),
});

export const mappingProfiles = sqliteTable(
  "mapping_profiles",
  {
    id: text("id").primaryKey(),
    accountId: text("account_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    headerSignature: text("header_signature").notNull(),
    /** Columns, formats, header row and a corrected encoding; always read and written whole. */
    mapping: text("mapping", { mode: "json" }).$type<SavedMapping>().notNull(),
    lastUsedAt: text("last_used_at").notNull(),
  },
  (table) => [uniqueIndex("mapping_profiles_layout").on(table.headerSignature, table.accountId)],
);

export type ImportBatch = typeof importBatches.$inferSelect;
export type MappingProfile = typeof mappingProfiles.$inferSelect;
