import { loadAmountSql } from "@/lib/db/amount-sql";
import type { Session } from "@/lib/db/database";
import {
  listCurrenciesWithoutRate,
  listExchangeRates,
  listForeignCurrencies,
} from "@/lib/db/exchange-rates";
import { transactions } from "@/lib/db/schema/transactions";
import { getSettings } from "@/lib/db/settings";
import { previewBaseAmount } from "@/lib/money/exchange-rate";
import { changeBaseCurrency } from "@/lib/use-cases/change-base-currency";
import { setExchangeRate } from "@/lib/use-cases/set-exchange-rate";
import { createTestDatabase } from "../../support/test-database";

async function sumSpending(session: Session) {
  const { spendingMinor } = await loadAmountSql(session);
  const [row] = await session.select({ spendingMinor }).from(transactions);
  return row?.spendingMinor;
}

async function getRatesByCurrency(session: Session) {
  const rates = await listExchangeRates(session);
  return Object.fromEntries(rates.map(({ currency, ratePerBase }) => [currency, ratePerBase]));
}

/** Expenses of 100 EUR, 125 USD and 16,000 JPY, with EUR as the base currency and no rates. */
async function createMixedDatabase() {
  const database = await createTestDatabase();
  await database.importRows([["2026-12-01", "BAKERY", -10_000]]);
  await database.importRows([["2026-12-02", "DINER", -12_500]], {
    accountName: "Dollars",
    currency: "USD",
  });
  await database.importRows([["2026-12-03", "RAMEN", -16_000]], {
    accountName: "Yen",
    currency: "JPY",
  });
  return database;
}

describe.each([
  { currency: "USD", baseCurrency: "EUR", ratePerBase: 1.1, amountMinor: 10_000, expected: 9091 },
  { currency: "JPY", baseCurrency: "EUR", ratePerBase: 160, amountMinor: 1000, expected: 625 },
  { currency: "KWD", baseCurrency: "EUR", ratePerBase: 0.33, amountMinor: 1234, expected: 374 },
  { currency: "EUR", baseCurrency: "JPY", ratePerBase: 0.00625, amountMinor: 999, expected: 1598 },
  { currency: "KRW", baseCurrency: "JPY", ratePerBase: 9.2, amountMinor: 50_000, expected: 5435 },
  { currency: "KWD", baseCurrency: "JPY", ratePerBase: 0.002, amountMinor: 1234, expected: 617 },
  { currency: "EUR", baseCurrency: "KWD", ratePerBase: 3, amountMinor: 1000, expected: 3333 },
  { currency: "JPY", baseCurrency: "KWD", ratePerBase: 500, amountMinor: 617, expected: 1234 },
  { currency: "BHD", baseCurrency: "KWD", ratePerBase: 1.23, amountMinor: 10_505, expected: 8541 },
])("$amountMinor minor units of $currency in $baseCurrency", (conversion) => {
  const { currency, baseCurrency, ratePerBase, amountMinor, expected } = conversion;

  it(`add ${expected} to the total`, async () => {
    const { context, read, importRows } = await createTestDatabase({ baseCurrency });
    await importRows([["2026-12-20", "DINER", -amountMinor]], { currency });

    await setExchangeRate(context, { currency, ratePerBase });

    expect(await read(sumSpending)).toBe(expected);
  });

  it(`show as ${expected} in the worked example`, () => {
    expect(previewBaseAmount(amountMinor, conversion)).toBe(expected);
  });
});

describe("exchange rates", () => {
  it("leaves a currency without a rate out of the total", async () => {
    const { read, setRate } = await createMixedDatabase();

    await setRate("USD", 1.25);

    expect(await read(sumSpending)).toBe(20_000);
    expect(await read(listCurrenciesWithoutRate)).toEqual(["JPY"]);
  });

  it("lists the foreign currencies in use, those without a rate first", async () => {
    const { read, setRate } = await createMixedDatabase();
    await setRate("JPY", 160);
    await setRate("GBP", 0.8);

    expect(await read(listForeignCurrencies)).toMatchObject([
      { currency: "USD", rate: null },
      { currency: "JPY", rate: { ratePerBase: 160 } },
    ]);
  });

  it("takes the worked example from the currency's largest transaction", async () => {
    const { read, importRows } = await createTestDatabase();
    await importRows(
      [
        ["2026-12-01", "BAKERY", -300],
        ["2026-12-02", "HARBOUR HOTEL", -42_000],
        ["2026-12-03", "DINER", 1200],
      ],
      { currency: "USD" },
    );

    expect(await read(listForeignCurrencies)).toMatchObject([
      { transactionCount: 3, largestAmountMinor: 42_000, largestMerchantName: "Harbour Hotel" },
    ]);
  });
});

describe("changing the base currency", () => {
  it("expresses every rate against the new base, and adds one for the old base", async () => {
    const { context, read, setRate } = await createMixedDatabase();
    await setRate("USD", 1.25);
    await setRate("JPY", 160);

    await changeBaseCurrency(context, "USD");

    expect(await read(getRatesByCurrency)).toEqual({ EUR: 0.8, JPY: 128 });
    expect(await read(sumSpending)).toBe(37_500);
  });

  it("gives the same total after changing back", async () => {
    const { context, read, setRate } = await createMixedDatabase();
    await setRate("USD", 1.1);
    await setRate("JPY", 163);

    await changeBaseCurrency(context, "JPY");
    await changeBaseCurrency(context, "EUR");

    expect(await read(sumSpending)).toBe(31_180);
  });

  it("clears the rates when the new base has none", async () => {
    const { context, read, setRate } = await createMixedDatabase();
    await setRate("USD", 1.25);

    await changeBaseCurrency(context, "GBP");

    expect(await read(getSettings)).toMatchObject({ baseCurrency: "GBP" });
    expect(await read(getRatesByCurrency)).toEqual({});
  });

  it("keeps the rates when the currency is already the base", async () => {
    const { context, read, setRate } = await createMixedDatabase();
    await setRate("USD", 1.25);

    await changeBaseCurrency(context, "EUR");

    expect(await read(getRatesByCurrency)).toEqual({ USD: 1.25 });
  });
});
