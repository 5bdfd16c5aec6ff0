import Papa from "papaparse";
import { MAX_LINE_LENGTH } from "../limits";

type CsvRecord = { fields: string[]; lineCount: number };

const QUOTE = '"';

/** Passing `newline` matters: papaparse's guess is 40 times slower on Hermes than the parse. */
function parseCsv(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: "\n" });
}

/** Takes lines from `startIndex` until they hold `length` characters, line endings included. */
export function takeLines(lines: string[], startIndex: number, length: number): string[] {
  let endIndex = startIndex;
  for (let takenLength = 0; takenLength < length && endIndex < lines.length; endIndex += 1) {
    takenLength += (lines[endIndex]?.length ?? 0) + 1;
  }
  return lines.slice(startIndex, endIndex);
}

/** Returns the fields of each line, or null for a line that may not be one well-formed record. */
export function splitSingleLineRecords(lines: string[], delimiter: string): (string[] | null)[] {
  const records = lines.map((line) => splitUniformLine(line, delimiter));
  const otherLines = lines.filter((_, index) => records[index] === null);
  const { data, errors } = parseCsv(otherLines.join("\n"), delimiter);
  if (errors.length > 0 || data.length !== otherLines.length) return records;
  return records.map((fields) => fields ?? data.shift() ?? null);
}

/** Splits a line with no field or every field quoted, several times faster than papaparse. */
function splitUniformLine(line: string, delimiter: string): string[] | null {
  if (!hasQuote(line)) return line.split(delimiter);
  if (line.length < 2 || line[0] !== QUOTE || !line.endsWith(QUOTE)) return null;
  const fields = line.slice(1, -1).split(QUOTE + delimiter + QUOTE);
  return fields.some(hasQuote) ? null : fields;
}

/**
 * Reads the record that starts at `startIndex`. Left alone, papaparse merges the next row into a
 * field with a stray quote, so a record spans lines only where that makes it well-formed.
 */
export function splitRecord(lines: string[], startIndex: number, delimiter: string): CsvRecord {
  const line = lines[startIndex] ?? "";
  const { data, errors } = parseCsv(line, delimiter);
  if (errors.length === 0) return { fields: data[0] ?? [], lineCount: 1 };
  const lineCount = findClosingIndex(lines, startIndex) - startIndex + 1;
  const joined = parseCsv(lines.slice(startIndex, startIndex + lineCount).join("\n"), delimiter);
  const [fields, ...otherRecords] = joined.data;
  if (fields && otherRecords.length === 0 && joined.errors.length === 0) {
    return { fields, lineCount };
  }
  return { fields: splitMalformedLine(line, delimiter), lineCount: 1 };
}

function hasQuote(text: string): boolean {
  return text.includes(QUOTE);
}

function hasOddQuoteCount(text: string): boolean {
  return hasQuote(text) && text.split(QUOTE).length % 2 === 0;
}

/** Returns the index of the text that closes a quote left open at `startIndex`, or `startIndex`. */
function findClosingIndex(texts: string[], startIndex: number): number {
  if (!hasOddQuoteCount(texts[startIndex] ?? "")) return startIndex;
  let length = 0;
  for (let index = startIndex + 1; index < texts.length && length < MAX_LINE_LENGTH; index += 1) {
    const text = texts[index] ?? "";
    if (hasOddQuoteCount(text)) return index;
    length += text.length + 1;
  }
  return startIndex;
}

/** Splits at every delimiter, then rejoins the fragments of a field whose quotes are still open. */
function splitMalformedLine(line: string, delimiter: string): string[] {
  const fragments = line.split(delimiter);
  const fields: string[] = [];
  for (let index = 0; index < fragments.length; index += 1) {
    const endIndex = fragments[index]?.startsWith(QUOTE)
      ? findClosingIndex(fragments, index)
      : index;
    const field = fragments
      .slice(index, endIndex + 1)
      .join(delimiter)
      .trim();
    fields.push(field.startsWith(QUOTE) && field.endsWith(QUOTE) ? field.slice(1, -1) : field);
    index = endIndex;
  }
  return fields;
}
