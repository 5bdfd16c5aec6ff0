import { isNameWithDigits, separateDigits } from "./separate-digits";
import { splitWords, type Word } from "./split-words";
import {
  DOMAIN_SUFFIXES,
  findPhrase,
  isListedName,
  type Phrase,
  type PhraseKind,
  PROCESSORS,
  UNSPACED_WORDING,
} from "./vocabulary";

type TokenKind =
  | PhraseKind
  | "word"
  /** A store number or a reference code. */
  | "reference"
  /** A date, time, amount or card mask. */
  | "figure";

export type Token = Word & { kind: TokenKind };

const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af\uff00-\uffef]/;
const UNSPACED_BREAK_PATTERN = new RegExp(
  `${UNSPACED_WORDING.join("|")}|\\d{1,20}(?=${UNSPACED_SCRIPT_PATTERN.source})`,
  "g",
);
const DIGIT_PATTERN = /\p{N}/u;
const MASK_PATTERN = /^x{3}|^\d*x{2,}\d*$|^x\d{4}$/;
const FIGURE_SEPARATORS = new Set([".", "/", "-", ":", ","]);

/** Splits `description` into words and listed phrases, each with its kind. */
export function tokenizeDescription(description: string): Token[] {
  const words = splitWords(insertWordBreaks(description));
  const tokens: Token[] = [];
  let isNameStarted = false;
  let index = 0;
  for (let word = words[0]; word; word = words[index]) {
    const phrase = findPhrase(words, index);
    const hasDigit = !phrase && DIGIT_PATTERN.test(word.folded);
    const parts = hasDigit ? separateDigits(word, isNameStarted) : undefined;
    if (parts) {
      words.splice(index, 1, ...parts);
      continue;
    }

    const kind: TokenKind = hasDigit
      ? classifyNumber(word, words[index - 1], words[index + 1], isNameStarted)
      : classifyWord(word, words[index - 1], words[index + 1], phrase);
    const token = { kind, text: word.text, folded: word.folded, separator: word.separator };
    const wordCount = phrase?.foldedWords.length ?? 1;
    if (phrase) {
      token.text = phrase.spelling ?? joinTexts(words.slice(index, index + wordCount));
      token.folded = phrase.folded;
    }
    tokens.push(token);
    isNameStarted ||= kind === "word" || isListedName(kind);
    index += wordCount;
  }
  return tokens;
}

function insertWordBreaks(text: string): string {
  if (!UNSPACED_SCRIPT_PATTERN.test(text)) return text;
  // NFKC turns half-width kana and full-width digits into the forms that the lists use.
  return text.normalize("NFKC").replace(UNSPACED_BREAK_PATTERN, " $& ");
}

function classifyWord(
  word: Word,
  previous: Word | undefined,
  next: Word | undefined,
  phrase: Phrase | undefined,
): TokenKind {
  if (next?.separator.includes("*") && PROCESSORS.has(word.folded)) return "channel";
  const isDomainSuffix = word.separator === "." && DOMAIN_SUFFIXES.has(word.folded);
  if (isDomainSuffix || word.separator === "@") return "label";
  // "Slice & Co" and "Hair and Spa" are names, not legal forms.
  const isAfterAnd = word.separator.includes("&") || previous?.folded === "and";
  if (phrase?.kind === "legalSuffix" && isAfterAnd) return "generic";
  return phrase?.kind ?? (MASK_PATTERN.test(word.folded) ? "figure" : "word");
}

function classifyNumber(
  word: Word,
  previous: Word | undefined,
  next: Word | undefined,
  isNameStarted: boolean,
): TokenKind {
  // A bank identifier such as ABCDNL2A has the shape of a name with digits.
  if (previous?.folded === "bic") return "reference";

  const isJoinedToNumber =
    (FIGURE_SEPARATORS.has(word.separator) && startsWithDigit(previous)) ||
    (FIGURE_SEPARATORS.has(next?.separator ?? "") && startsWithDigit(next));
  const isMask = word.separator.includes("**") || MASK_PATTERN.test(word.folded);
  if (isJoinedToNumber || isMask) return "figure";

  // A short code between channel wording and a date is a terminal or card number.
  const isTerminalCode = previous !== undefined && word.folded.length <= 3 && startsWithDigit(next);
  return !isNameStarted && !isTerminalCode && isNameWithDigits(word) ? "word" : "reference";
}

function startsWithDigit(word: Word | undefined): boolean {
  const character = word?.folded.charAt(0) ?? "";
  return character >= "0" && character <= "9";
}

function joinTexts(words: Word[]): string {
  return words.map((word) => word.text).join(" ");
}
