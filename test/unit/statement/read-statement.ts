import { utils, write } from "xlsx";
import {
  type DetectionOptions,
  detectMapping,
  type MappingDetection,
} from "@/lib/statement/detect-mapping";
import { parseRows } from "@/lib/statement/parse-rows";
import type { ParsedStatement } from "@/lib/statement/parsed-statement";
import { readTable } from "@/lib/statement/read-table";
import type { StatementTable } from "@/lib/statement/statement-table";
import { createTask } from "@/lib/tasks/task";

type Statement = MappingDetection &
  ParsedStatement & { amounts: number[]; questionKinds: string[] };

export function encodeLines(lines: string[]): Uint8Array {
  return new TextEncoder().encode(lines.join("\n"));
}

export function writeWorkbook(rows: unknown[][], date1904 = false): Uint8Array {
  const workbook = utils.book_new(utils.aoa_to_sheet(rows));
  workbook.Workbook = { WBProps: { date1904 } };
  return new Uint8Array(write(workbook, { type: "array", compression: true }));
}

export async function loadTable(input: string[] | Uint8Array): Promise<StatementTable> {
  const result = await readTable(Array.isArray(input) ? encodeLines(input) : input, createTask());
  if (!result.ok) throw new Error(`readTable refused the input with ${result.errorCode}`);
  return result.value;
}

/** Runs the whole pipeline and accepts the detected mapping. */
export async function readStatement(
  input: string[] | Uint8Array,
  { accountCurrency = "EUR", ...options }: Partial<DetectionOptions> = {},
): Promise<Statement> {
  const table = await loadTable(input);
  const detection = await detectMapping(table, { accountCurrency, ...options }, createTask());
  const parsed = await parseRows(table, detection.mapping, accountCurrency, createTask());
  return {
    ...detection,
    ...parsed,
    amounts: parsed.rows.map(({ amountMinor }) => amountMinor),
    questionKinds: detection.questions.map(({ kind }) => kind),
  };
}
