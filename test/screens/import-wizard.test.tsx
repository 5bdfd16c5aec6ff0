import { screen } from "expo-router/testing-library";
import { createStatementFile } from "@/dev/create-statement-file";
import { listAccounts } from "@/lib/db/accounts";
import {
  COFFEE_FILE,
  chooseFile,
  confirmImport,
  createCsvFile,
  openMapping,
  readSample,
  renderWithFile,
  submitAccount,
} from "../support/import-wizard";
import { pressControl } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

describe("the Account step", () => {
  it("refuses the name of an existing account", async () => {
    const { connection, importRows } = await createTestDatabase();
    await importRows([["2026-11-20", "Green Basket", -1250]]);
    renderWithFile(connection, COFFEE_FILE);

    await chooseFile();
    await submitAccount(" checking ");

    expect(await screen.findByText("You already have an account with this name")).toBeOnTheScreen();
  });

  it("preselects the account last used with the layout", async () => {
    const { connection, importRows } = await createTestDatabase();
    await importRows([["2026-11-20", "Green Basket", -1250]], { accountName: "Savings" });
    const rows = [{ date: "2026-12-20", description: "Green Basket", amountMinor: -990 }];
    renderWithFile(connection, createStatementFile("december.csv", "EUR", rows));

    await chooseFile();

    expect(await screen.findByRole("radio", { name: /^Savings/ })).toBeChecked();
  });

  it("gives a new account the currency that the file names", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(
      connection,
      createCsvFile("Date,Description,Amount,Currency", "2026-12-14,Kiosk,-3.80,CHF"),
    );

    await chooseFile();

    expect(await screen.findByRole("button", { name: "Currency: Swiss Franc" })).toBeOnTheScreen();
  });

  it("keeps the typed name after stepping back from Mapping", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(connection, COFFEE_FILE);
    await openMapping("Everyday");

    await pressControl("Back");

    expect(await screen.findByLabelText("Account name")).toHaveDisplayValue("Everyday");
  });

  it("stores no account when the import is discarded", async () => {
    const { connection, read } = await createTestDatabase();
    renderWithFile(connection, COFFEE_FILE);
    await openMapping("Everyday");

    for (const name of ["Back", "Back", "Close", "Discard"]) await pressControl(name);

    expect(await screen.findByRole("tab", { name: "Overview" })).toBeSelected();
    expect(await read(listAccounts)).toEqual([]);
  });
});

describe("the Mapping step", () => {
  it("says that the rows add up to the running balance", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(connection, readSample("current-account.csv"));

    await openMapping("Checking");

    expect(await screen.findByText(/^All 30 rows read, and they add up/)).toBeOnTheScreen();
  });

  it("names the line at which the running balance breaks", async () => {
    const { connection } = await createTestDatabase();
    const lines = new TextDecoder().decode(readSample("current-account.csv").bytes).split("\n");
    renderWithFile(connection, createCsvFile(...lines.toSpliced(9, 1)));

    await openMapping("Checking");

    expect(await screen.findByText(/stop adding up .* at line 10\.$/)).toBeOnTheScreen();
  });

  it("says when the file's currency is not the account's", async () => {
    const { connection, importRows } = await createTestDatabase();
    await importRows([["2026-11-20", "Green Basket", -1250]]);
    renderWithFile(
      connection,
      createCsvFile("Date,Description,Amount,Currency", "2026-12-14,Kiosk,-3.80,CHF"),
    );

    await chooseFile();
    await pressControl(/^Checking/, "radio");
    await submitAccount();

    expect(
      await screen.findByText("This file is in CHF, but Checking is in EUR."),
    ).toBeOnTheScreen();
  });

  it("updates the preview when a column is corrected", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(
      connection,
      createCsvFile("Date,Description,Amount,Other", "2026-12-14,Kiosk,-3.80,-7.25"),
    );
    await openMapping("Checking");

    await pressControl("Amount: Amount");
    await pressControl(/^Other/, "radio");

    expect(await screen.findByText("−€7.25")).toBeOnTheScreen();
  });

  it("keeps a correction after stepping back to Account and continuing", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(connection, readSample("credit-card.csv"));
    await openMapping("Card");
    await pressControl("2 November", "radio");

    await pressControl("Back");
    await submitAccount();

    expect(await screen.findByRole("radio", { name: "2 November" })).toBeChecked();
  });

  it("asks about the date order of a column chosen by hand", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(
      connection,
      createCsvFile("Date,Description,Amount,Other", "2026-04-01,Kiosk,-3.80,03/04/2026"),
    );
    await openMapping("Checking");

    await pressControl("Date: Date");
    await pressControl(/^Other/, "radio");

    expect(await screen.findByRole("radio", { name: "3 April" })).toBeChecked();
  });

  it("preselects day first and spending when the file settles neither", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(connection, readSample("credit-card.csv"));

    await openMapping("Card");

    expect(screen.getByRole("radio", { name: "11 February" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Money out" })).toBeChecked();
  });

  it("reuses the saved answers and does not ask again", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(connection, readSample("credit-card.csv"));
    await openMapping("Card");
    await pressControl("2 November", "radio");
    await pressControl("Looks right");
    await confirmImport();

    await openMapping();

    expect(await screen.findByText("2 Nov 2026")).toBeOnTheScreen();
    expect(screen.queryByText(/^Does 11\/02\/2026 mean|money out or money in/)).toBeNull();
  });
});
