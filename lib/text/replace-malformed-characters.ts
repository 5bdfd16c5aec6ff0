// With the u flag, the range matches only a surrogate that is not half of a pair.
const MALFORMED_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

/**
 * Replaces NUL and lone surrogates with U+FFFD. SQLite's text functions and expo-sqlite on iOS end
 * a string at NUL, and a lone surrogate has no UTF-8 encoding.
 */
export function replaceMalformedCharacters(text: string): string {
  return text.replace(MALFORMED_CHARACTER_PATTERN, "\ufffd");
}
