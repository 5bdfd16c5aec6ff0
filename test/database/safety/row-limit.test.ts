import { createAccount } from "@/dev/create-context";
import { importStatement } from "@/dev/import-statement";
import { createTestDatabase } from "../../support/test-database";
import { countTableRows } from "./database-contents";
import { createNumberedStatement } from "./numbered-statement";

async function importNumberedStatement(rowCount: number) {
  const { context, connection } = await createTestDatabase();
  const account = createAccount(context, "Checking", "EUR");
  const result = await importStatement(context, account, createNumberedStatement(rowCount));
  return { connection, result };
}

it("stores every row of a statement with 50,000 rows", async () => {
  const { connection } = await importNumberedStatement(50_000);

  const totals = "select count(distinct amount_minor), sum(amount_minor) from transactions";
  expect(await connection.execute(totals, [])).toEqual([[50_000, -1_250_025_000]]);
});

it("refuses a statement with 50,001 rows and stores nothing", async () => {
  const { connection, result } = await importNumberedStatement(50_001);

  expect(result).toEqual({ ok: false, errorCode: "too_many_rows" });
  expect(await countTableRows(connection)).toMatchObject({ accounts: 0, transactions: 0 });
});
