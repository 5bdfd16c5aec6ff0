import { sql } from "drizzle-orm";
import fc from "fast-check";
import { sumBy } from "@/lib/collections";
import { listAccounts } from "@/lib/db/accounts";
import { getTransactionTotals } from "@/lib/db/transaction-list";
import { getPeriodFilter } from "@/lib/reports/analysis-scope";
import { loadOverviewReport } from "@/lib/reports/overview-report";
import { loadTopExpensesPage } from "@/lib/reports/top-expenses-report";
import { createTestDatabase } from "../support/test-database";

const CURRENCIES = ["EUR", "JPY", "KWD", "USD"];
const DESCRIPTIONS = [
  "Oak Supermarket",
  "Elm Pharmacy",
  "Ash Taxi",
  "Fir Cinema",
  "Yew Hotel",
  "Zelkova",
  "Quince",
];

const rowArbitrary = fc.tuple(
  fc
    .integer({ min: 0, max: 45 })
    .map((day) => new Date(Date.UTC(2026, 1, 14 + day)).toISOString().slice(0, 10)),
  fc.constantFrom(...DESCRIPTIONS),
  fc.integer({ min: -90_000, max: 20_000 }).filter((amountMinor) => amountMinor !== 0),
);

const historyArbitrary = fc.record({
  rowsByAccount: fc.array(fc.array(rowArbitrary, { minLength: 1, maxLength: 25 }), {
    minLength: 4,
    maxLength: 4,
  }),
  yenRate: fc.integer({ min: 9000, max: 19_000 }).map((value) => value / 97),
  exclusionModulus: fc.integer({ min: 2, max: 9 }),
  accountIndex: fc.option(fc.nat(3), { nil: undefined, freq: 2 }),
});

/** Four currencies, one of them without a rate, with some rows excluded and sometimes one account selected. */
async function loadHistory({ rowsByAccount, yenRate, exclusionModulus, accountIndex }) {
  const { importRows, setRate, read } = await createTestDatabase();
  for (const [index, currency] of CURRENCIES.entries()) {
    await importRows(rowsByAccount[index], { accountName: currency, currency });
  }
  await setRate("JPY", yenRate);
  await setRate("KWD", 0.337);
  await read((session) =>
    session.run(sql`update transactions set excluded = 1 where rowid % ${exclusionModulus} = 0`),
  );
  const selection = { accountId: (await read(listAccounts))[accountIndex]?.id };
  return {
    read,
    selection,
    report: await read((session) => loadOverviewReport(session, selection)),
  };
}

function assertOnHistories(check) {
  const property = fc.asyncProperty(historyArbitrary, async (history) =>
    check(await loadHistory(history)),
  );
  return fc.assert(property, { seed: 5, numRuns: 25 });
}

const sumSpending = (entries) => sumBy(entries, ({ spendingMinor }) => spendingMinor);

describe("a month's total", () => {
  it("equals the sum of its categories", () =>
    assertOnHistories(({ report }) => {
      expect(sumSpending(report.categories)).toBe(report.summary.spendingMinor);
    }));

  it("equals the sum of its days", () =>
    assertOnHistories(({ report }) => {
      expect(sumSpending(report.days)).toBe(report.summary.spendingMinor);
    }));

  it("equals the sum of its merchants", () =>
    assertOnHistories(async ({ read, selection, report }) => {
      const ranking = {
        ...selection,
        grouping: "merchants",
        monthCount: 1,
        isRecurringHidden: false,
      };
      const page = await read((session) => loadTopExpensesPage(session, ranking, 0));
      expect(sumSpending(page.entries)).toBe(report.summary.spendingMinor);
    }));
});

describe("a category's figure", () => {
  it("equals the total of the list that it opens", () =>
    assertOnHistories(async ({ read, report }) => {
      for (const { categoryId, spendingMinor } of report.categories) {
        const filter = { ...getPeriodFilter(report.scope), categoryId, direction: "out" };
        const totals = await read((session) => getTransactionTotals(session, filter));
        expect(totals.spendingMinor).toBe(spendingMinor);
      }
    }));
});
