import { foldPhrase } from "@/lib/merchant/split-words";
import type { KeywordFile, KeywordLists } from "./keyword-files";
import { type CategoryKey, SYSTEM_CATEGORIES } from "./system-categories";

type KeywordStrength = "strong" | "local" | "weak";

export type Keyword = {
  /** The folded text to find, with a space at each end that must be a word boundary. */
  searchText: string;
  categoryKey: CategoryKey;
  strength: KeywordStrength;
  /** Whether the merchant's name must start with the keyword. */
  isAnchored: boolean;
};

const UNSPACED_START_PATTERN = /^[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const UNSPACED_END_PATTERN = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]$/;
// A shorter phrase can be an unrelated word once its spaces are gone ("car go").
const MINIMUM_JOINED_LENGTH = 7;
// A shorter keyword can be the start of an unrelated word ("transit", "transition").
const MINIMUM_OPEN_ENDED_LENGTH = 8;
const MINIMUM_OPEN_ENDED_WORD_LENGTH = 4;

/** Returns the keywords of `files` that apply to an account in `accountCurrency`. */
export function parseKeywords(files: KeywordFile[], accountCurrency: string): Keyword[] {
  const keywords: Keyword[] = [];
  const addLists = (lists: KeywordLists | undefined, strength: KeywordStrength) => {
    for (const { key } of SYSTEM_CATEGORIES) {
      for (const entry of lists?.[key] ?? []) keywords.push(...parseEntry(entry, key, strength));
    }
  };
  for (const file of files) {
    addLists(file.keywords, "strong");
    if (file.currencies?.includes(accountCurrency)) addLists(file.localKeywords, "local");
    addLists(file.weakKeywords, "weak");
  }
  return keywords;
}

/** Returns the keyword of `entry`, and the run-together spellings in which banks print it. */
function parseEntry(entry: string, categoryKey: CategoryKey, strength: KeywordStrength): Keyword[] {
  const phrase = foldPhrase(entry);
  const isAnchored = entry.startsWith("^");
  const start = entry.startsWith("*") || UNSPACED_START_PATTERN.test(phrase) ? "" : " ";
  const end = entry.endsWith("*") || UNSPACED_END_PATTERN.test(phrase) ? "" : " ";

  const keywords: Keyword[] = [];
  for (const spelling of listSpellings(phrase)) {
    keywords.push({ searchText: start + spelling + end, categoryKey, strength, isAnchored });
    // Fixed-width fields join a name to the city after it, as in "CARREFOURLYON".
    if (strength === "strong" && end !== "" && isDistinctive(spelling)) {
      keywords.push({ searchText: start + spelling, categoryKey, strength: "weak", isAnchored });
    }
  }
  return keywords;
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
