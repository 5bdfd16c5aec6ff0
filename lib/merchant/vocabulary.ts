import { groupBy } from "@/lib/collections";
import articles from "@/locales/merchant/articles.json";
import billingWords from "@/locales/merchant/billing-words.json";
import channels from "@/locales/merchant/channels.json";
import cities from "@/locales/merchant/cities.json";
import connectors from "@/locales/merchant/connectors.json";
import domainSuffixes from "@/locales/merchant/domain-suffixes.json";
import genericWords from "@/locales/merchant/generic-words.json";
import legalPrefixes from "@/locales/merchant/legal-prefixes.json";
import legalSuffixes from "@/locales/merchant/legal-suffixes.json";
import locationCodes from "@/locales/merchant/location-codes.json";
import months from "@/locales/merchant/months.json";
import names from "@/locales/merchant/names.json";
import processors from "@/locales/merchant/processors.json";
import referenceLabels from "@/locales/merchant/reference-labels.json";
import unspacedWording from "@/locales/merchant/unspaced-wording.json";
import { foldPhrase, type Word } from "./split-words";

export type PhraseKind =
  | "name"
  | "channel"
  | "label"
  | "connector"
  | "article"
  | "generic"
  | "month"
  | "billing"
  | "legalSuffix"
  | "city";

export type Phrase = {
  kind: PhraseKind;
  folded: string;
  foldedWords: string[];
  /** The usual spelling, for a phrase of kind "name". */
  spelling?: string;
};

type WordList = string[] | Record<string, string[]>;

function foldList(list: WordList): string[] {
  return Object.values(list).flat().map(foldPhrase);
}

function createPhrases(kind: PhraseKind, list: WordList): Phrase[] {
  return foldList(list).map((folded) => ({ kind, folded, foldedWords: folded.split(" ") }));
}

// Of two equal phrases the earlier one wins.
const PHRASES = [
  ...Object.entries(names).flatMap(([spelling, variants]) =>
    createPhrases("name", [spelling, ...variants]).map((phrase) => ({ ...phrase, spelling })),
  ),
  ...createPhrases("channel", channels),
  ...createPhrases("label", [...referenceLabels, ...legalPrefixes, ...unspacedWording]),
  ...createPhrases("connector", connectors),
  ...createPhrases("article", articles),
  ...createPhrases("generic", genericWords),
  ...createPhrases("month", months),
  ...createPhrases("billing", billingWords),
  ...createPhrases("legalSuffix", legalSuffixes),
  ...createPhrases("city", cities),
].sort((left, right) => right.foldedWords.length - left.foldedWords.length);

const PHRASES_BY_FIRST_WORD = groupBy(PHRASES, (phrase) => phrase.foldedWords[0]);

export const PROCESSORS: ReadonlySet<string> = new Set(foldList(processors));
export const LOCATION_CODES: ReadonlySet<string> = new Set(foldList(locationCodes));
export const DOMAIN_SUFFIXES: ReadonlySet<string> = new Set(domainSuffixes);
/** Channel wording and legal forms that Chinese, Japanese and Korean join to the name. */
export const UNSPACED_WORDING: readonly string[] = unspacedWording;

/** Returns the longest listed phrase that starts at `words[index]`. */
export function findPhrase(words: readonly Word[], index: number): Phrase | undefined {
  return PHRASES_BY_FIRST_WORD.get(words[index]?.folded)?.find(({ foldedWords }) =>
    foldedWords.every((folded, offset) => words[index + offset]?.folded === folded),
  );
}
