import { and, eq, getTableColumns, or, sql } from "drizzle-orm";
import type { CategoryKey } from "@/lib/categorization/system-categories";
import type { IsoDate } from "@/lib/dates/iso-date";
import type { Charge } from "@/lib/recurring/charge";
import { MINIMUM_CHARGE_COUNT } from "@/lib/recurring/runs";
import type { Session } from "./database";
import { isInList } from "./json-sql";
import { categories } from "./schema/categories";
import { type RecurringSeries, recurringSeries } from "./schema/recurring";
import { transactions } from "./schema/transactions";

// A charge id in this file is the transaction's rowid, which is a fraction of a UUID's size and
// needs no index lookup. It is valid only within one database transaction.

export type MerchantScope = { accountId: string; normalizedMerchants: readonly string[] };

export type ChargeGroup = {
  normalizedMerchant: string;
  currency: string;
  /** Parses on demand, so that the caller can yield between groups. */
  listCharges: () => Charge[];
};

export type LinkedSeries = { row: RecurringSeries; chargeIds: string[] };

/** One array per column is built and parsed faster than one per charge. */
function parseCharges(json: string): Charge[] {
  const [rowIds, dates, amounts]: [number[], IsoDate[], number[]] = JSON.parse(json);
  return dates.map((date, index) => ({
    id: String(rowIds[index]),
    date,
    amountMinor: amounts[index] ?? 0,
  }));
}

/** Returns the spending per merchant and currency, where there is enough of it for a series. */
export async function listChargeGroups(
  session: Session,
  { accountId, normalizedMerchants }: MerchantScope,
): Promise<ChargeGroup[]> {
  // The unary plus keeps SQLite from reading the whole account through its fingerprint index.
  const rows = await session.values<[string, string, string]>(sql`
    select normalized_merchant, currency,
      json_array(json_group_array(rowid), json_group_array(date), json_group_array(-amount_minor))
    from transactions
    where ${isInList(transactions.normalizedMerchant, normalizedMerchants)}
      and +account_id = ${accountId} and amount_minor < 0 and not excluded
    group by normalized_merchant, currency
    having count(*) >= ${MINIMUM_CHARGE_COUNT}`);
  return rows.map(([normalizedMerchant, currency, json]) => ({
    normalizedMerchant,
    currency,
    listCharges: () => parseCharges(json),
  }));
}

export function listLinkedSeries(session: Session, scope: MerchantScope): Promise<LinkedSeries[]> {
  return session
    .select({
      row: recurringSeries,
      chargeIds: sql`(
        select json_group_array(cast(rowid as text)) from transactions
        where recurring_series_id = recurring_series.id)`.mapWith<(json: string) => string[]>(
        JSON.parse,
      ),
    })
    .from(recurringSeries)
    .where(
      and(
        eq(recurringSeries.accountId, scope.accountId),
        isInList(recurringSeries.normalizedMerchant, scope.normalizedMerchants),
      ),
    );
}

/** Returns the category key of each charge, by charge id. */
export async function getCategoryKeys(
  session: Session,
  chargeIds: readonly string[],
): Promise<Map<string, CategoryKey | null>> {
  const rowId = sql`transactions.rowid`.mapWith(String);
  const rows = await session
    .select({ chargeId: rowId, key: categories.key })
    .from(transactions)
    .innerJoin(categories, eq(categories.id, transactions.categoryId))
    .where(isInList(rowId, chargeIds.map(Number)));
  return new Map(rows.map(({ chargeId, key }) => [chargeId, key]));
}

export async function deleteSeries(session: Session, seriesIds: readonly string[]): Promise<void> {
  if (seriesIds.length === 0) return;
  await session.delete(recurringSeries).where(isInList(recurringSeries.id, seriesIds));
}

/** Writes all `rows` in one statement, as one JSON parameter. */
export async function upsertSeries(
  session: Session,
  rows: readonly RecurringSeries[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(recurringSeries));
  const names = columns.map(([, { name }]) => name);
  const values = columns.map(([key]) => `value->>'${key}'`);
  const newValues = names.map((name) => `excluded.${name}`);
  // "where true" tells SQLite's parser that "on conflict" is no join constraint.
  await session.run(sql`
    insert into recurring_series (${sql.raw(names.join())})
    select ${sql.raw(values.join())} from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update set (${sql.raw(names.join())}) = (${sql.raw(newValues.join())})`);
}

/** Sets the series of each charge; null removes the charge from its series. */
export async function linkCharges(
  session: Session,
  links: readonly [chargeId: string, seriesId: string | null][],
): Promise<void> {
  if (links.length === 0) return;
  await session.run(sql`
    update transactions set recurring_series_id = link.value->>1
    from json_each(${JSON.stringify(links)}) as link
    where transactions.rowid = cast(link.value->>0 as integer)`);
}

export async function clearUnseenFlags(session: Session): Promise<void> {
  const { isUnseen, hasUnseenPriceRise } = recurringSeries;
  await session
    .update(recurringSeries)
    .set({ isUnseen: false, hasUnseenPriceRise: false })
    .where(or(eq(isUnseen, true), eq(hasUnseenPriceRise, true)));
}
