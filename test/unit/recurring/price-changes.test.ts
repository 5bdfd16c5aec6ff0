import {
  findRecentPriceChange,
  getCurrentAmount,
  hasFixedPrice,
  listPriceChanges,
} from "@/lib/recurring/price-changes";
import { createMonthlyCharges, repeatAmount } from "./charge-builders";

const createCharges = (amounts: number[]) => createMonthlyCharges("2026-01-05", amounts);
const ONE_TIME_FEE_AMOUNTS = [...repeatAmount(999, 6), 1499, ...repeatAmount(999, 5)];

describe("listPriceChanges", () => {
  it("reports a rise at the first charge at the new price", () => {
    expect(listPriceChanges(createCharges([999, 999, 999, 1299]))).toEqual([
      { date: "2026-04-05", previousAmountMinor: 999, amountMinor: 1299 },
    ]);
  });

  it("lists rises and reductions oldest first", () => {
    expect(listPriceChanges(createCharges([999, 999, 1049, 1049, 799, 799]))).toEqual([
      { date: "2026-03-05", previousAmountMinor: 999, amountMinor: 1049 },
      { date: "2026-05-05", previousAmountMinor: 1049, amountMinor: 799 },
    ]);
  });

  it("reports a step in a price that fluctuates with an exchange rate", () => {
    expect(listPriceChanges(createCharges([912, 921, 908, 917, 925, 1190]))).toEqual([
      { date: "2026-06-05", previousAmountMinor: 917, amountMinor: 1190 },
    ]);
  });

  it.each([
    ["a constant price", [999, 999, 999]],
    ["a bill that varies", [8000, 8400, 7700, 8100, 7600, 8500, 8800]],
    ["a bill that repeats an amount by chance", [5000, 5000, 5200, 4900, 5100]],
    ["a one-time fee", ONE_TIME_FEE_AMOUNTS],
  ])("reports nothing for %s", (_, amounts) => {
    expect(listPriceChanges(createCharges(amounts))).toEqual([]);
  });
});

it.each([
  ["a clean step", [999, 999, 1299, 1299], true],
  ["a one-time fee in a year", ONE_TIME_FEE_AMOUNTS, true],
  ["a steady drift", [1000, 1010, 1020, 1030], false],
  ["frequent extra charges", [3000, 3000, 3120, 3000, 3000, 3250, 3000], false],
])("the price is fixed with %s %j: %s", (_, amounts, expected) => {
  expect(hasFixedPrice(createCharges(amounts))).toBe(expected);
});

it.each([
  ["monthly", [999, 999, 999, 1299], 1299],
  ["monthly", [7000, 7400, 8100, 7600, 7900], 7900],
  ["yearly", [10_000, 10_600, 11_200], 11_200],
] as const)("the current amount of %s charges %j is %i", (cadence, amounts, expected) => {
  expect(getCurrentAmount(createCharges([...amounts]), cadence)).toBe(expected);
});

it.each([
  [6, "2026-04-05"],
  [7, undefined],
])("the recent price change %i months after a rise is dated %s", (monthCount, expectedDate) => {
  const charges = createCharges([999, 999, 999, 1299, ...repeatAmount(1299, monthCount)]);
  expect(findRecentPriceChange(charges)?.date).toBe(expectedDate);
});
