import { sumBy } from "@/lib/collections";
import { addMonthsToMonth, getMonth, type IsoMonth, listMonths } from "@/lib/dates/iso-month";
import { type CoveredAccount, coversMonthStart, getCutoffDay, isMonthComplete } from "./coverage";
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
  /** The accounts with enough earlier data. One that lacks the selected period is not compared. */
  accounts: { accountId: string; referencePeriods: IsoMonth[][]; isCompared: boolean }[];
  /** The last day compared when the selected month is incomplete; otherwise null. */
  cutoffDay: number | null;
};

type ComparisonScope = { month: IsoMonth; accounts: readonly CoveredAccount[] };

/** Returns null when there is too little data for a fair comparison. */
export function planComparison(
  scope: ComparisonScope,
  kind: ComparisonKind,
): ComparisonPlan | null {
  const { month } = scope;
  const firstMonth = addMonthsToMonth(month, 1 - kind.monthCount);
  const earlierPeriods = Array.from({ length: kind.maxPeriodCount }, (_, index) =>
    listMonths(addMonthsToMonth(month, -(index + 1) * kind.monthCount), kind.monthCount),
  );
  const accounts = scope.accounts
    .map(({ id, dataRanges, coverage }) => ({
      accountId: id,
      cutoffDay: getCutoffDay(coverage, month),
      isCompared: coversMonthStart(coverage, firstMonth) && getMonth(coverage.endDate) >= month,
      referencePeriods: earlierPeriods.filter((months) =>
        dataRanges.some((range) => months.every((earlier) => isMonthComplete(range, earlier))),
      ),
    }))
    .filter(({ referencePeriods }) => referencePeriods.length >= kind.minPeriodCount);
  const comparedAccounts = accounts.filter(({ isCompared }) => isCompared);
  if (comparedAccounts.length === 0) return null;

  const cutoffDays = comparedAccounts.flatMap(({ cutoffDay }) => cutoffDay ?? []);
  const cutoffDay = cutoffDays.length === comparedAccounts.length ? Math.max(...cutoffDays) : null;
  return { selectedMonths: listMonths(month, kind.monthCount), accounts, cutoffDay };
}

export type Comparison = {
  currentMinor: number;
  /** The mean spending of the earlier periods, over the same days as `currentMinor`. */
  referenceMinor: number;
  /** The mean spending of the earlier periods, over all their days and all accounts. */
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
  for (const { accountId, referencePeriods, isCompared } of plan.accounts) {
    const accountTotals = totals.filter((total) => total.accountId === accountId);
    const getMean = (sumPeriod: (months: IsoMonth[]) => number): number =>
      sumBy(referencePeriods, sumPeriod) / referencePeriods.length;
    wholeReferenceMinor += getMean((months) => sumSpending(accountTotals, months));
    if (!isCompared) continue;
    currentMinor += sumSpending(accountTotals, plan.selectedMonths);
    referenceMinor += getMean((months) => sumSpending(accountTotals, months, months.at(-1)));
  }
  return {
    currentMinor,
    referenceMinor: Math.round(referenceMinor),
    wholeReferenceMinor: Math.round(wholeReferenceMinor),
  };
}
