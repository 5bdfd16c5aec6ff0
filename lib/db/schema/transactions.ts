import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import { CATEGORY_SOURCES, UNCATEGORISED_ID } from "@/lib/categorization/system-categories";
import { accounts } from "./accounts";
import { categories } from "./categories";
import { importBatches } from "./imports";
import { recurringSeries } from "./recurring";

/** The id is a literal, because a partial index cannot have a bound parameter. */
export const IS_UNCATEGORISED = sql.raw(`category_id = '${UNCATEGORISED_ID}'`);

export const transactions = sqliteTable(
  "transactions",
  {
    id: text("id").primaryKey(),
    accountId: text("account_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    batchId: text("batch_id")
      .notNull()
      .references(() => importBatches.id, { onDelete: "cascade" }),
    date: text("date").notNull(),
    description: text("description").notNull(),
    normalizedMerchant: text("normalized_merchant").notNull(),
    merchantName: text("merchant_name").notNull(),
    /** See `buildSearchIndexText`. */
    searchIndexText: text("search_index_text").notNull(),
    /** Negative for spending. */
    amountMinor: integer("amount_minor").notNull(),
    currency: text("currency").notNull(),
    categoryId: text("category_id")
      .notNull()
      .references(() => categories.id),
    categorySource: text("category_source", { enum: CATEGORY_SOURCES }).notNull(),
    excluded: integer("excluded", { mode: "boolean" }).notNull().default(false),
    note: text("note"),
    /** Unique within the account; see `createFingerprinter`. */
    fingerprint: text("fingerprint").notNull(),
    recurringSeriesId: text("recurring_series_id").references(() => recurringSeries.id, {
      onDelete: "set null",
    }),
  },
  (table) => {
    const { accountId, categoryId, categorySource, date, normalizedMerchant } = table;
    // The columns after the date make an index covering: a sum over it reads no table row.
    const amount = [table.amountMinor, table.currency, table.excluded];
    return [
      uniqueIndex("transactions_fingerprint").on(accountId, date, table.fingerprint),
      index("transactions_date").on(date, ...amount),
      index("transactions_merchant").on(normalizedMerchant, date, ...amount, accountId),
      // An index of every category would make a rule rewrite an entry for each row that it changes.
      index("transactions_uncategorised")
        .on(normalizedMerchant, date, ...amount, categorySource)
        .where(IS_UNCATEGORISED),
      index("transactions_batch").on(table.batchId, date),
      index("transactions_currency").on(table.currency),
      index("transactions_series")
        .on(table.recurringSeriesId, date)
        .where(sql`recurring_series_id is not null`),
      index("transactions_manual_category")
        .on(normalizedMerchant, categoryId)
        .where(sql`category_source = 'manual'`),
    ];
  },
);

export type Transaction = typeof transactions.$inferSelect;
