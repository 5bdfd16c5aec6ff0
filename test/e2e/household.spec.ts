import { expect } from "@playwright/test";
import { test } from "./support/app-test";
import { openReview, openTab, pickStatement, pressButton } from "./support/household-steps";

const EARLIER_EUR_STATEMENT = [
  "Buchungstag;Verwendungszweck;Betrag",
  "20.11.2025;Supermarket;-40,00",
  "01.12.2025;Rent;-950,00",
  "03.12.2025;Zorblat Works 101;-20,00",
];
const OVERLAPPING_EUR_STATEMENT = [
  "Date,Description,Debit,Credit",
  "2025-12-01,Rent,950.00,",
  "2025-12-03,Zorblat Works 101,20.00,",
  "2025-12-14,Zorblat Works 202,30.50,",
  "2025-12-18,Pharmacy,12.25,",
  "2025-12-28,Salary,,3000.00",
];
const USD_STATEMENT = ["Date,Description,Amount,Currency", "12/15/2025,Hotel,-100.00,USD"];

test("two accounts in two currencies keep exact totals through edits and a reload", async ({
  page,
}) => {
  const expectButton = (name: string | RegExp) =>
    expect(page.getByRole("button", { name })).toBeVisible();
  await page.goto("/");
  await pressButton(page, "Skip");
  await page.getByRole("radio", { name: /^Euro/ }).click();
  await pressButton(page, "Start");

  await test.step("an overlapping statement in another layout adds only its new rows", async () => {
    await pickStatement(page, EARLIER_EUR_STATEMENT);
    await page.getByLabel("Account name").fill("Checking");
    await openReview(page);
    await pressButton(page, "Import 3 transactions");
    await expectButton("Spent, €970.00");

    await pickStatement(page, OVERLAPPING_EUR_STATEMENT);
    await page.getByRole("radio", { name: /^Checking/ }).click();
    await openReview(page);
    await expect(page.getByRole("tab", { name: "2 Duplicates" })).toBeVisible();
    await pressButton(page, "Import 3 transactions");
    await expectButton("Spent, €1,012.75");
  });

  await test.step("a USD payment counts only once USD has a rate", async () => {
    await pickStatement(page, USD_STATEMENT);
    await page.getByLabel("Account name").fill("Dollars");
    await openReview(page);
    await pressButton(page, "Import 1 transaction");
    await expectButton(/^Rates missing for USD/);
    await expectButton("Spent, €1,012.75");

    await pressButton(page, /^Rates missing for USD/);
    await page.getByRole("textbox", { name: /^1 EUR/ }).fill("1,10");
    await pressButton(page, "Save");
    await pressButton(page, "Back");
    await expectButton("Spent, €1,103.66");
  });

  await test.step("Apply to similar recategorises both payments of a merchant", async () => {
    await openTab(page, "Transactions");
    await pressButton(page, /^Zorblat Works Uncategorised · Checking −€30\.50/);
    await pressButton(page, /^Category /);
    await page.getByRole("radio", { name: "Shopping" }).click();
    await pressButton(page, "Save");
    await pressButton(page, "Back");
    await expectButton("Zorblat Works Shopping · Checking −€20.00");
  });

  await test.step("a deleted payment leaves the totals", async () => {
    await pressButton(page, /^Pharmacy Health · Checking/);
    await pressButton(page, "Delete transaction");
    await expect(page.getByText("Out €1,131.41 · In €3,000.00")).toBeVisible();
    await openTab(page, "Overview");
    await expectButton("Spent, €1,091.41");
  });

  await test.step("a reload shows the same totals", async () => {
    await page.reload();
    await expectButton("Spent, €1,091.41");
    await expectButton("Left over €1,908.59");
    await expectButton(/^Shopping, €50\.50/);
    await expectButton(/^Travel, €90\.91/);
  });
});
