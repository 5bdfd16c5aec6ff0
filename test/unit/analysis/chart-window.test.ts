import { getWindowEndMonth } from "@/lib/analysis/chart-window";

describe("getWindowEndMonth", () => {
  it.each([
    ["2026-06", "2026-12"],
    ["2026-01", "2026-12"],
    ["2025-12", "2026-11"],
    ["2027-01", "2027-01"],
  ])("ends a 2026 window, after selecting %s, with %s", (month, expected) => {
    expect(getWindowEndMonth("2026-12", month)).toBe(expected);
  });
});
