import fc from "fast-check";
import { recogniseCannedText } from "@/dev/fake-recogniser";
import { groupLines } from "@/lib/screenshot/group-lines";
import { createLines, readRows, TODAY } from "./create-lines";

const OPTIONS = { today: TODAY, currency: "EUR" };
const readDescriptions = (items: string[]) => readRows(items).map(({ description }) => description);

describe("rows in a screenshot", () => {
  it("finds five rows in the fake recogniser's lines", async () => {
    const rows = groupLines(await recogniseCannedText(), OPTIONS);
    expect(
      rows.map((row) => [row.date, row.description, row.direction, row.magnitudeMinor]),
    ).toEqual([
      ["2026-03-12", "Green Basket Supermarket", "out", 4218],
      ["2026-03-12", "Coffee Corner", "out", 460],
      ["2026-03-11", "Metro Transit", "out", 320],
      ["2026-03-11", "Linden Pharmacy", "out", 1295],
      ["2026-03-11", "Paper & Thread refund", "in", 2500],
    ]);
  });

  it.each([[[]], [["9:41 | 5G 87%", "Settings", "Version 2", "Today"]]])(
    "finds no rows in %j",
    (items) => {
      expect(readRows(items)).toEqual([]);
    },
  );

  it.each([
    "9:41 | 5G 87%",
    "09.41 | 87%",
    "€1,284.50",
    "Available balance | €1,284.50",
    "Balance | -€84.50",
    "Everyday account | €1,284.50",
    "Everyday account\n€1,284.50\nAvailable",
    "Balance | €1,284.50\nUpdated 12 Mar",
    "Spent this month | -€420.00",
    "Recent transactions | See all",
  ])("ignores %j above the list", (item) => {
    expect(readDescriptions([item, "Today", "Bakery | -4.50"])).toEqual(["Bakery"]);
  });

  it.each(["Today | -12.50", "Today -12.50", "Today | Spent €12.50", "Today\nTotal | -12.50"])(
    "ignores the day total in %j",
    (header) => {
      expect(readRows([header, "Bakery | -4.50"])).toMatchObject([
        { date: "2026-03-12", description: "Bakery" },
      ]);
    },
  );

  it("ignores a heading between rows", () => {
    const items = ["Bakery | -4.50", "Posted", "Cinema | -9.00"];
    expect(readDescriptions(items)).toEqual(["Bakery", "Cinema"]);
  });

  it("ignores the tab bar", () => {
    expect(readDescriptions(["Today", "Bakery | -4.50", "Home | Cards"])).toEqual(["Bakery"]);
  });

  it("ignores a declined payment", () => {
    const items = ["Today", "Arcade | -40.00\n11:02 · Declined", "Bakery | -4.50"];
    expect(readDescriptions(items)).toEqual(["Bakery"]);
  });

  it("keeps a row whose merchant is illegible", () => {
    expect(readRows(["Today", "?# | -4.50"])).toMatchObject([
      { description: "", magnitudeMinor: 450 },
    ]);
  });

  it.each([
    "© | Harbour Bakery | -4.50",
    "HB | Harbour Bakery | -4.50",
    "@ Harbour Bakery -4.50",
    "CH) Harbour Bakery -4.50",
    "H Harbour Bakery -4.50",
  ])("removes the icon from %j", (item) => {
    expect(readDescriptions(["Today", item])).toEqual(["Harbour Bakery"]);
  });

  describe.each([" | ", " "])("with %j between merchant and amount", (separator) => {
    it.each([
      "Ruby Tuesday",
      "Sunday Market",
      "Balance Yoga",
      "COFFEE CUP",
      "Monthly fee",
      "Drive In",
      "Studio 54",
      "24/7 Gym",
      "7-Eleven",
      "Plaza 2 de Mayo",
      "H & M",
      "BP",
      "O2",
      "Books - Online",
    ])("keeps the name %s whole", (description) => {
      expect(readRows(["Today", `${description}${separator}4.50`])).toMatchObject([
        { date: "2026-03-12", description, magnitudeMinor: 450, currency: "EUR" },
      ]);
    });
  });

  it("keeps a merchant that shares its name with a label", () => {
    expect(readDescriptions(["Today", "Total | -45.00\nFuel"])).toEqual(["Total"]);
  });

  it("separates rows whose boxes are tall enough to touch", () => {
    const items = [
      "Today | -12.50",
      "Bakery | -4.50\nFood | 95.50",
      "Florist | -8.00\nGifts | 87.50",
    ];
    expect(groupLines(createLines(items, 56), OPTIONS)).toMatchObject([
      { date: "2026-03-12", description: "Bakery", magnitudeMinor: 450 },
      { date: "2026-03-12", description: "Florist", magnitudeMinor: 800 },
    ]);
  });

  it("returns rows top to bottom for lines in any order", () => {
    const lines = createLines(["Today", "Bakery | -4.50", "Florist | -8.00"]).toReversed();
    expect(groupLines(lines, OPTIONS).map(({ description }) => description)).toEqual([
      "Bakery",
      "Florist",
    ]);
  });

  it("returns only valid or empty fields for arbitrary lines", () => {
    const word = fc.oneof(
      fc.string({ unit: "binary", maxLength: 6 }),
      fc.constantFrom("Today", "Mar", "31", "02/30", "2026", "-", "€", "4.50", "0", "Shop", "9:41"),
    );
    const text = fc.array(word, { maxLength: 5 }).map((words) => words.join(" "));
    const line = fc.record({ text, x: fc.nat(1000), y: fc.nat(1000), height: fc.nat(80) });
    const property = fc.property(fc.array(line, { maxLength: 30 }), (lines) => {
      for (const { date, magnitudeMinor } of groupLines(lines, OPTIONS)) {
        expect(date ?? TODAY).toMatch(/^\d{4}-\d{2}-\d{2}$/);
        expect(magnitudeMinor ?? 1).toBeGreaterThan(0);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
