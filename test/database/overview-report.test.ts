import { loadOverviewReport } from "@/lib/reports/overview-report";
import { createTestDatabase, type TestRow } from "../support/test-database";

/** A purchase on the 2nd and one on the 28th, which make each month complete. */
function createMonths(amountsByMonth: Record<string, [number, number]>): TestRow[] {
  return Object.entries(amountsByMonth).flatMap(([month, [earlyMinor, lateMinor]]): TestRow[] => [
    [`${month}-02`, "Supermarket", -earlyMinor],
    [`${month}-28`, "Supermarket", -lateMinor],
  ]);
}

async function loadReport(rowsByAccount: Record<string, TestRow[]>, selection = {}) {
  const { importRows, read } = await createTestDatabase();
  for (const [accountName, rows] of Object.entries(rowsByAccount))
    await importRows(rows, { accountName });
  return read((session) => loadOverviewReport(session, selection));
}

describe("the selected month", () => {
  it("is absent without transactions", async () => {
    expect(await loadReport({})).toBeNull();
  });

  it("is the latest with any row, even one without a rate", async () => {
    const { importRows, read } = await createTestDatabase();
    await importRows([["2026-03-15", "Bakery", -420]]);
    await importRows([["2026-05-15", "Diner", -900]], { accountName: "US", currency: "USD" });

    const report = await read((session) => loadOverviewReport(session, {}));

    expect(report).toMatchObject({
      scope: { month: "2026-05", monthsWithData: ["2026-05", "2026-03"] },
      summary: { spendingMinor: 0 },
      currenciesWithoutRate: ["USD"],
    });
  });

  it("covers all accounts when the selected account no longer exists", async () => {
    const report = await loadReport(
      { Checking: [["2026-03-15", "Bakery", -420]] },
      { accountId: "deleted" },
    );
    expect(report).toMatchObject({
      scope: { accountId: undefined },
      summary: { spendingMinor: 420 },
    });
  });
});

describe("totals", () => {
  it("gives income minus spending as the net amount", async () => {
    const report = await loadReport({
      Checking: [
        ["2026-03-01", "Salary", 300_000],
        ["2026-03-02", "Rent", -115_000],
      ],
    });
    expect(report).toMatchObject({
      summary: { spendingMinor: 115_000, incomeMinor: 300_000 },
      netAmountMinor: 185_000,
    });
  });

  it("ranks payments by their converted amounts", async () => {
    const { importRows, read, setRate } = await createTestDatabase();
    await importRows([["2026-03-15", "Bakery", -2000]]);
    await importRows([["2026-03-15", "Ramen", -3000]], { accountName: "Japan", currency: "JPY" });
    await setRate("JPY", 160);

    const report = await read((session) => loadOverviewReport(session, {}));

    expect(report?.topPayments.map(({ spendingMinor }) => spendingMinor)).toEqual([2000, 1875]);
  });
});

describe("the baseline", () => {
  it("is the mean of the 6 preceding complete months", async () => {
    const report = await loadReport({
      Checking: createMonths({
        "2026-01": [90_000, 90_000],
        "2026-02": [500, 500],
        "2026-03": [1000, 1000],
        "2026-04": [1500, 1500],
        "2026-05": [2000, 2000],
        "2026-06": [2500, 2500],
        "2026-07": [3000, 3000],
        "2026-08": [7000, 7000],
      }),
    });
    expect(report?.summary.baselineSpendingMinor).toBe(3500);
  });

  it("is absent with one complete preceding month", async () => {
    const report = await loadReport({
      Checking: [
        ["2026-01-20", "Supermarket", -100],
        ...createMonths({ "2026-02": [500, 500], "2026-03": [900, 900] }),
      ],
    });
    expect(report?.summary.baselineSpendingMinor).toBeNull();
  });

  it("includes an account that has no statement for the selected month yet", async () => {
    const earlierMonths = createMonths({ "2026-01": [500, 500], "2026-02": [500, 500] });
    const report = await loadReport({
      Checking: earlierMonths,
      Card: [...earlierMonths, ["2026-03-05", "Supermarket", -100]],
    });
    expect(report?.summary.baselineSpendingMinor).toBe(2000);
  });

  it("passes over a month whose statement was not imported", async () => {
    const report = await loadReport({
      Checking: createMonths({
        "2026-01": [500, 500],
        "2026-02": [1000, 1000],
        "2026-04": [900, 900],
      }),
    });
    expect(report?.summary.baselineSpendingMinor).toBe(1500);
  });
});

