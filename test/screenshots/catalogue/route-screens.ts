import type { ScreenEntry } from "./screen-entry";

/** Every route that reads the database, for its empty, loading and error states. */
export const ROUTE_SCREENS: ScreenEntry[] = [
  { name: "overview", path: "/" },
  { name: "transactions", path: "/transactions" },
  { name: "recurring", path: "/recurring" },
  { name: "settings", path: "/settings" },
  { name: "top-expenses", path: "/top-expenses" },
  { name: "categories", path: "/categories" },
  { name: "category", path: "/category/unknown" },
  { name: "merchant", path: "/merchant?normalizedMerchant=unknown" },
  { name: "transaction", path: "/transaction/unknown" },
  { name: "series", path: "/series/unknown" },
  { name: "sort-merchants", path: "/sort-merchants" },
  { name: "transfers", path: "/transfers" },
  { name: "settings-accounts", path: "/settings/accounts" },
  { name: "settings-categories", path: "/settings/categories" },
  { name: "settings-rules", path: "/settings/rules" },
  { name: "settings-rates", path: "/settings/rates" },
  { name: "settings-imports", path: "/settings/imports" },
];
