import { sumBy } from "@/lib/collections";
import { addMonthsToMonth, getMonth, type IsoMonth, listMonths } from "@/lib/dates/iso-month";
import { type CoveredAccount, getCutoffDay, isMonthComplete } from "./coverage";
import type { MonthlyTotal } from "./monthly-total";

/** What the selected period is compared with: the mean of the complete periods before it. */
export type ComparisonKind = { monthCount: number; minPeriodCount: number; maxPeriodCount: number };

/** The baseline, "usual month" on screen. */
export const USUAL_MONTH: ComparisonKind = { monthCount: 1, minPeriodCount: 2, maxPeriodCount: 6 };

export function getPreviousPeriodKind(monthCount: number): ComparisonKind {
  return { monthCount, minPeriodCount: 1, maxPeriodCount: 1 };
}

/**
 * Each account is compared with its own earlier months, over the days that it has data for. An
 * account that ends early or started recently then shows neither a false saving nor a false rise.
 */
export type ComparisonPlan = {
  selectedMonths: IsoMonth[];
  /** Only the accounts that can be compared; never empty. */
  accounts: { accountId: string; referencePeriods: IsoMonth[][] }[];
  /** The last day compared when the selected month is incomplete; otherwise null. */
  cutoffDay: number | null;
};

type ComparisonScope = {
  month: IsoMonth;
  accounts: readonly CoveredAccount[];
  monthsWithData: readonly IsoMonth[];
};

/** Returns null when there is too little earlier data for a fair comparison. */
export function planComparison(
  scope: ComparisonScope,
  kind: ComparisonKind,
): ComparisonPlan | null {
  const { month, monthsWithData } = scope;
  const selectedMonths = listMonths(month, kind.monthCount);
  // A month without a single row is a statement that was not imported, not a month without spending.
  const hasData = (months: IsoMonth[]): boolean =>
    months.every((periodMonth) => monthsWithData.includes(periodMonth));
  if (!hasData(selectedMonths)) return null;

  const earlierPeriods = Array.from({ length: kind.maxPeriodCount }, (_, index) =>
    listMonths(addMonthsToMonth(month, -(index + 1) * kind.monthCount), kind.monthCount),
  ).filter(hasData);
  const accounts = scope.accounts
    .filter(({ coverage }) => getMonth(coverage.endDate) >= month)
    .map(({ id, coverage }) => ({
      accountId: id,
      cutoffDay: getCutoffDay(coverage, month),
      referencePeriods: earlierPeriods.filter((months) =>
        months.every((periodMonth) => isMonthComplete(coverage, periodMonth)),
      ),
    }))
    .filter(({ referencePeriods }) => referencePeriods.length >= kind.minPeriodCount);
  if (accounts.length === 0) return null;

  const cutoffDays = accounts.flatMap(({ cutoffDay }) => cutoffDay ?? []);
  const cutoffDay = cutoffDays.length === accounts.length ? Math.max(...cutoffDays) : null;
  return { selectedMonths, accounts, cutoffDay };
}

export type Comparison = {
  currentMinor: number;
  /** The mean spending of the earlier periods, over the same days as `currentMinor`. */
  referenceMinor: number;
  /** The mean spending of the earlier periods, over all their days. */
  wholeReferenceMinor: number;
};

function sumSpending(totals: MonthlyTotal[], months: IsoMonth[], cutoffMonth?: IsoMonth): number {
  return sumBy(
    totals.filter(({ month }) => months.includes(month)),
    (total) => (total.month === cutoffMonth ? total.spendingToCutoffMinor : total.spendingMinor),
  );
}

/** Applies `plan` to `totals`: all of them, or those of one category. */
export function compareSpending(plan: ComparisonPlan, totals: readonly MonthlyTotal[]): Comparison {
  let currentMinor = 0;
  let referenceMinor = 0;
  let wholeReferenceMinor = 0;
  for (const { accountId, referencePeriods } of plan.accounts) {
    const accountTotals = totals.filter((total) => total.accountId === accountId);
    currentMinor += sumSpending(accountTotals, plan.selectedMonths);
    for (const months of referencePeriods) {
      referenceMinor += sumSpending(accountTotals, months, months.at(-1)) / referencePeriods.length;
      wholeReferenceMinor += sumSpending(accountTotals, months) / referencePeriods.length;
    }
  }
  return {
    currentMinor,
    referenceMinor: Math.round(referenceMinor),
    wholeReferenceMinor: Math.round(wholeReferenceMinor),
  };
}
