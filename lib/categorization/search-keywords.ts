import { groupBy } from "@/lib/collections";
import type { Keyword } from "./parse-keywords";

/** A keyword found in a text. The offsets leave out its boundary spaces. */
export type KeywordMatch = { keyword: Keyword; start: number; end: number };

export type KeywordSearch = (keywordText: string) => KeywordMatch[];

const ALPHABETIC_PREFIX_LENGTH = 4;
const UNSPACED_PREFIX_LENGTH = 2;
const FIRST_UNSPACED_CHARACTER = "\u0e00";

/**
 * Returns a function that finds every keyword in a text, in text order. It looks each position up
 * by its next few characters, so its cost does not grow with the number of `keywords`.
 */
export function createKeywordSearch(keywords: Keyword[]): KeywordSearch {
  const keywordsByPrefix = groupBy(keywords, ({ searchText }) => getPrefix(searchText, 0));

  return (keywordText) => {
    const text = ` ${keywordText} `;
    const matches: KeywordMatch[] = [];
    for (let offset = 0; offset < text.length - 1; offset++) {
      for (const keyword of keywordsByPrefix.get(getPrefix(text, offset)) ?? []) {
        if (!text.startsWith(keyword.searchText, offset)) continue;
        const start = text[offset] === " " ? offset + 1 : offset;
        matches.push({ keyword, start, end: start + keyword.searchText.trim().length });
      }
    }
    return matches;
  };
}

function getPrefix(text: string, offset: number): string {
  const isUnspaced = text.charAt(offset) >= FIRST_UNSPACED_CHARACTER;
  return text.slice(
    offset,
    offset + (isUnspaced ? UNSPACED_PREFIX_LENGTH : ALPHABETIC_PREFIX_LENGTH),
  );
}
