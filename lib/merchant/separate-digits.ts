import { splitWords, type Word } from "./split-words";
import { findPhrase, isListedName } from "./vocabulary";

const LETTERS_FIRST_PATTERN = /^(\P{N}{2,})(\p{N}+|\p{N}{2,}\P{N}{1,3})$/u;
const DIGITS_FIRST_PATTERN = /^(\p{N}+)(\P{N}{3,})$/u;
const SHORT_NUMBER_NAME_PATTERN = /^(?:\D\d{1,2}|\D*\d{1,2}\D{1,15})$/;
const UNPRONOUNCEABLE_PATTERN = /^[^aeiouy\u0080-\uffff]+$|[b-df-hj-np-tv-xz]{5}/;
const MINIMUM_STEM_LENGTH = 4;
// Four letters before a long number are a bank or terminal code, such as SBIN0001234.
const MAXIMUM_STORE_NUMBER_LENGTH = 5;

/**
 * Splits a word from the number joined to it ("TESCO1234", "POS12MAR"). Returns undefined when the
 * letters of `word` look like part of a reference code. `isNameStarted` makes the test stricter,
 * since references mostly follow the name.
 */
export function separateDigits(word: Word, isNameStarted: boolean): Word[] | undefined {
  const lettersFirst = LETTERS_FIRST_PATTERN.exec(word.text);
  const match = lettersFirst ?? DIGITS_FIRST_PATTERN.exec(word.text);
  if (!match) return undefined;

  const parts = splitWords(`${word.separator}${match[1]} ${match[2]}`);
  const [letters, digits] = lettersFirst ? parts : parts.toReversed();
  if (!letters || !digits) return undefined;

  const kind = findPhrase([letters], 0)?.kind;
  if (!isNameStarted && (isListedName(kind) || kind === "channel" || kind === "month"))
    return parts;
  const isStoreNumber = lettersFirst && /\d$/.test(digits.folded) && !word.separator.includes("*");
  if (isNameStarted && !isStoreNumber) return undefined;
  if (!lettersFirst && isNameWithDigits(word)) return undefined;
  return kind === "generic" || isStem(letters.folded, digits.text.length) ? parts : undefined;
}

/** Whether `word` has the shape of O2, 3M, Car2Go or 1Password. */
export function isNameWithDigits(word: Word): boolean {
  return SHORT_NUMBER_NAME_PATTERN.test(word.folded);
}

function isStem(letters: string, digitCount: number): boolean {
  const minimumLength = MINIMUM_STEM_LENGTH + (digitCount > MAXIMUM_STORE_NUMBER_LENGTH ? 1 : 0);
  return letters.length >= minimumLength && !UNPRONOUNCEABLE_PATTERN.test(letters);
}
