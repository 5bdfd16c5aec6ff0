import { findMonthNumber } from "../month-names";
import type { SkipReason } from "../parsed-statement";
import { createLazy } from "./create-lazy";
import { listCurrencyCodes } from "./currency-names";
import { LANGUAGES } from "./languages";
import { normalizePhrase } from "./phrase-index";

const MAX_PHRASE_LENGTH = 60;
export const SUMMARY_PREFIX_LENGTH = 4;

const removeSpaces = (text: string) => normalizePhrase(text).replaceAll(" ", "");

/** Keys have no spaces, because some banks letter-space their summary lines. */
const getReasonsByPhrase = createLazy(() => {
  const reasons = new Map<string, SkipReason>();
  for (const { markers } of LANGUAGES) {
    for (const phrase of markers.balance ?? []) reasons.set(removeSpaces(phrase), "balance_line");
    for (const phrase of markers.total ?? []) reasons.set(removeSpaces(phrase), "total_line");
  }
  return reasons;
});

const getSuffixWords = createLazy(() => {
  const suffixes = LANGUAGES.flatMap(({ markers }) => markers.suffix ?? []);
  return new Set(suffixes.flatMap((suffix) => normalizePhrase(suffix).split(" ")));
});

export const getSummaryPrefixes = createLazy(() => {
  const lengths = Array.from({ length: SUMMARY_PREFIX_LENGTH + 1 }, (_, length) => length);
  const phrases = [...getReasonsByPhrase().keys()];
  return new Set(phrases.flatMap((phrase) => lengths.map((length) => phrase.slice(0, length))));
});

/** Returns whether a balance or total phrase starts with `prefix`: a cheap filter to memoise. */
export function isSummaryPrefix(prefix: string): boolean {
  return getSummaryPrefixes().has(removeSpaces(prefix).slice(0, SUMMARY_PREFIX_LENGTH));
}

function isSuffixWord(word: string): boolean {
  return (
    getSuffixWords().has(word) ||
    findMonthNumber(word) !== null ||
    listCurrencyCodes(word).length > 0
  );
}

/** Recognises a whole balance or total phrase, optionally followed by a date or a currency. */
export function findSummaryReason(text: string): SkipReason | null {
  if (text.length > MAX_PHRASE_LENGTH) return null;
  const words = normalizePhrase(text).split(" ");
  // "Balance May" could be a shop; "Balance 4 May" and "Closing balance May" could not.
  const minWordCount = /\d/.test(text) ? 1 : 2;
  while (true) {
    const reason = getReasonsByPhrase().get(words.join(""));
    if (reason) return reason;
    if (words.length <= minWordCount || !isSuffixWord(words.pop() ?? "")) return null;
  }
}
