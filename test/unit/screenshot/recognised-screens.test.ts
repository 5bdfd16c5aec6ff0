import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { sumBy } from "@/lib/collections";
import { groupLines } from "@/lib/screenshot/group-lines";
import type { RecognisedLine } from "@/lib/screenshot/recognised-line";

type LineShape = "separateLines" | "joinedLines";

/** Tesseract's unedited lines for one invented screen, in two page segmentation modes. */
type Fixture = Record<LineShape, RecognisedLine[]> & {
  today: string;
  currency: string;
  expectedRows: { date: string; description: string; amountMinor: number }[];
};

const FIXTURE_DIRECTORY = path.join(__dirname, "fixtures");

function readFixture(name: string): Fixture {
  return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, `${name}.json`), "utf8"));
}

function countCorrectRows(fixture: Fixture, shape: LineShape): number {
  const rows = groupLines(fixture[shape], fixture);
  return fixture.expectedRows.filter(({ date, description, amountMinor }) =>
    rows.some(
      (row) =>
        row.date === date &&
        row.description === description &&
        row.magnitudeMinor === Math.abs(amountMinor) &&
        row.direction === (amountMinor < 0 ? "out" : "in") &&
        row.currency === fixture.currency,
    ),
  ).length;
}

const NAMES = readdirSync(FIXTURE_DIRECTORY).map((fileName) => path.parse(fileName).name);

describe("screens read by Tesseract", () => {
  it("gets at least 90% of rows right from separate lines", () => {
    const fixtures = NAMES.map(readFixture);
    const correctCount = sumBy(fixtures, (fixture) => countCorrectRows(fixture, "separateLines"));
    const rowCount = sumBy(fixtures, ({ expectedRows }) => expectedRows.length);
    expect(correctCount / rowCount).toBeGreaterThanOrEqual(0.9);
  });

  // Each shortfall is a character or a line that Tesseract misread or omitted.
  it.each([
    ["de-ch-date-tiles-light", 6, 5],
    ["de-date-headers-light", 6, 6],
    ["en-gb-day-totals-light", 6, 6],
    ["en-ie-times-foreign-amounts-dark", 5, 4],
    ["en-in-three-line-rows-dark", 6, 6],
    ["en-us-card-table-light", 7, 7],
    ["en-us-running-balance-dark", 7, 7],
    ["es-mx-dates-above-names-light", 7, 0],
    ["es-running-balance-light", 6, 5],
    ["fr-dates-in-rows-dark", 6, 5],
  ])("reads %s with %i right rows from separate lines and %i from joined", (name, ...expected) => {
    const fixture = readFixture(name);
    const shapes: LineShape[] = ["separateLines", "joinedLines"];
    expect(shapes.map((shape) => countCorrectRows(fixture, shape))).toEqual(expected);
  });

  describe.each(NAMES)("%s", (name) => {
    const { separateLines, expectedRows, today, currency } = readFixture(name);

    it.each(["EUR", "JPY", "KWD"])("yields every merchant and no other row in %s", (code) => {
      const rows = groupLines(separateLines, { today, currency: code });
      expect(rows.map(({ description }) => description)).toEqual(
        expectedRows.map(({ description }) => description),
      );
    });

    it("yields the same rows at half the resolution", () => {
      const scaledLines = separateLines.map(({ text, x, y, height }) => ({
        text,
        x: x / 2,
        y: y / 2,
        height: height / 2,
      }));
      expect(groupLines(scaledLines, { today, currency })).toEqual(
        groupLines(separateLines, { today, currency }),
      );
    });

    it.each([15, 25])("yields the same rows from boxes that are %i pixels taller", (padding) => {
      const paddedLines = separateLines.map((line) => ({
        ...line,
        y: line.y - padding / 2,
        height: line.height + padding,
      }));
      expect(groupLines(paddedLines, { today, currency })).toEqual(
        groupLines(separateLines, { today, currency }),
      );
    });
  });
});
