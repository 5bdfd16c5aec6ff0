import { isLikelySubscription } from "@/lib/recurring/is-likely-subscription";

it.each([
  ["monthly", true, "entertainment", true],
  ["yearly", true, null, true],
  ["weekly", true, "groceries", false],
  ["quarterly", true, "software", false],
  ["monthly", false, "utilities", false],
  ["monthly", true, "housing", false],
  ["monthly", true, "transfers", false],
] as const)(
  "a %s series with hasFixedPrice %s in %s is a subscription: %s",
  (cadence, hasFixedPrice, categoryKey, expected) => {
    expect(isLikelySubscription({ cadence, hasFixedPrice }, categoryKey)).toBe(expected);
  },
);
