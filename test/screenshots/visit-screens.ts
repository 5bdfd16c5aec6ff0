import { type Page, test } from "@playwright/test";
import { closeSheet, pressControl, type ScreenEntry } from "./catalogue/screen-entry";

/** Longer than the animations of charts and sheets, which run in JavaScript in a browser. */
const SETTLE_DURATION_MS = 500;

export async function loadApp(page: Page, url: string): Promise<void> {
  // Disconnects Fast Refresh, so that saving a file does not reload the page during a run.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.goto(url, { timeout: 0 });
  await page.getByRole("button").first().waitFor({ timeout: 0 });
}

export function waitForAnimations(page: Page): Promise<void> {
  return page.waitForTimeout(SETTLE_DURATION_MS);
}

async function openRoute(page: Page, path: string): Promise<void> {
  if (await page.getByRole("alertdialog").isVisible()) {
    await pressControl("Cancel")(page);
    await waitForAnimations(page);
  }
  while (await page.getByRole("dialog").count()) await closeSheet(page);
  await page.evaluate(() => previewRouter.canDismiss() && previewRouter.dismissAll());
  await page.evaluate((href) => previewRouter.navigate(href), path);
}

/** Opens each of `screens` in turn without a page load, and calls `inspect` on it. */
export async function visitScreens(
  page: Page,
  screens: ScreenEntry[],
  inspect: (name: string) => Promise<void>,
): Promise<void> {
  for (const { name, path, steps = [] } of screens) {
    await test.step(name, async () => {
      if (path) await openRoute(page, path);
      for (const runStep of steps) await runStep(page);
      await waitForAnimations(page);
      await inspect(name);
    });
  }
}
