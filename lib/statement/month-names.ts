import { foldText } from "@/lib/text/fold-text";
import { createLazy } from "./vocabulary/create-lazy";
import { LANGUAGES } from "./vocabulary/languages";

const MIN_ABBREVIATION_LENGTH = 3;

/** Maps each name and each prefix that fits only one month of the language to that month. */
function indexMonths(months: string[][]): Map<string, number> {
  const names = months.flatMap((spellings, index) =>
    spellings.map((spelling) => ({ name: foldText(spelling), month: index + 1 })),
  );
  const monthsByWord = new Map(names.map(({ name, month }) => [name, month]));
  for (const { name, month } of names) {
    for (let length = MIN_ABBREVIATION_LENGTH; length < name.length; length += 1) {
      const prefix = name.slice(0, length);
      const isShared = names.some(
        (other) => other.month !== month && other.name.startsWith(prefix),
      );
      if (!isShared) monthsByWord.set(prefix, month);
    }
  }
  return monthsByWord;
}

export const getMonthsByWord = createLazy(
  () => new Map(LANGUAGES.toReversed().flatMap(({ months = [] }) => [...indexMonths(months)])),
);

/** Returns the month (1 to 12) that `word` names or abbreviates in any supported language. */
export function findMonthNumber(word: string): number | null {
  return getMonthsByWord().get(foldText(word).replace(/\.$/, "")) ?? null;
}
