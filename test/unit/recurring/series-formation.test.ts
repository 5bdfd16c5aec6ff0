import fc from "fast-check";
import { addDaysToDate } from "@/lib/dates/iso-date";
import { detectSeries } from "@/lib/recurring/detect-series";
import {
  createCharge,
  createMonthlyCharges,
  createSpacedCharges,
  detectChargeGroups,
  repeatAmount,
} from "./charge-builders";

it("describes four monthly charges as one series", () => {
  const charges = createMonthlyCharges("2026-01-05", repeatAmount(999, 4));
  expect(detectSeries(charges)).toEqual([
    {
      cadence: "monthly",
      charges,
      typicalAmountMinor: 999,
      firstDate: "2026-01-05",
      lastDate: "2026-04-05",
      nextExpected: "2026-05-05",
      hasFixedPrice: true,
    },
  ]);
});

it.each([0, 1, 2])("forms no series from %i charges", (count) => {
  expect(detectSeries(createMonthlyCharges("2026-01-05", repeatAmount(999, count)))).toEqual([]);
});

describe.each([3, 12])("with %i evenly spaced charges", (count) => {
  it.each([
    [5, []],
    [6, ["weekly"]],
    [8, ["weekly"]],
    [9, []],
    [26, []],
    [27, ["monthly"]],
    [33, ["monthly"]],
    [34, []],
    [84, []],
    [85, ["quarterly"]],
    [95, ["quarterly"]],
    [96, []],
    [354, []],
    [355, ["yearly"]],
    [375, ["yearly"]],
    [376, []],
  ])("an interval of %i days gives %j", (intervalDays, expected) => {
    const charges = createSpacedCharges("2014-01-05", intervalDays, repeatAmount(999, count));
    expect(detectSeries(charges).map((series) => series.cadence)).toEqual(expected);
  });
});

it.each([
  [[900, 1000, 1100], 1],
  [[899, 1000, 1100], 0],
  [[900, 1000, 1101], 0],
  [[1000, 1000, 1100], 1],
  [[1000, 1000, 1101], 0],
])("the amounts %j form %i series", (amounts, expected) => {
  expect(detectSeries(createMonthlyCharges("2026-01-05", amounts))).toHaveLength(expected);
});

it("forms one series from any charges that meet the base rule as a whole", () => {
  const step = fc.record({
    intervalDays: fc.integer({ min: 27, max: 33 }),
    amountMinor: fc.integer({ min: 955, max: 1045 }),
  });
  const property = fc.property(fc.array(step, { minLength: 3, maxLength: 40 }), (steps) => {
    let date = "2022-01-01";
    const charges = steps.map(({ intervalDays, amountMinor }) => {
      date = addDaysToDate(date, intervalDays);
      return createCharge(date, amountMinor);
    });
    expect(detectChargeGroups(charges)).toEqual([charges]);
  });
  fc.assert(property, { seed: 1 });
});

it("gives the same series for any input order", () => {
  const charges = [
    ...createMonthlyCharges("2026-01-05", [999, 999, 999, 1299, 1299]),
    ...createMonthlyCharges("2026-01-05", repeatAmount(299, 5)),
    ...createSpacedCharges("2026-01-02", 17, [4210, 1875, 6630, 540, 2999]),
  ];
  const expected = detectSeries(charges);
  const permutations = fc.shuffledSubarray(charges, { minLength: charges.length });
  const property = fc.property(permutations, (permutation) => {
    expect(detectSeries(permutation)).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});
