import type { Result } from "@/lib/result";
import { createSubtask, type Task } from "@/lib/tasks/task";
import type { ReadErrorCode, TableRow } from "../statement-table";
import { appendRow } from "./append-row";
import { detectDelimiter } from "./detect-delimiter";
import { splitLines } from "./split-lines";
import { splitRecord, splitSingleLineRecords, takeLines } from "./split-record";

const CHUNK_LENGTH = 16 * 1024;
const SEPARATOR_LINE_PATTERN = /^"?sep=/i;

type CsvContent = { rows: TableRow[]; delimiter: string };

/** Splits delimited text into its non-empty rows. */
export async function readCsv(
  text: string,
  task: Task,
): Promise<Result<CsvContent, ReadErrorCode>> {
  const result = await splitLines(text, createSubtask(task, 0, 0.1));
  if (!result.ok) return result;
  const lines = result.value;
  // A "sep=" line is for Excel; the rows themselves show the delimiter.
  if (SEPARATOR_LINE_PATTERN.test(lines[0] ?? "")) lines[0] = "";
  const delimiter = detectDelimiter(lines);
  const rows: TableRow[] = [];
  let index = 0;
  while (index < lines.length) {
    await task.checkpoint(0.1 + (0.9 * index) / lines.length);
    const startIndex = index;
    const records = splitSingleLineRecords(takeLines(lines, startIndex, CHUNK_LENGTH), delimiter);
    while (index < startIndex + records.length) {
      const fields = records[index - startIndex];
      const record = fields ? { fields, lineCount: 1 } : splitRecord(lines, index, delimiter);
      const errorCode = appendRow(rows, index + 1, record.fields.map(cleanField));
      if (errorCode) return { ok: false, errorCode };
      index += record.lineCount;
    }
  }
  return { ok: true, value: { rows, delimiter } };
}

/** Trims `field`, and unwraps `="0012"` and `'0012'`, which keep Excel from converting a value. */
function cleanField(field: string): string {
  const text = field.trim();
  const lastCharacter = text[text.length - 1];
  if (lastCharacter === '"' && text.startsWith('="')) return text.slice(2, -1).trim();
  return lastCharacter === "'" && text[0] === "'" ? text.slice(1, -1).trim() : text;
}
