import { type Page, test } from "@playwright/test";
import { createScreenCapturer } from "./capture-screen";
import { IMPORT_SCREENS, ONBOARDING_SCREENS } from "./catalogue/import-screens";
import { ANALYSIS_SCREENS, SETTINGS_SCREENS, TRANSACTION_SCREENS } from "./catalogue/main-screens";
import { ROUTE_SCREENS } from "./catalogue/route-screens";
import { type ScreenEntry, setFault } from "./catalogue/screen-entry";
import { loadApp, visitScreens } from "./visit-screens";

/** `SCREEN=sheet` saves only the screens whose name matches. `--grep` selects tests by title. */
const NAME_PATTERN = new RegExp(process.env.SCREEN ?? "");

const AREAS = {
  analysis: ANALYSIS_SCREENS,
  transactions: TRANSACTION_SCREENS,
  settings: SETTINGS_SCREENS,
  import: IMPORT_SCREENS,
};
const VARIANTS = [
  { name: "demo", scenario: "demo", locale: "en-GB", fontScale: 1 },
  { name: "edge", scenario: "edge", locale: "en-GB", fontScale: 1 },
  { name: "german", scenario: "demo", locale: "de-DE", fontScale: 1 },
  { name: "japanese", scenario: "demo", locale: "ja-JP", fontScale: 1 },
  { name: "large-text", scenario: "demo", locale: "en-GB", fontScale: 2 },
];
const FAULTS = [
  { name: "loading", fault: "hang" },
  { name: "error", fault: "fail" },
] as const;
const CHART_SCENARIOS = ["income-only", "one-category", "small-slices", "many-categories"];
const CHART_SCREENS = ROUTE_SCREENS.filter(({ name }) =>
  ["overview", "categories", "top-expenses"].includes(name),
);

async function captureScreens(page: Page, variant: string, screens: ScreenEntry[]): Promise<void> {
  const captureScreen = await createScreenCapturer(page, `screenshots/${variant}`);
  await visitScreens(page, screens, async (name) => {
    if (NAME_PATTERN.test(name)) await captureScreen(name);
  });
}

for (const { name, scenario, locale, fontScale } of VARIANTS) {
  test.describe(name, () => {
    test.use({ locale });

    for (const [area, screens] of Object.entries(AREAS)) {
      test(area, async ({ page }) => {
        await loadApp(page, `/?scenario=${scenario}&fontScale=${fontScale}`);
        await captureScreens(page, name, screens);
      });
    }

    test("onboarding", async ({ page }) => {
      await loadApp(page, `/?fontScale=${fontScale}`);
      await captureScreens(page, name, ONBOARDING_SCREENS);
    });
  });
}

test("empty", async ({ page }) => {
  await loadApp(page, "/?scenario=empty");
  await captureScreens(page, "empty", ROUTE_SCREENS);
});

for (const { name, fault } of FAULTS) {
  test(name, async ({ page }) => {
    const captureFrom = async (firstPath: string, screens: ScreenEntry[]): Promise<void> => {
      await loadApp(page, `${firstPath}?scenario=demo`);
      await setFault(fault)(page);
      await captureScreens(page, name, screens);
    };
    // The first tab reads its data before the fault is set, so it needs a second page load.
    await captureFrom(
      "/recurring",
      ROUTE_SCREENS.filter(({ path }) => path !== "/recurring"),
    );
    await captureFrom(
      "/settings",
      ROUTE_SCREENS.filter(({ path }) => path === "/recurring"),
    );
  });
}

for (const scenario of CHART_SCENARIOS) {
  test(`charts ${scenario}`, async ({ page }) => {
    await loadApp(page, `/?scenario=${scenario}`);
    await captureScreens(page, scenario, CHART_SCREENS);
  });
}
