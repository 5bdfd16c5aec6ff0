import { CHART_MONTH_COUNT, getWindowEndMonth } from "@/lib/analysis/chart-window";
import type { ComparisonKind } from "@/lib/analysis/comparison";
import { type CoveredAccount, describeCoverage, getCutoffDay } from "@/lib/analysis/coverage";
import type { MonthlyTotal } from "@/lib/analysis/monthly-total";
import { type DateRange, getEnclosingRange } from "@/lib/dates/iso-date";
import {
  getEarlierMonth,
  getMonth,
  getMonthRange,
  type IsoMonth,
  listMonths,
} from "@/lib/dates/iso-month";
import { listAccounts } from "@/lib/db/accounts";
import type { AmountSql } from "@/lib/db/amount-sql";
import type { Session } from "@/lib/db/database";
import type { Account } from "@/lib/db/schema/accounts";
import { listMonthlyTotals, listMonthRanges } from "@/lib/db/spending-totals";
import type { TransactionFilter } from "@/lib/db/transaction-filter";

/** What the user chose on an analysis screen. Anything missing or out of date gets a default. */
export type AnalysisSelection = { month?: IsoMonth; accountId?: string; windowEndMonth?: IsoMonth };

/** A selection resolved against the stored data. */
export type AnalysisScope = {
  month: IsoMonth;
  accountId: string | undefined;
  windowEndMonth: IsoMonth;
  /** The months of the bar chart, oldest first. */
  chartMonths: IsoMonth[];
  /** Newest first. */
  monthsWithData: IsoMonth[];
  /** The selected account, or all that have transactions. */
  accounts: CoveredAccount[];
};

type AccountMonths = { id: string; name: string; monthRanges: DateRange[] };

async function loadAccountMonths(session: Session, accounts: Account[]): Promise<AccountMonths[]> {
  const accountMonths: AccountMonths[] = [];
  for (const { id, name } of accounts) {
    accountMonths.push({ id, name, monthRanges: await listMonthRanges(session, id) });
  }
  return accountMonths;
}

/** Returns null when no transaction is stored. */
export async function loadAnalysisScope(
  session: Session,
  selection: AnalysisSelection,
): Promise<AnalysisScope | null> {
  const storedAccounts = (await listAccounts(session)).filter(({ coverage }) => coverage !== null);
  const selectedAccount = storedAccounts.find(({ id }) => id === selection.accountId);
  const accountMonths = await loadAccountMonths(
    session,
    selectedAccount ? [selectedAccount] : storedAccounts,
  );
  const allRanges = accountMonths.flatMap(({ monthRanges }) => monthRanges);
  const monthsWithData = [...new Set(allRanges.map(({ startDate }) => getMonth(startDate)))]
    .sort()
    .reverse();
  const [latestMonth] = monthsWithData;
  if (!latestMonth) return null;

  const month = getEarlierMonth(selection.month ?? latestMonth, latestMonth);
  const currentEndMonth = getEarlierMonth(selection.windowEndMonth ?? latestMonth, latestMonth);
  const windowEndMonth = getWindowEndMonth(currentEndMonth, month);
  return {
    month,
    accountId: selectedAccount?.id,
    windowEndMonth,
    chartMonths: listMonths(windowEndMonth, CHART_MONTH_COUNT),
    monthsWithData,
    accounts: accountMonths.flatMap(({ id, name, monthRanges }) => {
      const coverage = describeCoverage(monthRanges, month);
      return coverage ? [{ id, name, ...coverage }] : [];
    }),
  };
}

/** Returns the filter for the `monthCount` months that end with the selected one. */
export function getPeriodFilter(scope: AnalysisScope, monthCount = 1): TransactionFilter {
  return { accountId: scope.accountId, ...getMonthRange(scope.month, monthCount) };
}

/** Loads the totals of the chart's months and of every month that a comparison of `kind` needs. */
export function loadScopeTotals(
  session: Session,
  amounts: AmountSql,
  scope: AnalysisScope,
  kind: ComparisonKind,
  categoryId?: string,
): Promise<MonthlyTotal[]> {
  const comparedRange = getMonthRange(scope.month, kind.monthCount * (kind.maxPeriodCount + 1));
  const chartRange = getMonthRange(scope.windowEndMonth, CHART_MONTH_COUNT);
  const range = getEnclosingRange([...Object.values(comparedRange), ...Object.values(chartRange)]);
  const cutoffDays = new Map<string, number>();
  for (const { id, coverage } of scope.accounts) {
    const cutoffDay = getCutoffDay(coverage, scope.month);
    if (cutoffDay !== null) cutoffDays.set(id, cutoffDay);
  }
  const filter = { accountId: scope.accountId, categoryId, ...range };
  return listMonthlyTotals(session, amounts, filter, cutoffDays);
}

/** Returns the selection for another `month`, keeping the account and the chart's position. */
export function selectMonth(scope: AnalysisScope, month: IsoMonth): AnalysisSelection {
  return { month, accountId: scope.accountId, windowEndMonth: scope.windowEndMonth };
}
