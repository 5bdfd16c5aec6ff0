import { and, desc, type SQL, sql } from "drizzle-orm";
import type { IsoDate } from "@/lib/dates/iso-date";
import type { Cadence } from "@/lib/recurring/cadence";
import type { AmountSql } from "./amount-sql";
import type { Session } from "./database";
import { type MerchantSpending, rankMerchants } from "./merchant-ranking";
import type { Page } from "./page";
import { transactions } from "./schema/transactions";
import { matchesAggregateFilter, type TransactionFilter } from "./transaction-filter";

/** Bounds the cost of the median for a merchant with thousands of payments. */
const MAX_EARLIER_PAYMENT_COUNT = 100;

export type RankingFilter = TransactionFilter & { isRecurringHidden?: boolean };

export type Payment = {
  id: string;
  date: IsoDate;
  normalizedMerchant: string;
  merchantName: string;
  categoryId: string;
  /** Positive, in the base currency. */
  spendingMinor: number;
  /** Null for a one-off payment. */
  cadence: Cadence | null;
};

// A dismissed series is one that the user says is not recurring.
const activeCadence = sql<Cadence | null>`(
  select cadence from recurring_series
  where recurring_series.id = recurring_series_id and status <> 'dismissed')`;

function matchesRanking(amounts: AmountSql, filter: RankingFilter): SQL | undefined {
  const isOneOff = sql`(${transactions.recurringSeriesId} is null or ${activeCadence} is null)`;
  return and(
    matchesAggregateFilter(filter),
    amounts.isSpending,
    filter.isRecurringHidden ? isOneOff : undefined,
  );
}

export async function sumRankedSpending(
  session: Session,
  amounts: AmountSql,
  filter: RankingFilter,
): Promise<number> {
  const [row] = await session
    .select({ spendingMinor: amounts.spendingMinor })
    .from(transactions)
    .where(matchesRanking(amounts, filter));
  return row?.spendingMinor ?? 0;
}

/** Largest converted amount first; among equals, the latest first. */
export function listLargestPayments(
  session: Session,
  amounts: AmountSql,
  filter: RankingFilter,
  { offset, limit }: Page,
): Promise<Payment[]> {
  const { id, date, normalizedMerchant, merchantName, categoryId } = transactions;
  return session
    .select({
      id,
      date,
      normalizedMerchant,
      merchantName,
      categoryId,
      spendingMinor: sql<number>`-${amounts.baseAmountMinor}`,
      cadence: activeCadence,
    })
    .from(transactions)
    .where(matchesRanking(amounts, filter))
    .orderBy(amounts.baseAmountMinor, desc(date), id)
    .limit(limit)
    .offset(offset);
}

/** Largest converted total first; among equals, in alphabetical order. */
export function listLargestMerchants(
  session: Session,
  amounts: AmountSql,
  filter: RankingFilter,
  page: Page,
): Promise<MerchantSpending[]> {
  return rankMerchants(session, amounts, matchesRanking(amounts, filter), page);
}

/** For each of `payments`, returns the amounts of the latest earlier payments to its merchant. */
export async function listEarlierPaymentAmounts(
  session: Session,
  amounts: AmountSql,
  payments: readonly Payment[],
): Promise<number[][]> {
  const keys = payments.map(({ normalizedMerchant, date }) => [normalizedMerchant, date]);
  const rows = await session.values<[string]>(sql`
    select (
      select json_group_array(spending_minor) from (
        select -${amounts.baseAmountMinor} as spending_minor from transactions
        where normalized_merchant = payment.value->>0 and date < payment.value->>1
          and ${amounts.isSpending}
        order by date desc limit ${MAX_EARLIER_PAYMENT_COUNT}))
    from json_each(${JSON.stringify(keys)}) as payment
    order by payment.key`);
  return rows.map(([json]) => JSON.parse(json));
}
