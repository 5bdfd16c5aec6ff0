import currencyTable from "./currencies.json";

/** An ISO 4217 currency. Old statements may still hold a retired one. */
export type Currency = {
  code: string;
  name: string;
  symbol: string;
  decimals: number;
  isRetired?: boolean;
};

const DEFAULT_DECIMALS = 2;
const CURRENCIES: Currency[] = currencyTable;
const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const ACTIVE_CURRENCIES: Currency[] = CURRENCIES.filter(({ isRetired }) => !isRetired);

export function findCurrency(code: string): Currency | undefined {
  return CURRENCIES_BY_CODE.get(code);
}

export function getCurrencyDecimals(code: string): number {
  return findCurrency(code)?.decimals ?? DEFAULT_DECIMALS;
}

/** Returns the minor units in one major unit: 100 for EUR, 1 for JPY, 1000 for KWD. */
export function getMinorUnitFactor(code: string): number {
  return 10 ** getCurrencyDecimals(code);
}
