import { readdirSync, readFileSync } from "node:fs";
import { foldPhrase } from "@/lib/merchant/split-words";

const DIRECTORY = "locales/merchant";

describe("the merchant word lists", () => {
  it.each(readdirSync(DIRECTORY))("hold folded entries only: %s", (fileName) => {
    const list: string[] | Record<string, string[]> = JSON.parse(
      readFileSync(`${DIRECTORY}/${fileName}`, "utf8"),
    );
    const entries = Object.values(list).flat();
    expect(entries.filter((entry) => entry !== foldPhrase(entry))).toEqual([]);
  });
});
