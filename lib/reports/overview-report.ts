import type { DailySpending } from "@/lib/analysis/calendar-grid";
import { type CategorySpending, listCategorySpending } from "@/lib/analysis/category-breakdown";
import { getPreviousPeriodKind, planComparison, USUAL_MONTH } from "@/lib/analysis/comparison";
import { loadAmountSql } from "@/lib/db/amount-sql";
import type { Session } from "@/lib/db/database";
import { listCurrenciesWithoutRate } from "@/lib/db/exchange-rates";
import type { MerchantSpending } from "@/lib/db/merchant-ranking";
import { listLargestMerchants } from "@/lib/db/spending-rankings";
import { listDailySpending } from "@/lib/db/spending-totals";
import {
  type AnalysisScope,
  type AnalysisSelection,
  getPeriodFilter,
  loadAnalysisScope,
  loadScopeTotals,
} from "./analysis-scope";
import { type MonthSummary, summariseMonth } from "./month-summary";
import { loadRankedPayments, type RankedPayment, TOP_FIVE } from "./ranked-payments";

export type OverviewReport = {
  scope: AnalysisScope;
  /** Its change is against the previous month. */
  summary: MonthSummary;
  /** "Left over" on screen: income minus spending. */
  netAmountMinor: number;
  /** Their changes are against the usual month. */
  categories: CategorySpending[];
  /** The last day that those changes cover when the month is incomplete; otherwise null. */
  baselineCutoffDay: number | null;
  topMerchants: MerchantSpending[];
  topPayments: RankedPayment[];
  days: DailySpending[];
  currenciesWithoutRate: string[];
};

/** Returns null when no transaction is stored. */
export async function loadOverviewReport(
  session: Session,
  selection: AnalysisSelection,
): Promise<OverviewReport | null> {
  const scope = await loadAnalysisScope(session, selection);
  if (!scope) return null;
  const amounts = await loadAmountSql(session);
  const totals = await loadScopeTotals(session, amounts, scope, USUAL_MONTH);
  const summary = summariseMonth(scope, totals, getPreviousPeriodKind(1));
  const baselinePlan = planComparison(scope, USUAL_MONTH);
  const filter = getPeriodFilter(scope);
  return {
    scope,
    summary,
    netAmountMinor: summary.incomeMinor - summary.spendingMinor,
    categories: listCategorySpending(totals, [scope.month], baselinePlan),
    baselineCutoffDay: baselinePlan?.cutoffDay ?? null,
    topMerchants: await listLargestMerchants(session, amounts, filter, TOP_FIVE),
    topPayments: await loadRankedPayments(session, amounts, filter, TOP_FIVE),
    days: await listDailySpending(session, amounts, filter),
    currenciesWithoutRate: await listCurrenciesWithoutRate(session),
  };
}
