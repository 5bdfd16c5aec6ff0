import { screen } from "expo-router/testing-library";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

describe("acceptance", () => {
  it("check 6: a category applied to similar changes the others and the next import", async () => {
    const { connection, importRows, listTransactions, getCategoryId } = await createTestDatabase();
    await importRows([
      ["2026-12-14", "Coffee Corner 1234", -563],
      ["2026-12-15", "Coffee Corner 5678", -420],
      ["2026-12-16", "CARD PAYMENT COFFEE CORNER 9012", -380],
    ]);
    renderApp({ connection, url: "/transactions" });

    await pressControl("−€5.63");
    await pressControl("Sorted automatically");
    await pressControl("Eating out", "radio");
    expect(screen.getByRole("switch", { name: /Apply to similar/ })).toBeChecked();
    await pressControl("Save");
    await screen.findByText("Chosen by you");
    await importRows([["2027-01-05", "Coffee Corner 3456", -510]]);

    const categoryId = await getCategoryId("eating_out");
    expect(await listTransactions()).toMatchObject([
      { date: "2026-12-14", categoryId, categorySource: "manual" },
      { date: "2026-12-15", categoryId, categorySource: "rule" },
      { date: "2026-12-16", categoryId, categorySource: "rule" },
      { date: "2027-01-05", categoryId, categorySource: "rule" },
    ]);
  });

  it("check 9: excluding a transfer of 500 lowers the month's total by 500", async () => {
    const { connection, importRows } = await createTestDatabase();
    await importRows([
      ["2026-12-14", "Hartmann Lettings rent", -115_000],
      ["2026-12-15", "Green Basket supermarket", -8456],
      ["2026-12-16", "Savings transfer", -50_000],
    ]);
    renderApp({ connection });
    expect(await screen.findAllByText("€1,734.56")).not.toHaveLength(0);

    await pressControl("Transactions", "tab");
    await pressControl("−€500.00");
    await pressControl(/Exclude from analysis/, "switch");
    await screen.findByRole("switch", { name: /Exclude from analysis/, checked: true });
    await pressControl("Back");
    await pressControl("Overview", "tab");

    expect(await screen.findAllByText("€1,234.56")).not.toHaveLength(0);
    expect(screen.queryByText("€1,734.56")).not.toBeOnTheScreen();
  });
});
