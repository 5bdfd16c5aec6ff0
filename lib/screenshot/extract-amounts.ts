import { splitAmount } from "@/lib/statement/split-amount";

/** An amount as printed. Its value depends on the currency and on the other amounts. */
export type PrintedAmount = {
  digits: string;
  /** "debit" and "credit" come from a marker such as "CR", which no screen's convention changes. */
  sign: "minus" | "plus" | "debit" | "credit" | null;
  currencyText: string;
};

/** "- 1 234 567,00 €" has five words. */
const MAX_WORD_COUNT = 6;
const MISREAD_MINUS_PATTERN = /^[-_~=\u2010-\u2015\u2212]{1,3}/;
const MISREAD_ZERO_PATTERN = /(?<=\d[.,]?)[oO](?![\p{L}])|(?<=\d[.,])[oO]{2}/gu;
const SPACED_FRACTION_PATTERN = /(\d[.,]) (\d{2})(?!\d)/;
const CHEVRON_PATTERN = /\s?[>›»|]$/;
const NUMBER_PATTERN =
  /^(?:\d{1,3}(?:(?:,\d{2}){1,2},\d{3}|(?:[.,' ]\d{3})+)|\d+)(?:[.,]\d{1,3})?$/;
const FRACTION_OR_GROUP_PATTERN = /[.,]\d{2,3}$/;
const MARKER_PATTERN = /(?:^|[\d\s])[CD]R\.?$/i;
const CURRENCY_PATTERN = /[\p{L}\p{Sc}]+/gu;
const LEADING_WORD_PATTERN = /^\p{L}+(?=\.? )/u;
const CURRENCY_WORD_PATTERN = /^(?:\p{L}{2}|[A-Z]{3})$/u;
/** Currency codes that are also words, and so may end a merchant's name: "COFFEE CUP 4.50". */
const WORD_LIKE_CODES = new Set("ALL BAM BOB COP CUP GEL MAD MOP PEN RON SOS TOP TRY".split(" "));

/** Splits `lineText` into the amounts at its end, left to right, and the text before them. */
export function extractAmounts(lineText: string): { text: string; amounts: PrintedAmount[] } {
  const words = lineText
    .replace(CHEVRON_PATTERN, "")
    .replace(SPACED_FRACTION_PATTERN, "$1$2")
    .split(" ");
  const amounts: PrintedAmount[] = [];
  for (let match = findLastAmount(words); match; match = findLastAmount(words)) {
    amounts.unshift(match.amount);
    words.splice(match.startIndex);
  }
  return { text: amounts.length > 0 ? words.join(" ") : lineText, amounts };
}

function findLastAmount(words: string[]): { amount: PrintedAmount; startIndex: number } | null {
  const firstIndex = Math.max(0, words.length - MAX_WORD_COUNT);
  for (let startIndex = firstIndex; startIndex < words.length; startIndex += 1) {
    const text = words.slice(startIndex).join(" ");
    const isWholeLine = startIndex === 0;
    if (!isWholeLine && startsWithMerchantWord(text)) continue;
    const amount = readAmount(text, isWholeLine);
    if (amount) return { amount, startIndex };
  }
  return null;
}

function startsWithMerchantWord(text: string): boolean {
  const word = LEADING_WORD_PATTERN.exec(text)?.[0];
  return word !== undefined && (!CURRENCY_WORD_PATTERN.test(word) || WORD_LIKE_CODES.has(word));
}

function readAmount(rawText: string, isWholeLine: boolean): PrintedAmount | null {
  const text = rawText
    .replace(MISREAD_MINUS_PATTERN, "-")
    .replace(MISREAD_ZERO_PATTERN, (letters) => "0".repeat(letters.length));
  // A final dot makes "12.03." a date.
  const parts = /\d\.$/.test(text) ? null : splitAmount(text);
  if (!parts || !NUMBER_PATTERN.test(parts.digits)) return null;
  // Statement files also accept words such as "fee" and "in" as markers. Here they are merchant text.
  if (parts.direction && !MARKER_PATTERN.test(text)) return null;
  const currencyCount = text.replace(MARKER_PATTERN, "").match(CURRENCY_PATTERN)?.length ?? 0;
  if (currencyCount > 1) return null;
  const { digits, currencyText } = parts;
  const sign = parts.direction ?? (parts.isNegative ? "minus" : text.includes("+") ? "plus" : null);
  // A bare integer is a store, card or day number. A single letter does not make "5G" money.
  const hasCurrency = /\p{Sc}|\p{L}{2}/u.test(currencyText);
  const isSigned = sign !== null && (isWholeLine || /\d[-+]$/.test(text));
  const isMoney = hasCurrency || isSigned || FRACTION_OR_GROUP_PATTERN.test(digits);
  return isMoney ? { digits, sign, currencyText } : null;
}
