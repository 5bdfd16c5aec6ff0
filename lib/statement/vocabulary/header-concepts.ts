import { createLazy } from "./create-lazy";
import { type HeaderConcept, LANGUAGES } from "./languages";
import { createPhraseIndex, normalizePhrase } from "./phrase-index";

const MAX_LABEL_LENGTH = 100;
const CAMEL_CASE_PATTERN = /([a-z])([A-Z])/g;

export const getHeaderIndex = createLazy(() =>
  createPhraseIndex<HeaderConcept>(LANGUAGES.map(({ headers }) => headers)),
);

/** Returns what the words of a column heading mean, in any supported language. */
export function findHeaderConcepts(label: string): Set<HeaderConcept> {
  if (label.length > MAX_LABEL_LENGTH) return new Set();
  return getHeaderIndex().matchParts(normalizePhrase(label.replace(CAMEL_CASE_PATTERN, "$1 $2")));
}

export function hasConcept(concepts: Set<HeaderConcept>, ...expected: HeaderConcept[]): boolean {
  return expected.some((concept) => concepts.has(concept));
}
