import { createScreenshotRowSchema, type RowValues } from "@/lib/validation/screenshot-row-schema";

function parseRow(values: Partial<RowValues>, currency = "EUR") {
  return createScreenshotRowSchema(currency, "2027-01-10").safeParse({
    date: "2027-01-10",
    description: "Coffee Corner",
    amountText: "4.60",
    direction: "out",
    categoryId: null,
    ...values,
  });
}

describe("createScreenshotRowSchema", () => {
  it.each([
    ["4.60", "EUR", -460],
    ["4,6", "EUR", -460],
    [" 12 ", "EUR", -1200],
    ["12,", "EUR", -1200],
    [",5", "EUR", -50],
    ["١٢٫٥", "EUR", -1250],
    ["1500", "JPY", -1500],
    ["1,234", "KWD", -1234],
  ])("reads %j in %s as %d", (amountText, currency, expected) => {
    expect(parseRow({ amountText }, currency).data?.amountMinor).toBe(expected);
  });

  it("makes money in positive", () => {
    expect(parseRow({ direction: "in" }).data?.amountMinor).toBe(460);
  });

  it.each([
    [{ amountText: "" }, "amountRequired"],
    [{ amountText: "0,00" }, "amountInvalid"],
    [{ amountText: "," }, "amountInvalid"],
    [{ amountText: "-4.60" }, "amountInvalid"],
    [{ amountText: "4e2" }, "amountInvalid"],
    [{ amountText: "1,234.50" }, "amountInvalid"],
    [{ amountText: "99999999999999999" }, "amountInvalid"],
    [{ amountText: "1.234" }, "amountTooPrecise"],
    [{ description: "  " }, "descriptionRequired"],
    [{ date: "" }, "dateRequired"],
    [{ date: "2027-01-11" }, "dateInFuture"],
  ])("refuses %j with %s", (values, expected) => {
    expect(parseRow(values).error?.issues[0]?.message).toBe(`screenshot.errors.${expected}`);
  });
});
