import { sql } from "drizzle-orm";
import type { Session } from "./database";
import { type ExchangeRate, exchangeRates } from "./schema/settings";
import { getSettings } from "./settings";

export function listExchangeRates(session: Session): Promise<ExchangeRate[]> {
  return session.select().from(exchangeRates);
}

export async function upsertExchangeRate(session: Session, rate: ExchangeRate): Promise<void> {
  await session
    .insert(exchangeRates)
    .values(rate)
    .onConflictDoUpdate({ target: exchangeRates.currency, set: rate });
}

/** Returns the currencies of the stored transactions, in alphabetical order. */
export async function listTransactionCurrencies(session: Session): Promise<string[]> {
  // One index seek per currency, where SELECT DISTINCT would read every row.
  const rows = await session.values<[string]>(sql`
    with recursive used(currency) as (
      select min(currency) from transactions
      union all
      select (select min(currency) from transactions where currency > used.currency)
      from used where used.currency is not null
    )
    select currency from used where currency is not null`);
  return rows.map(([currency]) => currency);
}

/** Returns the currencies whose transactions stay out of every total for lack of a rate. */
export async function listCurrenciesWithoutRate(session: Session): Promise<string[]> {
  const { baseCurrency } = await getSettings(session);
  const rates = await listExchangeRates(session);
  const convertibleCurrencies = new Set([baseCurrency, ...rates.map(({ currency }) => currency)]);
  const usedCurrencies = await listTransactionCurrencies(session);
  return usedCurrencies.filter((currency) => !convertibleCurrencies.has(currency));
}
