import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { IMPORT_SCREENS, ONBOARDING_SCREENS } from "../screenshots/catalogue/import-screens";
import {
  ANALYSIS_SCREENS,
  SETTINGS_SCREENS,
  TRANSACTION_SCREENS,
} from "../screenshots/catalogue/main-screens";
import { ROUTE_SCREENS } from "../screenshots/catalogue/route-screens";
import { loadApp, visitScreens } from "../screenshots/visit-screens";
import { test } from "./support/app-test";

const WEB_DOCUMENT_RULES = [
  // A phone screen has no <title>, no landmarks and no heading levels.
  "document-title",
  "landmark-one-main",
  "region",
  "page-has-heading-one",
];

const AREAS = [
  { area: "analysis", url: "/?scenario=demo", screens: ANALYSIS_SCREENS },
  { area: "transactions", url: "/?scenario=demo", screens: TRANSACTION_SCREENS },
  { area: "settings", url: "/?scenario=demo", screens: SETTINGS_SCREENS },
  { area: "import", url: "/?scenario=demo", screens: IMPORT_SCREENS },
  { area: "empty", url: "/?scenario=empty", screens: ROUTE_SCREENS },
  { area: "onboarding", url: "/", screens: ONBOARDING_SCREENS },
];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .disableRules(WEB_DOCUMENT_RULES)
    // The default mode opens a second page for each scan, to support frames.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

for (const { area, url, screens } of AREAS) {
  test(`the ${area} screens pass the axe scan in both themes`, async ({ page }) => {
    await loadApp(page, url);

    await visitScreens(page, screens, async (name) => {
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        expect.soft(await listViolations(page), `${name}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
