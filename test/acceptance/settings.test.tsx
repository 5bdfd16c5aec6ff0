import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { listPopulatedTables } from "../database/settings/settings-fixtures";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

const DARK_BACKGROUND = { backgroundColor: "#0B0B0E" };

async function createBakeryDatabase() {
  const database = await createTestDatabase();
  await database.importRows([["2026-12-03", "VILLAGE BAKERY", -2000]]);
  return database;
}

async function chooseDarkTheme() {
  await pressControl("Settings", "tab");
  await pressControl("Dark", "radio");
  await screen.findByRole("radio", { name: "Dark", checked: true });
}

async function confirmErasure() {
  await pressControl("Erase all data");
  await pressControl("Continue");
  await pressControl("Erase everything");
}

describe("currencies", () => {
  it("check 8: a rate of 1.10 adds a 100 USD expense to the total as 90.91 EUR", async () => {
    const { connection, importRows } = await createBakeryDatabase();
    await importRows([["2026-12-04", "HARBOUR HOTEL", -10_000]], {
      accountName: "US account",
      currency: "USD",
    });
    renderApp({ connection });
    expect(await screen.findAllByText("€20.00")).not.toHaveLength(0);

    await pressControl(/^Rates missing for USD/);
    fireEvent.changeText(await screen.findByLabelText("1 EUR = … USD"), "1.10");
    await pressControl("Save");
    await screen.findByText(/1 EUR = 1\.1 USD/);
    await pressControl("Back");

    expect(await screen.findAllByText("€110.91")).not.toHaveLength(0);
    expect(screen.queryByText(/^Rates missing/)).toBeNull();
  });
});

describe("theme", () => {
  it("check 11: every tab has the dark palette after a restart", async () => {
    const { connection } = await createBakeryDatabase();
    const firstLaunch = renderApp({ connection });
    await chooseDarkTheme();
    firstLaunch.unmount();

    renderApp({ connection });

    for (const name of ["Overview", "Transactions", "Recurring", "Settings"]) {
      await pressControl(name, "tab");
      await screen.findByRole("tab", { name, selected: true });
      expect(screen.getByTestId("theme-root")).toHaveStyle(DARK_BACKGROUND);
    }
  });

  it("check 11: the first frame is dark before the database has opened", async () => {
    const { connection } = await createBakeryDatabase();
    const firstLaunch = renderApp({ connection });
    await chooseDarkTheme();
    firstLaunch.unmount();

    renderApp({ services: { openConnection: () => new Promise(() => undefined) } });

    expect(await screen.findByTestId("theme-root")).toHaveStyle(DARK_BACKGROUND);
  });
});

describe("erasing all data", () => {
  it("check 12: two confirmations return to onboarding with nothing left", async () => {
    const { connection, read } = await createBakeryDatabase();
    const deletePickerCopies = jest.fn(async () => undefined);
    renderApp({ connection, services: { deletePickerCopies } });
    await chooseDarkTheme();
    deletePickerCopies.mockClear();

    await confirmErasure();

    expect(await screen.findByText("See where your money goes")).toBeOnTheScreen();
    expect(await read(listPopulatedTables)).toEqual([]);
    expect(deletePickerCopies).toHaveBeenCalledTimes(1);
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it("check 12: the first confirmation alone erases nothing", async () => {
    const { connection, listTransactions } = await createBakeryDatabase();
    renderApp({ connection, url: "/settings" });

    await pressControl("Erase all data");
    await pressControl("Continue");
    await pressControl("Keep my data");

    expect(await screen.findByRole("button", { name: /^Accounts/ })).toBeOnTheScreen();
    expect(await listTransactions()).toHaveLength(1);
  });

  it("check 12: no screen reads the emptied database on the way to onboarding", async () => {
    const { connection } = await createBakeryDatabase();
    const execute = jest.spyOn(connection, "execute");
    renderApp({ connection });
    await screen.findAllByText("€20.00");
    await pressControl("Settings", "tab");

    await confirmErasure();
    await screen.findByText("See where your money goes");

    expect(execute).toHaveBeenLastCalledWith("vacuum", []);
  });

  it("check 12: no cached figure is shown after onboarding again", async () => {
    const { connection } = await createBakeryDatabase();
    renderApp({ connection });
    await screen.findAllByText("€20.00");
    await pressControl("Settings", "tab");
    await confirmErasure();
    await screen.findByText("See where your money goes");
    // With Overview's queries unanswered, only a cached result could put a figure on the screen.
    const { execute } = connection;
    connection.execute = (sql, parameters) =>
      sql.includes("transactions") ? new Promise(() => undefined) : execute(sql, parameters);

    await pressControl("Skip");
    await pressControl("Start");

    await screen.findByRole("tab", { name: "Overview", selected: true });
    expect(screen.queryByText(/20\.00|Village Bakery/)).toBeNull();
  });
});
