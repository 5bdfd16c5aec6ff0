import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { IsoDate } from "@/lib/dates/iso-date";
import type { Charge } from "@/lib/recurring/charge";
import { loadAmountSql } from "./amount-sql";
import type { Session } from "./database";
import { accounts } from "./schema/accounts";
import { type RecurringSeries, recurringSeries } from "./schema/recurring";
import { transactions } from "./schema/transactions";

/** The name and the category are those of the last charge, so they follow the user's edits. */
export type SeriesSummary = RecurringSeries & {
  merchantName: string;
  categoryId: string;
  accountName: string;
  chargeCount: number;
  /** The current price in the base currency; null without a rate. */
  baseAmountMinor: number | null;
  /** The date of the account's latest transaction. */
  accountEndDate: IsoDate;
};

export type SeriesDetail = SeriesSummary & { charges: (Charge & { id: string })[] };

export async function listSeriesSummaries(
  session: Session,
  condition?: SQL,
): Promise<SeriesSummary[]> {
  const { convert } = await loadAmountSql(session);
  const fromCharges = sql`from transactions as charge
    where charge.recurring_series_id = ${recurringSeries.id}`;
  return session
    .select({
      ...getTableColumns(recurringSeries),
      merchantName: transactions.merchantName,
      categoryId: transactions.categoryId,
      accountName: accounts.name,
      chargeCount: sql<number>`(select count(*) ${fromCharges})`,
      baseAmountMinor: convert(recurringSeries.typicalAmountMinor, recurringSeries.currency),
      accountEndDate: sql<IsoDate>`(
        select max(date) from transactions where account_id = ${recurringSeries.accountId})`,
    })
    .from(recurringSeries)
    .innerJoin(
      transactions,
      eq(transactions.id, sql`(select charge.id ${fromCharges} order by charge.date desc limit 1)`),
    )
    .innerJoin(accounts, eq(accounts.id, recurringSeries.accountId))
    .where(condition)
    .orderBy(recurringSeries.nextExpected, recurringSeries.normalizedMerchant, recurringSeries.id);
}

/** Returns the series that are new, or have a price rise, since the user last opened the Recurring tab. */
export function listUnseenSeries(session: Session): Promise<SeriesSummary[]> {
  const { isUnseen, hasUnseenPriceRise } = recurringSeries;
  return listSeriesSummaries(session, sql`${isUnseen} or ${hasUnseenPriceRise}`);
}

/** Returns null when the series no longer exists. */
export async function findSeriesDetail(
  session: Session,
  seriesId: string,
): Promise<SeriesDetail | null> {
  const [summary] = await listSeriesSummaries(session, eq(recurringSeries.id, seriesId));
  if (!summary) return null;
  const { id, date, amountMinor, recurringSeriesId } = transactions;
  const charges = await session
    .select({ id, date, amountMinor: sql<number>`-${amountMinor}` })
    .from(transactions)
    .where(eq(recurringSeriesId, seriesId))
    .orderBy(date);
  return { ...summary, charges };
}
