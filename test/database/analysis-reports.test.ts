import { loadCategoriesReport } from "@/lib/reports/categories-report";
import { loadCategoryReport } from "@/lib/reports/category-report";
import { loadMerchantReport } from "@/lib/reports/merchant-report";
import { loadTopExpensesPage } from "@/lib/reports/top-expenses-report";
import { createTestDatabase, type TestRow } from "../support/test-database";

const HISTORY: TestRow[] = [
  ...["01", "02", "03", "04", "05", "06"].map(
    (month): TestRow => [`2026-${month}-01`, "Lettings rent", -90_000],
  ),
  ["2026-01-09", "Oak Supermarket", -1000],
  ["2026-02-17", "Oak Supermarket", -2400],
  ["2026-03-05", "Oak Supermarket", -1600],
  ["2026-05-23", "Oak Supermarket", -3100],
  ["2026-06-11", "Oak Supermarket", -6000],
  ["2026-06-12", "Oak Supermarket", 1500],
  ["2026-06-30", "Elm Pharmacy", -800],
];

async function createHistory(rows = HISTORY) {
  const database = await createTestDatabase();
  await database.importRows(rows);
  return database;
}

describe("top expenses", () => {
  async function loadPage(changes = {}) {
    const { read } = await createHistory();
    const selection = {
      grouping: "payments",
      monthCount: 1,
      isRecurringHidden: false,
      ...changes,
    } as const;
    return read((session) => loadTopExpensesPage(session, selection, 0));
  }

  it("marks recurring and unusual payments", async () => {
    expect((await loadPage())?.entries).toMatchObject([
      { spendingMinor: 90_000, cadence: "monthly", unusualMultiple: null },
      { spendingMinor: 6000, cadence: null, unusualMultiple: 3 },
      { spendingMinor: 800, cadence: null, unusualMultiple: null },
    ]);
  });

  it("leaves recurring payments out of the ranking and its total when they are hidden", async () => {
    expect(await loadPage({ isRecurringHidden: true })).toMatchObject({
      spendingMinor: 6800,
      entries: [{ spendingMinor: 6000 }, { spendingMinor: 800 }],
    });
  });

  it.each([
    [3, [270_000, 9100, 800]],
    [null, [540_000, 14_100, 800]],
  ])("ranks merchants over %s months", async (monthCount, expected) => {
    const page = await loadPage({ grouping: "merchants", monthCount });
    expect(page?.entries.map(({ spendingMinor }) => spendingMinor)).toEqual(expected);
  });

  it("pages through equal amounts without repeating or losing one", async () => {
    const { read } = await createHistory(
      Array.from({ length: 50 }, () => ["2026-06-15", "Kiosk", -300]),
    );
    const selection = { grouping: "payments", monthCount: 1, isRecurringHidden: false } as const;

    const firstPage = await read((session) => loadTopExpensesPage(session, selection, 0));
    const lastPage = await read((session) =>
      loadTopExpensesPage(session, selection, firstPage.nextOffset),
    );

    expect(new Set([...firstPage.entries, ...lastPage.entries].map(({ id }) => id)).size).toBe(50);
    expect(lastPage.nextOffset).toBeNull();
  });
});

describe("the categories report", () => {
  it("compares 3 months with the 3 months before", async () => {
    const { read, getCategoryId } = await createHistory();
    const groceriesId = await getCategoryId("groceries");

    const report = await read((session) => loadCategoriesReport(session, {}, 3));

    expect(report?.categories.find(({ categoryId }) => categoryId === groceriesId)).toMatchObject({
      spendingMinor: 9100,
      change: { kind: "up", deltaMinor: 4100 },
      monthlySpendingMinor: [1000, 2400, 1600, 0, 3100, 6000],
    });
  });

  it("makes no comparison for 12 months out of 6", async () => {
    const { read } = await createHistory();
    const report = await read((session) => loadCategoriesReport(session, {}, 12));
    expect(report).toMatchObject({ isCompared: false, spendingMinor: 554_900 });
  });
});

describe("the category report", () => {
  it("keeps refunds apart from spending", async () => {
    const { read, getCategoryId } = await createHistory();
    const groceriesId = await getCategoryId("groceries");

    const report = await read((session) => loadCategoryReport(session, groceriesId, {}));

    expect(report?.summary).toMatchObject({
      spendingMinor: 6000,
      incomeMinor: 1500,
      paymentCount: 1,
      baselineSpendingMinor: 1620,
    });
  });
});

describe("the merchant report", () => {
  it("totals the merchant's payments of the charted months", async () => {
    const { read } = await createHistory([["2024-06-11", "Oak Supermarket", -500], ...HISTORY]);
    const report = await read((session) => loadMerchantReport(session, "oak supermarket", {}));
    expect(report).toMatchObject({
      totals: { spendingMinor: 14_100, paymentCount: 5 },
      allTimeSpendingMinor: 14_600,
    });
  });

  it("moves the chart back to a merchant's last payment", async () => {
    const { read } = await createHistory([["2024-06-11", "Birch Cinema", -500], ...HISTORY]);
    const report = await read((session) => loadMerchantReport(session, "birch cinema", {}));
    expect(report?.chartTotals[0]).toMatchObject({ month: "2024-06", spendingMinor: 500 });
  });
});
