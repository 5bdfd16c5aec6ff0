import { fireEvent, screen } from "expo-router/testing-library";
import { injectFaults } from "@/dev/database-faults";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

const SAVE_FAILED = "Could not save. Nothing was changed.";

afterEach(() => {
  globalThis.databaseFault = undefined;
});

async function renderWithFailingWrites(url: string) {
  const database = await createTestDatabase();
  await database.importRows([
    ["2026-12-14", "Zelkova", -1250],
    ["2026-12-15", "Zelkova", -1750],
  ]);
  globalThis.databaseFault = "fail_writes";
  renderApp({ connection: injectFaults(database.connection), url });
}

describe("a failed write", () => {
  it("is reported when a transaction is deleted, and the row stays", async () => {
    await renderWithFailingWrites("/transactions");
    const row = await screen.findByRole("button", { name: /−€12.50/ });

    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });

    expect(await screen.findByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(row).toBeOnTheScreen();
  });

  it("is reported when an import is deleted", async () => {
    await renderWithFailingWrites("/settings/imports");

    await pressControl("Delete import statement.csv");
    await pressControl("Delete import");

    expect(await screen.findByText(SAVE_FAILED)).toBeOnTheScreen();
  });

  it("is reported when all data is erased", async () => {
    await renderWithFailingWrites("/settings");

    await pressControl("Erase all data");
    await pressControl("Continue");
    await pressControl("Erase everything");

    expect(await screen.findByText("Could not erase. Nothing was changed.")).toBeOnTheScreen();
  });

  it("is reported for Apply to similar, and the choice stays selected", async () => {
    await renderWithFailingWrites("/transactions");
    await pressControl(/−€12.50/);
    await pressControl("Not sorted yet");
    await pressControl("Eating out", "radio");

    await pressControl("Save");

    expect(await screen.findByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Eating out" })).toBeChecked();
  });
});

it("shows fixed text, and not the error's message, when a read fails", async () => {
  const { connection, importRows } = await createTestDatabase();
  await importRows([["2026-12-14", "Zelkova", -1250]]);
  const execute = (sql, parameters) =>
    sql.includes("transactions")
      ? Promise.reject(new Error("Zelkova"))
      : connection.execute(sql, parameters);

  renderApp({ connection: { execute }, url: "/settings/imports" });

  expect(await screen.findByText("This could not be shown")).toBeOnTheScreen();
  expect(screen.queryByText(/Zelkova|SQL/)).not.toBeOnTheScreen();
});

it("shows a category name that looks like a translation template literally in a toast", async () => {
  const name = "{{name}} $t(common.undo) $&";
  const { connection, importRows, listTransactions } = await createTestDatabase();
  await importRows([["2026-12-14", "Zelkova", -1250]]);
  await connection.execute("update categories set name = ? where key = 'travel'", [name]);
  const [{ id }] = await listTransactions();
  renderApp({ connection, url: `/transaction/${id}` });
  await pressControl("Not sorted yet");
  await pressControl(name, "radio");

  await pressControl("Save");

  expect(await screen.findByText("Zelkova is now {{name}} $t(common.undo) $&")).toBeOnTheScreen();
});
