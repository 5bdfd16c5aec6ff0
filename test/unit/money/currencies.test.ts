import { getCurrencyDecimals } from "@/lib/money/currencies";
import { getLocaleCurrency } from "@/lib/money/region-currency";

describe("getCurrencyDecimals", () => {
  it.each([
    ["EUR", 2],
    ["JPY", 0],
    ["KRW", 0],
    ["KWD", 3],
  ])("gives %s %i decimals", (code, expected) => {
    expect(getCurrencyDecimals(code)).toBe(expected);
  });
});

describe("getLocaleCurrency", () => {
  it.each([
    ["CHF", "DE", "CHF"],
    [null, "JP", "JPY"],
    [null, "DE", "EUR"],
    [null, "EC", "USD"],
    ["HRK", "HR", "EUR"],
    [null, null, "EUR"],
  ])("maps currency %s in region %s to %s", (currencyCode, regionCode, expected) => {
    expect(getLocaleCurrency({ currencyCode, regionCode })).toBe(expected);
  });
});
