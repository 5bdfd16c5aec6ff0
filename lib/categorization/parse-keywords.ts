import { foldPhrase } from "@/lib/merchant/split-words";
import type { KeywordFile, KeywordLists } from "./keyword-files";
import { type CategoryKey, SYSTEM_CATEGORIES } from "./system-categories";

export type KeywordStrength = "strong" | "local" | "weak";

export type Keyword = {
  /** The folded text to find, with a space at each end that must be a word boundary. */
  searchText: string;
  categoryKey: CategoryKey;
  strength: KeywordStrength;
  /** Whether the merchant's name must start with the keyword. */
  isAnchored: boolean;
};

const UNSPACED_START_PATTERN = /^[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const UNSPACED_END_PATTERN = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]$/;
// A shorter phrase can be an unrelated word once its spaces are gone ("car go", "the gym").
const MINIMUM_JOINED_LENGTH = 7;
// A shorter keyword can be the start of an unrelated word ("transit", "transition").
const MINIMUM_OPEN_ENDED_LENGTH = 8;

/** Returns the keywords of `files` that apply to an account in `accountCurrency`. */
export function parseKeywords(files: KeywordFile[], accountCurrency: string): Keyword[] {
  return files.flatMap((file) => [
    ...parseLists(file.keywords, "strong").flatMap(addOpenEndedVariant),
    ...parseLists(file.currencies?.includes(accountCurrency) ? file.localKeywords : {}, "local"),
    ...parseLists(file.weakKeywords, "weak"),
  ]);
}

function parseLists(lists: KeywordLists | undefined, strength: KeywordStrength): Keyword[] {
  return SYSTEM_CATEGORIES.flatMap(({ key: categoryKey }) =>
    (lists?.[categoryKey] ?? []).flatMap((entry) =>
      listSearchTexts(entry).map((searchText) => ({
        searchText,
        categoryKey,
        strength,
        isAnchored: entry.startsWith("^"),
      })),
    ),
  );
}

/** Fixed-width fields join a name to the city after it, as in "CARREFOURLYON". */
function addOpenEndedVariant(keyword: Keyword): Keyword[] {
  const lastWord = keyword.searchText.trimEnd().split(" ").at(-1) ?? "";
  const isLong =
    keyword.searchText.trim().length >= MINIMUM_OPEN_ENDED_LENGTH && lastWord.length > 3;
  if (!isLong || !keyword.searchText.endsWith(" ")) return [keyword];
  return [keyword, { ...keyword, searchText: keyword.searchText.trimEnd(), strength: "weak" }];
}

/** Returns the search text of `entry` and, for a phrase, the run-together spelling too. */
function listSearchTexts(entry: string): string[] {
  const phrase = foldPhrase(entry);
  const start = entry.startsWith("*") || UNSPACED_START_PATTERN.test(phrase) ? "" : " ";
  const end = entry.endsWith("*") || UNSPACED_END_PATTERN.test(phrase) ? "" : " ";
  const joined = phrase.replaceAll(" ", "");
  const hasJoinedSpelling = joined !== phrase && joined.length >= MINIMUM_JOINED_LENGTH;
  return (hasJoinedSpelling ? [phrase, joined] : [phrase]).map((text) => start + text + end);
}
