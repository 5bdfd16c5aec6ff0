import { CHART_MONTH_COUNT } from "@/lib/analysis/chart-window";
import {
  listMonthTotals,
  type MonthTotals,
  sumMonths,
  type Totals,
} from "@/lib/analysis/monthly-total";
import { getMonth, getMonthRange } from "@/lib/dates/iso-month";
import { loadAmountSql } from "@/lib/db/amount-sql";
import type { Session } from "@/lib/db/database";
import { listMonthlyTotals } from "@/lib/db/spending-totals";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import { type ListedTransaction, listTransactionPage } from "@/lib/db/transaction-list";
import { type AnalysisScope, type AnalysisSelection, loadAnalysisScope } from "./analysis-scope";

const LATEST_TRANSACTION_COUNT = 8;

export type MerchantReport = {
  scope: AnalysisScope;
  /** Selects the merchant's transactions of the chart's months. */
  filter: TransactionFilter;
  /** Of the chart's months. */
  totals: Totals;
  chartTotals: MonthTotals[];
  allTimeSpendingMinor: number;
  /** Newest first. The first gives the merchant's name and category. */
  latestTransactions: [ListedTransaction, ...ListedTransaction[]];
};

/** Returns null when the merchant has no transaction. */
export async function loadMerchantReport(
  session: Session,
  normalizedMerchant: string,
  { month, accountId }: AnalysisSelection,
): Promise<MerchantReport | null> {
  const merchantFilter = { normalizedMerchant, accountId };
  const { rows } = await listTransactionPage(
    session,
    merchantFilter,
    null,
    LATEST_TRANSACTION_COUNT,
  );
  const [latest, ...earlierRows] = rows;
  if (!latest) return null;
  // Without a month, the chart moves back as far as it takes to show the latest transaction.
  const scope = await loadAnalysisScope(session, {
    month: month ?? getMonth(latest.date),
    accountId,
  });
  if (!scope) return null;

  const monthlyTotals = await listMonthlyTotals(
    session,
    await loadAmountSql(session),
    merchantFilter,
  );
  const allMonths = monthlyTotals.map((total) => total.month);
  return {
    scope,
    filter: { ...merchantFilter, ...getMonthRange(scope.windowEndMonth, CHART_MONTH_COUNT) },
    totals: sumMonths(monthlyTotals, scope.chartMonths),
    chartTotals: listMonthTotals(monthlyTotals, scope.chartMonths),
    allTimeSpendingMinor: sumMonths(monthlyTotals, allMonths).spendingMinor,
    latestTransactions: [latest, ...earlierRows],
  };
}
