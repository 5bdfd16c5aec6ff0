const WORDING_PATTERN = /[A-Za-z]{3}|[^ -~]/;
// A code after REF, or a number of 4 or more digits that is not a merchant category code. The
// pattern opens with the digit, not the lookbehind, so that the engine can skip to digits.
const REFERENCE_PATTERN = /\d(?<=\b\d)(?:(?<=REF \d)\w*|(?<!MCC\W{0,2}\d)\d{3,})/gi;
const DATE_PATTERN = /\b\d\d(?:[./:-]\d\d){1,2}\b/g;

/**
 * Replaces long numbers and dates with zeros, so that repeat visits to a shop give equal text. A
 * `description` without wording stays as it is: its numbers are all that tell it from others.
 */
export function maskReferences(description: string): string {
  if (!WORDING_PATTERN.test(description)) return description;
  return description.replace(REFERENCE_PATTERN, "0000").replace(DATE_PATTERN, "00.00");
}
