import { closeSheet, fillInput, pressControl, type ScreenEntry, setFault } from "./screen-entry";

const NOTE_LABEL = "What was this for?";
const SEARCH_LABEL = "Search merchant, note or amount";

export const ANALYSIS_SCREENS: ScreenEntry[] = [
  { name: "overview", path: "/" },
  { name: "overview-previous-month", steps: [pressControl("Previous month")] },
  { name: "overview-month-sheet", steps: [pressControl(/choose a month$/)] },
  { name: "overview-account-sheet", steps: [closeSheet, pressControl("All accounts")] },
  { name: "categories", steps: [closeSheet, pressControl("Spending: See all")] },
  { name: "category", steps: [pressControl(/^Groceries/)] },
  { name: "merchant", steps: [pressControl(/^Green Basket/)] },
  { name: "top-expenses", path: "/top-expenses" },
  { name: "top-expenses-merchants", steps: [pressControl("Merchants", "radio")] },
  { name: "top-expenses-period-sheet", steps: [pressControl(/^\S*\s?\d{4}(年\d+月)?$/)] },
];

export const TRANSACTION_SCREENS: ScreenEntry[] = [
  { name: "sort-merchants", path: "/sort-merchants" },
  { name: "transfers", path: "/transfers" },
  { name: "recurring", path: "/recurring" },
  { name: "series", steps: [pressControl(/^Streamflix/)] },
  { name: "series-to-review", path: "/recurring", steps: [pressControl(/^Tunebox/)] },
  { name: "transactions", path: "/transactions" },
  { name: "transactions-category-sheet", steps: [pressControl("Category")] },
  { name: "transactions-direction-sheet", steps: [closeSheet, pressControl("Direction")] },
  { name: "transaction-list", path: "/transaction-list?direction=out" },
  { name: "transaction-list-no-results", steps: [fillInput(SEARCH_LABEL, "zzz")] },
  {
    name: "transaction",
    steps: [fillInput(SEARCH_LABEL, "Streamflix"), pressControl(/^Streamflix/)],
  },
  { name: "transaction-category-sheet", steps: [pressControl(/^Category/)] },
  { name: "transaction-note-sheet", steps: [closeSheet, pressControl(/^Note/)] },
  {
    name: "transaction-note-save-error",
    steps: [fillInput(NOTE_LABEL, "Shared"), setFault("fail_writes"), pressControl("Save")],
  },
  { name: "transaction-discard-dialog", steps: [setFault(undefined), pressControl("Close")] },
  {
    name: "transaction-deleted-toast",
    steps: [pressControl("Discard"), pressControl("Delete transaction")],
  },
];

export const SETTINGS_SCREENS: ScreenEntry[] = [
  { name: "settings", path: "/settings" },
  { name: "settings-currency-sheet", steps: [pressControl(/^Base currency/)] },
  { name: "settings-erase-dialog", steps: [closeSheet, pressControl("Erase all data")] },
  { name: "settings-accounts", path: "/settings/accounts" },
  { name: "settings-account-sheet", steps: [pressControl(/transactions/)] },
  { name: "settings-account-delete-dialog", steps: [pressControl("Delete")] },
  { name: "settings-categories", path: "/settings/categories" },
  { name: "settings-category-sheet", steps: [pressControl(/^Eating out/)] },
  { name: "settings-rules", path: "/settings/rules" },
  { name: "settings-rates", path: "/settings/rates" },
  { name: "settings-rate-sheet", steps: [pressControl(/Dollar|Dinar/i)] },
  { name: "settings-imports", path: "/settings/imports" },
  { name: "settings-import-delete-dialog", steps: [pressControl(/^Delete import/)] },
  { name: "settings-privacy", path: "/settings/privacy" },
];
