import type { Result } from "@/lib/result";
import { createSubtask, type Task } from "@/lib/tasks/task";
import { countFilledCells, isTransactionLike } from "./cell-kinds";
import { completeYears } from "./complete-years";
import { decodeText } from "./file/decode-text";
import { detectFileKind } from "./file/file-kind";
import { readCsv } from "./file/read-csv";
import { readWorkbook } from "./file/read-workbook";
import { findHeaderRowIndex, getDataRows, HEADER_SEARCH_ROW_COUNT } from "./header-row";
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from "./limits";
import type { ReadErrorCode, StatementTable } from "./statement-table";
import { buildVocabulary } from "./vocabulary/build-vocabulary";

const BINARY_SAMPLE_LENGTH = 1000;
const MAX_CONTROL_RATIO = 0.05;

type TableResult = Result<StatementTable, ReadErrorCode>;

/** Reads a CSV or .xlsx file. `encoding` overrides the detected encoding of a text file. */
export async function readTable(
  bytes: Uint8Array,
  task: Task,
  encoding?: string,
): Promise<TableResult> {
  if (bytes.length > MAX_FILE_BYTES) return { ok: false, errorCode: "too_large" };
  const kind = detectFileKind(bytes);
  if (kind !== "text" && kind !== "zip") return { ok: false, errorCode: kind };
  const fileTask = createSubtask(task, 0, 0.95);
  const file = await (kind === "zip"
    ? readWorkbookTable(bytes, fileTask)
    : readTextTable(bytes, fileTask, encoding));
  if (!file.ok) return file;
  const result = await splitSingleColumn(file.value, createSubtask(task, 0.95, 0.98));
  if (!result.ok) return result;
  await buildVocabulary(createSubtask(task, 0.98, 0.99));
  const table = await completeYears(result.value, createSubtask(task, 0.99, 1));
  await task.checkpoint(1);
  const errorCode = findTableError(table);
  return errorCode ? { ok: false, errorCode } : { ok: true, value: table };
}

async function readWorkbookTable(bytes: Uint8Array, task: Task): Promise<TableResult> {
  const result = await readWorkbook(bytes, task);
  return result.ok
    ? { ok: true, value: { source: "xlsx", encoding: null, ...result.value } }
    : result;
}

async function readTextTable(
  bytes: Uint8Array,
  task: Task,
  encoding?: string,
): Promise<TableResult> {
  const decoded = await decodeText(bytes, createSubtask(task, 0, 0.2), encoding);
  const head = decoded.text.slice(0, BINARY_SAMPLE_LENGTH);
  const isBinary = head.split(/\p{Cc}(?<!\s)/u).length - 1 > head.length * MAX_CONTROL_RATIO;
  if (isBinary) return { ok: false, errorCode: "unsupported_format" };
  // A second byte order mark would hide the first field's quote.
  const text = decoded.text.replace(/^\ufeff+/, "");
  const result = await readCsv(text, createSubtask(task, 0.2, 1));
  if (!result.ok) return result;
  return {
    ok: true,
    value: { source: "csv", encoding: decoded.encoding, serialEpoch: 1900, ...result.value },
  };
}

/** A spreadsheet that opened a CSV with the wrong delimiter saves each line as one cell. */
async function splitSingleColumn(table: StatementTable, task: Task): Promise<TableResult> {
  if (table.rows.some((row) => countFilledCells(row) > 1)) return { ok: true, value: table };
  const lines: string[] = [];
  for (const { lineNumber, cells } of table.rows) lines[lineNumber - 1] = cells.join("");
  const result = await readCsv(lines.join("\n"), task);
  return result.ok ? { ok: true, value: { ...table, ...result.value } } : result;
}

function findTableError(table: StatementTable): ReadErrorCode | null {
  if (table.rows.length === 0) return "empty";
  const headerRowIndex = findHeaderRowIndex(table);
  const rows = getDataRows(table, headerRowIndex);
  // Under a header, rows that do not parse are listed as errors and the user can correct Mapping.
  const hasData = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .some((row) => (headerRowIndex === null ? isTransactionLike(row) : countFilledCells(row) > 1));
  if (!hasData) return "no_table";
  if (rows.length <= MAX_ROW_COUNT) return null;
  const rowCount = rows.findLastIndex(isTransactionLike) - rows.findIndex(isTransactionLike) + 1;
  return rowCount > MAX_ROW_COUNT ? "too_many_rows" : null;
}
