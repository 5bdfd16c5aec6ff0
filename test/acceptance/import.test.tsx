import { screen } from "expo-router/testing-library";
import { utils, write } from "xlsx";
import { openNodeConnection } from "@/dev/node-connection";
import {
  chooseFile,
  confirmImport,
  openReview,
  readSample,
  renderWithFile,
} from "../support/import-wizard";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

describe("import acceptance checks", () => {
  it("check 1: a fresh install with EUR selected opens the empty Overview", async () => {
    const connection = openNodeConnection();
    renderApp({ connection });

    await pressControl("Continue");
    await pressControl("Continue");
    await pressControl("Continue");
    await pressControl(/^Euro/, "radio");
    await pressControl("Start");

    expect(
      await screen.findByRole("button", { name: "Import your first statement" }),
    ).toBeOnTheScreen();
    expect(await connection.execute("select base_currency from settings", [])).toEqual([["EUR"]]);
  });

  it("check 2: a semicolon CSV with comma decimals gives 30 new rows and their total", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(connection, readSample("current-account.csv"));

    await openReview("Checking");
    expect(screen.getByRole("tab", { name: "30 New" })).toBeOnTheScreen();
    await confirmImport();

    expect(await screen.findByText("December 2026")).toBeOnTheScreen();
    expect(await screen.findByText("€2,210.62")).toBeOnTheScreen();
  });

  it("check 3: the same file again gives 0 new rows and 30 duplicates", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(connection, readSample("current-account.csv"));
    await openReview("Checking");
    await confirmImport();

    await openReview();

    expect(screen.getByRole("tab", { name: "0 New" })).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "30 Duplicates" })).toBeOnTheScreen();
    expect(screen.getByText("Nothing new to import")).toBeOnTheScreen();
  });

  it("check 4: a workbook's debits are spending and its credits are income", async () => {
    const { connection } = await createTestDatabase();
    renderWithFile(connection, readSample("joint-account.xlsx"));

    await openReview("Joint");
    await confirmImport();

    expect(await screen.findByText("€1,014.00")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Income" })).toHaveTextContent(/€2,453\.15/);
  });

  it("check 5: an .xls file is refused and nothing is imported", async () => {
    const { connection, listTransactions } = await createTestDatabase();
    const sheet = utils.aoa_to_sheet([
      ["Date", "Description", "Amount"],
      ["2026-12-01", "Green Basket", -12.5],
    ]);
    const bytes = new Uint8Array(write(utils.book_new(sheet), { bookType: "xls", type: "array" }));
    renderWithFile(connection, { name: "statement.xls", bytes });

    await chooseFile();

    expect(await screen.findByText("Save as .xlsx or CSV and retry")).toBeOnTheScreen();
    expect(await listTransactions()).toEqual([]);
  });
});
