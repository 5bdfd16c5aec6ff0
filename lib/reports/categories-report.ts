import { type CategorySpending, listCategorySpending } from "@/lib/analysis/category-breakdown";
import { getPreviousPeriodKind, planComparison, USUAL_MONTH } from "@/lib/analysis/comparison";
import { listMonthTotals, sumMonths } from "@/lib/analysis/monthly-total";
import { listMonths } from "@/lib/dates/iso-month";
import { loadAmountSql } from "@/lib/db/amount-sql";
import type { Session } from "@/lib/db/database";
import {
  type AnalysisScope,
  type AnalysisSelection,
  loadAnalysisScope,
  loadScopeTotals,
} from "./analysis-scope";

const MIN_SPARKLINE_MONTH_COUNT = 6;

export type CategoriesReport = {
  scope: AnalysisScope;
  monthCount: number;
  spendingMinor: number;
  /** One month is compared with the usual month, and a longer period with the one before it. */
  categories: (CategorySpending & { monthlySpendingMinor: number[] })[];
  isCompared: boolean;
  /** The last day compared when the selected month is incomplete; otherwise null. */
  cutoffDay: number | null;
};

/** Returns null when no transaction is stored. */
export async function loadCategoriesReport(
  session: Session,
  selection: AnalysisSelection,
  monthCount: number,
): Promise<CategoriesReport | null> {
  const scope = await loadAnalysisScope(session, { ...selection, windowEndMonth: selection.month });
  if (!scope) return null;
  const kind = monthCount === 1 ? USUAL_MONTH : getPreviousPeriodKind(monthCount);
  const totals = await loadScopeTotals(session, await loadAmountSql(session), scope, kind);
  const plan = planComparison(scope, kind);
  const months = listMonths(scope.month, monthCount);
  const sparklineMonths = listMonths(
    scope.month,
    Math.max(monthCount, MIN_SPARKLINE_MONTH_COUNT),
  ).filter((month) => scope.monthsWithData.includes(month));

  return {
    scope,
    monthCount,
    spendingMinor: sumMonths(totals, months).spendingMinor,
    categories: listCategorySpending(totals, months, plan).map((category) => {
      const categoryTotals = totals.filter(({ categoryId }) => categoryId === category.categoryId);
      const monthTotals = listMonthTotals(categoryTotals, sparklineMonths);
      return { ...category, monthlySpendingMinor: monthTotals.map((total) => total.spendingMinor) };
    }),
    isCompared: plan !== null,
    cutoffDay: plan?.cutoffDay ?? null,
  };
}
