import fc from "fast-check";
import { groupBy } from "@/lib/collections";
import { addDaysToDate } from "@/lib/dates/iso-date";
import { getMonth } from "@/lib/dates/iso-month";
import { listUnseenSeries } from "@/lib/db/series-summaries";
import { markSeriesSeen } from "@/lib/use-cases/mark-series-seen";
import { refreshRecurringSeries } from "@/lib/use-cases/refresh-recurring-series";
import { setTransactionExcluded } from "@/lib/use-cases/set-transaction-excluded";
import { createMonthlyRows } from "../../support/recurring-rows";
import type { TestRow } from "../../support/test-database";
import { createSeriesDatabase } from "./series-database";

type SeriesDatabase = Awaited<ReturnType<typeof createSeriesDatabase>>;

const STREAMFLIX = createMonthlyRows("STREAMFLIX", "2026-01-05", 999, 4);
const RAISED_PRICE_CHARGE: TestRow = ["2026-05-05", "STREAMFLIX", -1299];
const MERCHANT_NAMES = ["ALDER", "BIRCH", "CEDAR", "JUNIPER", "LARCH", "MAPLE", "ROWAN", "WILLOW"];

async function excludeCharge(database: SeriesDatabase, date: string) {
  const charges = (await database.listTransactions()).filter((row) => row.date === date);
  for (const { id } of charges) {
    await setTransactionExcluded(database.context, { id, excluded: true });
  }
}

describe("a rerun", () => {
  it("keeps the id of an undecided series when earlier and higher charges arrive", async () => {
    const database = await createSeriesDatabase(STREAMFLIX);
    const { id } = await database.getSeries(999);

    await database.importRows([["2025-12-05", "STREAMFLIX", -999], RAISED_PRICE_CHARGE]);

    expect(await database.listSeries()).toMatchObject([
      { id, chargeCount: 6, typicalAmountMinor: 1299, priceChangeMinor: 300 },
    ]);
  });

  it("takes an excluded charge out of its series", async () => {
    const database = await createSeriesDatabase(STREAMFLIX);

    await excludeCharge(database, "2026-04-05");

    expect(await database.listSeries()).toMatchObject([
      { chargeCount: 3, lastDate: "2026-03-05", nextExpected: "2026-04-05" },
    ]);
  });

  it("removes a series that has only two charges left", async () => {
    const database = await createSeriesDatabase(STREAMFLIX.slice(0, 3));

    await excludeCharge(database, "2026-03-05");

    expect(await database.connection.execute("select id from recurring_series", [])).toEqual([]);
  });

  it("only reads when nothing changed", async () => {
    const database = await createSeriesDatabase(STREAMFLIX);
    const { accountId } = await database.getSeries(999);
    const execute = jest.spyOn(database.connection, "execute");

    await database.read((session) =>
      refreshRecurringSeries(database.context, session, {
        accountId,
        normalizedMerchants: ["streamflix"],
      }),
    );

    expect(execute.mock.calls.filter(([sql]) => !sql.trim().startsWith("select"))).toEqual([]);
  });

  it("makes as many SQL calls for eight merchants as for one", async () => {
    async function countCalls(names: string[]) {
      const database = await createSeriesDatabase(STREAMFLIX);
      const execute = jest.spyOn(database.connection, "execute");
      await database.importRows(
        names.flatMap((name) => createMonthlyRows(name, "2026-01-09", 500, 4)),
      );
      return execute.mock.calls.length;
    }

    expect(await countCalls(MERCHANT_NAMES)).toBe(await countCalls(MERCHANT_NAMES.slice(0, 1)));
  });
});

describe("the unseen series", () => {
  it("include a new series", async () => {
    const database = await createSeriesDatabase(STREAMFLIX);

    expect(await database.read(listUnseenSeries)).toMatchObject([{ isUnseen: true }]);
  });

  it("include a seen series whose price rose", async () => {
    const database = await createSeriesDatabase(STREAMFLIX);
    await markSeriesSeen(database.context);

    await database.importRows([RAISED_PRICE_CHARGE]);

    expect(await database.read(listUnseenSeries)).toMatchObject([
      { isUnseen: false, hasUnseenPriceRise: true },
    ]);
  });

  it.each([
    ["a second charge at a raised price", [RAISED_PRICE_CHARGE], "2026-06-05", -1299],
    ["a price cut", [], "2026-05-05", -799],
  ])("leave out %s", async (_, seenRows, date, amountMinor) => {
    const database = await createSeriesDatabase([...STREAMFLIX, ...seenRows]);
    await markSeriesSeen(database.context);

    await database.importRows([[date, "STREAMFLIX", amountMinor]]);

    expect(await database.read(listUnseenSeries)).toEqual([]);
  });
});

it("converts the price of a foreign series to the base currency", async () => {
  const database = await createSeriesDatabase(STREAMFLIX);
  await database.importRows(createMonthlyRows("TUNEBOX", "2026-01-09", 1100, 3), {
    accountName: "Dollars",
    currency: "USD",
  });

  await database.setRate("USD", 1.1);

  expect(await database.getSeries(1100)).toMatchObject({ baseAmountMinor: 1000 });
});

describe("import order", () => {
  const merchant = fc.constantFrom(...MERCHANT_NAMES.slice(0, 3));
  const plan = fc
    .tuple(merchant, fc.nat(90), fc.integer({ min: 200, max: 9000 }), fc.nat(5), fc.nat(600))
    .map(([name, dayOffset, priceMinor, riseIndex, riseMinor]) =>
      createMonthlyRows(name, addDaysToDate("2026-01-01", dayOffset), priceMinor, 8).map(
        ([date, , amountMinor], index): TestRow => [
          date,
          name,
          index > riseIndex ? amountMinor - riseMinor : amountMinor,
        ],
      ),
    );
  const purchase = fc
    .tuple(fc.nat(330), merchant, fc.integer({ min: -9000, max: -200 }))
    .map(
      ([dayOffset, name, amountMinor]): TestRow => [
        addDaysToDate("2026-01-01", dayOffset),
        name,
        amountMinor,
      ],
    );
  const statements = fc
    .tuple(fc.array(plan, { minLength: 1, maxLength: 4 }), fc.array(purchase))
    .map(([plans, purchases]) => [...plans.flat(), ...purchases])
    .map((rows) => [...groupBy(rows, ([date]) => getMonth(date)).values()])
    .chain((months) => fc.shuffledSubarray(months, { minLength: months.length }));

  async function describeSeries(database: SeriesDatabase) {
    const transactions = await database.listTransactions();
    const descriptions = (await database.listSeries()).map(
      ({ id, accountId, categoryId, hasUnseenPriceRise, ...fields }) => {
        const charges = transactions.filter((row) => row.recurringSeriesId === id);
        return JSON.stringify([fields, charges.map((row) => [row.date, row.amountMinor])]);
      },
    );
    return descriptions.sort();
  }

  it("gives the same series month by month, in any order, as at once", async () => {
    const property = fc.asyncProperty(statements, async ([firstMonth = [], ...otherMonths]) => {
      const atOnce = await createSeriesDatabase([...firstMonth, ...otherMonths.flat()]);
      const byMonth = await createSeriesDatabase(firstMonth);
      for (const rows of otherMonths) await byMonth.importRows(rows);

      expect(await describeSeries(byMonth)).toEqual(await describeSeries(atOnce));
    });
    await fc.assert(property, { seed: 4, numRuns: 20 });
  });
});
