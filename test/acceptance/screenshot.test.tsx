import { screen } from "expo-router/testing-library";
import {
  confirmImport,
  confirmRows,
  openScreenshotReview,
  renderWithImage,
} from "../support/import-wizard";
import { createTestDatabase } from "../support/test-database";

it("check 10: confirming 3 of 5 recognised rows adds exactly those 3 transactions", async () => {
  const { connection, listTransactions } = await createTestDatabase();
  renderWithImage(connection);
  await openScreenshotReview("Checking");

  await confirmRows("Green Basket Supermarket", "Metro Transit", "Paper & Thread refund");
  expect(screen.getByText("3 of 5 confirmed")).toBeOnTheScreen();
  await confirmImport();

  expect(await listTransactions()).toMatchObject([
    { date: "2027-01-09", description: "Metro Transit", amountMinor: -320 },
    { date: "2027-01-09", description: "Paper & Thread refund", amountMinor: 2500 },
    { date: "2027-01-10", description: "Green Basket Supermarket", amountMinor: -4218 },
  ]);
});
