import { sql } from "drizzle-orm";
import { openNodeConnection } from "@/dev/node-connection";
import { insertAccountIfMissing, listAccounts } from "@/lib/db/accounts";
import { openDatabase } from "@/lib/db/open-database";
import { createTestDatabase } from "../support/test-database";

const ACCOUNT = {
  id: "a",
  name: "Checking",
  currency: "EUR",
  createdAt: "2027-01-10T12:00:00.000Z",
};

describe("openDatabase", () => {
  it.each(["foreign_keys", "secure_delete"])("turns %s on", async (pragma) => {
    const connection = openNodeConnection();
    await openDatabase(connection);
    expect(await connection.execute(`pragma ${pragma}`, [])).toEqual([[1]]);
  });

  it("keeps the stored rows when it opens the database again", async () => {
    const { connection, importRows, listTransactions } = await createTestDatabase();
    await importRows([["2026-03-15", "Bakery", -420]]);

    await openDatabase(connection);

    expect(await listTransactions()).toHaveLength(1);
  });
});

describe("the connection queue", () => {
  it("hides the rows of a failing transaction from a read that starts during it", async () => {
    const { database } = (await createTestDatabase()).context;
    const failingWrite = database.write(async (session) => {
      await insertAccountIfMissing(session, ACCOUNT);
      await new Promise((resolve) => setTimeout(resolve, 0));
      throw new Error("write failed");
    });
    const concurrentRead = database.read(listAccounts);

    await expect(failingWrite).rejects.toThrow("write failed");
    expect(await concurrentRead).toEqual([]);
  });

  it("leaves the bound parameters out of an error", async () => {
    const { read } = await createTestDatabase();
    const result = read((session) =>
      session.run(sql`select ${"PRIVATE PAYEE"} from missing_table`),
    );
    await expect(result).rejects.toEqual(
      new Error("SQL statement failed: select ? from missing_table"),
    );
  });
});
