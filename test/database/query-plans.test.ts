import { openNodeConnection } from "@/dev/node-connection";
import { getTransactionTotals, listTransactionPage } from "@/lib/db/transaction-list";
import { loadCategoriesReport } from "@/lib/reports/categories-report";
import { loadCategoryReport } from "@/lib/reports/category-report";
import { loadMerchantReport } from "@/lib/reports/merchant-report";
import { loadOverviewReport } from "@/lib/reports/overview-report";
import { loadTopExpensesPage } from "@/lib/reports/top-expenses-report";
import { createTestDatabase } from "../support/test-database";

const MARCH = { startDate: "2026-03-01", endDate: "2026-03-31" };

/** Returns the plan steps that read the transactions table, for every statement of `load`. */
async function listPlanSteps(load, isAccountSelected: boolean): Promise<string[]> {
  const { execute } = openNodeConnection();
  const statements: Parameters<typeof execute>[] = [];
  const connection = {
    execute: (...statement: Parameters<typeof execute>) => {
      statements.push(statement);
      return execute(...statement);
    },
  };
  const { read, importRows, listTransactions, setRate } = await createTestDatabase({ connection });
  await importRows([["2026-03-05", "Bakery", -450]]);
  await setRate("USD", 1.1);
  const [transaction] = await listTransactions();
  const selection = { accountId: isAccountSelected ? transaction.accountId : undefined };

  statements.length = 0;
  await read((session) => load(session, selection, transaction));
  const plans = await Promise.all(
    statements.map(([sql, parameters]) => execute(`explain query plan ${sql}`, parameters)),
  );
  return plans
    .flat()
    .map((step) => String(step[3]))
    .filter((detail) => /^(SCAN|SEARCH) transactions\b/.test(detail));
}

const loadRanking = (grouping) => (session, selection) =>
  loadTopExpensesPage(
    session,
    { ...selection, grouping, monthCount: 3, isRecurringHidden: true },
    0,
  );

const LOADERS = Object.entries({
  Overview: loadOverviewReport,
  "Top expenses by payment": loadRanking("payments"),
  "Top expenses by merchant": loadRanking("merchants"),
  Categories: (session, selection) => loadCategoriesReport(session, selection, 12),
  "a category": (session, selection, { categoryId }) =>
    loadCategoryReport(session, categoryId, selection),
  "a merchant": (session, selection, { normalizedMerchant }) =>
    loadMerchantReport(session, normalizedMerchant, selection),
  "a month's transactions": (session, selection) =>
    listTransactionPage(session, { ...selection, ...MARCH }, null),
  "a month's totals": (session, selection) =>
    getTransactionTotals(session, { ...selection, ...MARCH }),
});

// A date range, one merchant, one row, or the first or last entry of an index for min() and max().
const BOUNDED_STEP_PATTERN =
  /^SEARCH .*(date[<>]|normalized_merchant=|rowid=|COVERING INDEX \w+( \((account_id=|currency>)\?\))?$)/;

describe.each([
  ["all accounts", false],
  ["one account", true],
])("the query plans for %s, without ANALYZE statistics", (_scope, isAccountSelected) => {
  it.each(LOADERS)("read only a bounded index range for %s", async (_name, load) => {
    const steps = await listPlanSteps(load, isAccountSelected);

    expect(steps).not.toEqual([]);
    expect(steps.filter((step) => !BOUNDED_STEP_PATTERN.test(step))).toEqual([]);
  });
});
