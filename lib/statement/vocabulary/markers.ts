import { memoize } from "@/lib/collections";
import { foldText } from "@/lib/text/fold-text";
import { createLazy } from "./create-lazy";
import { LANGUAGES, type MarkerKind } from "./languages";
import { createPhraseIndex, normalizePhrase } from "./phrase-index";

const MAX_MARKER_LENGTH = 60;
const MAX_SEARCH_LENGTH = 200;
const FIRST_WORD_PATTERN = /^[a-zà-ž]{4,20}/i;
const STATUSES = ["declined", "reverted", "pending", "completed"] as const;

export type Direction = "debit" | "credit";
type Status = (typeof STATUSES)[number];

export const getMarkerIndex = createLazy(() =>
  createPhraseIndex<MarkerKind>(LANGUAGES.map(({ markers }) => markers)),
);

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

/** Reads a direction column. Under "Cargo/Abono", C and A are the heading's own initials. */
export function createDirectionReader(label: string): (text: string) => Direction | null {
  const labelWords = normalizePhrase(label)
    .split(" ")
    .filter((word) => word.length > 1 && findDirection(word));
  return memoize((text) => {
    const initial = text.length === 1 ? normalizePhrase(text) : "";
    return findDirection(labelWords.find((word) => word[0] === initial) ?? text);
  });
}

export function findStatus(text: string): Status | null {
  if (text.length > MAX_MARKER_LENGTH) return null;
  const kinds = findMarkers(text);
  return STATUSES.find((status) => kinds.has(status)) ?? null;
}

/** Returns whether `text` starts with a word that banks put before an unbooked description. */
export function startsWithPendingWord(text: string): boolean {
  const word = FIRST_WORD_PATTERN.exec(text)?.[0];
  return (
    word !== undefined && getMarkerIndex().matchWhole(foldText(word)).includes("pendingPrefix")
  );
}

/** Returns the kinds of the marker phrase that is the whole of `text`. */
export function findWholeMarkers(text: string): MarkerKind[] {
  return text.length > MAX_MARKER_LENGTH ? [] : getMarkerIndex().matchWhole(normalizePhrase(text));
}

/** Returns the kinds of the marker phrases anywhere in the start of `text`. */
export function findMarkers(text: string): Set<MarkerKind> {
  return getMarkerIndex().matchParts(normalizePhrase(text.slice(0, MAX_SEARCH_LENGTH)));
}
