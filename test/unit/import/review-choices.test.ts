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
    const prepared = { newRows, duplicateRows: [], likelyDuplicates: [] };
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
