import { createSubtask, type Task } from "@/lib/tasks/task";
import type { ColumnMapping } from "./column-mapping";
import { fitsFile } from "./detection/check-saved-mapping";
import { createColumnsQuestion } from "./detection/create-questions";
import { detectColumns } from "./detection/detect-columns";
import { detectFormats } from "./detection/detect-formats";
import { createDetectionContext } from "./detection/detection-context";
import { resolveHeaderRowIndex } from "./detection/saved-header-row";
import type { MappingQuestion } from "./mapping-question";
import type { StatementTable } from "./statement-table";

const FORMAT_FIELDS = ["dateFormat", "decimalSeparator", "spendingSign"] as const;
const AMOUNT_QUESTION: MappingQuestion = { kind: "columns", unsettledRoles: ["amount"] };

export type DetectionOptions = {
  accountCurrency: string;
  savedMapping?: ColumnMapping;
  /** Another account may be at another bank, so its mapping lends columns but answers nothing. */
  isFromOtherAccount?: boolean;
  /** The header row that the user picked, or null for "no header". Omit it to detect the row. */
  headerRowIndex?: number | null;
};

export type MappingDetection = {
  mapping: ColumnMapping;
  questions: MappingQuestion[];
  /** False when the file contradicts the saved mapping in its columns or in a format. */
  isSavedMappingApplied: boolean;
};

/** Works out how to read `table`, and lists what the file leaves for the user to answer. */
export async function detectMapping(
  table: StatementTable,
  options: DetectionOptions,
  task: Task,
): Promise<MappingDetection> {
  const { accountCurrency, savedMapping, headerRowIndex: pickedIndex } = options;
  const headerRowIndex =
    pickedIndex === undefined ? resolveHeaderRowIndex(table, savedMapping) : pickedIndex;
  const context = createDetectionContext(table, headerRowIndex, accountCurrency);
  const columns = await detectColumns(context, createSubtask(task, 0, 0.2));
  const detected = await detectFormats(
    context,
    columns.mapping,
    undefined,
    createSubtask(task, 0.2, 0.6),
  );
  if (savedMapping) {
    // A marker column may have been empty in the file that the mapping was saved from.
    const directionColumn = savedMapping.directionColumn ?? columns.mapping.directionColumn;
    const statusColumn = savedMapping.statusColumn ?? columns.mapping.statusColumn;
    const savedColumns = { ...savedMapping, headerRowIndex, directionColumn, statusColumn };
    const answers = options.isFromOtherAccount ? undefined : savedMapping;
    const saved = await detectFormats(context, savedColumns, answers, createSubtask(task, 0.6, 1));
    if (fitsFile(context, saved.mapping, detected.mapping)) {
      const isSavedMappingApplied = FORMAT_FIELDS.every(
        (field) => saved.mapping[field] === savedMapping[field],
      );
      const questions = saved.isScaleOpen ? [AMOUNT_QUESTION, ...saved.questions] : saved.questions;
      return { mapping: saved.mapping, questions, isSavedMappingApplied };
    }
  }
  const isAmountSettled = columns.isAmountSettled && !detected.isScaleOpen;
  const columnsQuestion = createColumnsQuestion(detected.mapping, isAmountSettled);
  const questions = columnsQuestion ? [columnsQuestion, ...detected.questions] : detected.questions;
  return { mapping: detected.mapping, questions, isSavedMappingApplied: false };
}

export type FormatDetection = Pick<MappingDetection, "mapping" | "questions">;

/** Keeps the columns of `mapping` and detects their date format, decimal separator and sign. */
export function detectMappingFormats(
  table: StatementTable,
  mapping: ColumnMapping,
  accountCurrency: string,
  task: Task,
): Promise<FormatDetection> {
  const context = createDetectionContext(table, mapping.headerRowIndex, accountCurrency);
  return detectFormats(context, { ...mapping, isSignAnswered: false }, undefined, task);
}
