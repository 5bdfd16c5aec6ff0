import { foldText } from "@/lib/text/fold-text";

export type Word = {
  /** The word as written. */
  text: string;
  /** `text` without case, accents and apostrophes. */
  folded: string;
  /** The spaces and punctuation between the previous word and this one. */
  separator: string;
};

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’`]\p{L}+)*/gu;
// Apostrophes, and the spaces that a few letters decompose into.
const IGNORED_PATTERN = /['’` ]/g;
const PLAIN_WORD_PATTERN = /^\w+$/;

/** Splits `text` into runs of letters and digits, in any script. */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let offset = 0;
  for (const wordText of text.match(WORD_PATTERN) ?? []) {
    const start = text.indexOf(wordText, offset);
    words.push({
      text: wordText,
      folded: foldWord(wordText),
      separator: text.slice(offset, start),
    });
    offset = start + wordText.length;
  }
  return words;
}

/** Returns the folded words of `text`, joined by one space. */
export function foldPhrase(text: string): string {
  return (text.match(WORD_PATTERN) ?? []).map(foldWord).join(" ");
}

function foldWord(text: string): string {
  if (PLAIN_WORD_PATTERN.test(text)) return text.toLowerCase();
  return foldText(text).replace(IGNORED_PATTERN, "") || text;
}
