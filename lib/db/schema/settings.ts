import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { THEME_PREFERENCES } from "@/lib/theme/theme-preference";

/** Holds one row, from the end of onboarding until all data is erased. */
export const settings = sqliteTable("settings", {
  baseCurrency: text("base_currency").notNull(),
  theme: text("theme", { enum: THEME_PREFERENCES }).notNull(),
  onboarded: integer("onboarded", { mode: "boolean" }).notNull(),
  /** The `NORMALIZER_VERSION` that produced the stored normalized merchants. */
  normalizerVersion: integer("normalizer_version").notNull(),
});

export const exchangeRates = sqliteTable("exchange_rates", {
  currency: text("currency").primaryKey(),
  /** Units of `currency` that one unit of the base currency buys. */
  ratePerBase: real("rate_per_base").notNull(),
  updatedAt: text("updated_at").notNull(),
});

export type Settings = typeof settings.$inferSelect;
export type ExchangeRate = typeof exchangeRates.$inferSelect;
