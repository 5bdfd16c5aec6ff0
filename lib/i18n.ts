import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import analysis from "@/locales/en/analysis.json";
import common from "@/locales/en/common.json";
import importWizard from "@/locales/en/import.json";
import onboarding from "@/locales/en/onboarding.json";
import overview from "@/locales/en/overview.json";
import recurring from "@/locales/en/recurring.json";
import screenshot from "@/locales/en/screenshot.json";
import settings from "@/locales/en/settings.json";
import statement from "@/locales/en/statement.json";
import transactions from "@/locales/en/transactions.json";
import transfers from "@/locales/en/transfers.json";

const translation = {
  analysis,
  common,
  import: importWizard,
  onboarding,
  overview,
  recurring,
  screenshot,
  settings,
  statement,
  transactions,
  transfers,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance({
  // Strings fall back to English, while `{{count, number}}` follows the device's locale.
  lng: getLocales()[0].languageTag,
  fallbackLng: "en",
  resources: { en: { translation } },
  initAsync: false,
  interpolation: {
    // React Native renders text, not HTML.
    escapeValue: false,
    // Values are the user's text, so `{{name}}` or `$t(key)` inside one is not expanded.
    skipOnVariables: true,
  },
});

void i18n.init();
