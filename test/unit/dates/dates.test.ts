import { createDateFormatter } from "@/lib/dates/format-date";
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  padDateRange,
  toIsoDate,
} from "@/lib/dates/iso-date";
import { getDateInMonth, getMonthRange, listMonths } from "@/lib/dates/iso-month";

describe("ISO dates", () => {
  it.each([0, 23])("takes the local calendar date at hour %i", (hour) => {
    expect(toIsoDate(new Date(2026, 11, 31, hour, 30))).toBe("2026-12-31");
  });

  it("adds days across a daylight-saving change", () => {
    expect(addDaysToDate("2026-03-07", 2)).toBe("2026-03-09");
  });

  it("counts whole days across a daylight-saving change", () => {
    expect(countDaysBetween("2026-03-07", "2026-03-30")).toBe(23);
  });

  it("pads a range equally at both ends", () => {
    expect(padDateRange({ startDate: "2026-03-01", endDate: "2026-03-31" }, 3)).toEqual({
      startDate: "2026-02-26",
      endDate: "2026-04-03",
    });
  });

  it("clamps to the end of a shorter month", () => {
    expect(addMonthsToDate("2026-01-31", 1)).toBe("2026-02-28");
  });
});

describe("ISO months", () => {
  it("covers several months up to a leap day", () => {
    expect(getMonthRange("2028-02", 3)).toEqual({ startDate: "2027-12-01", endDate: "2028-02-29" });
  });

  it("lists months oldest first across a year end", () => {
    expect(listMonths("2027-01", 3)).toEqual(["2026-11", "2026-12", "2027-01"]);
  });

  it("uses the last day for a day that the month lacks", () => {
    expect(getDateInMonth("2026-02", 30)).toBe("2026-02-28");
  });
});

describe("formatDateRange", () => {
  it.each([
    ["en-GB", "2026-11-01", "2026-11-12", "short", "1–12 Nov"],
    ["en-US", "2026-11-01", "2026-11-12", "short", "Nov 1–12"],
    ["ja-JP", "2026-11-01", "2026-11-11", "short", "11月1–11日"],
    ["en-GB", "2028-02-03", "2028-02-09", "medium", "3–9 Feb 2028"],
    ["ar-EG", "2026-11-01", "2026-11-12", "short", "١ نوفمبر – ١٢ نوفمبر"],
    ["en-GB", "2026-11-05", "2026-11-05", "medium", "5 Nov 2026"],
    ["en-GB", "2026-10-03", "2026-11-12", "medium", "3 Oct – 12 Nov 2026"],
    ["en-GB", "2025-10-03", "2026-11-12", "medium", "3 Oct 2025 – 12 Nov 2026"],
  ] as const)("writes in %s %s to %s (%s) as %s", (locale, startDate, endDate, style, expected) => {
    expect(createDateFormatter(locale).formatDateRange({ startDate, endDate }, style)).toBe(
      expected,
    );
  });
});

describe("formatMonth", () => {
  it.each(["th-TH", "en-GB-u-ca-buddhist"])("names the Gregorian year in %s", (locale) => {
    expect(createDateFormatter(locale).formatMonth("2026-11", "long")).toContain("2026");
  });
});
