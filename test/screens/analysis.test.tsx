import { screen } from "expo-router/testing-library";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase, type TestRow } from "../support/test-database";

const HISTORY: TestRow[] = [
  ["2026-09-01", "Hartmann Lettings", -90_000],
  ["2026-10-01", "Hartmann Lettings", -90_000],
  ["2026-10-20", "Oak Supermarket", -4000],
  ["2026-11-01", "Hartmann Lettings", -90_000],
  ["2026-11-08", "Oak Supermarket", -1000],
  ["2026-11-25", "Oak Supermarket", -7000],
  ["2026-12-01", "Hartmann Lettings", -90_000],
  ["2026-12-03", "Oak Supermarket", -8600],
  ["2026-12-05", "Oak Supermarket", 1200],
  ["2026-12-12", "Elm Pharmacy", -1500],
];

async function renderHistory(url = "/", rows = HISTORY) {
  const { connection, importRows } = await createTestDatabase();
  await importRows(rows);
  renderApp({ connection, url });
}

describe("Overview", () => {
  it("compares an incomplete month with the same days of the month before", async () => {
    await renderHistory();
    expect(await screen.findByLabelText("up 10% vs 1–12 Nov")).toBeOnTheScreen();
  });

  it("changes the month when a bar is tapped, and keeps the bars in place", async () => {
    await renderHistory();

    await pressControl("October 2026, €940.00", "radio");

    expect(await screen.findByRole("button", { name: /^Spent, €940.00/ })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "December 2026, €1,001.00" })).not.toBeChecked();
  });

  it("opens a list whose total is the category's figure", async () => {
    await renderHistory();

    await pressControl("Groceries, €86.00, 9% of spending");

    expect(await screen.findByText(/Out €86.00/)).toBeOnTheScreen();
  });

  it("opens the transactions of a day", async () => {
    await renderHistory();

    await pressControl("12 December, €15.00");

    expect(await screen.findByText(/Out €15.00/)).toBeOnTheScreen();
  });

  it("explains a month that has income only", async () => {
    await renderHistory("/", [["2026-12-01", "Salary", 250_000]]);
    expect(await screen.findByText("No spending in December")).toBeOnTheScreen();
  });
});

describe("Top expenses", () => {
  it("ranks one-off payments only when recurring ones are hidden", async () => {
    await renderHistory("/top-expenses");

    await pressControl("Hide recurring", "switch");

    expect(await screen.findByText("Your 2 largest payments")).toBeOnTheScreen();
    expect(screen.queryByText("Hartmann Lettings")).not.toBeOnTheScreen();
  });

  it("opens a merchant's own screen", async () => {
    await renderHistory("/top-expenses?grouping=merchants");

    await pressControl(/Oak Supermarket/);

    expect(
      await screen.findByRole("button", { name: /^Spent, Jan 2026 – Dec 2026, €206.00/ }),
    ).toBeOnTheScreen();
  });
});

describe("a category", () => {
  it("shows the net figure when money came back", async () => {
    await renderHistory("/categories");

    await pressControl("€86.00");

    expect(await screen.findByRole("button", { name: "Net spending" })).toHaveTextContent(/€74.00/);
  });
});
