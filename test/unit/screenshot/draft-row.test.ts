import { createDraftRows } from "@/lib/screenshot/draft-row";
import type { ScreenshotRow } from "@/lib/screenshot/screenshot-row";

const ROW: ScreenshotRow = {
  date: "2026-12-28",
  description: "Coffee Corner",
  magnitudeMinor: 460,
  direction: "out",
  currency: "EUR",
  isYearAssumed: true,
  isDateOrderAssumed: true,
  isDirectionAssumed: true,
};

function createDraft(fields: Partial<ScreenshotRow> = {}, editedValues = {}) {
  const choices = { editedValues, confirmedLineNumbers: [1] };
  const options = { ...choices, today: "2027-01-10", decimalSeparator: "," };
  return createDraftRows([{ ...ROW, ...fields }], options)[0];
}

describe("createDraftRows", () => {
  it.each([
    [5, "EUR", "0,05"],
    [123456, "EUR", "1234,56"],
    [1500, "JPY", "1500"],
    [1234, "KWD", "1,234"],
  ])("writes %d in %s as %j", (magnitudeMinor, currency, expected) => {
    expect(createDraft({ magnitudeMinor, currency }).values.amountText).toBe(expected);
  });

  it.each([
    [{ date: null }, "date"],
    [{ description: "" }, "description"],
    [{ magnitudeMinor: null }, "amountText"],
  ])("never confirms a row with %j", (fields, invalidField) => {
    expect(createDraft(fields)).toMatchObject({
      invalidFields: [invalidField],
      parsedRow: null,
      isConfirmed: false,
    });
  });

  it.each([
    [{ description: "Kiosk" }, ["year", "dateOrder", "direction"]],
    [{ date: "2025-12-28" }, ["direction"]],
    [{ direction: "in" }, ["year", "dateOrder"]],
  ])("after the edit %j still assumes %j", (edit, expected) => {
    const editedValues = { 1: { ...createDraft().values, ...edit } };

    expect(createDraft({}, editedValues).assumptions).toEqual(expected);
  });
});
