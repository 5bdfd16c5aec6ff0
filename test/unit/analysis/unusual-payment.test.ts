import { getUnusualMultiple } from "@/lib/analysis/unusual-payment";

describe("getUnusualMultiple", () => {
  it.each([
    [2000, [900, 1000, 1000, 5000], 2],
    [1999, [900, 1000, 1000, 5000], null],
    [9000, [1000, 1000, 1000], null],
    [9000, [0, 0, 0, 0], null],
  ])("marks %i after %j with %s", (spendingMinor, earlierPaymentsMinor, expected) => {
    expect(getUnusualMultiple(spendingMinor, earlierPaymentsMinor)).toBe(expected);
  });
});
