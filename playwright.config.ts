import { defineConfig } from "@playwright/test";
import { findChromium } from "./test/e2e/support/find-chromium";

/** Set PREVIEW_PORT to use a dev server that is already running. */
const port = process.env.PREVIEW_PORT ?? "8099";
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  reporter: "list",
  projects: [
    { name: "e2e", testDir: "test/e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "test/screenshots", testMatch: "*.spec.ts", timeout: 900_000 },
  ],
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `${baseURL}/status`,
    env: { EXPO_UNSTABLE_HEADLESS: "1" },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
