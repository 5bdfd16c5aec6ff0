import { getCurrencyDecimals, getMinorUnitFactor } from "@/lib/money/currencies";
import { foldText } from "./fold-text";

// A figure with optional separators, sign and currency symbol: "-€12.50", "1 150,00 €".
const AMOUNT_PATTERN =
  /^[+−-]?(?:[a-z]{0,2}\p{Sc} ?)?[+−-]?(\d(?:[\d.,'’]| (?=\d{3}))*)(?: ?\p{Sc})?$/u;
const FRACTION_PATTERN = /[.,](\d*)$/;
const DIGIT_GROUP_LENGTH = 3;

type SearchableFields = {
  merchantName: string;
  description: string;
  note?: string | null;
  amountMinor: number;
  currency: string;
};

/** Returns the folded text that a search looks in. Line 1 is the unsigned amount, as `1234.50`. */
export function buildSearchIndexText(fields: SearchableFields): string {
  const { merchantName, description, note, amountMinor, currency } = fields;
  const amount = Math.abs(amountMinor) / getMinorUnitFactor(currency);
  const amountText = amount.toFixed(getCurrencyDecimals(currency));
  return foldText(`${amountText}\n${merchantName}\n${description}\n${note ?? ""}`);
}

/** Splits `searchText` into the folded terms that must all match. An amount stays one term. */
export function listSearchTerms(searchText: string): string[] {
  const terms = foldText(searchText).split(/\s+/).filter(Boolean);
  const phrase = terms.join(" ");
  return AMOUNT_PATTERN.test(phrase) ? [phrase] : terms;
}

/**
 * Returns the amounts that `term` can mean, in the notation of the search index text. "1,150" is
 * ambiguous and gives both `1.150` and `1150`. A term that is not an amount gives none.
 */
export function listAmountPrefixes(term: string): string[] {
  const figure = AMOUNT_PATTERN.exec(term)?.[1];
  if (figure === undefined) return [];
  const digits = figure.replace(/\D/g, "");
  const fraction = FRACTION_PATTERN.exec(figure)?.[1];
  if (fraction === undefined) return [digits];
  const decimalAmount = `${digits.slice(0, digits.length - fraction.length)}.${fraction}`;
  return fraction.length === DIGIT_GROUP_LENGTH ? [decimalAmount, digits] : [decimalAmount];
}
