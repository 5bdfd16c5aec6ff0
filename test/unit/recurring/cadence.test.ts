import { getNextExpectedDate, getYearlyAmount, isLapsed } from "@/lib/recurring/cadence";

it.each([
  ["2026-12-28", "weekly", "2027-01-04"],
  ["2026-01-31", "monthly", "2026-02-28"],
  ["2026-11-15", "quarterly", "2027-02-15"],
  ["2024-02-29", "yearly", "2025-02-28"],
] as const)("after %s the next %s charge is expected on %s", (lastDate, cadence, expected) => {
  expect(getNextExpectedDate(lastDate, cadence)).toBe(expected);
});

it.each([
  ["weekly", "2026-01-11", false],
  ["weekly", "2026-01-12", true],
  ["monthly", "2026-02-15", false],
  ["monthly", "2026-02-16", true],
  ["quarterly", "2026-05-17", false],
  ["quarterly", "2026-05-18", true],
  ["yearly", "2027-07-02", false],
  ["yearly", "2027-07-03", true],
] as const)(
  "a %s series expected on 2026-01-01 is lapsed on %s: %s",
  (cadence, today, expected) => {
    expect(isLapsed("2026-01-01", cadence, today)).toBe(expected);
  },
);

it.each([
  ["weekly", 52_000],
  ["monthly", 12_000],
  ["quarterly", 4000],
  ["yearly", 1000],
] as const)("a %s charge of 1000 costs %i a year", (cadence, expected) => {
  expect(getYearlyAmount(1000, cadence)).toBe(expected);
});
