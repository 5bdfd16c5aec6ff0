import { buildCalendarWeeks } from "@/lib/analysis/calendar-grid";

describe("buildCalendarWeeks", () => {
  it.each([
    [1, "2026-11-30"],
    [0, "2026-11-29"],
  ])("starts December 2026, with first weekday %i, on %s", (firstWeekday, expected) => {
    expect(buildCalendarWeeks("2026-12", [], firstWeekday)[0][0].date).toBe(expected);
  });

  it("holds every day of the month once", () => {
    const days = buildCalendarWeeks("2026-08", [], 1).flat();
    expect(days.filter(({ isInMonth }) => isInMonth)).toHaveLength(31);
  });

  it("shades days by rank, so that one very large day leaves the others visible", () => {
    const days = [100, 200, 300, 115_000].map((spendingMinor, index) => ({
      date: `2026-06-0${index + 1}`,
      spendingMinor,
    }));
    const [firstWeek] = buildCalendarWeeks("2026-06", days, 1);
    expect(firstWeek.map(({ intensity }) => intensity)).toEqual([1, 1, 3, 4, 0, 0, 0]);
  });
});
