import { and, eq, getTableColumns, or, sql } from "drizzle-orm";
import type { CategoryKey } from "@/lib/categorization/system-categories";
import type { IsoDate } from "@/lib/dates/iso-date";
import type { StoredCharge } from "@/lib/recurring/charge";
import { MINIMUM_CHARGE_COUNT } from "@/lib/recurring/runs";
import type { Session } from "./database";
import { isInList } from "./json-sql";
import { categories } from "./schema/categories";
import { type RecurringSeries, recurringSeries } from "./schema/recurring";
import { transactions } from "./schema/transactions";

// A charge id in this file is the transaction's rowid, which is a fraction of a UUID's size and
// needs no index lookup. It is valid only within one database transaction.

export type MerchantScope = { accountId: string; normalizedMerchants: readonly string[] };

type MerchantCharge = StoredCharge & { currency: string };

export type ChargeGroup = {
  normalizedMerchant: string;
  /** Parses on demand, so that the caller can yield between groups. */
  listCharges: () => MerchantCharge[];
};

export type LinkedSeries = { row: RecurringSeries; chargeIds: number[] };

/** One array per column is built and parsed faster than one per charge. */
function parseCharges(json: string): MerchantCharge[] {
  const [ids, dates, amounts, currencies]: [number[], IsoDate[], number[], string[]] =
    JSON.parse(json);
  return dates.map((date, index) => ({
    id: ids[index] ?? 0,
    date,
    amountMinor: amounts[index] ?? 0,
    currency: currencies[index] ?? "",
  }));
}

/** Returns the spending per merchant, where there is enough of it for a series. */
export async function listChargeGroups(
  session: Session,
  { accountId, normalizedMerchants }: MerchantScope,
): Promise<ChargeGroup[]> {
  // The unary plus keeps SQLite from reading the whole account through its fingerprint index.
  // Grouping by currency too would make it sort the rows.
  const rows = await session.values<[string, string]>(sql`
    select normalized_merchant, json_array(
      json_group_array(rowid), json_group_array(date),
      json_group_array(-amount_minor), json_group_array(currency))
    from transactions
    where ${isInList(transactions.normalizedMerchant, normalizedMerchants)}
      and +account_id = ${accountId} and amount_minor < 0 and not excluded
    group by normalized_merchant
    having count(*) >= ${MINIMUM_CHARGE_COUNT}`);
  return rows.map(([normalizedMerchant, json]) => ({
    normalizedMerchant,
    listCharges: () => parseCharges(json),
  }));
}

export function listLinkedSeries(session: Session, scope: MerchantScope): Promise<LinkedSeries[]> {
  return session
    .select({
      row: recurringSeries,
      chargeIds: sql`(
        select json_group_array(rowid) from transactions
        where recurring_series_id = recurring_series.id)`.mapWith<(json: string) => number[]>(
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
  chargeIds: readonly number[],
): Promise<Map<number, CategoryKey | null>> {
  const rowId = sql<number>`transactions.rowid`;
  const rows = await session
    .select({ chargeId: rowId, key: categories.key })
    .from(transactions)
    .innerJoin(categories, eq(categories.id, transactions.categoryId))
    .where(isInList(rowId, chargeIds));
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
  links: readonly [chargeId: number, seriesId: string | null][],
): Promise<void> {
  if (links.length === 0) return;
  await session.run(sql`
    update transactions set recurring_series_id = link.value->>1
    from json_each(${JSON.stringify(links)}) as link
    where transactions.rowid = link.value->>0`);
}

export async function clearUnseenFlags(session: Session): Promise<void> {
  const { isUnseen, hasUnseenPriceRise } = recurringSeries;
  await session
    .update(recurringSeries)
    .set({ isUnseen: false, hasUnseenPriceRise: false })
    .where(or(eq(isUnseen, true), eq(hasUnseenPriceRise, true)));
}
