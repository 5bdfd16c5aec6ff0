import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { listCategories } from "@/lib/db/categories";
import { listExchangeRates } from "@/lib/db/exchange-rates";
import { categorizeMerchant } from "@/lib/use-cases/categorize-merchant";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

const RATE_LABEL = "1 EUR = … USD";

/** A euro account and a dollar account without a rate. */
async function createTwoAccountDatabase() {
  const database = await createTestDatabase();
  await database.importRows([
    ["2026-11-03", "VILLAGE BAKERY", -2000],
    ["2026-12-05", "COFFEE CORNER", -450],
  ]);
  await database.importRows([["2026-12-04", "HARBOUR HOTEL", -10_000]], {
    accountName: "Dollars",
    currency: "USD",
    fileName: "dollars.csv",
  });
  return database;
}

async function openRoute(url: string) {
  const database = await createTwoAccountDatabase();
  renderApp({ connection: database.connection, url });
  return database;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Also looks behind a dialog, which hides the list from the default queries. */
async function waitForRemoval(text: string) {
  await waitFor(() => expect(screen.queryByText(text, { includeHiddenElements: true })).toBeNull());
}

describe("the Settings tab", () => {
  it("counts the missing rates", async () => {
    await openRoute("/settings");

    expect(await screen.findByText("1 missing")).toBeOnTheScreen();
  });

  it("changes to a base currency that has a rate without a question", async () => {
    const { connection, setRate } = await createTwoAccountDatabase();
    await setRate("USD", 1.25);
    renderApp({ connection, url: "/settings" });

    await pressControl(/^Base currency/);
    await pressControl(/^US Dollar/, "radio");

    expect(await screen.findByRole("button", { name: "USD" })).toBeOnTheScreen();
  });

  it("asks before a change of base currency clears the rates", async () => {
    const { connection, read, setRate } = await createTwoAccountDatabase();
    await setRate("USD", 1.25);
    renderApp({ connection, url: "/settings" });

    await pressControl(/^Base currency/);
    await pressControl(/GBP/, "radio");
    await screen.findByText(/your saved rates \(USD\) will be cleared/);
    expect(await read(listExchangeRates)).toHaveLength(1);
    await pressControl("Change to GBP");

    expect(await screen.findByText("2 missing")).toBeOnTheScreen();
  });
});

describe("accounts", () => {
  it("shows a new name in the list", async () => {
    await openRoute("/settings/accounts");

    await pressControl(/^Checking/);
    await typeText("Account name", " Joint ");
    await pressControl("Save");

    expect(await screen.findByRole("button", { name: /^Joint/ })).toBeOnTheScreen();
  });

  it("keeps typed text when the user closes the sheet and then keeps editing", async () => {
    await openRoute("/settings/accounts");

    await pressControl(/^Checking/);
    await typeText("Account name", "Joint");
    await pressControl("Close");
    await pressControl("Keep editing");

    expect(await screen.findByLabelText("Account name")).toHaveDisplayValue("Joint");
  });

  it("states the count and dates before deleting an account", async () => {
    await openRoute("/settings/accounts");

    await pressControl(/^Checking/);
    await pressControl("Delete");

    expect(await screen.findByText(/its 2 transactions \(3 Nov – 5 Dec 2026\)/)).toBeOnTheScreen();
  });

  it("removes a deleted account from the list", async () => {
    await openRoute("/settings/accounts");

    await pressControl(/^Checking/);
    await pressControl("Delete");
    await pressControl("Delete account");

    await waitForRemoval("Checking");
  });
});

describe("categories", () => {
  it("adds a category with the chosen colour and icon", async () => {
    const { read } = await openRoute("/settings/categories");

    await pressControl("Add category");
    await typeText("Category name", "Pets");
    await pressControl("Orange", "radio");
    await pressControl("Paw", "radio");
    await pressControl("Save");

    await screen.findByRole("button", { name: /^Pets/ });
    expect(await read(listCategories)).toContainEqual(
      expect.objectContaining({ name: "Pets", color: "#E8742C", icon: "paw-print" }),
    );
  });

  it("shows a duplicate name's error beside the field", async () => {
    await openRoute("/settings/categories");

    await pressControl("Add category");
    await typeText("Category name", "GROCÉRIES");
    await pressControl("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "You already have a category with this name",
    );
  });

  it("offers no deletion for Uncategorised", async () => {
    await openRoute("/settings/categories");

    await pressControl(/^Uncategorised/);

    await screen.findByRole("button", { name: "Save" });
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  });
});

describe("category rules", () => {
  async function openRules() {
    const { connection, context, getCategoryId } = await createTwoAccountDatabase();
    const categoryId = await getCategoryId("eating_out");
    for (const normalizedMerchant of ["coffee corner", "village bakery"]) {
      await categorizeMerchant(context, { normalizedMerchant, categoryId });
    }
    renderApp({ connection, url: "/settings/rules" });
  }

  it("narrows the list to the search text", async () => {
    await openRules();

    await typeText("Search rules", "BAKE");

    await waitForRemoval("coffee corner");
    expect(screen.getByText("village bakery")).toBeOnTheScreen();
  });

  it("restores a deleted rule on Undo", async () => {
    await openRules();

    await pressControl("Delete rule coffee corner");
    await waitForRemoval("coffee corner");
    await pressControl("Undo");

    expect(await screen.findByText("coffee corner")).toBeOnTheScreen();
  });
});

describe("exchange rates", () => {
  it("updates the worked example as the user types a decimal comma", async () => {
    await openRoute("/settings/rates?currency=USD");

    await typeText(RATE_LABEL, "1,25");

    expect(await screen.findByText("US$100.00 counts as €80.00")).toBeOnTheScreen();
  });

  it("refuses a rate of zero", async () => {
    await openRoute("/settings/rates?currency=USD");

    await typeText(RATE_LABEL, "0");
    await pressControl("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent("The rate must be more than zero");
  });

  it("reports a failed save and keeps the typed rate", async () => {
    const { connection } = await openRoute("/settings/rates?currency=USD");
    await typeText(RATE_LABEL, "1.25");
    await connection.execute("pragma query_only = on", []);

    await pressControl("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/^Could not save/);
    expect(screen.getByLabelText(RATE_LABEL)).toHaveDisplayValue("1.25");
  });
});

describe("import history", () => {
  it("states the count and dates before deleting an import", async () => {
    await openRoute("/settings/imports");

    await pressControl("Delete import statement.csv");

    expect(
      await screen.findByText(/^This deletes 2 transactions \(3 Nov – 5 Dec 2026\)/),
    ).toBeOnTheScreen();
  });

  it("removes only the deleted import from the list", async () => {
    await openRoute("/settings/imports");

    await pressControl("Delete import statement.csv");
    await pressControl("Delete import");

    await waitForRemoval("statement.csv");
    expect(screen.getByText("dollars.csv")).toBeOnTheScreen();
  });
});

describe("empty lists", () => {
  it.each([
    ["/settings/accounts", "No accounts yet"],
    ["/settings/rules", "No rules yet"],
    ["/settings/rates?currency=USD", "No rates needed"],
    ["/settings/imports", "Nothing imported yet"],
  ])("%s says %j", async (url, title) => {
    const { connection } = await createTestDatabase();

    renderApp({ connection, url });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});
