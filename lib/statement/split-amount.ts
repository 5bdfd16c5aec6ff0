import { normalizeFigure } from "./normalize-figure";
import { listCurrencyCodes } from "./vocabulary/currency-names";
import { type Direction, findDirection } from "./vocabulary/markers";

const MAX_AMOUNT_LENGTH = 48;
const PLAIN_PATTERN = /^-?\d+(?:[.,]\d+)?$/;
const AMOUNT_PATTERN = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$/;
const ABBREVIATION_DOT_PATTERN = /(\p{L})\.(?=\d)/u;
/** "12.-" and "12,–" are whole amounts, not negative ones. */
const NO_FRACTION_PATTERN = /(\d)[.,]--?(?!\d)/;
/** Leaves out "K" and "S/", which beside a number are currency symbols. */
const DIRECTION_CODE_PATTERN = /^(?!k$)\p{L}+\.?$/u;
const SIGN_PATTERN = /[-+()']/g;

/** An amount's text, taken apart. The meaning of `digits` depends on the decimal separator. */
export type AmountParts = {
  /** Digits with their separators: "1,234.50". */
  digits: string;
  isNegative: boolean;
  /** From a marker such as "DR" or "CR". */
  direction: Direction | null;
  /** The code or symbol beside the digits, or "". */
  currencyText: string;
};

/** Returns null when `rawText` holds anything other than a number, signs, a currency and DR/CR. */
export function splitAmount(rawText: string): AmountParts | null {
  if (rawText.length > MAX_AMOUNT_LENGTH) return null;
  if (PLAIN_PATTERN.test(rawText)) {
    const isNegative = rawText.startsWith("-");
    const digits = isNegative ? rawText.slice(1) : rawText;
    return { digits, isNegative, direction: null, currencyText: "" };
  }
  const text = normalizeFigure(rawText)
    .replace(ABBREVIATION_DOT_PATTERN, "$1 ")
    .replace(NO_FRACTION_PATTERN, "$1");
  const [, prefix = "", digits, suffix = ""] = AMOUNT_PATTERN.exec(text) ?? [];
  if (digits === undefined) return null;
  const affixes = `${prefix} ${suffix}`;
  const isNegative = affixes.includes("-") || (prefix.includes("(") && suffix.includes(")"));
  const parts: AmountParts = { digits, isNegative, direction: null, currencyText: "" };
  for (const word of affixes.replace(SIGN_PATTERN, " ").match(/\S+/g) ?? []) {
    const direction = DIRECTION_CODE_PATTERN.test(word) ? findDirection(word) : null;
    if (direction) parts.direction = direction;
    else if (listCurrencyCodes(word).length > 0) parts.currencyText = word;
    else if (word !== ".") return null;
  }
  return parts;
}
