import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import {
  chooseFile,
  confirmImport,
  confirmRows,
  openScreenshotReview,
  renderWithImage,
  submitAccount,
} from "../support/import-wizard";
import { pressControl } from "../support/render-app";
import { createRecogniser, pickFile, renderWizard } from "../support/screenshot-wizard";
import { createTestDatabase } from "../support/test-database";

async function openEditor(description: string) {
  fireEvent.press(await screen.findByText(description));
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function saveRow() {
  await pressControl("Save");
  await waitFor(() => expect(screen.queryByText("Edit transaction")).toBeNull());
}

describe("the Review step", () => {
  it("starts with every row unconfirmed and nothing to import", async () => {
    await renderWizard();

    await openScreenshotReview("Checking");

    expect(await screen.findAllByRole("checkbox", { checked: false })).toHaveLength(5);
    expect(screen.getByRole("button", { name: "Tick rows to import" })).toBeDisabled();
  });

  it("opens the screenshot from its thumbnail", async () => {
    await renderWizard();
    await openScreenshotReview("Checking");

    await pressControl("View screenshot");

    expect(await screen.findByText("Your screenshot")).toBeOnTheScreen();
  });

  it("marks an assumed year and direction", async () => {
    await renderWizard({ recogniseText: createRecogniser("€4.60", "28 Dec") });

    await openScreenshotReview("Checking");

    expect(await screen.findByText("Year assumed")).toBeOnTheScreen();
    expect(screen.getByText("In or out assumed")).toBeOnTheScreen();
  });

  it("offers no checkbox for a row until its missing date is chosen", async () => {
    await renderWizard({ recogniseText: createRecogniser("-4.60") });
    await openScreenshotReview("Checking");
    await pressControl("Fix Coffee Corner");
    expect(screen.queryByRole("checkbox")).toBeNull();

    await pressControl("Date: Choose a date");
    await pressControl(/ 5 January 2027/, "radio");
    await saveRow();

    expect(await screen.findByRole("checkbox")).not.toBeChecked();
  });

  it("stores the edited date, amount and direction", async () => {
    const { listTransactions } = await renderWizard();
    await openScreenshotReview("Checking");

    await openEditor("Coffee Corner");
    await typeText("Amount (EUR)", "14,5");
    await pressControl("Money in", "radio");
    await pressControl(/^Date:/);
    await pressControl("Previous month");
    await pressControl(/ 30 December 2026/, "radio");
    await saveRow();
    await confirmRows("Coffee Corner");
    await confirmImport();

    expect(await listTransactions()).toMatchObject([{ date: "2026-12-30", amountMinor: 1450 }]);
  });

  it("shows the error of an invalid amount in the editor", async () => {
    await renderWizard();
    await openScreenshotReview("Checking");

    await openEditor("Coffee Corner");
    await typeText("Amount (EUR)", "0");
    await pressControl("Save");

    expect(await screen.findByText(/^Enter an amount above zero/)).toBeOnTheScreen();
  });

  it("suggests another category for an edited description", async () => {
    await renderWizard();
    await openScreenshotReview("Checking");

    await openEditor("Coffee Corner");
    await typeText("Description", "Skylark Airlines");

    expect(await screen.findByRole("button", { name: "Category: Travel" })).toBeOnTheScreen();
  });

  it("keeps a chosen category when the description is edited", async () => {
    const { listTransactions, getCategoryId } = await renderWizard();
    await openScreenshotReview("Checking");

    await openEditor("Coffee Corner");
    await pressControl("Category: Eating out");
    await pressControl("Education", "radio");
    await typeText("Description", "Skylark Airlines");
    await saveRow();
    await confirmRows("Skylark Airlines");
    await confirmImport();

    expect(await listTransactions()).toMatchObject([
      { categoryId: await getCategoryId("education"), categorySource: "manual" },
    ]);
  });

  it("keeps an edit after stepping back to Account and continuing", async () => {
    await renderWizard();
    await openScreenshotReview("Checking");
    await openEditor("Coffee Corner");
    await typeText("Amount (EUR)", "9.90");
    await saveRow();

    await pressControl("Back");
    await submitAccount();

    expect(await screen.findByText("−€9.90")).toBeOnTheScreen();
  });

  it("asks before returning to Source with confirmed rows", async () => {
    await renderWizard();
    await openScreenshotReview("Checking");
    await confirmRows("Coffee Corner");

    await pressControl("Back");
    await screen.findByLabelText("Account name");
    await pressControl("Back");

    expect(await screen.findByText("Discard this import?")).toBeOnTheScreen();
  });
});

describe("duplicates", () => {
  it("marks a row that resembles a stored one, and imports it when confirmed", async () => {
    const { connection, importRows, listTransactions } = await createTestDatabase();
    await importRows([["2027-01-10", "Coffee Corner", -460]]);
    renderWithImage(connection);
    await openScreenshotReview();
    expect(await screen.findByText("Likely duplicate")).toBeOnTheScreen();

    await confirmRows("Coffee Corner");
    await confirmImport();

    expect(await listTransactions()).toHaveLength(2);
  });

  it("does not double a screenshot row when a later statement words it differently", async () => {
    const { listTransactions } = await renderWizard({ pickFile });
    await openScreenshotReview("Checking");
    await confirmRows("Linden Pharmacy");
    await confirmImport();

    await chooseFile();
    await pressControl(/^Checking/, "radio");
    await submitAccount();
    await pressControl("Looks right");
    await confirmImport();

    await waitFor(async () =>
      expect(await listTransactions()).toMatchObject([
        { description: "Kiosk Nord" },
        { description: "Linden Pharmacy" },
      ]),
    );
  });
});
