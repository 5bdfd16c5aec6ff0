import { expect } from "@playwright/test";
import { test } from "./support/app-test";

test("a fresh install imports a CSV and shows the same total after a reload", async ({ page }) => {
  const pressButton = (name: string | RegExp) => page.getByRole("button", { name }).click();
  const monthTotal = page.getByText("€2,210.62", { exact: true });
  await page.goto("/");

  await pressButton("Skip");
  await page.getByRole("radio", { name: /^Euro/ }).click();
  await pressButton("Start");
  await pressButton("Import your first statement");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(/^File/);
  await (await fileChooser).setFiles("dev/samples/current-account.csv");
  await page.getByLabel("Account name").fill("Checking");
  await pressButton("Continue");
  await pressButton("Looks right");
  await pressButton("Import 30 transactions");
  await expect(page.getByText("30 transactions imported")).toBeVisible();
  await expect(monthTotal).toBeVisible();

  await page.reload();

  await expect(monthTotal).toBeVisible();
});
