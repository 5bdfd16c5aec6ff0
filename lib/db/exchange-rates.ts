import { count, ne, sql } from "drizzle-orm";
import type { Session } from "./database";
import { listDistinctValues } from "./distinct-values";
import { type ExchangeRate, exchangeRates } from "./schema/settings";
import { transactions } from "./schema/transactions";
import { getSettings } from "./settings";

/** A currency, other than the base currency, that stored transactions use. */
export type ForeignCurrency = {
  currency: string;
  rate: ExchangeRate | null;
  transactionCount: number;
  /** The unsigned amount and the merchant of its largest transaction. */
  largestAmountMinor: number;
  largestMerchantName: string;
};

export function listExchangeRates(session: Session): Promise<ExchangeRate[]> {
  return session.select().from(exchangeRates);
}

export async function upsertExchangeRate(session: Session, rate: ExchangeRate): Promise<void> {
  await session
    .insert(exchangeRates)
    .values(rate)
    .onConflictDoUpdate({ target: exchangeRates.currency, set: rate });
}

export async function replaceExchangeRates(session: Session, rates: ExchangeRate[]): Promise<void> {
  await session.delete(exchangeRates);
  if (rates.length > 0) await session.insert(exchangeRates).values(rates);
}

/** Returns the currencies without a rate first, and each group in alphabetical order. */
export async function listForeignCurrencies(session: Session): Promise<ForeignCurrency[]> {
  const { baseCurrency } = await getSettings(session);
  const rates = await listExchangeRates(session);
  const rows = await session
    .select({
      currency: transactions.currency,
      transactionCount: count(),
      largestAmountMinor: sql<number>`max(abs(${transactions.amountMinor}))`,
      // SQLite takes a bare column from the row that holds the maximum.
      largestMerchantName: transactions.merchantName,
    })
    .from(transactions)
    .where(ne(transactions.currency, baseCurrency))
    .groupBy(transactions.currency)
    .orderBy(transactions.currency);
  return rows
    .map((row) => ({
      ...row,
      rate: rates.find(({ currency }) => currency === row.currency) ?? null,
    }))
    .sort((left, right) => Number(left.rate !== null) - Number(right.rate !== null));
}

/** Returns the currencies of the stored transactions, in alphabetical order. */
function listTransactionCurrencies(session: Session): Promise<string[]> {
  return listDistinctValues(session, transactions.currency);
}

/** Returns the currencies whose transactions stay out of every total for lack of a rate. */
export async function listCurrenciesWithoutRate(session: Session): Promise<string[]> {
  const { baseCurrency } = await getSettings(session);
  const rates = await listExchangeRates(session);
  const convertibleCurrencies = new Set([baseCurrency, ...rates.map(({ currency }) => currency)]);
  const usedCurrencies = await listTransactionCurrencies(session);
  return usedCurrencies.filter((currency) => !convertibleCurrencies.has(currency));
}

export type CurrencyUsage = {
  usedCurrencies: string[];
  currenciesWithRate: string[];
  currenciesWithoutRate: string[];
};

export async function getCurrencyUsage(session: Session): Promise<CurrencyUsage> {
  return {
    usedCurrencies: await listTransactionCurrencies(session),
    currenciesWithRate: (await listExchangeRates(session)).map(({ currency }) => currency),
    currenciesWithoutRate: await listCurrenciesWithoutRate(session),
  };
}
