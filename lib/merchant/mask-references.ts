const WORDING_PATTERN = /[A-Za-z]{3}|[^ -~]/;
// Four letters before the digits can be a word that names a category, as in "REF RENT2026".
const LABELLED_CODE_PATTERN = /\bREF [A-Z]{0,3}\d\w*/gi;
// 4 or more digits that are not a merchant category code. The pattern opens with the digit, not
// the lookbehind, so that the engine can skip to digits.
const LONG_NUMBER_PATTERN = /\d(?<=\b\d)(?<!MCC\W{0,2}\d)\d{3,}/gi;
const DATE_PATTERN = /\b\d\d(?:[./:-]\d\d){1,2}\b/g;

/**
 * Replaces codes, long numbers and dates with zeros, so that repeat visits to a shop give equal
 * text. A `description` without wording stays as it is: its numbers are all that tell it from others.
 */
export function maskReferences(description: string): string {
  if (!WORDING_PATTERN.test(description)) return description;
  return description
    .replace(LABELLED_CODE_PATTERN, "REF 0000")
    .replace(LONG_NUMBER_PATTERN, "0000")
    .replace(DATE_PATTERN, "00.00");
}
