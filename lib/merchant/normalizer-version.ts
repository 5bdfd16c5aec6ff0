/**
 * Raise this whenever a description can get another key or name, so that stored ones are derived
 * again. It has its own file so that start-up can read it without loading the word lists.
 */
export const NORMALIZER_VERSION = 2;
