import type { Result } from "@/lib/result";
import type { Task } from "@/lib/tasks/task";
import { MAX_LINE_COUNT, MAX_LINE_LENGTH, MAX_LINE_QUOTE_COUNT } from "../limits";
import type { ReadErrorCode } from "../statement-table";

const CHUNK_LENGTH = 64 * 1024;
const LINE_ENDING_PATTERN = /\r\r?\n|\r/g;
/** papaparse takes a field as quoted only when the quote directly follows the delimiter. */
const PADDED_QUOTE_PATTERN = /([,;]) {1,4}"(?=[^",;\n]|"[,;\n])/g;

/** Splits `text` at any line ending, and refuses it as soon as it exceeds a limit on lines. */
export async function splitLines(
  text: string,
  task: Task,
): Promise<Result<string[], ReadErrorCode>> {
  const lines: string[] = [];
  let start = 0;
  while (start < text.length) {
    const end = findChunkEnd(text, start + CHUNK_LENGTH);
    // The last line so far may continue in this chunk.
    const chunkLines = normalizeChunk((lines.pop() ?? "") + text.slice(start, end)).split("\n");
    if (chunkLines.some(isTooLong)) return { ok: false, errorCode: "line_too_long" };
    for (const line of chunkLines) lines.push(line);
    if (lines.length > MAX_LINE_COUNT) return { ok: false, errorCode: "too_many_rows" };
    start = end;
    await task.checkpoint(Math.min(1, end / text.length));
  }
  return { ok: true, value: lines };
}

/** Moves `index` past a line feed that directly follows it, so that no line ending is cut. */
function findChunkEnd(text: string, index: number): number {
  return index + text.slice(index, index + 2).indexOf("\n") + 1;
}

/** NULs pad fixed-width fields. */
function normalizeChunk(chunk: string): string {
  const text = chunk.replaceAll("\0", "").replace(LINE_ENDING_PATTERN, "\n");
  return text.includes(' "') ? text.replace(PADDED_QUOTE_PATTERN, '$1"') : text;
}

function isTooLong(line: string): boolean {
  if (line.length <= MAX_LINE_QUOTE_COUNT) return false;
  const quoteCount = line.split('"', MAX_LINE_QUOTE_COUNT + 2).length - 1;
  return line.length > MAX_LINE_LENGTH || quoteCount > MAX_LINE_QUOTE_COUNT;
}
