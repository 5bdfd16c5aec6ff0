import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { CADENCES } from "@/lib/recurring/cadence";
import { accounts } from "./accounts";

/** Derived from the transactions by `refreshRecurringSeries`. */
export const recurringSeries = sqliteTable(
  "recurring_series",
  {
    id: text("id").primaryKey(),
    accountId: text("account_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    normalizedMerchant: text("normalized_merchant").notNull(),
    cadence: text("cadence", { enum: CADENCES }).notNull(),
    /** The current price, as a positive number. */
    typicalAmountMinor: integer("typical_amount_minor").notNull(),
    currency: text("currency").notNull(),
    lastDate: text("last_date").notNull(),
    nextExpected: text("next_expected").notNull(),
    status: text("status", { enum: ["detected", "confirmed", "dismissed"] }).notNull(),
    isSubscription: integer("is_subscription", { mode: "boolean" }).notNull(),
  },
  (table) => [index("recurring_series_merchant").on(table.accountId, table.normalizedMerchant)],
);

/** The user's decisions, kept apart so that they outlive the derived series. */
export const seriesDecisions = sqliteTable("series_decisions", {
  id: text("id").primaryKey(),
  accountId: text("account_id")
    .notNull()
    .references(() => accounts.id, { onDelete: "cascade" }),
  normalizedMerchant: text("normalized_merchant").notNull(),
  cadence: text("cadence", { enum: CADENCES }).notNull(),
  currency: text("currency").notNull(),
  /** The series' price when the user decided, which tells two plans at one merchant apart. */
  amountMinor: integer("amount_minor").notNull(),
  status: text("status", { enum: ["detected", "confirmed", "dismissed"] }).notNull(),
  /** Null until the user overrides the detected value. */
  isSubscription: integer("is_subscription", { mode: "boolean" }),
});

export type RecurringSeries = typeof recurringSeries.$inferSelect;
