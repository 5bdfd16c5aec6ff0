import type { SkipReason } from "../parsed-statement";
import { createLazy } from "./create-lazy";
import { LANGUAGES, type MarkerKind } from "./languages";
import { createPhraseIndex, normalizePhrase } from "./phrase-index";

const MAX_MARKER_LENGTH = 60;
const MAX_SEARCH_LENGTH = 200;
const STATUSES = ["declined", "reverted", "pending", "completed"] as const;
const CURRENCY_CODE_SUFFIX_PATTERN = /\(?\b[A-Z]{3}\)?$/;

export type Direction = "debit" | "credit";
type Status = (typeof STATUSES)[number];

const getMarkerIndex = createLazy(() =>
  createPhraseIndex<MarkerKind>(LANGUAGES.map(({ markers }) => markers)),
);

const removeSpaces = (text: string) => normalizePhrase(text).replaceAll(" ", "");

/** Keys have no spaces, because some banks letter-space their summary lines. */
const getSummaryReasons = createLazy(() => {
  const reasons = new Map<string, SkipReason>();
  for (const { markers } of LANGUAGES) {
    for (const phrase of markers.balance ?? []) reasons.set(removeSpaces(phrase), "balance_line");
    for (const phrase of markers.total ?? []) reasons.set(removeSpaces(phrase), "total_line");
  }
  return reasons;
});

const getSummarySuffixes = createLazy(() => [
  "",
  ...LANGUAGES.flatMap(({ markers }) => markers.suffix ?? []).map(removeSpaces),
]);

/** Returns whether a balance or total phrase starts with `prefix`: a cheap filter to memoise. */
export function isSummaryPrefix(prefix: string): boolean {
  return getSummaryPrefixes().has(removeSpaces(prefix).slice(0, SUMMARY_PREFIX_LENGTH));
}

export const SUMMARY_PREFIX_LENGTH = 4;

const getSummaryPrefixes = createLazy(() => {
  const lengths = Array.from({ length: SUMMARY_PREFIX_LENGTH + 1 }, (_, length) => length);
  const phrases = [...getSummaryReasons().keys()];
  return new Set(phrases.flatMap((phrase) => lengths.map((length) => phrase.slice(0, length))));
});

/** Recognises a whole balance or total phrase, optionally followed by a date or a currency. */
export function findSummaryReason(text: string): SkipReason | null {
  if (text.length > MAX_MARKER_LENGTH) return null;
  const hasFigure = /\d/.test(text);
  const phrase = removeSpaces(hasFigure ? text.replace(CURRENCY_CODE_SUFFIX_PATTERN, "") : text);
  for (const suffix of hasFigure ? getSummarySuffixes() : [""]) {
    if (!phrase.endsWith(suffix)) continue;
    const reason = getSummaryReasons().get(phrase.slice(0, phrase.length - suffix.length));
    if (reason) return reason;
  }
  return null;
}

/** Reads a direction cell: "D", "Credit", "+", or a phrase that ends in one, "POS debit". */
export function findDirection(text: string): Direction | null {
  if (text === "-") return "debit";
  if (text === "+") return "credit";
  if (text.length > MAX_MARKER_LENGTH || /\d/.test(text)) return null;
  const phrase = normalizePhrase(text);
  const lastWord = phrase.slice(phrase.lastIndexOf(" ") + 1);
  const { matchWhole } = getMarkerIndex();
  const kinds = [...matchWhole(phrase), ...(lastWord.length > 3 ? matchWhole(lastWord) : [])];
  return kinds.find((kind) => kind === "debit" || kind === "credit") ?? null;
}

export function findStatus(text: string): Status | null {
  if (text.length > MAX_MARKER_LENGTH) return null;
  const kinds = findMarkers(text);
  return STATUSES.find((status) => kinds.has(status)) ?? null;
}

/** Returns the kinds of the marker phrases anywhere in the start of `text`. */
export function findMarkers(text: string): Set<MarkerKind> {
  return getMarkerIndex().matchParts(normalizePhrase(text.slice(0, MAX_SEARCH_LENGTH)));
}
