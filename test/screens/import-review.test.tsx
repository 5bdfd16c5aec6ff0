import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { openNodeConnection } from "@/dev/node-connection";
import { listAccounts } from "@/lib/db/accounts";
import {
  COFFEE_FILE,
  chooseFile,
  confirmImport,
  openReview,
  readSample,
  renderWithFile,
  submitAccount,
} from "../support/import-wizard";
import { pressControl } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

/** A test database that awaits `beforeInsert` whenever transactions are about to be inserted. */
function createInterceptedDatabase(beforeInsert: () => Promise<void>) {
  const { execute } = openNodeConnection();
  return createTestDatabase({
    connection: {
      async execute(sql, parameters) {
        if (sql.includes("insert into transactions")) await beforeInsert();
        return execute(sql, parameters);
      },
    },
  });
}

describe("the Review step", () => {
  it.each([
    ["1 Error", /^Line 6 · The amount/],
    ["1 Skipped", "Line 10 · Still pending"],
  ])("lists the rows behind %s with their line and reason", async (tabName, expectedText) => {
    const { connection } = await createTestDatabase();
    renderWithFile(connection, readSample("credit-card.csv"));
    await openReview("Card");

    await pressControl(tabName, "tab");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("stores a changed category as a rule for every row of the merchant", async () => {
    const { connection, listTransactions, getCategoryId } = await createTestDatabase();
    renderWithFile(connection, COFFEE_FILE);
    await openReview("Checking");

    await pressControl("14 Dec 2026 · Eating out");
    await pressControl("Travel", "radio");
    await confirmImport();

    const ruleRow = { categoryId: await getCategoryId("travel"), categorySource: "rule" };
    expect(await listTransactions()).toMatchObject([
      ruleRow,
      ruleRow,
      { categorySource: "default" },
    ]);
  });

  it("skips a likely duplicate of a screenshot row until it is switched on", async () => {
    const { connection, importRows } = await createTestDatabase();
    await importRows([["2026-12-13", "Espresso Bar", -380]]);
    await connection.execute("update import_batches set source = 'screenshot'", []);
    renderWithFile(connection, COFFEE_FILE);
    await chooseFile();
    await pressControl(/^Checking/, "radio");
    await submitAccount();
    await pressControl("Looks right");
    await screen.findByRole("button", { name: "Import 2 transactions" });

    await pressControl("1 Likely duplicate", "tab");
    await pressControl("14 Dec · like Espresso Bar on 13 Dec", "switch");

    expect(screen.getByRole("button", { name: "Import 3 transactions" })).toBeOnTheScreen();
  });

  it("stays on Review with a message when the write fails", async () => {
    const { connection, read } = await createInterceptedDatabase(() =>
      Promise.reject(new Error("disk full")),
    );
    renderWithFile(connection, COFFEE_FILE);
    await openReview("Checking");

    await pressControl("Import 3 transactions");

    expect(await screen.findByText("Could not save; nothing imported")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import 3 transactions" })).toBeEnabled();
    expect(await read(listAccounts)).toEqual([]);
  });

  it("imports once on a double tap", async () => {
    const beforeInsert = jest.fn().mockResolvedValue(undefined);
    const { connection } = await createInterceptedDatabase(beforeInsert);
    renderWithFile(connection, COFFEE_FILE);
    await openReview("Checking");
    const button = screen.getByRole("button", { name: "Import 3 transactions" });

    // One act() keeps React from disabling the button between the presses.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText("3 transactions imported");

    expect(beforeInsert).toHaveBeenCalledTimes(1);
  });

  it("stores nothing when saving is cancelled", async () => {
    let resumeInsert = () => {};
    const insertGate = new Promise<void>((resolve) => {
      resumeInsert = resolve;
    });
    const { connection, listTransactions } = await createInterceptedDatabase(() => insertGate);
    renderWithFile(connection, COFFEE_FILE);
    await openReview("Checking");

    await pressControl("Import 3 transactions");
    await pressControl("Cancel");
    resumeInsert();

    await waitFor(() =>
      expect(screen.getByRole("button", { name: "Import 3 transactions" })).toBeEnabled(),
    );
    expect(screen.queryByRole("alert")).toBeNull();
    expect(await listTransactions()).toEqual([]);
  });

  it("opens Overview on the latest imported month from another tab", async () => {
    const { connection, importRows } = await createTestDatabase();
    await importRows([["2027-01-05", "Green Basket", -1250]], { accountName: "Savings" });
    renderWithFile(connection, COFFEE_FILE, "/settings");
    await openReview("Checking");

    await confirmImport();

    expect(await screen.findByRole("tab", { name: "Overview" })).toBeSelected();
    expect(await screen.findByText("December 2026")).toBeOnTheScreen();
  });
});
