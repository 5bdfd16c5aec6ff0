import { isNameWithDigits, separateDigits } from "./separate-digits";
import { splitWords, type Word } from "./split-words";
import {
  DOMAIN_SUFFIXES,
  findPhrase,
  type Phrase,
  type PhraseKind,
  PROCESSORS,
  UNSPACED_WORDING,
} from "./vocabulary";

export type TokenKind =
  | PhraseKind
  | "word"
  /** The word before ".com" or "@". */
  | "address"
  /** A store number or a reference code. */
  | "reference"
  /** A date, time, amount or card mask. */
  | "figure";

export type Token = Word & { kind: TokenKind };

const MAXIMUM_DESCRIPTION_LENGTH = 400;
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af\uff00-\uffef]/;
const UNSPACED_BREAK_PATTERN = new RegExp(
  `${UNSPACED_WORDING.join("|")}|\\d+(?=${UNSPACED_SCRIPT_PATTERN.source})`,
  "g",
);
const DIGIT_PATTERN = /\p{N}/u;
const NUMBER_PATTERN = /^\d+$/;
const MASK_PATTERN = /^x{3}|^\d*x{2,}\d*$|^x\d{4}$/;
const FIGURE_SEPARATORS = new Set([".", "/", "-", ":", ","]);
const PREFIX_KINDS = new Set<TokenKind>(["channel", "label", "reference", "figure"]);

/** Whether a token of `kind` is never part of a merchant's name. */
export function isPrefixKind(kind: TokenKind): boolean {
  return PREFIX_KINDS.has(kind);
}

/** Splits `description` into words and listed phrases, each with its kind. */
export function tokenizeDescription(description: string): Token[] {
  const words = splitWords(insertWordBreaks(description.slice(0, MAXIMUM_DESCRIPTION_LENGTH)));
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
      ? classifyNumber(word, words[index + 1], words[index - 1], isNameStarted)
      : classifyWord(word, words[index + 1], phrase);
    const wordCount = phrase?.foldedWords.length ?? 1;
    const token = createToken(kind, word);
    const isRespelled = phrase !== undefined && (wordCount > 1 || kind === "name");
    tokens.push(
      isRespelled ? joinWords(token, words.slice(index, index + wordCount), phrase) : token,
    );
    isNameStarted ||= kind === "word" || kind === "name" || kind === "address";
    index += wordCount;
  }
  return tokens;
}

function insertWordBreaks(text: string): string {
  if (!UNSPACED_SCRIPT_PATTERN.test(text)) return text;
  // NFKC turns half-width kana and full-width digits into the forms that the lists use.
  return text.normalize("NFKC").replace(UNSPACED_BREAK_PATTERN, " $& ");
}

function classifyWord(word: Word, next: Word | undefined, phrase: Phrase | undefined): TokenKind {
  if (PROCESSORS.has(word.folded) && next?.separator.includes("*")) return "channel";
  if (phrase) return phrase.kind;
  if (MASK_PATTERN.test(word.folded)) return "figure";
  const isDomain = next?.separator === "." && DOMAIN_SUFFIXES.has(next.folded);
  return isDomain || next?.separator === "@" ? "address" : "word";
}

function classifyNumber(
  word: Word,
  next: Word | undefined,
  previous: Word | undefined,
  isNameStarted: boolean,
): TokenKind {
  const isJoinedToNumber =
    (FIGURE_SEPARATORS.has(word.separator) && NUMBER_PATTERN.test(previous?.folded ?? "")) ||
    (next !== undefined && FIGURE_SEPARATORS.has(next.separator) && /^\d/.test(next.folded));
  const isMask = word.separator.includes("**") || MASK_PATTERN.test(word.folded);
  if (isJoinedToNumber || isMask) return "figure";
  return !isNameStarted && isNameWithDigits(word) ? "word" : "reference";
}

function createToken(kind: TokenKind, word: Word): Token {
  return { kind, text: word.text, folded: word.folded, separator: word.separator };
}

function joinWords(token: Token, words: Word[], phrase: Phrase): Token {
  const text = phrase.spelling ?? words.map((word) => word.text).join(" ");
  return { ...token, text, folded: phrase.foldedWords.join(" ") };
}
