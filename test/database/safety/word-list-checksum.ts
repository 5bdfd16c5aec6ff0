import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const WORD_LIST_DIRECTORY = join(__dirname, "../../../locales/merchant");

/** Hashes the merchant normaliser's word lists, regardless of their formatting. */
export function getWordListChecksum(): string {
  const wordLists = readdirSync(WORD_LIST_DIRECTORY)
    .filter((name) => name.endsWith(".json"))
    .sort()
    .map((name) => JSON.parse(readFileSync(join(WORD_LIST_DIRECTORY, name), "utf8")));
  return createHash("sha256").update(JSON.stringify(wordLists)).digest("hex");
}
