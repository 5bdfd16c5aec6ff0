import { and, count, desc, eq, lt, lte, or, type SQL, sql } from "drizzle-orm";
import { getEnclosingRange, type IsoDate } from "@/lib/dates/iso-date";
import { type AmountSql, loadAmountSql } from "./amount-sql";
import type { Session } from "./database";
import { accounts } from "./schema/accounts";
import { type Category, categories } from "./schema/categories";
import { type Transaction, transactions } from "./schema/transactions";
import {
  matchesAggregateFilter,
  matchesFilter,
  type TransactionFilter,
} from "./transaction-filter";

const PAGE_SIZE = 100;

export type ListedTransaction = Pick<
  Transaction,
  "id" | "date" | "merchantName" | "amountMinor" | "currency" | "excluded" | "note"
> & {
  /** Null without an exchange rate. */
  baseAmountMinor: number | null;
  category: Pick<Category, "id" | "name" | "color" | "icon">;
  accountName: string;
};

/** The sort key of the last row of the previous page. */
export type PageCursor = Pick<Transaction, "date" | "id">;

export type TransactionPage = {
  rows: ListedTransaction[];
  /** Money in minus money out of each whole day in `rows`. A day with nothing counted is absent. */
  dayTotals: Record<IsoDate, number>;
  nextCursor: PageCursor | null;
};

export type TransactionTotals = {
  transactionCount: number;
  spendingMinor: number;
  incomeMinor: number;
  /** The transactions that are not excluded, yet stay out of the totals for lack of a rate. */
  unconvertedCount: number;
};

function isAfterCursor({ date, id }: PageCursor): SQL | undefined {
  // The separate upper bound on the date lets SQLite seek in the index.
  return and(
    lte(transactions.date, date),
    or(lt(transactions.date, date), lt(transactions.id, id)),
  );
}

async function sumDays(
  session: Session,
  { spendingMinor, incomeMinor }: AmountSql,
  filter: TransactionFilter,
): Promise<TransactionPage["dayTotals"]> {
  const days = await session
    .select({ date: transactions.date, spendingMinor, incomeMinor })
    .from(transactions)
    .where(matchesFilter(filter))
    .groupBy(transactions.date);
  return Object.fromEntries(
    days
      .filter((day) => day.spendingMinor > 0 || day.incomeMinor > 0)
      .map((day) => [day.date, day.incomeMinor - day.spendingMinor]),
  );
}

/** Returns the page that follows `cursor`, newest first; the first page when `cursor` is null. */
export async function listTransactionPage(
  session: Session,
  filter: TransactionFilter,
  cursor: PageCursor | null,
  pageSize: number = PAGE_SIZE,
): Promise<TransactionPage> {
  const amountSql = await loadAmountSql(session);
  const { id, date, merchantName, amountMinor, currency, excluded, note } = transactions;
  const rows = await session
    .select({
      id,
      date,
      merchantName,
      amountMinor,
      currency,
      excluded,
      note,
      baseAmountMinor: amountSql.baseAmountMinor,
      category: {
        id: categories.id,
        name: categories.name,
        color: categories.color,
        icon: categories.icon,
      },
      accountName: accounts.name,
    })
    .from(transactions)
    .innerJoin(categories, eq(categories.id, transactions.categoryId))
    .innerJoin(accounts, eq(accounts.id, transactions.accountId))
    .where(and(matchesFilter(filter), cursor ? isAfterCursor(cursor) : undefined))
    .orderBy(desc(date), desc(id))
    .limit(pageSize);

  const dateRange = getEnclosingRange(rows.map((row) => row.date));
  const lastRow = rows[pageSize - 1];
  return {
    rows,
    dayTotals: dateRange ? await sumDays(session, amountSql, { ...filter, ...dateRange }) : {},
    nextCursor: lastRow ? { date: lastRow.date, id: lastRow.id } : null,
  };
}

export async function getTransactionTotals(
  session: Session,
  filter: TransactionFilter,
): Promise<TransactionTotals> {
  const { hasRate, spendingMinor, incomeMinor } = await loadAmountSql(session);
  const isUnconverted = sql`not ${hasRate} and not ${transactions.excluded}`;
  const [totals] = await session
    .select({
      transactionCount: count(),
      spendingMinor,
      incomeMinor,
      unconvertedCount: sql<number>`count(*) filter (where ${isUnconverted})`,
    })
    .from(transactions)
    .where(matchesAggregateFilter(filter));
  if (!totals) throw new Error("The aggregate query returned no row");
  return totals;
}

/** Returns the merchant name of the newest transaction that matches `filter`. */
export async function findLatestMerchantName(
  session: Session,
  filter: TransactionFilter,
): Promise<string | null> {
  const [row] = await session
    .select({ merchantName: transactions.merchantName })
    .from(transactions)
    .where(matchesFilter(filter))
    .orderBy(desc(transactions.date))
    .limit(1);
  return row?.merchantName ?? null;
}
