import { memoize } from "@/lib/collections";
import { normalizeFigure } from "./normalize-figure";
import { listCurrencyCodes } from "./vocabulary/currency-names";
import { type Direction, findDirection } from "./vocabulary/markers";

const MAX_AMOUNT_LENGTH = 48;
const PLAIN_PATTERN = /^-?\d(?:[\d.,]*\d)?$/;
const EXPONENT_PATTERN = /^([-+]?)(\d)([.,])(\d+)e\+?0?([0-8])$/i;
/** Non-ASCII digits, or a non-ASCII separator between digits. */
const NON_ASCII_NUMBER_PATTERN = /[\u0660-\u06f9\uff10-\uff19]|\d[^ -~]\d/;
/** The dot of "Rs.500" belongs to the prefix, and the dot of "$.50" to the number. */
const AMOUNT_PATTERN = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,' ]*\d)?)(\D*)$/u;
/** "12.-" and "12,–" are whole amounts, not negative ones. */
const NO_FRACTION_PATTERN = /0[.,]--?/;
/** Leaves out "K" and "S/", which beside a number are currency symbols. */
const DIRECTION_CODE_PATTERN = /^(?!k$)\p{L}+\.?$/u;
const AFFIX_WORD_PATTERN = /[^-+()'0\s]+/g;

type Affixes = {
  isNegative: boolean;
  /** From a marker such as "DR" or "CR". */
  direction: Direction | null;
  /** The code or symbol beside the digits, or "". */
  currencyText: string;
};

/** An amount's text, taken apart. The meaning of `digits` depends on the decimal separator. */
export type AmountParts = Affixes & {
  /** Digits with their separators: "1,234.50". */
  digits: string;
};

/** Returns null when `text` holds anything other than a number, signs, a currency and DR/CR. */
export function splitAmount(text: string): AmountParts | null {
  return splitWith(parseAffixes, text);
}

/** Returns a `splitAmount` for a whole column, in which the same few affixes repeat. */
export function createAmountSplitter(): typeof splitAmount {
  const readAffixes = memoize(parseAffixes);
  return (text) => splitWith(readAffixes, text);
}

function splitWith(readAffixes: typeof parseAffixes, rawText: string): AmountParts | null {
  if (rawText.length > MAX_AMOUNT_LENGTH) return null;
  if (PLAIN_PATTERN.test(rawText)) {
    const isNegative = rawText[0] === "-";
    const digits = isNegative ? rawText.slice(1) : rawText;
    return { digits, isNegative, direction: null, currencyText: "" };
  }
  const text = NON_ASCII_NUMBER_PATTERN.test(rawText) ? normalizeFigure(rawText) : rawText;
  const match = AMOUNT_PATTERN.exec(text) ?? AMOUNT_PATTERN.exec(expandExponent(text));
  const affixes = match && readAffixes(`${match[1]}0${match[3]}`);
  return affixes && { digits: match[2] ?? "", ...affixes };
}

/** Rewrites "1.25E+3" as "1250.0"; returns "" for any other text. */
function expandExponent(text: string): string {
  const [, sign, integer, separator, fraction, exponent] = EXPONENT_PATTERN.exec(text) ?? [];
  if (fraction === undefined) return "";
  const shift = Number(exponent);
  const digits = fraction.padEnd(shift + 4, "0");
  return `${sign}${integer}${digits.slice(0, shift)}${separator}${digits.slice(shift)}`;
}

/** `template` is the amount's text with "0" in place of its number. */
function parseAffixes(template: string): Affixes | null {
  const text = normalizeFigure(template).replace(NO_FRACTION_PATTERN, "0");
  // Some exports negate a credit twice: "--100.00".
  const isNegative = text.replace(/^--0/, "0").includes("-") || /\(.*0.*\)/.test(text);
  const affixes: Affixes = { isNegative, direction: null, currencyText: "" };
  for (const word of text.match(AFFIX_WORD_PATTERN) ?? []) {
    // One letter directly before a number is a reference such as "A12".
    const isReference = word.length === 1 && text.startsWith(`${word}0`);
    const direction =
      !isReference && DIRECTION_CODE_PATTERN.test(word) ? findDirection(word) : null;
    if (direction) affixes.direction = direction;
    else if (listCurrencyCodes(word).length > 0) affixes.currencyText = word;
    else if (word !== ".") return null;
  }
  return affixes;
}
