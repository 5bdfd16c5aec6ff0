import { readFileSync } from "node:fs";
import { join } from "node:path";
import { openNodeConnection } from "@/dev/node-connection";
import { deleteAccount } from "@/lib/use-cases/delete-account";
import { deleteTransaction } from "@/lib/use-cases/delete-transaction";
import { createTestDatabase } from "../../support/test-database";
import { registerTemporaryDirectory } from "./temporary-directory";

const getDirectory = registerTemporaryDirectory();
const getFilePath = () => join(getDirectory(), "tallyglass.db");
const hasDeletedText = () => /zorvex/i.test(readFileSync(getFilePath(), "latin1"));

async function createFileDatabase() {
  const database = await createTestDatabase({ connection: openNodeConnection(getFilePath()) });
  await database.importRows([
    ["2026-12-01", "ZORVEX", -100],
    ["2026-12-02", "Zelkova", -200],
  ]);
  const { account: otherAccount } = await database.importRows([["2026-12-03", "Olmar", -300]], {
    accountName: "Card",
  });
  const [markedRow] = await database.listTransactions();
  expect(hasDeletedText()).toBe(true);
  return { ...database, markedRow, otherAccount };
}

it("overwrites the row of a deleted transaction", async () => {
  const { context, markedRow } = await createFileDatabase();

  await deleteTransaction(context, markedRow.id);

  expect(hasDeletedText()).toBe(false);
});

it("removes stale copies of a deleted transaction when any account is deleted", async () => {
  const { context, connection, markedRow, otherAccount } = await createFileDatabase();
  // This leaves text in a page's free space every time, which a page split does only rarely.
  await connection.execute("pragma secure_delete = off", []);
  await deleteTransaction(context, markedRow.id);
  await connection.execute("pragma secure_delete = on", []);
  expect(hasDeletedText()).toBe(true);

  await deleteAccount(context, otherAccount.id);

  expect(hasDeletedText()).toBe(false);
});
