import { formatRateInput } from "@/lib/money/exchange-rate";
import { rateSchema } from "@/lib/validation/rate-schema";

describe("rateSchema", () => {
  it.each([
    ["1.10", 1.1],
    ["1,10", 1.1],
    [" 160 ", 160],
    [",5", 0.5],
    ["2.", 2],
    ["0.0000187", 0.0000187],
    ["١٫٢٥", 1.25],
    ["１．５", 1.5],
  ])("reads %j as %d", (text, expected) => {
    expect(rateSchema.parse(text)).toBe(expected);
  });

  it.each([
    ["", "required"],
    ["abc", "notNumber"],
    [".", "notNumber"],
    ["-1.1", "notNumber"],
    ["1e3", "notNumber"],
    ["0x10", "notNumber"],
    ["Infinity", "notNumber"],
    ["1,234.5", "notNumber"],
    ["1 234", "notNumber"],
    ["0", "notPositive"],
    ["0,00", "notPositive"],
    ["0.00000001", "outOfRange"],
    ["10000001", "outOfRange"],
  ])("refuses %j with %s", (text, errorKey) => {
    expect(rateSchema.safeParse(text).error?.issues[0]?.message).toBe(
      `settings.rates.errors.${errorKey}`,
    );
  });
});

describe("formatRateInput", () => {
  it.each([
    [1.1, ".", "1.1"],
    [1 / 1.1, ",", "0,90909091"],
    [16_500, ".", "16500"],
    [0.00000025, ".", "0.00000025"],
  ])("writes %d with separator %j as %j", (rate, decimalSeparator, expected) => {
    expect(formatRateInput(rate, decimalSeparator)).toBe(expected);
  });
});
