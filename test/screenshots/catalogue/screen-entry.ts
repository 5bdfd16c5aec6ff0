import type { Page } from "@playwright/test";
import type { DatabaseFault } from "@/dev/database-faults";

export type Step = (page: Page) => Promise<void>;

export type ScreenEntry = {
  name: string;
  /** The route to start from. Without it, `steps` continue from the previous entry. */
  path?: string;
  steps?: Step[];
};

type Role = Parameters<Page["getByRole"]>[0];

/** Presses the first control with this role and accessible name. */
export function pressControl(name: string | RegExp, role: Role = "button"): Step {
  return (page) => page.getByRole(role, { name, exact: true }).first().click();
}

export function fillInput(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Presses the button `name` and answers the picker that it opens with a file of dev/samples. */
export function pickSample(name: RegExp, fileName: string): Step {
  return async (page) => {
    const fileChooser = page.waitForEvent("filechooser");
    await pressControl(name)(page);
    await (await fileChooser).setFiles(`dev/samples/${fileName}`);
  };
}

export function setFault(fault: DatabaseFault | undefined): Step {
  return (page) =>
    page.evaluate((value) => {
      globalThis.databaseFault = value;
    }, fault);
}

/** Closes the top sheet, and waits until it has left the screen. */
export const closeSheet: Step = async (page) => {
  const sheet = await page.getByRole("dialog").last().elementHandle();
  await page.getByRole("dialog").last().getByRole("button", { name: "Close" }).click();
  await sheet?.waitForElementState("hidden");
};
