import { createLazy } from "@/lib/statement/vocabulary/create-lazy";
import { normalizePhrase } from "@/lib/statement/vocabulary/phrase-index";
import { findSummaryReason } from "@/lib/statement/vocabulary/summary-phrases";
import cs from "@/locales/screenshot/cs.json";
import da from "@/locales/screenshot/da.json";
import de from "@/locales/screenshot/de.json";
import en from "@/locales/screenshot/en.json";
import es from "@/locales/screenshot/es.json";
import fi from "@/locales/screenshot/fi.json";
import fr from "@/locales/screenshot/fr.json";
import hu from "@/locales/screenshot/hu.json";
import id from "@/locales/screenshot/id.json";
import it from "@/locales/screenshot/it.json";
import nb from "@/locales/screenshot/nb.json";
import nl from "@/locales/screenshot/nl.json";
import pl from "@/locales/screenshot/pl.json";
import pt from "@/locales/screenshot/pt.json";
import ro from "@/locales/screenshot/ro.json";
import sv from "@/locales/screenshot/sv.json";
import tr from "@/locales/screenshot/tr.json";

type Language = {
  today: string[];
  yesterday: string[];
  dayBeforeYesterday: string[];
  /** Seven lists of spellings, from Monday. */
  weekdays: string[][];
  /** Words before a time of day: "at". */
  timePrefixes: string[];
  /** Labels of balances and totals, in addition to those of statement files. */
  summaries: string[];
  /** Titles of lists and of their sections. */
  headings: string[];
};

const LANGUAGES: Language[] = [en, de, fr, es, pt, it, nl, sv, nb, da, fi, pl, cs, hu, ro, tr, id];

/** Maps each phrase to the index of its list within the lists that `getLists` selects. */
function createListLookup(getLists: (language: Language) => string[][]) {
  const getIndexesByPhrase = createLazy(() => {
    const entries = LANGUAGES.flatMap((language) =>
      getLists(language).flatMap((phrases, index) =>
        phrases.map((phrase) => [normalizePhrase(phrase), index] as const),
      ),
    );
    return new Map(entries);
  });
  return (text: string) => getIndexesByPhrase().get(normalizePhrase(text)) ?? null;
}

const getWeekdayNames = createLazy(() =>
  LANGUAGES.flatMap(({ weekdays }) => weekdays.flat()).map(normalizePhrase),
);
const findTimePrefix = createListLookup(({ timePrefixes }) => [timePrefixes]);
const findSummary = createListLookup(({ summaries }) => [summaries]);
const findHeading = createListLookup(({ headings }) => [headings]);

/** Returns 0 for "Today", 1 for "Yesterday" and 2 for the day before. */
export const findDaysAgo: (text: string) => number | null = createListLookup(
  ({ today, yesterday, dayBeforeYesterday }) => [today, yesterday, dayBeforeYesterday],
);

/** Returns 0 for Monday to 6 for Sunday. */
export const findWeekdayIndex: (text: string) => number | null = createListLookup(
  ({ weekdays }) => weekdays,
);

/** Returns whether `word` is a weekday's name or its start: "Fri", "Do.". */
export function isWeekdayPrefix(word: string): boolean {
  const prefix = normalizePhrase(word);
  return prefix.length >= 2 && getWeekdayNames().some((name) => name.startsWith(prefix));
}

export function isTimePrefix(text: string): boolean {
  return findTimePrefix(text) !== null;
}

/** Matches whole phrases only, so that "Balance Yoga" remains a merchant. */
export function isSummaryLabel(text: string): boolean {
  return findSummary(text) !== null || findSummaryReason(text) !== null;
}

export function isHeading(text: string): boolean {
  return findHeading(text) !== null;
}
