import {
  type ComparisonKind,
  compareSpending,
  planComparison,
  USUAL_MONTH,
} from "@/lib/analysis/comparison";
import { describeChange, type PeriodChange } from "@/lib/analysis/describe-change";
import {
  listMonthTotals,
  type MonthlyTotal,
  type MonthTotals,
  sumMonths,
  type Totals,
} from "@/lib/analysis/monthly-total";
import type { AnalysisScope } from "./analysis-scope";

/** The figures of the card at the top of Overview and of a category's screen. */
export type MonthSummary = Totals & {
  chartTotals: MonthTotals[];
  /** "Usual month" on screen; null with fewer than 2 complete earlier months. */
  baselineSpendingMinor: number | null;
  change: PeriodChange | null;
  /** The last day that `change` covers when the month is incomplete; otherwise null. */
  cutoffDay: number | null;
};

export function summariseMonth(
  scope: AnalysisScope,
  totals: readonly MonthlyTotal[],
  changeKind: ComparisonKind,
): MonthSummary {
  const baselinePlan = planComparison(scope, USUAL_MONTH);
  const changePlan = planComparison(scope, changeKind);
  return {
    ...sumMonths(totals, [scope.month]),
    chartTotals: listMonthTotals(totals, scope.chartMonths),
    baselineSpendingMinor:
      baselinePlan && compareSpending(baselinePlan, totals).wholeReferenceMinor,
    change: changePlan && describeChange(compareSpending(changePlan, totals)),
    cutoffDay: changePlan?.cutoffDay ?? null,
  };
}
