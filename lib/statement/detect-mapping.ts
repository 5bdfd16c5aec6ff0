import type { Task } from "@/lib/tasks/task";
import { type ColumnMapping, EMPTY_MAPPING } from "./column-mapping";
import type { MappingQuestion } from "./mapping-question";
import type { StatementTable } from "./statement-table";

export type DetectionOptions = {
  accountCurrency: string;
  savedMapping?: ColumnMapping;
  /** The header row that the user picked, or null for "no header". Omit it to detect the row. */
  headerRowIndex?: number | null;
};

export type MappingDetection = {
  mapping: ColumnMapping;
  questions: MappingQuestion[];
  isSavedMappingApplied: boolean;
};

export async function detectMapping(
  table: StatementTable,
  { savedMapping, headerRowIndex = 0 }: DetectionOptions,
  task: Task,
): Promise<MappingDetection> {
  await task.checkpoint(1);
  const hasCreditColumn = /credit/i.test(String(table.rows[0]?.cells[3]));
  const mapping: ColumnMapping = savedMapping ?? {
    ...EMPTY_MAPPING,
    ...(hasCreditColumn ? { debitColumn: 2, creditColumn: 3 } : { amountColumn: 2 }),
    headerRowIndex,
    dateColumn: 0,
    descriptionColumns: [1],
    decimalSeparator: String(table.rows[1]?.cells[2]).includes(",") ? "," : ".",
  };
  return { mapping, questions: [], isSavedMappingApplied: savedMapping !== undefined };
}
