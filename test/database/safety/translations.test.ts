import { i18n } from "@/lib/i18n";
import { MALFORMED_TEXTS, SPECIAL_TEXTS } from "./special-texts";

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB" }] }));

/** A variable without a format, such as `{{name}}`. */
const TEXT_VARIABLE_PATTERN = /\{\{(\w+)\}\}/g;
const NUMBER_VARIABLE_PATTERN = /\{\{(\w+), number\}\}/g;

function listTemplates(resource: object, prefix = ""): [key: string, template: string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : listTemplates(value, `${prefix}${name}.`),
  );
}

const TEMPLATES = listTemplates(i18n.getResourceBundle("en", "translation"));

const listVariables = (template: string, pattern: RegExp) =>
  [...template.matchAll(pattern)].map(([, name]) => name);

/** Translates `key` with 7 for each number and `text` for each other variable. */
function translateWithText(key: string, template: string, text: string): string {
  const values = Object.fromEntries([
    ...listVariables(template, NUMBER_VARIABLE_PATTERN).map((name) => [name, 7]),
    ...listVariables(template, TEXT_VARIABLE_PATTERN).map((name) => [name, text]),
  ]);
  return i18n.t(key, { replace: values });
}

function fillTemplate(template: string, text: string): string {
  return template.replace(NUMBER_VARIABLE_PATTERN, "7").replace(TEXT_VARIABLE_PATTERN, () => text);
}

describe("every translation", () => {
  it.each([...SPECIAL_TEXTS, ...MALFORMED_TEXTS, "", "<b>&amp;/"])("shows %j literally", (text) => {
    for (const [key, template] of TEMPLATES) {
      expect(translateWithText(key, template, text)).toBe(fillTemplate(template, text));
    }
  });

  it("shows a value that holds the translation's own variables literally", () => {
    for (const [key, template] of TEMPLATES) {
      expect(translateWithText(key, template, template)).toBe(fillTemplate(template, template));
    }
  });
});
