import { foldText } from "@/lib/text/fold-text";

const NON_ASCII_PATTERN = /[^ -~]/;
const BIDI_CONTROL_PATTERN = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
// Japanese statements mark a negative amount with a triangle.
const MINUS_PATTERN = /[\u2010-\u2015\u2212△▲]/g;

/** Folds the text of a date or an amount, and makes its digits, signs and separators ASCII. */
export function normalizeFigure(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase().trim();
  return foldText(text.replace(/[’‘´ʼ٬]/g, "'"))
    .replace(BIDI_CONTROL_PATTERN, "")
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(MINUS_PATTERN, "-")
    .replaceAll("٫", ".")
    .trim();
}
