import { createAccount } from "@/dev/create-context";
import { reviewStatement } from "@/dev/import-statement";
import { listTransactionPage } from "@/lib/db/transaction-list";
import { createTask, TaskCancelledError } from "@/lib/tasks/task";
import { saveImportBatch } from "@/lib/use-cases/save-import-batch";
import { abortOnInsert } from "../support/abort-on-insert";
import { createTestDatabase } from "../support/test-database";
import { describeSchema } from "./safety/database-contents";
import { createNumberedStatement } from "./safety/numbered-statement";

describe("an import that builds its indexes afterwards", () => {
  async function prepareBulkLoad() {
    const { context, connection } = await createTestDatabase();
    const account = createAccount(context, "Checking", "EUR");
    const { value } = await reviewStatement(context, account, createNumberedStatement(2500));
    const saveRows = (rows, task = createTask()) =>
      saveImportBatch(context, { ...value.batch, rows }, task);
    const initialSchema = await describeSchema(connection);
    return { connection, rows: value.batch.rows, saveRows, initialSchema };
  }

  it("ends with the indexes that it found", async () => {
    const { connection, rows, saveRows, initialSchema } = await prepareBulkLoad();

    await saveRows(rows);

    expect(await describeSchema(connection)).toEqual(initialSchema);
  });

  it("restores the indexes when it is cancelled", async () => {
    const { connection, rows, saveRows, initialSchema } = await prepareBulkLoad();

    const result = saveRows(rows, createTask({ signal: abortOnInsert(connection) }));

    await expect(result).rejects.toBeInstanceOf(TaskCancelledError);
    expect(await describeSchema(connection)).toEqual(initialSchema);
  });

  it("refuses two rows with one fingerprint", async () => {
    const { rows, saveRows } = await prepareBulkLoad();

    await expect(saveRows([...rows, rows[0]])).rejects.toThrow("transactions_fingerprint");
  });
});

describe("the rows of one import", () => {
  async function importAlternatingMerchants() {
    const database = await createTestDatabase();
    await database.importRows([
      ["2026-12-03", "Zelkova", -100],
      ["2026-12-03", "Olmar", -200],
      ["2026-12-03", "Zelkova", -300],
    ]);
    return database;
  }

  it("are stored together by merchant", async () => {
    const { connection } = await importAlternatingMerchants();

    const rows = await connection.execute(
      "select amount_minor from transactions order by rowid",
      [],
    );

    expect(rows.flat()).toEqual([-100, -300, -200]);
  });

  it("are listed within a day in the reverse of the statement's order", async () => {
    const { read } = await importAlternatingMerchants();

    const { rows } = await read((session) => listTransactionPage(session, {}, null));

    expect(rows.map(({ amountMinor }) => amountMinor)).toEqual([-300, -200, -100]);
  });
});
