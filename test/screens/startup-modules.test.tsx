import { screen } from "expo-router/testing-library";
import type { SqlConnection } from "@/lib/db/database";
import { renderApp } from "../support/render-app";

// A module that a static import evaluates fails the suite, because this list does not exist yet.
const mockEvaluatedModules: string[] = [];

function mockRecordEvaluation(moduleName: string) {
  mockEvaluatedModules.push(moduleName);
  return jest.requireActual(moduleName);
}

jest.mock("xlsx", () => mockRecordEvaluation("xlsx"));
jest.mock("chardet", () => mockRecordEvaluation("chardet"));
// The module with the tables of the legacy encodings.
jest.mock("@exodus/bytes/multi-byte.js", () => mockRecordEvaluation("@exodus/bytes/multi-byte.js"));
jest.mock("@/lib/categorization/keyword-files", () =>
  mockRecordEvaluation("@/lib/categorization/keyword-files"),
);
jest.mock("@/lib/merchant/vocabulary", () => mockRecordEvaluation("@/lib/merchant/vocabulary"));

// The import runs in its own module registry, so the app's registry has not loaded its modules.
async function openImportedDatabase() {
  let connection: SqlConnection;
  await jest.isolateModulesAsync(async () => {
    const database = await require("../support/test-database").createTestDatabase();
    await database.importRows([["2026-12-05", "Bakery", -450]]);
    connection = database.connection;
  });
  return connection;
}

it("shows Overview without evaluating the import's libraries and word lists", async () => {
  const connection = await openImportedDatabase();
  expect(mockEvaluatedModules.splice(0).sort()).toEqual([
    "@/lib/categorization/keyword-files",
    "@/lib/merchant/vocabulary",
    "@exodus/bytes/multi-byte.js",
  ]);

  renderApp({ connection });

  expect(await screen.findByText("Top expenses")).toBeOnTheScreen();
  expect(mockEvaluatedModules).toEqual([]);
});
