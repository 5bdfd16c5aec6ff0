import { and, sql } from "drizzle-orm";
import type { DailySpending } from "@/lib/analysis/calendar-grid";
import type { MonthlyTotal } from "@/lib/analysis/monthly-total";
import type { DateRange, IsoDate } from "@/lib/dates/iso-date";
import { getMonth, type IsoMonth } from "@/lib/dates/iso-month";
import type { AmountSql } from "./amount-sql";
import type { Session } from "./database";
import { transactions } from "./schema/transactions";
import { matchesFilter, type TransactionFilter } from "./transaction-filter";

const LAST_DAY_OF_ANY_MONTH = 31;

/**
 * Returns the first and last date of each month that holds any row, even an excluded one or one
 * without a rate, oldest first.
 */
export async function listMonthRanges(session: Session, accountId?: string): Promise<DateRange[]> {
  const inAccount = matchesFilter({ accountId }) ?? sql`true`;
  // Two index seeks per month. "2026-03-99" sorts after every date in March.
  const monthEnd = sql`substr(start_date, 1, 8) || '99'`;
  const rows = await session.values<[IsoDate, IsoDate]>(sql`
    with recursive months(start_date) as (
      select min(date) from transactions where ${inAccount}
      union all
      select (select min(date) from transactions where ${inAccount} and date > ${monthEnd})
      from months where start_date is not null
    )
    select start_date, (select max(date) from transactions where ${inAccount} and date < ${monthEnd})
    from months where start_date is not null`);
  return rows.map(([startDate, endDate]) => ({ startDate, endDate }));
}

/** Newest first. */
export async function listMonthsWithData(
  session: Session,
  accountId?: string,
): Promise<IsoMonth[]> {
  const monthRanges = await listMonthRanges(session, accountId);
  return monthRanges.map(({ startDate }) => getMonth(startDate)).reverse();
}

/** `cutoffDays` has the accounts whose data stops inside the selected month, by account id. */
export function listMonthlyTotals(
  session: Session,
  amounts: AmountSql,
  filter: TransactionFilter,
  cutoffDays: ReadonlyMap<string, number> = new Map(),
): Promise<MonthlyTotal[]> {
  const { accountId, categoryId, date } = transactions;
  const month = sql<IsoMonth>`substr(${date}, 1, 7)`;
  const cutoffCases = [...cutoffDays].map(([id, day]) => sql` when ${id} then ${day}`);
  const cutoffDay =
    cutoffCases.length === 0
      ? LAST_DAY_OF_ANY_MONTH
      : sql`case ${accountId}${sql.join(cutoffCases)} else ${LAST_DAY_OF_ANY_MONTH} end`;
  const isBeforeCutoff = sql`cast(substr(${date}, 9) as integer) <= ${cutoffDay}`;
  return session
    .select({
      accountId,
      categoryId,
      month,
      spendingMinor: amounts.spendingMinor,
      incomeMinor: amounts.incomeMinor,
      paymentCount: sql<number>`count(*) filter (where ${amounts.isSpending})`,
      spendingToCutoffMinor: sql<number>`coalesce(-sum(${amounts.baseAmountMinor})
        filter (where ${amounts.isSpending} and ${isBeforeCutoff}), 0)`,
    })
    .from(transactions)
    .where(matchesFilter(filter))
    .groupBy(month, accountId, categoryId);
}

/** Returns the days that have spending, oldest first. */
export function listDailySpending(
  session: Session,
  amounts: AmountSql,
  filter: TransactionFilter,
): Promise<DailySpending[]> {
  return session
    .select({ date: transactions.date, spendingMinor: amounts.spendingMinor })
    .from(transactions)
    .where(and(matchesFilter(filter), amounts.isSpending))
    .groupBy(transactions.date);
}
