import { sumByCurrency } from "@/lib/import/currency-totals";

const createRow = (amountMinor: number, currency: string) => ({
  lineNumber: 1,
  date: "2026-12-14",
  description: "Kiosk",
  amountMinor,
  currency,
});

it("sums money out and in separately for each currency", () => {
  const rows = [
    createRow(-380, "EUR"),
    createRow(-900, "JPY"),
    createRow(100, "EUR"),
    createRow(-20, "EUR"),
  ];

  expect(sumByCurrency(rows)).toEqual([
    { currency: "EUR", outMinor: 400, inMinor: 100 },
    { currency: "JPY", outMinor: 900, inMinor: 0 },
  ]);
});
