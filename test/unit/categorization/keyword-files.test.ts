import { readdirSync } from "node:fs";
import { z } from "zod";
import { createCategorizer } from "@/lib/categorization/create-categorizer";
import { KEYWORD_FILES, type KeywordLists } from "@/lib/categorization/keyword-files";
import { SYSTEM_CATEGORIES } from "@/lib/categorization/system-categories";
import { memoize } from "@/lib/collections";
import { normalizeMerchant } from "@/lib/merchant/normalize-merchant";
import { foldPhrase } from "@/lib/merchant/split-words";
import currencies from "@/lib/money/currencies.json";

const CATEGORY_KEYS = SYSTEM_CATEGORIES.map(({ key }) => key);
// ISO 4217 reserves this code for "no currency", so no local keyword applies to it.
const NO_CURRENCY = "XXX";

const listsSchema = z.partialRecord(
  z.enum(CATEGORY_KEYS),
  z.array(z.string().regex(/^(?:[*^]?[^*^$]{2,}\*?|\^[^*^$]{2,}\$)$/)),
);
const fileSchema = z.strictObject({
  currencies: z.array(z.enum(currencies.map(({ code }) => code))).optional(),
  keywords: listsSchema,
  localKeywords: listsSchema.optional(),
  weakKeywords: listsSchema.optional(),
});

const getCategorizer = memoize((accountCurrency: string) =>
  createCategorizer({
    rules: [],
    manualAssignments: [],
    categoryIdsByKey: new Map(CATEGORY_KEYS.map((key) => [key, key])),
    accountCurrency,
  }),
);

/** Returns the entries that, as a whole description, do not get the category that lists them. */
function listIneffectiveEntries(lists: KeywordLists | undefined, currency: string): string[] {
  return Object.entries(lists ?? {}).flatMap(([categoryKey, entries]) =>
    entries.filter((entry) => {
      const amountMinor = categoryKey === "income" ? 1 : -1;
      const merchant = normalizeMerchant(entry.replace(/[*^$]/g, ""));
      return getCategorizer(currency)(merchant, amountMinor).categoryId !== categoryKey;
    }),
  );
}

describe("the keyword files", () => {
  it("are all imported", () => {
    const paths = readdirSync("locales/keywords", { recursive: true, encoding: "utf8" });
    expect(new Set(KEYWORD_FILES).size).toBe(paths.filter((path) => path.endsWith(".json")).length);
  });

  it("use known sections, category keys, currencies and markers", () => {
    expect(z.array(fileSchema).safeParse(KEYWORD_FILES).error?.issues).toBeUndefined();
  });

  it("hold folded entries only", () => {
    const phrases = KEYWORD_FILES.flatMap((file) => [
      file.keywords,
      file.localKeywords,
      file.weakKeywords,
    ])
      .flatMap((lists) => Object.values(lists ?? {}).flat())
      .map((entry) => entry.replace(/[*^$]/g, ""));
    expect(phrases.filter((phrase) => phrase !== foldPhrase(phrase))).toEqual([]);
  });

  it("name their currencies when they have local keywords", () => {
    expect(KEYWORD_FILES.filter((file) => file.localKeywords && !file.currencies)).toEqual([]);
  });

  it("have no worldwide keyword that another one overrides", () => {
    const entries = KEYWORD_FILES.flatMap((file) => [
      ...listIneffectiveEntries(file.keywords, NO_CURRENCY),
      ...listIneffectiveEntries(file.weakKeywords, NO_CURRENCY),
    ]);
    expect(entries).toEqual([]);
  });

  it("have no local keyword that another one overrides", () => {
    // Each currency costs an index, so this tries a file's first one and the shared euro.
    const entries = KEYWORD_FILES.flatMap(({ currencies = [], localKeywords }) =>
      currencies
        .filter((currency, index) => index === 0 || currency === "EUR")
        .flatMap((currency) => listIneffectiveEntries(localKeywords, currency)),
    );
    expect(entries).toEqual([]);
  });
});
