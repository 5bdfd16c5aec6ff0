import { memoize } from "@/lib/collections";

const NON_ASCII_PATTERN = /[^\n -~]/;
/** Latin-1 and Latin Extended-A. None of these is a combining mark, so each folds on its own. */
const LATIN_CHARACTER_PATTERN = /[\u00a0-\u017f]/g;
const NON_LATIN_PATTERN = /[^\n -~\u00a0-\u017f]/;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. The marks of Indic
// scripts, Thai and kana distinguish words, so they stay.
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]/g;

/** Letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
};
const LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

function foldUnicode(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_PATTERN, "")
    .replace(LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize("NFC");
}

const foldLatinCharacter = memoize(foldUnicode);

/** Removes case, accent and width differences, in any script, for comparison and search. */
export function foldText(text: string): string {
  // On Android each normalize() call crosses into Java, so ASCII and Latin text avoid it.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  if (NON_LATIN_PATTERN.test(text)) return foldUnicode(text);
  return text.replace(LATIN_CHARACTER_PATTERN, foldLatinCharacter).toLowerCase();
}
