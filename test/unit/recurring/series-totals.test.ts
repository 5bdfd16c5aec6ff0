import { getSeriesTotals } from "@/lib/recurring/series-totals";

const TODAY = "2027-01-10";

const SUBSCRIPTION = {
  cadence: "monthly",
  lastDate: "2026-12-14",
  isSubscription: true,
  currency: "EUR",
  baseAmountMinor: 1200,
} as const;

describe("getSeriesTotals", () => {
  it.each([
    ["weekly", 5200, 62_400],
    ["monthly", 1200, 14_400],
    ["quarterly", 400, 4800],
    ["yearly", 100, 1200],
  ] as const)("counts 12.00 %s as %i a month and %i a year", (cadence, perMonth, perYear) => {
    expect(getSeriesTotals([{ ...SUBSCRIPTION, cadence }], TODAY)).toMatchObject({
      subscriptionsPerMonth: perMonth,
      subscriptionsPerYear: perYear,
    });
  });

  it("rounds a monthly share to the nearest minor unit", () => {
    const subscription = { ...SUBSCRIPTION, cadence: "yearly", baseAmountMinor: 9500 } as const;
    const bill = { ...subscription, isSubscription: false };

    expect(getSeriesTotals([subscription, bill], TODAY)).toMatchObject({
      subscriptionsPerMonth: 792,
      billsPerMonth: 792,
    });
  });

  it("keeps bills apart from subscriptions, except in the next 30 days", () => {
    const rent = { ...SUBSCRIPTION, isSubscription: false, baseAmountMinor: 115_000 };

    expect(getSeriesTotals([SUBSCRIPTION, rent], TODAY)).toMatchObject({
      subscriptionsPerMonth: 1200,
      billsPerMonth: 115_000,
      upcoming: 116_200,
    });
  });

  it.each([
    ["a charge due today", "monthly", "2026-12-10", 1200],
    ["a charge due on the 30th day", "monthly", "2027-01-08", 1200],
    ["a charge due on the 31st day", "monthly", "2027-01-09", 0],
    ["every weekly charge", "weekly", "2027-01-04", 6000],
    ["only the following charge of an overdue series", "monthly", "2026-11-20", 1200],
  ] as const)("applies the 30-day limit to %s", (_, cadence, lastDate, expectedMinor) => {
    const totals = getSeriesTotals([{ ...SUBSCRIPTION, cadence, lastDate }], TODAY);

    expect(totals.upcoming).toBe(expectedMinor);
  });

  it("leaves out and reports series without a rate", () => {
    const foreign = { ...SUBSCRIPTION, currency: "USD", baseAmountMinor: null };

    expect(getSeriesTotals([SUBSCRIPTION, foreign, foreign], TODAY)).toMatchObject({
      subscriptionsPerMonth: 1200,
      unconvertedCount: 2,
      unconvertedCurrencies: ["USD"],
    });
  });
});
