import { fireEvent, screen } from "expo-router/testing-library";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

async function createSampleDatabase() {
  const database = await createTestDatabase();
  await database.importRows([
    ["2026-11-20", "Linden Pharmacy", -5000],
    ["2026-12-14", "Zelkova", -1250],
    ["2026-12-15", "Zelkova", -1750],
    ["2026-12-15", "Olmar", -2000],
  ]);
  return database;
}

async function renderSample(url: string) {
  const { connection } = await createSampleDatabase();
  renderApp({ connection, url });
}

async function performRowAction(name: RegExp, actionName: string) {
  const row = await screen.findByRole("button", { name });
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } });
}

describe("the transaction list", () => {
  it("offers an import when there are no transactions", async () => {
    const { connection } = await createTestDatabase();

    renderApp({ connection, url: "/transactions" });

    expect(await screen.findByText("No transactions yet")).toBeOnTheScreen();
  });

  it("returns to all transactions from a search without results", async () => {
    await renderSample("/transactions");
    fireEvent.changeText(await screen.findByRole("searchbox"), "no such shop");

    await pressControl("Show all transactions");

    expect(await screen.findByText("4 transactions")).toBeOnTheScreen();
  });

  it("widens when the chip of the month in the route is removed", async () => {
    await renderSample("/transaction-list?startDate=2026-12-01&endDate=2026-12-31");
    expect(await screen.findByText("Out €50.00")).toBeOnTheScreen();

    await pressControl("Remove filter: Dec 2026");

    expect(await screen.findByText("Out €100.00")).toBeOnTheScreen();
  });

  it("ignores a deleted account or category and a malformed date in the route", async () => {
    await renderSample("/transaction-list?accountId=deleted&categoryId=deleted&startDate=soon");

    expect(await screen.findByText("4 transactions")).toBeOnTheScreen();
  });

  it("lets a screen reader exclude a row", async () => {
    await renderSample("/transactions");

    await performRowAction(/Olmar/, "toggleExcluded");

    expect(await screen.findByRole("button", { name: "Excluded" })).toBeOnTheScreen();
  });

  it("brings a deleted row back on Undo", async () => {
    await renderSample("/transactions");
    await performRowAction(/Olmar/, "delete");
    await screen.findByText("3 transactions");

    await pressControl("Undo");

    expect(await screen.findByRole("button", { name: /Olmar/ })).toBeOnTheScreen();
  });
});

describe("the transaction detail", () => {
  it("says when the transaction no longer exists", async () => {
    await renderSample("/transaction/deleted");

    expect(await screen.findByText("This transaction is gone")).toBeOnTheScreen();
  });

  it("can undo its deletion after it has closed", async () => {
    await renderSample("/transactions");
    await pressControl(/Olmar/);
    await pressControl("Delete transaction");
    await screen.findByText("3 transactions");

    await pressControl("Undo");

    expect(await screen.findByText("4 transactions")).toBeOnTheScreen();
  });

  it("says how many transactions Apply to similar changes", async () => {
    await renderSample("/transactions");
    await pressControl("−€12.50");
    await pressControl("Not sorted yet");

    await pressControl("Health", "radio");

    expect(await screen.findByText("1 more from Zelkova, and future imports")).toBeOnTheScreen();
  });

  it("saves a note after the user declines to discard it", async () => {
    await renderSample("/transactions");
    await pressControl(/Olmar/);
    await pressControl(/Add a note/);
    fireEvent.changeText(await screen.findByLabelText("What was this for?"), "Birthday present");

    await pressControl("Close");
    await pressControl("Keep editing");
    await pressControl("Save");

    expect(await screen.findByRole("button", { name: "Birthday present" })).toBeOnTheScreen();
  });
});

describe("sort by merchant", () => {
  const getCurrentMerchant = () => screen.getByRole("button", { name: /Last on/ });

  it("moves on to the next merchant when a category is chosen", async () => {
    await renderSample("/sort-merchants");
    await screen.findByText("50% of spending sorted");

    await pressControl("Health", "radio");

    expect(await screen.findByText("80% of spending sorted")).toBeOnTheScreen();
    expect(getCurrentMerchant()).toHaveTextContent(/^Olmar/);
  });

  it("returns to the merchant on Undo", async () => {
    await renderSample("/sort-merchants");
    await pressControl("Health", "radio");
    await screen.findByText("80% of spending sorted");

    await pressControl("Undo");

    expect(await screen.findByText("50% of spending sorted")).toBeOnTheScreen();
    expect(getCurrentMerchant()).toHaveTextContent(/^Zelkova/);
  });

  it("ends with the number of skipped merchants", async () => {
    await renderSample("/sort-merchants");
    await pressControl("Health", "radio");
    await screen.findByText("80% of spending sorted");

    await pressControl("Skip");

    expect(await screen.findByText(/You skipped 1 merchant\./)).toBeOnTheScreen();
  });
});
