import type { Page } from "@playwright/test";

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** Opens the import wizard from the tab bar and picks a CSV file that holds `lines`. */
export async function pickStatement(page: Page, lines: string[]): Promise<void> {
  await pressButton(page, "Import");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^File/);
  const buffer = Buffer.from(lines.join("\n"));
  await (await fileChooser).setFiles({ name: "statement.csv", mimeType: "text/csv", buffer });
}

/** Advances from the Account step to Review, accepting the detected mapping. */
export async function openReview(page: Page): Promise<void> {
  await pressButton(page, "Continue");
  await pressButton(page, "Looks right");
}
