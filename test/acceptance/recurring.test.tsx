import { screen, within } from "expo-router/testing-library";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

it("check 7: four monthly charges are one monthly subscription, due a month after the last", async () => {
  const { connection, importRows } = await createTestDatabase();
  await importRows([
    ["2026-09-14", "Streamflix", -999],
    ["2026-10-14", "Streamflix", -999],
    ["2026-11-14", "Streamflix", -999],
    ["2026-12-14", "Streamflix", -999],
  ]);
  renderApp({ connection });

  await pressControl("Recurring", "tab");

  await screen.findByRole("button", { name: "Confirm Streamflix" });
  const row = within(screen.getByRole("button", { name: /Monthly/ }));
  expect(row.getByText("Streamflix")).toBeOnTheScreen();
  expect(row.getByText("Subscription")).toBeOnTheScreen();
  expect(row.getByText("€9.99")).toBeOnTheScreen();
  expect(row.getByText("Monthly · next 14 Jan")).toBeOnTheScreen();
});
