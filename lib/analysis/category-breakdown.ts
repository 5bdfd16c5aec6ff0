import { groupBy } from "@/lib/collections";
import type { IsoMonth } from "@/lib/dates/iso-month";
import { type ComparisonPlan, compareSpending } from "./comparison";
import { describeChange, type PeriodChange } from "./describe-change";
import { divideOrZero } from "./divide-or-zero";
import { type MonthlyTotal, sumMonths } from "./monthly-total";

export type CategorySpending = {
  categoryId: string;
  spendingMinor: number;
  /** Of the period's spending, from 0 to 1. */
  share: number;
  change: PeriodChange | null;
};

export type ChangedCategory = CategorySpending & { change: PeriodChange };

/** Returns the categories with spending in `months` or a change to report, largest first. */
export function listCategorySpending(
  totals: readonly MonthlyTotal[],
  months: readonly IsoMonth[],
  plan: ComparisonPlan | null,
): CategorySpending[] {
  const periodSpendingMinor = sumMonths(totals, months).spendingMinor;
  return [...groupBy(totals, ({ categoryId }) => categoryId)]
    .map(([categoryId, categoryTotals]) => {
      const { spendingMinor } = sumMonths(categoryTotals, months);
      const change = plan && describeChange(compareSpending(plan, categoryTotals));
      // Spending in an account that cannot be compared yet means the category has not stopped.
      const isContradicted = change?.kind === "stopped" && spendingMinor > 0;
      return {
        categoryId,
        spendingMinor,
        share: divideOrZero(spendingMinor, periodSpendingMinor),
        change: isContradicted ? null : change,
      };
    })
    .filter(({ spendingMinor, change }) => spendingMinor > 0 || change !== null)
    .sort(
      (left, right) =>
        right.spendingMinor - left.spendingMinor || left.categoryId.localeCompare(right.categoryId),
    );
}

/** Returns the categories that changed, by the size of the change in money, largest first. */
export function rankCategoryChanges(categories: readonly CategorySpending[]): ChangedCategory[] {
  return categories
    .flatMap(({ change, ...category }) =>
      change && change.kind !== "flat" ? [{ ...category, change }] : [],
    )
    .sort((left, right) => Math.abs(right.change.deltaMinor) - Math.abs(left.change.deltaMinor));
}
