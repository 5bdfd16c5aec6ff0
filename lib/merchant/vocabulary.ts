import { groupBy } from "@/lib/collections";
import articles from "@/locales/merchant/articles.json";
import billingWords from "@/locales/merchant/billing-words.json";
import chains from "@/locales/merchant/chains.json";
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
  | "chain"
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
  /** The usual spelling, for a phrase of kind "chain" or "name". */
  spelling?: string;
};

type WordList = string[] | Record<string, string[]>;

function createPhrases(kind: PhraseKind, list: WordList, spelling?: string): Phrase[] {
  return Object.values(list)
    .flat()
    .map((folded) => ({ kind, folded, foldedWords: folded.split(" "), spelling }));
}

function createNames(kind: PhraseKind, variantsBySpelling: Record<string, string[]>): Phrase[] {
  return Object.entries(variantsBySpelling).flatMap(([spelling, variants]) =>
    createPhrases(kind, [foldPhrase(spelling), ...variants], spelling),
  );
}

// The lists are stored folded. Of two equal phrases the earlier one wins.
const PHRASES = [
  createNames("chain", chains),
  createNames("name", names),
  createPhrases("channel", channels),
  createPhrases("label", [...referenceLabels, ...legalPrefixes, ...unspacedWording]),
  createPhrases("connector", connectors),
  createPhrases("article", articles),
  createPhrases("generic", genericWords),
  createPhrases("month", months),
  createPhrases("billing", billingWords),
  createPhrases("legalSuffix", legalSuffixes),
  createPhrases("city", cities),
].flat();

const PHRASES_BY_FIRST_WORD = groupBy(PHRASES, (phrase) => phrase.foldedWords[0]);

export const PROCESSORS: ReadonlySet<string> = new Set(processors);
export const LOCATION_CODES: ReadonlySet<string> = new Set(Object.values(locationCodes).flat());
export const DOMAIN_SUFFIXES: ReadonlySet<string> = new Set(domainSuffixes);
/** Channel wording and legal forms that Chinese, Japanese and Korean join to the name. */
export const UNSPACED_WORDING: readonly string[] = unspacedWording;

/** Returns the longest listed phrase that starts at `words[index]`. */
export function findPhrase(words: readonly Word[], index: number): Phrase | undefined {
  let longest: Phrase | undefined;
  for (const phrase of PHRASES_BY_FIRST_WORD.get(words[index]?.folded) ?? []) {
    const { foldedWords } = phrase;
    if (foldedWords.length <= (longest?.foldedWords.length ?? 0)) continue;
    if (foldedWords.every((folded, offset) => words[index + offset]?.folded === folded)) {
      longest = phrase;
    }
  }
  return longest;
}

/** Whether `kind` is that of an entry in `chains.json` or `names.json`. */
export function isListedName(kind: string | undefined): boolean {
  return kind === "chain" || kind === "name";
}
