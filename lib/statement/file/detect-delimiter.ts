import { groupBy } from "@/lib/collections";
import { hasDateAndAmount } from "../cell-kinds";
import { MAX_COLUMN_COUNT } from "../limits";
import { countMatches, findBest } from "../scoring";
import { splitRecord, takeLines } from "./split-record";

const DELIMITERS = [";", "\t", ",", "~|~", "|", "~"];
const SAMPLE_LINE_COUNT = 120;
const SAMPLE_LENGTH = 16 * 1024;
const SAMPLE_LINE_LENGTH = 2000;

/**
 * Picks the delimiter that yields the most records with a date and an amount; title lines and
 * decimal commas defeat a count of characters. The most regular table breaks a tie.
 */
export function detectDelimiter(lines: string[]): string {
  const leadingLines = lines
    .slice(0, SAMPLE_LINE_COUNT * 4)
    .filter(Boolean)
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => line.slice(0, SAMPLE_LINE_LENGTH));
  const sample = takeLines(leadingLines, 0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter((delimiter) =>
    sample.some((line) => line.includes(delimiter)),
  );
  if (candidates.length === 1) return candidates[0] ?? ",";
  return findBest(candidates, (delimiter) => scoreDelimiter(sample, delimiter)) ?? ",";
}

function scoreDelimiter(lines: string[], delimiter: string): number {
  const records: string[][] = [];
  for (let index = 0; index < lines.length;) {
    const { fields, lineCount } = splitRecord(lines, index, delimiter);
    if (fields.length > 1)
      records.push(fields.slice(0, MAX_COLUMN_COUNT).map((field) => field.trim()));
    index += lineCount;
  }
  const sameWidthGroups = [...groupBy(records, (fields) => fields.length).values()];
  const regularCellCount = Math.max(0, ...sameWidthGroups.map((group) => group.flat().length));
  const maxCellCount = SAMPLE_LINE_COUNT * MAX_COLUMN_COUNT;
  return countMatches(records, hasDateAndAmount) + regularCellCount / (maxCellCount + 1);
}
