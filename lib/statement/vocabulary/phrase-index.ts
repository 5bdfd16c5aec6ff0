import { groupBy } from "@/lib/collections";
import { foldText } from "@/lib/text/fold-text";

/** A shorter phrase matches whole words only; a longer one also matches inside compounds. */
const MIN_COMPOUND_PART_LENGTH = 5;
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const NON_LETTER_PATTERN = /[^\p{L}\p{M}]+/gu;

/** Folds `text` and reduces it to its words, without digits or punctuation. */
export function normalizePhrase(text: string): string {
  return foldText(text).replace(NON_LETTER_PATTERN, " ").trim();
}

/** Looks up normalized text in lists of phrases, each of which carries one or more tags. */
export type PhraseIndex<Tag> = {
  /** Returns the tags of the phrase that equals `text`. */
  matchWhole: (text: string) => Tag[];
  /** Returns the tags of the phrases in `text`. The longest phrase hides those inside it. */
  matchParts: (text: string) => Set<Tag>;
};

export function createPhraseIndex<Tag extends string>(
  phraseLists: Partial<Record<Tag, string[]>>[],
): PhraseIndex<Tag> {
  const tagsByPhrase = new Map<string, Tag[]>();
  for (const phrasesByTag of phraseLists) {
    for (const tag in phrasesByTag) {
      for (const phrase of (phrasesByTag[tag] ?? []).map(normalizePhrase)) {
        tagsByPhrase.set(phrase, [...(tagsByPhrase.get(phrase) ?? []), tag]);
      }
    }
  }
  const longestFirst = [...tagsByPhrase.keys()].sort((left, right) => right.length - left.length);
  const phrasesByInitial = groupBy(longestFirst, (phrase) => phrase.charAt(0));
  const matchWhole = (text: string) => tagsByPhrase.get(text) ?? [];

  function matchParts(text: string): Set<Tag> {
    const tags = new Set<Tag>();
    let index = 0;
    while (index < text.length) {
      const phrases = phrasesByInitial.get(text.charAt(index));
      const phrase = phrases?.find((candidate) => isPhraseAt(text, candidate, index));
      for (const tag of phrase ? matchWhole(phrase) : []) tags.add(tag);
      index += phrase?.length ?? 1;
    }
    return tags;
  }

  return { matchWhole, matchParts };
}

function isPhraseAt(text: string, phrase: string, index: number): boolean {
  if (!text.startsWith(phrase, index)) return false;
  if (UNSPACED_SCRIPT_PATTERN.test(phrase)) return true;
  const isWordStart = (text[index - 1] ?? " ") === " ";
  const isWordEnd = (text[index + phrase.length] ?? " ") === " ";
  const isCompoundPart = phrase.length >= MIN_COMPOUND_PART_LENGTH && !phrase.includes(" ");
  return isCompoundPart || (isWordStart && isWordEnd);
}
