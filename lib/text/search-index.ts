import { getCurrencyDecimals, getMinorUnitFactor } from "@/lib/money/currencies";
import { foldText } from "./fold-text";

type SearchableFields = {
  merchantName: string;
  description: string;
  note?: string | null;
  amountMinor: number;
  currency: string;
};

/** Returns the folded text that a search looks in. The amount is unsigned, as in `1234.50`. */
export function buildSearchIndexText(fields: SearchableFields): string {
  const { merchantName, description, note, amountMinor, currency } = fields;
  const amount = Math.abs(amountMinor) / getMinorUnitFactor(currency);
  const amountText = amount.toFixed(getCurrencyDecimals(currency));
  return foldText(`${merchantName}\n${description}\n${note ?? ""}\n${amountText}`);
}

/** Splits `searchText` into the folded terms that must all occur in the search index text. */
export function listSearchTerms(searchText: string): string[] {
  return foldText(searchText).split(/\s+/).filter(Boolean);
}
