import { expect } from "@playwright/test";
import { test } from "./support/app-test";

test("a screenshot's confirmed rows, one of them corrected, reach Overview", async ({ page }) => {
  const pressButton = (name: string | RegExp) => page.getByRole("button", { name }).click();
  await page.goto("/?scenario=empty");

  await pressButton("Import your first statement");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(/^Screenshot/);
  await (await fileChooser).setFiles("dev/samples/banking-app.png");
  await page.getByLabel("Account name").fill("Checking");
  await pressButton("Continue");
  await pressButton(/^Coffee Corner/);
  await page.getByLabel("Amount (EUR)").clear();
  await page.getByLabel("Amount (EUR)").pressSequentially("14,60");
  await pressButton("Save");
  for (const name of ["Green Basket", "Coffee Corner"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await pressButton("Import 2 transactions");

  await expect(page.getByText("2 transactions imported")).toBeVisible();
  await expect(page.getByText("€56.78", { exact: true })).toBeVisible();
});