describe("the change against the previous month", () => {
  const FULL_MONTHS = createMonths({ "2026-01": [1000, 5000], "2026-02": [1000, 5000] });

  it("compares a complete month with the whole previous one", async () => {
    const report = await loadReport({
      Checking: [...FULL_MONTHS, ...createMonths({ "2026-03": [1000, 8000] })],
    });
    expect(report?.summary).toMatchObject({
      change: { kind: "up", deltaMinor: 3000, ratio: 0.5 },
      cutoffDay: null,
    });
  });

  it("compares an incomplete month with the same days", async () => {
    const report = await loadReport({
      Checking: [...FULL_MONTHS, ["2026-03-12", "Supermarket", -1100]],
    });
    expect(report?.summary).toMatchObject({
      change: { kind: "up", deltaMinor: 100 },
      cutoffDay: 12,
    });
  });

  it("shows no saving when one account ends in the middle of the month", async () => {
    const report = await loadReport({
      Checking: [...FULL_MONTHS, ...createMonths({ "2026-03": [1000, 5000] })],
      Card: [...FULL_MONTHS, ["2026-03-12", "Supermarket", -1000]],
    });
    expect(report?.summary.change).toMatchObject({ kind: "flat", deltaMinor: 0 });
  });

  it("shows no saving when one account has no statement for the month", async () => {
    const report = await loadReport({
      Checking: [...FULL_MONTHS, ...createMonths({ "2026-03": [1000, 5000] })],
      Card: FULL_MONTHS,
    });
    expect(report?.summary.change).toMatchObject({ kind: "flat", deltaMinor: 0 });
  });

  it("shows no saving in a half-imported month before missing statements", async () => {
    const report = await loadReport(
      {
        Checking: [
          ...FULL_MONTHS,
          ["2026-03-06", "Supermarket", -1000],
          ["2026-09-02", "Supermarket", -1000],
        ],
      },
      { month: "2026-03" },
    );
    expect(report?.summary).toMatchObject({ change: { kind: "flat" }, cutoffDay: 6 });
  });

  it("shows no saving when one account lacks a statement between two others", async () => {
    const report = await loadReport(
      {
        Checking: [...FULL_MONTHS, ...createMonths({ "2026-03": [1000, 5000] })],
        Card: [...FULL_MONTHS, ...createMonths({ "2026-04": [1000, 5000] })],
      },
      { month: "2026-03" },
    );
    expect(report?.summary.change).toMatchObject({ kind: "flat", deltaMinor: 0 });
  });

  it("shows no rise when an account starts in the month", async () => {
    const report = await loadReport({
      Checking: FULL_MONTHS,
      Card: createMonths({ "2026-02": [4000, 4000] }),
    });
    expect(report?.summary.change).toMatchObject({ kind: "flat", deltaMinor: 0 });
  });

  it("is absent with one month of data", async () => {
    const report = await loadReport({ Checking: createMonths({ "2026-03": [1000, 5000] }) });
    expect(report?.summary.change).toBeNull();
  });
});

describe("category changes", () => {
  it("reports a new category and one that has stopped", async () => {
    const report = await loadReport({
      Checking: [
        ...createMonths({ "2026-01": [500, 500], "2026-02": [500, 500] }),
        ["2026-03-30", "Pharmacy", -700],
      ],
    });
    expect(
      report?.categories.map(({ spendingMinor, change }) => [spendingMinor, change?.kind]),
    ).toEqual([
      [700, "new"],
      [0, "stopped"],
    ]);
  });
});
