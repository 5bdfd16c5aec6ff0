const WORDING_PATTERN = /[A-Za-z]{3}|[^ -~]/;
// A merchant category code stays, since it says what the merchant sells.
const REFERENCE_PATTERN = /\b(?=\d)(?:(?<=REF )\w+|(?<!MCC\W{0,2})\d{4,})/gi;
const DATE_PATTERN = /\b\d\d(?:[./:-]\d\d){1,2}\b/g;

/**
 * Replaces long numbers and dates with zeros, so that repeat visits to a shop give equal text. A
 * `description` without wording stays as it is: its numbers are all that tell it from others.
 */
export function maskReferences(description: string): string {
  if (!WORDING_PATTERN.test(description)) return description;
  return description.replace(REFERENCE_PATTERN, "0000").replace(DATE_PATTERN, "00.00");
}
