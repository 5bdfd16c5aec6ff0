import type { PreparedRow } from "@/lib/import/prepared-import";
import { applyReviewChoices } from "@/lib/import/review-choices";

const createRow = (lineNumber: number, amountMinor: number): PreparedRow => ({
  lineNumber,
  amountMinor,
  date: "2026-12-14",
  description: "Zelkova",
  currency: "EUR",
  normalizedMerchant: "zelkova",
  merchantName: "Zelkova",
  fingerprint: String(lineNumber),
  categoryId: "uncategorised",
  categorySource: "default",
  ruleId: null,
});

it.each([
  [["housing"], ["housing", "housing"]],
  [
    ["housing", "travel"],
    ["travel", "travel"],
  ],
  [["income"], ["uncategorised", "income"]],
  [
    ["housing", "income"],
    ["housing", "income"],
  ],
])(
  "after the choices %j, money out and money in have the categories %j",
  (categoryIds, expected) => {
    const newRows = [createRow(1, -500), createRow(2, 500)];
    const prepared = { newRows, duplicateRows: [], likelyDuplicates: [], rules: [] };
    const categoryChoices = categoryIds.map((categoryId) => ({
      normalizedMerchant: "zelkova",
      categoryId,
    }));

    const rows = applyReviewChoices(
      prepared,
      { categoryChoices, includedLineNumbers: [] },
      "income",
    );

    expect(rows.map(({ categoryId }) => categoryId)).toEqual(expected);
  },
);

describe("a choice for a merchant whose key is part of a longer one", () => {
  const newRows = [
    createRow(1, -500),
    { ...createRow(2, -500), normalizedMerchant: "zelkova cafe" },
  ];
  const SHORT_CHOICE = { normalizedMerchant: "zelkova", categoryId: "housing" };
  const LONG_CHOICE = { normalizedMerchant: "zelkova cafe", categoryId: "travel" };

  function listCategoryIds(categoryChoices, rules = []) {
    const prepared = { newRows, duplicateRows: [], likelyDuplicates: [], rules };
    const rows = applyReviewChoices(
      prepared,
      { categoryChoices, includedLineNumbers: [] },
      "income",
    );
    return rows.map(({ categoryId }) => categoryId);
  }

  it("shows on the longer merchant too, as its rule will", () => {
    expect(listCategoryIds([SHORT_CHOICE])).toEqual(["housing", "housing"]);
  });

  it("gives way to an earlier choice for the longer merchant", () => {
    expect(listCategoryIds([LONG_CHOICE, SHORT_CHOICE])).toEqual(["housing", "travel"]);
  });

  it("gives way to a stored rule for the longer merchant", () => {
    const rules = [{ id: "rule", pattern: "zelkova cafe", categoryId: "travel" }];

    expect(listCategoryIds([SHORT_CHOICE], rules)).toEqual(["housing", "uncategorised"]);
  });
});
