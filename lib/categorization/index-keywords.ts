import type { KeywordFile, KeywordLists } from "./keyword-files";
import { isInfix, type KeywordEntry, type KeywordStrength } from "./parse-keywords";
import { SYSTEM_CATEGORIES } from "./system-categories";

export const WORD_PREFIX_LENGTH = 4;
export const INFIX_PREFIX_LENGTH = 2;

export type KeywordIndex = {
  /** Entries that start a word, by up to `WORD_PREFIX_LENGTH` characters of their first word. */
  wordEntries: Map<string, KeywordEntry[]>;
  /** Entries that may start inside a word, by their first `INFIX_PREFIX_LENGTH` characters. */
  infixEntries: Map<string, KeywordEntry[]>;
};

/**
 * Indexes the entries of `files` that apply to an account in `accountCurrency`. It runs in one
 * block before the first import, so it reads only the first characters of each entry.
 */
export function indexKeywords(files: KeywordFile[], accountCurrency: string): KeywordIndex {
  const index: KeywordIndex = { wordEntries: new Map(), infixEntries: new Map() };
  for (const file of files) {
    addLists(index, file.keywords, "strong");
    if (file.currencies?.includes(accountCurrency)) addLists(index, file.localKeywords, "local");
    addLists(index, file.weakKeywords, "weak");
  }
  return index;
}

function addLists(
  index: KeywordIndex,
  lists: KeywordLists | undefined,
  strength: KeywordStrength,
): void {
  for (const { key: categoryKey } of SYSTEM_CATEGORIES) {
    for (const text of lists?.[categoryKey] ?? []) addEntry(index, { text, categoryKey, strength });
  }
}

function addEntry(index: KeywordIndex, entry: KeywordEntry): void {
  const isInfixEntry = isInfix(entry.text);
  const entriesByPrefix = isInfixEntry ? index.infixEntries : index.wordEntries;
  const prefix = getPrefix(entry.text, isInfixEntry ? INFIX_PREFIX_LENGTH : WORD_PREFIX_LENGTH);
  const entries = entriesByPrefix.get(prefix);
  if (entries) entries.push(entry);
  else entriesByPrefix.set(prefix, [entry]);
}

/** Returns up to `maximumLength` characters of the first word of `text`, without markers. */
function getPrefix(text: string, maximumLength: number): string {
  const start = isDelimiter(text[0]) ? 1 : 0;
  let end = start + 1;
  while (end - start < maximumLength && !isDelimiter(text[end])) end++;
  return text.slice(start, end);
}

function isDelimiter(character: string | undefined): boolean {
  return character === " " || character === "*" || character === "^" || character === "$";
}
