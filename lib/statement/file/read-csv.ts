import type { Result } from "@/lib/result";
import type { Task } from "@/lib/tasks/task";
import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from "../limits";
import type { ReadErrorCode, TableRow } from "../statement-table";
import { appendRow } from "./append-row";
import { detectDelimiter } from "./detect-delimiter";
import { splitRecord, splitSingleLineRecords } from "./split-record";

const CHUNK_LINE_COUNT = 500;
const SEPARATOR_LINE_PATTERN = /^"?sep=/i;
const LINE_ENDING_PATTERN = /\r\r?\n|\r/g;
/** papaparse takes a field as quoted only when the quote directly follows the delimiter. */
const PADDED_QUOTE_PATTERN = /([,;]) {1,4}"(?=[^",;\n]|"[,;\n])/g;

type CsvContent = { rows: TableRow[]; delimiter: string };

/** Splits delimited text into its non-empty rows. */
export async function readCsv(
  text: string,
  task: Task,
): Promise<Result<CsvContent, ReadErrorCode>> {
  const normalizedText = text.replace(LINE_ENDING_PATTERN, "\n");
  await task.checkpoint(0);
  const lines = normalizedText.replace(PADDED_QUOTE_PATTERN, '$1"').split("\n", MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) return { ok: false, errorCode: "too_many_rows" };
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    return { ok: false, errorCode: "line_too_long" };
  }
  // A "sep=" line is for Excel; the rows themselves show the delimiter.
  if (SEPARATOR_LINE_PATTERN.test(lines[0] ?? "")) lines[0] = "";
  await task.checkpoint(0);
  const delimiter = detectDelimiter(lines);
  const rows: TableRow[] = [];
  let index = 0;
  while (index < lines.length) {
    const startIndex = index;
    const chunk = lines.slice(startIndex, startIndex + CHUNK_LINE_COUNT);
    const records = splitSingleLineRecords(chunk, delimiter);
    while (index < startIndex + chunk.length) {
      const fields = records?.[index - startIndex];
      const record = fields ? { fields, lineCount: 1 } : splitRecord(lines, index, delimiter);
      const errorCode = appendRow(rows, index + 1, record.fields.map(cleanField));
      if (errorCode) return { ok: false, errorCode };
      index += record.lineCount;
    }
    await task.checkpoint(index / lines.length);
  }
  return { ok: true, value: { rows, delimiter } };
}

/** Trims `field`, and unwraps `="0012"`, by which exports keep Excel from converting a value. */
function cleanField(field: string): string {
  const text = field.trim();
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1).trim() : text;
}
