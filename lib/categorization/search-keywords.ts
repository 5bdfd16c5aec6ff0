import { memoize } from "@/lib/collections";
import { INFIX_PREFIX_LENGTH, type KeywordIndex, WORD_PREFIX_LENGTH } from "./index-keywords";
import { type Keyword, type KeywordEntry, parseEntry } from "./parse-keywords";

/** A keyword found in a text. The offsets leave out its boundary spaces. */
export type KeywordMatch = { keyword: Keyword; start: number; end: number };

export type KeywordSearch = (keywordText: string) => KeywordMatch[];

/**
 * Returns a function that finds every keyword in a text, in text order. It looks each position up
 * by its next few characters, and parses an entry only when a text first has its prefix.
 */
export function createKeywordSearch({ wordEntries, infixEntries }: KeywordIndex): KeywordSearch {
  const parseEntries = memoize((entries: KeywordEntry[]) => entries.flatMap(parseEntry));

  return (keywordText) => {
    const text = ` ${keywordText} `;
    const matches: KeywordMatch[] = [];
    const addMatches = (entries: KeywordEntry[] | undefined, offset: number) => {
      if (!entries) return;
      for (const keyword of parseEntries(entries)) {
        if (!text.startsWith(keyword.searchText, offset)) continue;
        const start = text[offset] === " " ? offset + 1 : offset;
        matches.push({ keyword, start, end: start + keyword.searchText.trim().length });
      }
    };

    for (let offset = 0; offset < text.length - 1; offset++) {
      if (text[offset] !== " ") {
        addMatches(infixEntries.get(text.slice(offset, offset + INFIX_PREFIX_LENGTH)), offset);
        continue;
      }
      for (let length = 1; length <= WORD_PREFIX_LENGTH; length++) {
        addMatches(wordEntries.get(text.slice(offset + 1, offset + 1 + length)), offset);
      }
    }
    return matches;
  };
}
