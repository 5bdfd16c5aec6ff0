import { detectMappingFormats, type FormatDetection } from "@/lib/statement/detect-mapping";
import type { MappingQuestion } from "@/lib/statement/mapping-question";
import { previewRows } from "@/lib/statement/parse-rows";
import type { Task } from "@/lib/tasks/task";
import { correctMapping, isFormatColumnChanged, type MappingPatch } from "./correct-mapping";
import type { MappedTable } from "./open-statement";

const SAMPLE_ROW_COUNT = 10;

/** Copies the formats and the question of one `kind` from `detection`. */
function adoptFormats(
  mapped: MappedTable,
  detection: FormatDetection,
  kind: "date_order" | "sign",
): MappedTable {
  const { dateFormat, decimalSeparator, spendingSign, isSignAnswered, directionColumn } =
    detection.mapping;
  const moneyFormats = { decimalSeparator, spendingSign, isSignAnswered, directionColumn };
  const formats = kind === "date_order" ? { dateFormat } : moneyFormats;
  const questions = detection.questions.filter((question) => question.kind === kind);
  return {
    ...mapped,
    mapping: { ...mapped.mapping, ...formats },
    questions: [...mapped.questions, ...questions],
  };
}

/**
 * Applies `patch`, which chooses another date or money column, and detects the formats of that
 * column. What it leaves ambiguous becomes a question. Answers about the other column stay.
 */
export async function detectColumnFormats(
  previous: MappedTable,
  patch: MappingPatch,
  accountCurrency: string,
  task: Task,
): Promise<MappedTable> {
  const corrected = correctMapping(previous, patch);
  const { table, mapping } = corrected;
  const detection = await detectMappingFormats(table, mapping, accountCurrency, task);

  // A mapping that read no rows could not settle either format.
  const previousRows = previewRows(table, previous.mapping, accountCurrency, SAMPLE_ROW_COUNT).rows;
  const isAsked = (kind: MappingQuestion["kind"]): boolean =>
    corrected.questions.some((question) => question.kind === kind);
  let result = corrected;
  for (const kind of ["date_order", "sign"] as const) {
    const isStale =
      isFormatColumnChanged(kind, previous.mapping, mapping) ||
      (previousRows.length === 0 && !isAsked(kind));
    if (isStale) result = adoptFormats(result, detection, kind);
  }
  return result;
}
