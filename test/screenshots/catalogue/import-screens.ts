import { closeSheet, fillInput, pickSample, pressControl, type ScreenEntry } from "./screen-entry";

const chooseNewAccount = pressControl(/^New account/, "radio");
const submitAccountName = [fillInput("Account name", "Everyday"), pressControl("Continue")];

/** These need a fresh install. */
export const ONBOARDING_SCREENS: ScreenEntry[] = [
  { name: "onboarding-spending" },
  { name: "onboarding-recurring", steps: [pressControl("Continue")] },
  { name: "onboarding-privacy", steps: [pressControl("Continue")] },
  { name: "onboarding-currency", steps: [pressControl("Skip")] },
];

export const IMPORT_SCREENS: ScreenEntry[] = [
  { name: "import-source", path: "/import" },
  { name: "import-file-error", steps: [pickSample(/^File/, "banking-app.png")] },
  { name: "import-account", steps: [pickSample(/^File/, "current-account.csv")] },
  { name: "import-account-error", steps: [chooseNewAccount, pressControl("Continue")] },
  { name: "import-currency-sheet", steps: [pressControl(/^Currency/)] },
  { name: "import-mapping", steps: [closeSheet, ...submitAccountName] },
  { name: "import-column-sheet", steps: [pressControl(/^Description/)] },
  { name: "import-mapping-options", steps: [closeSheet, pressControl("More options")] },
  { name: "import-review", steps: [pressControl("Looks right")] },
  { name: "import-category-sheet", steps: [pressControl(/^Green Basket/)] },
  { name: "import-review-no-errors", steps: [closeSheet, pressControl("0 Errors", "tab")] },
  {
    name: "import-mapping-question",
    path: "/import",
    steps: [pickSample(/^File/, "credit-card.csv"), chooseNewAccount, ...submitAccountName],
  },
  {
    name: "screenshot-review",
    path: "/import",
    steps: [pickSample(/^Screenshot/, "banking-app.png"), chooseNewAccount, ...submitAccountName],
  },
  { name: "screenshot-image-sheet", steps: [pressControl("View screenshot")] },
  { name: "screenshot-row-sheet", steps: [closeSheet, pressControl(/^Coffee Corner/)] },
  { name: "screenshot-day-sheet", steps: [pressControl(/^Date/)] },
];
