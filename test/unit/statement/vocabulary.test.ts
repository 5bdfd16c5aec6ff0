import { findHeaderConcepts } from "@/lib/statement/vocabulary/header-concepts";
import { LANGUAGES } from "@/lib/statement/vocabulary/languages";
import { createDirectionReader } from "@/lib/statement/vocabulary/markers";

it.each([
  ["BOKFÖRINGSDATUM", ["date"]],
  ["Value date", ["secondaryDate"]],
  ["Belastungsbetrag", ["debit", "amount"]],
  ["OriginalAmount", ["original", "amount"]],
  ["Credit card", ["card"]],
  ["Creditor", ["payee"]],
  ["Сумма в валюте счёта", ["amount", "billed"]],
  ["ΠΟΣΟ", ["amount"]],
  ["입금액", ["credit"]],
  ["Outlet", []],
])("understands the heading %j", (label, expected) => {
  expect([...findHeaderConcepts(label)]).toEqual(expected);
});

it.each([
  ["Type", "POS debit", "debit"],
  ["Type", "Credit card", null],
  ["Af/Bij", "A", "debit"],
  ["Cargo/Abono", "A", "credit"],
  ["", "2025-03-04T10:00", null],
])("under %j reads the direction %j", (label, text, expected) => {
  expect(createDirectionReader(label)(text)).toBe(expected);
});

it("has twelve months in every language that names months", () => {
  const monthCounts = LANGUAGES.flatMap(({ months }) => months?.length ?? []);
  expect([...new Set(monthCounts)]).toEqual([12]);
});
