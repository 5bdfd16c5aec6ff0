import {
  createCharge,
  createMonthlyCharges,
  detectChargeGroups,
  repeatAmount,
} from "./charge-builders";

const PURCHASES = [
  createCharge("2026-01-11", 4210),
  createCharge("2026-01-26", 1875),
  createCharge("2026-02-17", 6630),
  createCharge("2026-03-22", 540),
  createCharge("2026-04-13", 2999),
];

describe.each([
  ["alone", []],
  ["among purchases", PURCHASES],
])("a series %s", (_, purchases) => {
  it.each([
    ["a rise at the latest charge", [999, 999, 999, 1299]],
    ["a rise two charges ago", [999, 999, 999, 1299, 1299]],
    ["a rise after two charges", [999, 999, 1299, 1299, 1299]],
    ["small and large rises", [999, 999, 999, 1049, 1049, 1049, 1599, 1599, 1599]],
    ["the end of an introductory price", [99, 99, 999, 999, 999]],
  ])("continues through %s", (_, amounts) => {
    const charges = createMonthlyCharges("2026-01-05", amounts);
    expect(detectChargeGroups([...charges, ...purchases])).toEqual([charges]);
  });

  it.each([
    ["a skipped month", ["2026-01-05", "2026-02-05", "2026-04-05", "2026-05-05"]],
    ["a holiday", ["2026-02-03", "2026-03-03", "2026-04-07", "2026-05-03", "2026-06-03"]],
    ["a short month", ["2026-01-31", "2026-02-28", "2026-03-31", "2026-04-30"]],
    ["a new billing day", ["2026-01-03", "2026-02-03", "2026-03-03", "2026-04-18", "2026-05-18"]],
    ["a pause", ["2026-01-05", "2026-02-05", "2026-03-05", "2026-10-20", "2026-11-20"]],
    ["a pause that just ended", ["2026-01-05", "2026-02-05", "2026-03-05", "2026-10-20"]],
  ])("continues through %s", (_, dates) => {
    const charges = dates.map((date) => createCharge(date, 999));
    expect(detectChargeGroups([...charges, ...purchases])).toEqual([charges]);
  });
});

it("keeps an unusually high bill in its series", () => {
  const charges = createMonthlyCharges("2026-01-05", [8000, 8200, 7900, 13_500, 8100]);
  expect(detectChargeGroups(charges)).toEqual([charges]);
});

it("does not take a purchase after a cancellation for a price change", () => {
  const charges = createMonthlyCharges("2025-09-05", repeatAmount(999, 4));
  const purchaseOnDueDate = createCharge("2026-01-05", 1049);
  expect(detectChargeGroups([...charges, purchaseOnDueDate, ...PURCHASES])).toEqual([charges]);
});
