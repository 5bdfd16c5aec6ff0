import { listAccountSummaries } from "@/lib/db/accounts";
import { deleteAccount } from "@/lib/use-cases/delete-account";
import { renameAccount } from "@/lib/use-cases/rename-account";
import { createTestDatabase } from "../../support/test-database";
import { createMonthlyRows, listPopulatedTables, listSeriesRows } from "./settings-fixtures";

const MONTHS = ["2026-10", "2026-11", "2026-12"];

describe("accounts", () => {
  it("lists each account with its currency, transaction count and covered dates", async () => {
    const { read, importRows } = await createTestDatabase();
    await importRows(createMonthlyRows("STREAMFLIX", MONTHS));
    await importRows([["2026-12-20", "DINER", -1200]], { accountName: "Travel", currency: "USD" });

    expect(await read(listAccountSummaries)).toMatchObject([
      {
        name: "Checking",
        currency: "EUR",
        transactionCount: 3,
        coverage: { startDate: "2026-10-05", endDate: "2026-12-05" },
      },
      { name: "Travel", currency: "USD", transactionCount: 1 },
    ]);
  });

  it("renames only the chosen account", async () => {
    const { context, read, importRows } = await createTestDatabase();
    const { account } = await importRows([["2026-12-20", "BAKERY", -300]]);
    await importRows([["2026-12-20", "DINER", -1200]], { accountName: "Travel" });

    await renameAccount(context, { id: account.id, name: "Joint" });

    expect(await read(listAccountSummaries)).toMatchObject([{ name: "Joint" }, { name: "Travel" }]);
  });

  it("deletes an account's transactions, imports, layouts and series with it", async () => {
    const { context, read, importRows } = await createTestDatabase();
    const { account } = await importRows(createMonthlyRows("STREAMFLIX", MONTHS));

    await deleteAccount(context, account.id);

    expect(await read(listPopulatedTables)).toEqual(["categories", "settings"]);
  });

  it("keeps another account's transactions and series at the same merchant", async () => {
    const { context, read, importRows, listTransactions } = await createTestDatabase();
    const deleted = await importRows(createMonthlyRows("STREAMFLIX", MONTHS));
    const kept = await importRows(createMonthlyRows("STREAMFLIX", MONTHS), { accountName: "Card" });

    await deleteAccount(context, deleted.account.id);

    expect(await listTransactions()).toHaveLength(3);
    expect(await read(listSeriesRows)).toMatchObject([{ accountId: kept.account.id }]);
  });
});
