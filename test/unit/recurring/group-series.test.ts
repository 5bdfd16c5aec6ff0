import { getSeriesGroup, groupSeries, isAwaitingStatement } from "@/lib/recurring/group-series";

const TODAY = "2027-01-10";

it.each([
  ["detected", "2027-01-14", "toReview"],
  ["confirmed", "2027-01-14", "comingUp"],
  ["confirmed", "2026-11-26", "comingUp"],
  ["confirmed", "2026-11-25", "lapsed"],
  ["detected", "2026-11-25", "lapsed"],
  ["dismissed", "2026-11-25", "dismissed"],
] as const)("puts a %s monthly series expected on %s in %s", (status, nextExpected, group) => {
  expect(getSeriesGroup({ status, nextExpected, cadence: "monthly" }, TODAY)).toBe(group);
});

it("lists the soonest upcoming series and the most recently lapsed one first", () => {
  const seriesList = ["2027-02-01", "2026-03-01", "2027-01-14", "2026-08-01"].map(
    (nextExpected) => ({ status: "confirmed", cadence: "monthly", nextExpected }) as const,
  );

  expect(groupSeries(seriesList, TODAY)).toMatchObject({
    comingUp: [{ nextExpected: "2027-01-14" }, { nextExpected: "2027-02-01" }],
    lapsed: [{ nextExpected: "2026-08-01" }, { nextExpected: "2026-03-01" }],
  });
});

it.each([
  ["2027-01-05", "2027-01-04", true],
  ["2027-01-05", "2027-01-05", false],
  ["2027-01-10", "2026-12-31", false],
])(
  "says whether a charge expected on %s awaits a statement after %s: %s",
  (nextExpected, accountEndDate, expected) => {
    expect(isAwaitingStatement({ nextExpected, accountEndDate }, TODAY)).toBe(expected);
  },
);
