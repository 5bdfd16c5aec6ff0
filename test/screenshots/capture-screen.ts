import type { Page } from "@playwright/test";
import { waitForAnimations } from "./visit-screens";

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const COLOR_SCHEMES = ["light", "dark"] as const;
const INSET_TRANSITION_MS = 200;
const MAX_FULL_HEIGHT = 3200;

/** Returns the height in points that the top screen or sheet hides by scrolling. */
function measureOverflow(): number {
  const overflows = [...document.querySelectorAll("div")]
    .filter((element) => getComputedStyle(element).overflowY === "auto")
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return overflows.at(-1) ?? 0;
}

async function resizePage(page: Page, width: number, height: number): Promise<void> {
  await page.setViewportSize({ width, height });
  await waitForAnimations(page);
}

/** Returns a function that saves the page on each phone in both themes, and at its full length. */
export async function createScreenCapturer(
  page: Page,
  outputDirectory: string,
): Promise<(name: string) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async (name) => {
    for (const { width, height, insets } of PHONES) {
      const saveImage = (suffix: string) =>
        page.screenshot({ path: `${outputDirectory}/${name}.${width}-${suffix}.png` });
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
      // A sheet measures its content on a resize, by when the new insets have to apply.
      await page.waitForTimeout(INSET_TRANSITION_MS);
      await resizePage(page, width, height);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await saveImage(colorScheme);
      }
      const overflow = await page.evaluate(measureOverflow);
      if (overflow > 0) {
        await resizePage(page, width, Math.min(height + overflow, MAX_FULL_HEIGHT));
        await saveImage("full");
        await page.setViewportSize({ width, height });
      }
    }
  };
}
