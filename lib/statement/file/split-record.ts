import Papa from "papaparse";

type CsvRecord = { fields: string[]; lineCount: number };

const QUOTE = '"';

/** Passing `newline` matters: papaparse's guess is 40 times slower on Hermes than the parse. */
function parseCsv(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: "\n" });
}

/** Parses `lines` at once. Returns null unless each line is exactly one well-formed record. */
export function splitSingleLineRecords(lines: string[], delimiter: string): string[][] | null {
  const { data, errors } = parseCsv(lines.join("\n"), delimiter);
  return errors.length === 0 && data.length === lines.length ? data : null;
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

function hasOddQuoteCount(text: string): boolean {
  return text.includes(QUOTE) && text.split(QUOTE).length % 2 === 0;
}

/** Returns the index of the text that closes a quote left open at `startIndex`, or `startIndex`. */
function findClosingIndex(texts: string[], startIndex: number): number {
  if (!hasOddQuoteCount(texts[startIndex] ?? "")) return startIndex;
  for (let index = startIndex + 1; index < texts.length; index += 1) {
    if (hasOddQuoteCount(texts[index] ?? "")) return index;
  }
  return startIndex;
}

/** Splits at every delimiter, then rejoins the pieces of a field whose quotes are still open. */
function splitMalformedLine(line: string, delimiter: string): string[] {
  const pieces = line.split(delimiter);
  const fields: string[] = [];
  for (let index = 0; index < pieces.length; index += 1) {
    const endIndex = pieces[index]?.startsWith(QUOTE) ? findClosingIndex(pieces, index) : index;
    const field = pieces
      .slice(index, endIndex + 1)
      .join(delimiter)
      .trim();
    fields.push(field.startsWith(QUOTE) && field.endsWith(QUOTE) ? field.slice(1, -1) : field);
    index = endIndex;
  }
  return fields;
}
