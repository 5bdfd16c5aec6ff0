import { buildListItems } from "@/components/transactions/list/list-items";
import { getTransactionTotals, listTransactionPage } from "@/lib/db/transaction-list";
import { deleteTransaction } from "@/lib/use-cases/delete-transaction";
import { saveTransactionNote } from "@/lib/use-cases/save-transaction-note";
import { setTransactionExcluded } from "@/lib/use-cases/set-transaction-excluded";
import { createTestDatabase, type TestRow } from "../support/test-database";

const ROWS: TestRow[] = [
  ["2026-12-29", "Zelkova", -100],
  ["2026-12-30", "Marlow", -200],
  ["2026-12-30", "Orpheum", -300],
  ["2026-12-30", "Alder", 1000],
  ["2026-12-31", "Folio", -400],
];

async function createListDatabase(rows = ROWS) {
  const database = await createTestDatabase();
  await database.importRows(rows);
  const readPage = (filter = {}, cursor = null, pageSize = 100) =>
    database.read((session) => listTransactionPage(session, filter, cursor, pageSize));
  const readTotals = (filter = {}) =>
    database.read((session) => getTransactionTotals(session, filter));
  return { ...database, readPage, readTotals };
}

const listAmounts = (page) => page.rows.map((row) => row.amountMinor);

describe("paging", () => {
  it("returns every row once, newest first, when a day spans pages", async () => {
    const { readPage } = await createListDatabase();

    const first = await readPage({}, null, 2);
    const second = await readPage({}, first.nextCursor, 2);
    const third = await readPage({}, second.nextCursor, 2);

    expect([first, second, third].map(listAmounts)).toEqual([[-400, 1000], [-300, -200], [-100]]);
    expect(third.nextCursor).toBeNull();
  });

  it("continues after a cursor whose row has been deleted", async () => {
    const { context, readPage } = await createListDatabase();
    const { nextCursor } = await readPage({}, null, 2);

    await deleteTransaction(context, nextCursor.id);

    expect(listAmounts(await readPage({}, nextCursor))).toEqual([-300, -200, -100]);
  });

  it("gives a day that spans pages one header", async () => {
    const { readPage } = await createListDatabase();
    const first = await readPage({}, null, 2);
    const second = await readPage({}, first.nextCursor, 2);

    const items = buildListItems([first, second]);

    expect(items.map(({ type }) => type)).toEqual(["day", "row", "day", "row", "row", "row"]);
  });
});

describe("day totals", () => {
  it("cover the whole day when the page ends inside it", async () => {
    const { readPage } = await createListDatabase();

    const { dayTotals } = await readPage({}, null, 2);

    expect(dayTotals).toEqual({ "2026-12-31": -400, "2026-12-30": 500 });
  });

  it("count only the rows that match the filter", async () => {
    const { readPage } = await createListDatabase();

    expect((await readPage({ direction: "out" })).dayTotals["2026-12-30"]).toBe(-500);
  });

  it("are absent for a day whose rows are all excluded", async () => {
    const { context, readPage } = await createListDatabase();
    const [newestRow] = (await readPage()).rows;

    await setTransactionExcluded(context, { id: newestRow.id, excluded: true });

    expect((await readPage()).dayTotals).toEqual({ "2026-12-30": 500, "2026-12-29": -100 });
  });
});

describe("filter totals", () => {
  const DOLLAR_ACCOUNT = { accountName: "US card", currency: "USD" };

  it("count an excluded row without adding its amount", async () => {
    const { context, readPage, readTotals } = await createListDatabase();
    const [newestRow] = (await readPage()).rows;

    await setTransactionExcluded(context, { id: newestRow.id, excluded: true });

    expect(await readTotals()).toEqual({
      transactionCount: 5,
      spendingMinor: 600,
      incomeMinor: 1000,
      unconvertedCount: 0,
    });
  });

  it("leave out a row without a rate", async () => {
    const { importRows, readTotals } = await createListDatabase();

    await importRows([["2026-12-31", "Cloudnest", -10_000]], DOLLAR_ACCOUNT);

    expect(await readTotals()).toMatchObject({ spendingMinor: 1000, unconvertedCount: 1 });
  });

  it("convert a row that has a rate", async () => {
    const { importRows, setRate, readTotals } = await createListDatabase();
    await importRows([["2026-12-31", "Cloudnest", -10_000]], DOLLAR_ACCOUNT);

    await setRate("USD", 1.1);

    expect(await readTotals()).toMatchObject({ spendingMinor: 10_091, unconvertedCount: 0 });
  });
});

describe("search", () => {
  const SEARCH_ROWS: TestRow[] = [
    ["2026-12-20", "CAFÉ MÜLLER", -1250],
    ["2026-12-19", "Hartmann Lettings", -115_000],
    ["2026-12-18", "ПЯТЁРОЧКА", -11_250],
    ["2026-12-17", "Outlet 50% off", -700],
    ["2026-12-16", "web_shop REF 884213", -800],
  ];

  it.each([
    ["cafe muller", [-1250]],
    ["müller  CAFÉ", [-1250]],
    ["пятерочка", [-11_250]],
    ["884213", [-800]],
    ["%", [-700]],
    ["_", [-800]],
    ["12.50", [-1250]],
    ["12,50", [-1250]],
    ["€12.50", [-1250]],
    ["−€12.50", [-1250]],
    ["12,50 €", [-1250]],
    ["cafe 12,5", [-1250]],
    ["1150", [-115_000]],
    ["1,150", [-115_000]],
    ["1,150.00", [-115_000]],
    ["1.150,00", [-115_000]],
    ["1 150,00", [-115_000]],
    ["cafe 1150", []],
    ["' or 1=1 --", []],
  ])("for %j finds the amounts %j", async (searchText, expectedAmounts) => {
    const { readPage } = await createListDatabase(SEARCH_ROWS);

    expect(listAmounts(await readPage({ searchText }))).toEqual(expectedAmounts);
  });

  it("reads three digits after a comma as the fraction of a three-decimal currency", async () => {
    const { importRows, readPage } = await createListDatabase();
    await importRows([["2026-12-31", "Souk", -1150]], { accountName: "Kuwait", currency: "KWD" });

    expect(listAmounts(await readPage({ searchText: "1,150" }))).toEqual([-1150]);
  });

  it("finds a saved note", async () => {
    const { context, readPage } = await createListDatabase();
    const [{ id }] = (await readPage()).rows;

    await saveTransactionNote(context, { id, note: "Present for Zoë" });

    expect(listAmounts(await readPage({ searchText: "zoe" }))).toEqual([-400]);
  });

  it("no longer finds a removed note", async () => {
    const { context, readPage } = await createListDatabase();
    const [{ id }] = (await readPage()).rows;
    await saveTransactionNote(context, { id, note: "Present" });

    await saveTransactionNote(context, { id, note: "" });

    expect((await readPage({ searchText: "present" })).rows).toEqual([]);
  });
});
