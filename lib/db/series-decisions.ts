import { and, eq, sql } from "drizzle-orm";
import type { SeriesStatus } from "@/lib/recurring/series-status";
import type { Session } from "./database";
import { isInList } from "./json-sql";
import type { MerchantScope } from "./recurring-series";
import { recurringSeries, type SeriesDecision, seriesDecisions } from "./schema/recurring";

export function listSeriesDecisions(
  session: Session,
  { accountId, normalizedMerchants }: MerchantScope,
): Promise<SeriesDecision[]> {
  return session
    .select()
    .from(seriesDecisions)
    .where(
      and(
        eq(seriesDecisions.accountId, accountId),
        isInList(seriesDecisions.normalizedMerchant, normalizedMerchants),
      ),
    )
    .orderBy(sql`${seriesDecisions.chargeDate} desc`, seriesDecisions.id);
}

/**
 * Records the status of every series at the merchants of `seriesIds`. A sibling plan thereby keeps
 * its own status, where a series without a record would inherit a dismissal.
 */
async function recordDecisions(session: Session, seriesIds: readonly string[]): Promise<void> {
  // With max(), SQLite takes the bare column amount_minor from the row that has the maximum.
  await session.run(sql`
    insert into series_decisions (
      id, account_id, normalized_merchant, cadence, currency, status, charge_date, amount_minor)
    select
      series.id, series.account_id, series.normalized_merchant, series.cadence, series.currency,
      series.status, max(charge.date), -charge.amount_minor
    from recurring_series as series
    join transactions as charge on charge.recurring_series_id = series.id
    where (series.account_id, series.normalized_merchant) in (
      select account_id, normalized_merchant from recurring_series
      where ${isInList(sql`id`, seriesIds)})
    group by series.id
    on conflict (id) do update set
      cadence = excluded.cadence, status = excluded.status,
      charge_date = excluded.charge_date, amount_minor = excluded.amount_minor`);
}

export async function saveSeriesStatus(
  session: Session,
  seriesIds: readonly string[],
  status: SeriesStatus,
): Promise<void> {
  await session
    .update(recurringSeries)
    .set({ status })
    .where(isInList(recurringSeries.id, seriesIds));
  await recordDecisions(session, seriesIds);
}

export async function saveSubscriptionChoice(
  session: Session,
  seriesId: string,
  isSubscription: boolean,
): Promise<void> {
  await recordDecisions(session, [seriesId]);
  for (const table of [recurringSeries, seriesDecisions]) {
    await session.update(table).set({ isSubscription }).where(eq(table.id, seriesId));
  }
}
