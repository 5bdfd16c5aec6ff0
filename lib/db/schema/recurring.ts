import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { CADENCES } from "@/lib/recurring/cadence";
import { SERIES_STATUSES } from "@/lib/recurring/series-status";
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
    status: text("status", { enum: SERIES_STATUSES }).notNull(),
    isSubscription: integer("is_subscription", { mode: "boolean" }).notNull(),
    /** The first charge at the current price; null without a recent price change. */
    priceChangeDate: text("price_change_date"),
    /** Positive for a rise; 0 without a recent price change. */
    priceChangeMinor: integer("price_change_minor").notNull().default(0),
    /** This and `hasUnseenPriceRise` are cleared when the user opens the Recurring tab. */
    isUnseen: integer("is_unseen", { mode: "boolean" }).notNull().default(false),
    hasUnseenPriceRise: integer("has_unseen_price_rise", { mode: "boolean" })
      .notNull()
      .default(false),
  },
  (table) => [index("recurring_series_merchant").on(table.accountId, table.normalizedMerchant)],
);

/** The user's decisions, kept apart so that they outlive the derived series. */
export const seriesDecisions = sqliteTable("series_decisions", {
  /** The id of the series, which gets it back when it is detected again. */
  id: text("id").primaryKey(),
  accountId: text("account_id")
    .notNull()
    .references(() => accounts.id, { onDelete: "cascade" }),
  normalizedMerchant: text("normalized_merchant").notNull(),
  cadence: text("cadence", { enum: CADENCES }).notNull(),
  currency: text("currency").notNull(),
  /** With `amountMinor`, the series' last charge at the decision, which tells two plans apart. */
  chargeDate: text("charge_date").notNull(),
  amountMinor: integer("amount_minor").notNull(),
  status: text("status", { enum: SERIES_STATUSES }).notNull(),
  /** Null until the user overrides the detected value. */
  isSubscription: integer("is_subscription", { mode: "boolean" }),
});

export type RecurringSeries = typeof recurringSeries.$inferSelect;
export type SeriesDecision = typeof seriesDecisions.$inferSelect;
