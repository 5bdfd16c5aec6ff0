import { randomUUID } from "node:crypto";
import { createAccount, createContext } from "@/dev/create-context";
import { createStatementFile } from "@/dev/create-statement-file";
import { importStatement } from "@/dev/import-statement";
import { openNodeConnection } from "@/dev/node-connection";
import { listAccounts } from "@/lib/db/accounts";
import { listCategories } from "@/lib/db/categories";
import { upsertExchangeRate } from "@/lib/db/exchange-rates";
import { transactions } from "@/lib/db/schema/transactions";
import { completeOnboarding } from "@/lib/use-cases/complete-onboarding";

/** Midday on 10 January 2027 in the local time zone, so "today" is the same in every zone. */
export const getTestTime = () => new Date(2027, 0, 10, 12);

export type TestRow = [date: string, description: string, amountMinor: number];

/** An onboarded in-memory database, with shortcuts that go through the app's own code. */
export async function createTestDatabase({
  baseCurrency = "EUR",
  connection = openNodeConnection(),
} = {}) {
  const context = await createContext(connection, {
    getCurrentTime: getTestTime,
    createId: randomUUID,
  });
  await completeOnboarding(context, baseCurrency);
  const { read, write } = context.database;

  /** Imports `rows` as a CSV into the named account, which its first import creates. */
  async function importRows(
    rows: TestRow[],
    { accountName = "Checking", currency = baseCurrency, fileName = "statement.csv" } = {},
  ) {
    const storedAccount = (await read(listAccounts)).find(({ name }) => name === accountName);
    const account = storedAccount ?? createAccount(context, accountName, currency);
    const file = createStatementFile(
      fileName,
      account.currency,
      rows.map(([date, description, amountMinor]) => ({ date, description, amountMinor })),
    );
    const result = await importStatement(context, account, file);
    if (!result.ok) throw new Error(`importStatement failed with errorCode ${result.errorCode}`);
    return result.value.batch;
  }

  async function getCategoryId(key) {
    const category = (await read(listCategories)).find((candidate) => candidate.key === key);
    if (!category) throw new Error(`No category has the key ${key}`);
    return category.id;
  }

  return {
    connection,
    context,
    read,
    importRows,
    getCategoryId,
    listTransactions: () =>
      read((session) =>
        session.select().from(transactions).orderBy(transactions.date, transactions.id),
      ),
    setRate: (currency, ratePerBase) =>
      write((session) =>
        upsertExchangeRate(session, {
          currency,
          ratePerBase,
          updatedAt: getTestTime().toISOString(),
        }),
      ),
  };
}
