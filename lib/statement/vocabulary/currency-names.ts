import { groupBy } from "@/lib/collections";
import { ACTIVE_CURRENCIES, findCurrency } from "@/lib/money/currencies";
import { foldText } from "@/lib/text/fold-text";
import { createLazy } from "./create-lazy";
import { LANGUAGES } from "./languages";

const MAX_NAME_LENGTH = 12;
const LABEL_WORD_PATTERN = /[\p{L}\p{Sc}]+/gu;

const normalizeName = (name: string) => foldText(name).replace(/[.\s]/g, "");

export const getCodesByLocalName = createLazy(() => {
  const entries = LANGUAGES.flatMap(({ currencies = {} }) => Object.entries(currencies));
  return new Map(
    entries.flatMap(([code, names]) => names.map((name) => [normalizeName(name), code] as const)),
  );
});

export const getCurrenciesBySymbol = createLazy(() =>
  groupBy(ACTIVE_CURRENCIES, ({ symbol }) => normalizeName(symbol)),
);

/** Returns the codes that a code, symbol or local name can mean. "kr" has several. */
export function listCurrencyCodes(text: string): string[] {
  if (text.length > MAX_NAME_LENGTH) return [];
  const name = normalizeName(text);
  const codes = [
    getCodesByLocalName().get(name),
    findCurrency(name.toUpperCase())?.code,
    ...(getCurrenciesBySymbol().get(name) ?? []).map(({ code }) => code),
  ];
  return [...new Set(codes.filter((code) => code !== undefined))];
}

/** Returns the currency that `text` names. A shared symbol means the account's, if it can. */
export function resolveCurrency(text: string, accountCurrency: string): string | null {
  const codes = listCurrencyCodes(text);
  const localCode = getCodesByLocalName().get(normalizeName(text));
  if (codes.includes(accountCurrency)) return accountCurrency;
  return localCode ?? (codes.length === 1 ? (codes[0] ?? null) : null);
}

/** Returns the currency in a heading such as "Amount (EUR)" or "Betrag in €". */
export function findLabelCurrency(label: string, accountCurrency: string): string | null {
  const words = label.slice(0, 100).match(LABEL_WORD_PATTERN) ?? [];
  // A single letter is more often an abbreviation, as in "D/K", than a currency symbol.
  const names = words.filter((word) => !/^[a-zа-я]$/i.test(word));
  return names.map((name) => resolveCurrency(name, accountCurrency)).findLast(Boolean) ?? null;
}
