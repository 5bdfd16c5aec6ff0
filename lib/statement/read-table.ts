import Papa from "papaparse";
import type { Result } from "@/lib/result";
import type { Task } from "@/lib/tasks/task";
import { MAX_FILE_BYTES } from "./limits";
import type { ReadErrorCode, StatementTable } from "./statement-table";

export async function readTable(
  bytes: Uint8Array,
  task: Task,
  encoding?: string,
): Promise<Result<StatementTable, ReadErrorCode>> {
  if (bytes.length === 0) return { ok: false, errorCode: "empty" };
  if (bytes.length > MAX_FILE_BYTES) return { ok: false, errorCode: "too_large" };
  if (bytes[0] === 0xd0) return { ok: false, errorCode: "xls" };
  const { data } = Papa.parse<string[]>(new TextDecoder().decode(bytes), { skipEmptyLines: true });
  await task.checkpoint(1);
  const rows = data.map((cells, index) => ({ lineNumber: index + 1, cells }));
  return {
    ok: true,
    value: { source: "csv", encoding: encoding ?? "utf-8", rows, serialEpoch: 1900 },
  };
}
