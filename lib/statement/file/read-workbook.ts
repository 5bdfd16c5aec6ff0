import type { CellObject, WorkBook } from "xlsx";
import { memoize } from "@/lib/collections";
import type { Result } from "@/lib/result";
import { createSubtask, type Task } from "@/lib/tasks/task";
import { MAX_COLUMN_COUNT, MAX_TABLE_ROW_COUNT } from "../limits";
import { parseDate } from "../parse-date";
import type { Cell, ReadErrorCode, StatementTable, TableRow } from "../statement-table";
import { appendRow } from "./append-row";
import { checkArchive } from "./check-archive";

/** Rows past the limit are read too, so that a longer sheet is refused and not cut short. */
const SHEET_ROW_COUNT = MAX_TABLE_ROW_COUNT + 1000;
const CHECKPOINT_ROW_COUNT = 500;

type WorkbookContent = Pick<StatementTable, "rows" | "serialEpoch">;

/** Reads the non-empty rows of the first sheet. */
export async function readWorkbook(
  bytes: Uint8Array,
  task: Task,
): Promise<Result<WorkbookContent, ReadErrorCode>> {
  const archiveErrorCode = await checkArchive(bytes, createSubtask(task, 0, 0.2));
  if (archiveErrorCode) return { ok: false, errorCode: archiveErrorCode };
  const workbook = await parseWorkbook(bytes);
  const sheet = workbook?.Sheets[workbook.SheetNames[0] ?? ""];
  if (!workbook || !sheet) return { ok: false, errorCode: "damaged" };
  const serialEpoch = workbook.Workbook?.WBProps?.date1904 ? 1904 : 1900;
  const readCell = await createCellReader(serialEpoch);
  // The declared range can be wrong, so the cells are read and not `sheet_to_json`.
  const sheetRows: (CellObject[] | undefined)[] = sheet["!data"] ?? [];
  const rows: TableRow[] = [];
  for (const [index, sheetRow] of sheetRows.entries()) {
    // A row is a sparse array, so one far cell would otherwise cost 16,384 reads.
    if ((sheetRow?.length ?? 0) > MAX_COLUMN_COUNT)
      return { ok: false, errorCode: "too_many_columns" };
    const errorCode = appendRow(rows, index + 1, [...(sheetRow ?? [])].map(readCell));
    if (errorCode) return { ok: false, errorCode };
    if (index % CHECKPOINT_ROW_COUNT === 0)
      await task.checkpoint(0.9 + (0.1 * index) / sheetRows.length);
  }
  if ((rows.at(-1)?.lineNumber ?? 0) > MAX_TABLE_ROW_COUNT) {
    return { ok: false, errorCode: "too_many_rows" };
  }
  return { ok: true, value: { rows, serialEpoch } };
}

async function parseWorkbook(bytes: Uint8Array): Promise<WorkBook | null> {
  const { read } = await import("xlsx");
  try {
    // Without `dense`, Hermes returns no rows and no error for a large sheet.
    return read(bytes, {
      type: "array",
      dense: true,
      sheets: 0,
      sheetRows: SHEET_ROW_COUNT,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch {
    return null;
  }
}

async function createCellReader(
  serialEpoch: StatementTable["serialEpoch"],
): Promise<(cell: CellObject | undefined) => Cell> {
  const { SSF } = await import("xlsx");
  const isDateFormat = memoize((format: string): boolean => SSF.is_date(format));
  // SheetJS's `cellDates` ignores the 1904 epoch and depends on the time zone.
  const readSerial = memoize((serial: number) => parseDate(serial, "excel_serial", serialEpoch));
  return (cell) => {
    if (cell?.t === "e") return "#ERROR";
    if (typeof cell?.v !== "number") return String(cell?.v ?? "").trim();
    if (!isDateFormat(String(cell.z ?? ""))) return cell.v;
    // A date-formatted value below 1 is a time of day, which the import has no use for.
    return cell.v >= 0 && cell.v < 1 ? "" : (readSerial(Math.floor(cell.v)) ?? cell.v);
  };
}
