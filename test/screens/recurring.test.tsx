import { screen, waitFor } from "expo-router/testing-library";
import { createMonthlyRows } from "../support/recurring-rows";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase, type TestRow } from "../support/test-database";

const STREAMFLIX = createMonthlyRows("STREAMFLIX", "2026-09-14", 999, 4);
const TUNEBOX = createMonthlyRows("TUNEBOX", "2026-09-21", 1099, 4);
const ENDED_PLAN = createMonthlyRows("DAILY LEDGER", "2025-12-12", 850, 4);

async function renderWithRows(rows: TestRow[], url = "/recurring") {
  const { connection, importRows } = await createTestDatabase();
  await importRows(rows);
  renderApp({ connection, url });
}

describe("the Recurring tab", () => {
  it("offers to import earlier months when there are only two charges", async () => {
    await renderWithRows(STREAMFLIX.slice(0, 2));

    expect(await screen.findByRole("button", { name: "Import earlier months" })).toBeOnTheScreen();
  });

  it("totals the running subscriptions after Confirm all", async () => {
    await renderWithRows([...STREAMFLIX, ...TUNEBOX, ...ENDED_PLAN]);

    await pressControl("Confirm all");

    expect(await screen.findByText("Subscriptions, per month")).toBeOnTheScreen();
    expect(screen.getByText("€251.76")).toBeOnTheScreen();
  });

  it("returns a dismissed series to review on Undo", async () => {
    await renderWithRows(STREAMFLIX);
    await pressControl("Dismiss Streamflix");
    await screen.findByRole("button", { name: "Restore Streamflix" });

    await pressControl("Undo");

    expect(await screen.findByRole("button", { name: "Confirm Streamflix" })).toBeOnTheScreen();
  });

  it("names the missing statement where a series may still be running", async () => {
    await renderWithRows(ENDED_PLAN);

    expect(await screen.findByText("No statement since 12 March")).toBeOnTheScreen();
  });
});

it("announces a new series on Overview until the user has opened Recurring", async () => {
  await renderWithRows(STREAMFLIX, "/");
  await pressControl(/1 new recurring payment/);
  await screen.findByRole("button", { name: "Confirm Streamflix" });

  await pressControl("Overview", "tab");

  await waitFor(() => expect(screen.queryByText("1 new recurring payment")).toBeNull());
});

describe("one series", () => {
  it("shows the yearly effect of a price rise", async () => {
    await renderWithRows([...STREAMFLIX.slice(0, 3), ["2026-12-14", "STREAMFLIX", -1299]]);

    await pressControl(/Monthly/);

    expect(
      await screen.findByText("Price rose from €9.99 in December. That is €36.00 more a year."),
    ).toBeOnTheScreen();
  });

  it("becomes a bill when its subscription switch is turned off", async () => {
    await renderWithRows(STREAMFLIX);
    await pressControl(/Monthly/);

    await pressControl(/Subscription/, "switch");

    expect(await screen.findByText("Joins your other bills once confirmed")).toBeOnTheScreen();
  });
});

describe("the Transfers screen", () => {
  async function renderTwoTransfers() {
    const { connection, importRows } = await createTestDatabase();
    await importRows(createMonthlyRows("TO SAVINGS", "2026-11-04", 25_000, 2));
    await importRows(createMonthlyRows("DEPOSIT", "2026-11-05", -25_000, 2), {
      accountName: "Savings",
    });
    renderApp({ connection, url: "/transfers" });
  }

  it("removes a pair that is not a transfer", async () => {
    await renderTwoTransfers();

    await pressControl("Not a transfer: €250.00 on 4 Dec 2026");

    await waitFor(() => expect(screen.queryByText("4 Dec 2026")).toBeNull());
    expect(screen.getByText("4 Nov 2026")).toBeOnTheScreen();
  });

  it("brings every pair back when Exclude all is undone", async () => {
    await renderTwoTransfers();
    await pressControl("Exclude all");
    await screen.findByText("No transfers to review");

    await pressControl("Undo");

    expect(await screen.findByText("€500.00")).toBeOnTheScreen();
  });
});
