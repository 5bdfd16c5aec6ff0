import { parseAmount } from "@/lib/statement/parse-amount";

it.each<[string | number, number]>([
  ["12.5", 1250],
  ["-1,234.56", -123456],
  ["1,23,456.78", 12345678],
  ["1’234.50", 123450],
  ["1 234.50", 123450],
  ["(12.00)", -1200],
  ["($1,275.00)", -127500],
  ["12.00-", -1200],
  ["−12.00", -1200],
  ["–12.00", -1200],
  ["- $25.00", -2500],
  ["$+21", 2100],
  ["$.50", 50],
  ["Rs.500", 50000],
  ["12.00 DR", -1200],
  ["12.00Cr", 1200],
  ["USD 12.00", 1200],
  ["12.-", 1200],
  ["36.0000", 3600],
  ["1.005", 101],
  ["-4.21E+01", -4210],
  ["▲１，２００", -120000],
  ["٤٢٫١٠", 4210],
  [1.005, 101],
  [-0.1 - 0.2, -30],
  ["-0.00", 0],
])("reads %j with a decimal point as %i", (cell, expected) => {
  expect(parseAmount(cell, ".", 2)).toBe(expected);
});

it.each<[string | number, number]>([
  ["-1.234,56", -123456],
  ["1\u00a0234,5 €", 123450],
  ["1\u202f234,50", 123450],
  ["-2.000", -200000],
  ["R$ 32,90 D", -3290],
  ["kr 99,-", 9900],
  [12.5, 1250],
])("reads %j with a decimal comma as %i", (cell, expected) => {
  expect(parseAmount(cell, ",", 2)).toBe(expected);
});

it.each([
  ["1,200", 0, 1200],
  ["2.750", 3, 2750],
  ["2.75", 3, 2750],
])("scales %j to %i decimals as %i", (cell, decimals, expected) => {
  expect(parseAmount(cell, ".", decimals)).toBe(expected);
});

it.each([
  "",
  "-",
  "#VALUE!",
  "12,50",
  "1.234,56",
  "1.2.3",
  "Shop 12",
  "A12",
  "2025-03-04",
  "12%",
  "9".repeat(20),
])("refuses %j with a decimal point", (cell) => {
  expect(parseAmount(cell, ".", 2)).toBeNull();
});

it("reads a doubled minus sign as positive", () => {
  expect(parseAmount("--100.00", ".", 2)).toBe(10000);
});
