import { router } from "expo-router";
import type { TransactionFilter } from "@/lib/db/transaction-filter";

/** Returns to the previous screen, or to Overview when this one was opened directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

// Screens open with navigate(), not push(), so that a double tap opens one screen.
export function openImport(): void {
  router.navigate("/import");
}

/** Opens the transactions behind a figure, on top of the screen that shows it. */
export function openTransactionList(filter: TransactionFilter): void {
  router.navigate({ pathname: "/transaction-list", params: filter });
}

export function openTransaction(id: string): void {
  router.navigate({ pathname: "/transaction/[id]", params: { id } });
}

export function openSeries(id: string): void {
  router.navigate({ pathname: "/series/[id]", params: { id } });
}

/** Without `month` and `accountId`, the screen shows the latest month of all accounts. */
export type AnalysisParameters = { month?: string; accountId?: string };

export function openCategories(parameters: AnalysisParameters): void {
  router.navigate({ pathname: "/categories", params: parameters });
}

export function openTopExpenses(parameters: AnalysisParameters & { grouping?: "merchants" }): void {
  router.navigate({ pathname: "/top-expenses", params: parameters });
}

export function openCategory(id: string, parameters: AnalysisParameters = {}): void {
  router.navigate({ pathname: "/category/[id]", params: { id, ...parameters } });
}

export function openMerchant(
  normalizedMerchant: string,
  parameters: AnalysisParameters = {},
): void {
  router.navigate({ pathname: "/merchant", params: { normalizedMerchant, ...parameters } });
}

/** Opens Exchange rates with the field of `currency` ready for typing. */
export function openRateField(currency: string): void {
  router.navigate({ pathname: "/settings/rates", params: { currency } });
}
