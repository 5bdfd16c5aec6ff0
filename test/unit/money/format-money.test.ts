import { createMoneyFormatter } from "@/lib/money/format-money";
import { createNumberFormatter } from "@/lib/money/format-number";

const normalizeSpaces = (text) => text.replace(/\s/g, " ");

describe("formatMoney", () => {
  it.each([
    ["en-GB", 284_760, "EUR", "€2,847.60"],
    ["en-GB", -563, "EUR", "−€5.63"],
    ["en-GB", -0, "EUR", "€0.00"],
    ["en-GB", -0.4, "EUR", "€0.00"],
    ["en-GB", 1249.6, "EUR", "€12.50"],
    ["en-GB", 1234, "KWD", "KWD 1.234"],
    ["de-DE", 284_760, "EUR", "2.847,60 €"],
    ["ja-JP", 1500, "JPY", "￥1,500"],
    ["id-ID", 12_500_000_000, "IDR", "Rp 125.000.000"],
    ["id-ID", 12_550, "IDR", "Rp 125,50"],
  ])("writes in %s %d %s as %s", (locale, amountMinor, currency, expected) => {
    const { formatMoney } = createMoneyFormatter(locale, "EUR");
    expect(normalizeSpaces(formatMoney(amountMinor, currency))).toBe(expected);
  });

  it.each([
    [250, "+€2.50"],
    [0, "€0.00"],
  ])("signs %i as %s", (amountMinor, expected) => {
    expect(createMoneyFormatter("en-GB", "EUR").formatSignedMoney(amountMinor)).toBe(expected);
  });
});

describe("splitMoney", () => {
  it.each([
    ["en-GB", 284_760, "EUR", ["€2,847", ".60", ""]],
    ["de-DE", 284_760, "EUR", ["2.847", ",60", " €"]],
    ["en-GB", 1_234_567, "KWD", ["KWD 1,234", ".567", ""]],
    ["ja-JP", 1500, "JPY", ["￥1,500", "", ""]],
  ])("splits in %s %i %s", (locale, amountMinor, currency, expected) => {
    const parts = createMoneyFormatter(locale, currency).splitMoney(amountMinor);
    expect(Object.values(parts).map(normalizeSpaces)).toEqual(expected);
  });
});

describe("formatPercent", () => {
  it.each([
    [0, "0%"],
    [0.004, "<1%"],
    [0.996, ">99%"],
    [1, "100%"],
    [0.404, "40%"],
  ])("writes %d as %s", (ratio, expected) => {
    expect(createNumberFormatter("en-GB").formatPercent(ratio)).toBe(expected);
  });
});
