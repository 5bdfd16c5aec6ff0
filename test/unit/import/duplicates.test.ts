import { createFingerprinter } from "@/lib/import/fingerprint";
import { matchLikelyDuplicates } from "@/lib/import/likely-duplicates";

const PAYMENT = {
  date: "2026-12-10",
  amountMinor: -380,
  currency: "EUR",
  normalizedMerchant: "zelkova",
};

describe("the fingerprints of two statements", () => {
  it.each([
    ["a payment and its refund", { amountMinor: 380 }],
    ["two merchants", { normalizedMerchant: "olmar" }],
    ["two dates", { date: "2026-12-11" }],
  ])("differ for %s", (_, changes) => {
    const fingerprint = createFingerprinter()(PAYMENT);
    expect(createFingerprinter()({ ...PAYMENT, ...changes })).not.toBe(fingerprint);
  });
});

describe("matchLikelyDuplicates", () => {
  it("does not pair equal amounts in different currencies", () => {
    expect(matchLikelyDuplicates([PAYMENT], [{ ...PAYMENT, currency: "USD" }]).size).toBe(0);
  });

  it("takes the earliest stored row, which leaves a later one for the next row", () => {
    const createPayments = (dates: string[]) => dates.map((date) => ({ ...PAYMENT, date }));

    const matches = matchLikelyDuplicates(
      createPayments(["2026-12-10", "2026-12-13"]),
      createPayments(["2026-12-11", "2026-12-07"]),
    );

    expect([...matches].map(([row, storedRow]) => [row.date, storedRow.date])).toEqual([
      ["2026-12-10", "2026-12-07"],
      ["2026-12-13", "2026-12-11"],
    ]);
  });
});
