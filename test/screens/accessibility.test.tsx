import { readdirSync } from "node:fs";
import { isHiddenFromAccessibility } from "@testing-library/react-native";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import type { SqlConnection } from "@/lib/db/database";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase, type TestRow } from "../support/test-database";

const CONTROL_ROLE_PATTERN = /^(button|tab|radio|switch|checkbox|img)$/;
const ANY_NAME_PATTERN = /\S/;

const ROUTES = readdirSync("app/(main)", { recursive: true, encoding: "utf8" })
  .filter((path) => path.endsWith(".tsx") && !path.includes("_layout"))
  .map((path) => `/${path.replaceAll("\\", "/").replace(/\(tabs\)\/|index|\.tsx/g, "")}`);

const ROWS: TestRow[] = [
  ["2026-10-14", "Streamflix", -999],
  ["2026-11-14", "Streamflix", -999],
  ["2026-12-14", "Streamflix", -999],
  ["2026-12-15", "Zelkova", -2400],
  ["2026-12-20", "Transfer to savings", -50_000],
];

let connection: SqlConnection;
/** The URLs of the routes that need a parameter. */
let urlByRoute: Record<string, string>;

beforeAll(async () => {
  const database = await createTestDatabase();
  await database.importRows(ROWS);
  await database.importRows([["2026-12-20", "Transfer", 50_000]], { accountName: "Savings" });
  await database.importRows([["2026-12-21", "Folio", -1200]], {
    accountName: "US",
    currency: "USD",
  });
  const [charge] = await database.listTransactions();
  connection = database.connection;
  urlByRoute = {
    "/category/[id]": `/category/${charge.categoryId}`,
    "/merchant": `/merchant?normalizedMerchant=${charge.normalizedMerchant}`,
    "/series/[id]": `/series/${charge.recurringSeriesId}`,
    "/transaction/[id]": `/transaction/${charge.id}`,
  };
});

async function waitForContent() {
  await screen.findAllByRole("button");
  await waitFor(() => expect(screen.queryAllByLabelText("Loading").length).toBe(0));
}

/** Returns the props of each pressable or input that a screen reader could not announce. */
function listUnlabelledControls() {
  const labelledControls = [
    ...screen.queryAllByRole(CONTROL_ROLE_PATTERN, { name: ANY_NAME_PATTERN }),
    ...screen
      .queryAllByLabelText(ANY_NAME_PATTERN)
      .filter(({ type }) => String(type) === "TextInput"),
  ];
  return screen.root
    .findAll(
      ({ type, props }) =>
        typeof type === "string" && Boolean(props.onClick ?? props.onPress ?? props.onChangeText),
    )
    .filter((control) => !isHiddenFromAccessibility(control) && !labelledControls.includes(control))
    .map(({ props: { children, ...props } }) => props);
}

it.each(ROUTES)("gives every control on %s a role and a name", async (route) => {
  renderApp({ connection, url: urlByRoute[route] ?? route });
  await waitForContent();

  expect(listUnlabelledControls()).toEqual([]);
});

it("gives every control on /onboarding a role and a name", async () => {
  renderApp();
  await waitForContent();

  expect(listUnlabelledControls()).toEqual([]);
});

it("hides the screen behind a sheet from screen readers", async () => {
  renderApp({ connection, url: "/settings/categories" });
  const category = await screen.findByRole("button", { name: /^Groceries/ });

  await pressControl("Add category");

  await screen.findByLabelText("Category name");
  expect(isHiddenFromAccessibility(category)).toBe(true);
});

it("announces a field's error", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  renderApp({ connection, url: "/settings/categories" });
  await pressControl("Add category");
  fireEvent.changeText(await screen.findByLabelText("Category name"), "Groceries");

  await pressControl("Save");

  await screen.findByRole("alert");
  expect(announce).toHaveBeenCalledWith("You already have a category with this name");
});
