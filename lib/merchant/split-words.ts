import { foldText } from "@/lib/text/fold-text";

export type Word = {
  /** The word as written. */
  text: string;
  /** `text` without case, accents, apostrophes and the dots between initials. */
  folded: string;
  /** The spaces and punctuation between the previous word and this one. */
  separator: string;
};

// "S.A.R.L" and "H & M" are one word each.
const INITIALS =
  /(?:[A-Za-z](?:\.[A-Za-z]){1,5}|[A-Za-z1]{1,2} ?& ?[A-Za-z1]{1,2})(?![\p{L}\p{N}])/u;
const LETTERS_AND_DIGITS = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’`]\p{L}+)*/u;
const WORD_PATTERN = new RegExp(`${INITIALS.source}|${LETTERS_AND_DIGITS.source}`, "gu");
const PLAIN_WORD_PATTERN = /^\w+$/;
const IGNORED_PATTERN = /['’`. ]/g;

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
  // A few letters decompose into nothing but an accent.
  return foldText(text).replace(IGNORED_PATTERN, "") || text;
}
