import type { CategoryKey } from "./system-categories";

export type KeywordStrength = "strong" | "local" | "weak";

/** One string of a keyword file, with its markers. */
export type KeywordEntry = { text: string; categoryKey: CategoryKey; strength: KeywordStrength };

export type Keyword = {
  /** The folded text to find, with a space at each end that must be a word boundary. */
  searchText: string;
  categoryKey: CategoryKey;
  strength: KeywordStrength;
  /** The part of the merchant key that the keyword must be, if any. */
  anchor: "none" | "start" | "whole";
};

const MARKER_PATTERN = /[*^$]/g;
// A shorter phrase can be an unrelated word once its spaces are gone ("car go").
const MINIMUM_JOINED_LENGTH = 7;
// A shorter keyword can be the start of an unrelated word ("transit", "transition").
const MINIMUM_OPEN_ENDED_LENGTH = 8;
const MINIMUM_OPEN_ENDED_WORD_LENGTH = 4;
const MINIMUM_TRUNCATED_LENGTH = 9;
const MINIMUM_TRUNCATED_WORD_LENGTH = 3;

/** Whether `character` is Thai, Chinese, Japanese or Korean, whose keywords need no boundary. */
function isUnspaced(character: string): boolean {
  return (
    (character >= "\u0e00" && character <= "\u0e7f") ||
    (character >= "\u3040" && character <= "\ud7af")
  );
}

/** Whether the entry `text` may start inside a word. */
export function isInfix(text: string): boolean {
  const character = text.charAt(0);
  return character === "*" || isUnspaced(character);
}

/** Returns the keyword of an entry, and the run-together and truncated forms that banks print. */
export function parseEntry({ text, categoryKey, strength }: KeywordEntry): Keyword[] {
  const phrase = text.replace(MARKER_PATTERN, "");
  const anchor = getAnchor(text);
  const start = isInfix(text) ? "" : " ";
  const end = text.endsWith("*") || isUnspaced(phrase.slice(-1)) ? "" : " ";
  const spellings = listSpellings(phrase);
  const keywords = spellings.map(
    (spelling): Keyword => ({ searchText: start + spelling + end, categoryKey, strength, anchor }),
  );
  if (strength !== "strong") return keywords;

  // Fixed-width fields join a name to the city after it ("CARREFOURLYON") or cut it short.
  const openEndedForms = end === "" ? [] : spellings.filter(isDistinctive);
  for (const form of [...openEndedForms, ...listTruncations(phrase)]) {
    keywords.push({ searchText: start + form, categoryKey, strength: "weak", anchor });
  }
  return keywords;
}

function getAnchor(text: string): Keyword["anchor"] {
  if (text.endsWith("$")) return "whole";
  return text.startsWith("^") ? "start" : "none";
}

function listSpellings(phrase: string): string[] {
  if (!phrase.includes(" ")) return [phrase];
  const joined = phrase.replaceAll(" ", "");
  return joined.length >= MINIMUM_JOINED_LENGTH ? [phrase, joined] : [phrase];
}

function isDistinctive(spelling: string): boolean {
  const lastWordLength = spelling.length - spelling.lastIndexOf(" ") - 1;
  return (
    spelling.length >= MINIMUM_OPEN_ENDED_LENGTH && lastWordLength >= MINIMUM_OPEN_ENDED_WORD_LENGTH
  );
}

/** A single word has none, since its start can be another word ("electronics", "electronic"). */
function listTruncations(phrase: string): string[] {
  const lastWordOffset = phrase.lastIndexOf(" ") + 1;
  if (lastWordOffset === 0) return [];
  const minimumLength = Math.max(
    MINIMUM_TRUNCATED_LENGTH,
    lastWordOffset + MINIMUM_TRUNCATED_WORD_LENGTH,
  );
  const truncations: string[] = [];
  for (let length = minimumLength; length < phrase.length; length++) {
    truncations.push(`${phrase.slice(0, length)} `);
  }
  return truncations;
}
