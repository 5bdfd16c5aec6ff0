import { groupLines } from "@/lib/screenshot/group-lines";
import { createLines, readRows } from "./create-lines";

const readDates = (items: string[]) => readRows(items).map(({ date }) => date);

describe("dates in a screenshot", () => {
  it.each([
    ["Today", "2026-03-12"],
    ["YESTERDAY", "2026-03-11"],
    ["Vorgestern", "2026-03-10"],
    ["Aujourd’hui", "2026-03-12"],
    ["I går", "2026-03-11"],
    ["Monday", "2026-03-09"],
    ["Friday", "2026-03-06"],
    ["Thursday", "2026-03-05"],
    ["terça-feira", "2026-03-10"],
    ["Today, 12 March", "2026-03-12"],
    ["Tue, Mar 10", "2026-03-10"],
    ["mar. 10 févr.", "2026-02-10"],
    ["Wednesday 4th March 2026", "2026-03-04"],
    ["maandag 2 maart", "2026-03-02"],
    ["poniedziałek, 2 marca 2026", "2026-03-02"],
    ["2 Mart 2026, Pazartesi", "2026-03-02"],
    ["2026. március 2.", "2026-03-02"],
    ["lunes, 9 de marzo de 2026", "2026-03-09"],
    ["02-Mar-26", "2026-03-02"],
    ["2026-03-02", "2026-03-02"],
    ["2. 3. 2026", "2026-03-02"],
    ["02.03.", "2026-03-02"],
    ["02.03", "2026-03-02"],
    ["Today · 3 payments", "2026-03-12"],
  ])("reads the header %s as %s", (header, expectedDate) => {
    expect(readDates([header, "Bakery | -4.50"])).toEqual([expectedDate]);
  });

  it.each([
    "Bakery | -4.50\n10 Mar",
    "Bakery | -4.50\nGroceries · 10 Mar",
    "Bakery | -4.50\nTuesday at 9:05 AM",
    "Bakery | -4.50\nCard payment 10/03/2026",
    "Bakery\n10 Mar | -4.50",
    "10 Mar | -4.50\nBakery",
    "10 Mar | Bakery | -4.50",
    "10.03 | Bakery | -4.50",
    "10 Mar Bakery -4.50",
    "Bakery 10 Mar -4.50",
  ])("reads the date within the row %j", (item) => {
    expect(readRows([item])).toMatchObject([
      { date: "2026-03-10", description: "Bakery", magnitudeMinor: 450 },
    ]);
  });

  it.each([
    [["10 | Bakery | -4.50\nMar |  | ", "9 | Florist | -8.00\nMar |  | "]],
    [["MAR | Bakery | -4.50\n10 |  | ", "MAR | Florist | -8.00\n9 |  | "]],
  ])("joins the day and month that are stacked in %j", (items) => {
    expect(readRows(items)).toMatchObject([
      { date: "2026-03-10", description: "Bakery" },
      { date: "2026-03-09", description: "Florist" },
    ]);
  });

  it("applies a header to every row until the next header", () => {
    const items = ["Today", "Bakery | -4.50", "Florist | -8.00", "Yesterday", "Cinema | -9.00"];
    expect(readDates(items)).toEqual(["2026-03-12", "2026-03-12", "2026-03-11"]);
  });

  it("prefers a row's own date to its header", () => {
    expect(readDates(["Today", "Bakery | -4.50\n10 Mar"])).toEqual(["2026-03-10"]);
  });

  it("leaves a row undated when its header has scrolled out of view", () => {
    expect(readDates(["Bakery | -4.50", "Monday", "Cinema | -9.00"])).toEqual([null, "2026-03-09"]);
  });

  it("leaves an impossible date empty", () => {
    expect(readDates(["31 February", "Bakery | -4.50"])).toEqual([null]);
  });

  it.each([
    ["12 March", "2026-03-12"],
    ["13 March", "2025-03-13"],
    ["29 Feb", "2024-02-29"],
  ])("takes %s for the most recent past one and marks the year", (header, date) => {
    expect(readRows([header, "Bakery | -4.50"])).toMatchObject([{ date, isYearAssumed: true }]);
  });

  it.each(["10 March 2024", "Yesterday"])("does not mark the year of %s", (header) => {
    expect(readRows([header, "Bakery | -4.50"])).toMatchObject([{ isYearAssumed: false }]);
  });

  it("takes a missing year from a month header", () => {
    expect(readDates(["February 2024", "Bakery | -4.50\n10 Feb"])).toEqual(["2024-02-10"]);
  });

  it("counts yesterday across the start of a year", () => {
    const lines = createLines(["Yesterday", "Bakery | -4.50"]);
    expect(groupLines(lines, { today: "2026-01-01", currency: "EUR" })).toMatchObject([
      { date: "2025-12-31" },
    ]);
  });

  it("takes the day and month order from an unambiguous date on the screen", () => {
    expect(readRows(["Bakery | -4.50\n03/02/2026", "Cinema | -9.00\n02/27/2026"])).toMatchObject([
      { date: "2026-03-02", isDateOrderAssumed: false },
      { date: "2026-02-27", isDateOrderAssumed: false },
    ]);
  });

  it.each(["03/09/2026", "09/03/2026"])("reads %s in the order nearer today, marked", (text) => {
    expect(readRows([text, "Bakery | -4.50"])).toMatchObject([
      { date: "2026-03-09", isDateOrderAssumed: true },
    ]);
  });
});
