import { USUAL_MONTH } from "@/lib/analysis/comparison";
import { loadAmountSql } from "@/lib/db/amount-sql";
import type { Session } from "@/lib/db/database";
import type { MerchantSpending } from "@/lib/db/merchant-ranking";
import { listLargestMerchants } from "@/lib/db/spending-rankings";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import {
  type AnalysisScope,
  type AnalysisSelection,
  getPeriodFilter,
  loadAnalysisScope,
  loadScopeTotals,
} from "./analysis-scope";
import { type MonthSummary, summariseMonth } from "./month-summary";
import { loadRankedPayments, type RankedPayment, TOP_FIVE } from "./ranked-payments";

export type CategoryReport = {
  scope: AnalysisScope;
  /** Selects the transactions behind `summary`. */
  filter: TransactionFilter;
  /** Its change is against the usual month, and its income is the money that came back. */
  summary: MonthSummary;
  topMerchants: MerchantSpending[];
  topPayments: RankedPayment[];
};

/** Returns null when no transaction is stored. */
export async function loadCategoryReport(
  session: Session,
  categoryId: string,
  selection: AnalysisSelection,
): Promise<CategoryReport | null> {
  const scope = await loadAnalysisScope(session, selection);
  if (!scope) return null;
  const amounts = await loadAmountSql(session);
  const totals = await loadScopeTotals(session, amounts, scope, USUAL_MONTH, categoryId);
  const filter = { ...getPeriodFilter(scope), categoryId };
  return {
    scope,
    filter,
    summary: summariseMonth(scope, totals, USUAL_MONTH),
    topMerchants: await listLargestMerchants(session, amounts, filter, TOP_FIVE),
    topPayments: await loadRankedPayments(session, amounts, filter, TOP_FIVE),
  };
}
