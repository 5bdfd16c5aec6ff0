import { and, sql } from "drizzle-orm";
import type { DailySpending } from "@/lib/analysis/calendar-grid";
import type { MonthlyTotal } from "@/lib/analysis/monthly-total";
import type { IsoMonth } from "@/lib/dates/iso-month";
import type { AmountSql } from "./amount-sql";
import type { Session } from "./database";
import { transactions } from "./schema/transactions";
import { matchesFilter, type TransactionFilter } from "./transaction-filter";

const LAST_DAY_OF_ANY_MONTH = 31;

/** Returns the months that hold any row, even an excluded one or one without a rate, newest first. */
export async function listMonthsWithData(
  session: Session,
  accountId?: string,
): Promise<IsoMonth[]> {
  const inAccount = matchesFilter({ accountId }) ?? sql`true`;
  // One index seek per month. "2026-03" sorts before every date in March.
  const rows = await session.values<[IsoMonth]>(sql`
    with recursive months(month) as (
      select substr(max(date), 1, 7) from transactions where ${inAccount}
      union all
      select (select substr(max(date), 1, 7) from transactions where ${inAccount} and date < month)
      from months where month is not null
    )
    select month from months where month is not null`);
  return rows.map(([month]) => month);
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
