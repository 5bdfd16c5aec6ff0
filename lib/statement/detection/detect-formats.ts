import type { Task } from "@/lib/tasks/task";
import type { ColumnMapping } from "../column-mapping";
import type { MappingQuestion } from "../mapping-question";
import { measureBalanceFit } from "../rows/check-balance";
import { createDateOrderQuestion, createSignQuestion } from "./create-questions";
import { findDateFormats } from "./detect-date-format";
import { detectDecimalSeparator } from "./detect-decimal-separator";
import { detectSign } from "./detect-sign";
import { type DetectionContext, readSampleEntries } from "./detection-context";

type FormatDetection = { mapping: ColumnMapping; questions: MappingQuestion[] };

/**
 * Settles the date format, decimal separator, sign and fee of `columns`. Evidence in the file
 * wins, then `savedMapping`; what neither settles gets a question with an answer preselected.
 */
export async function detectFormats(
  context: DetectionContext,
  columns: ColumnMapping,
  savedMapping: ColumnMapping | undefined,
  task: Task,
): Promise<FormatDetection> {
  const dateFormats = await findDateFormats(context, columns.dateColumn, task);
  const savedFormat = dateFormats.find((format) => format === savedMapping?.dateFormat);
  const usualFormat = context.accountCurrency === "USD" ? "month_first" : "day_first";
  const preferredFormats = [savedFormat, "year_first", usualFormat, ...dateFormats] as const;
  const dateFormat =
    preferredFormats.find((format) => format && dateFormats.includes(format)) ?? usualFormat;
  const { amountColumn, debitColumn, creditColumn, balanceColumn, feeColumn } = columns;
  const moneyColumns = [amountColumn, debitColumn, creditColumn, balanceColumn, feeColumn].filter(
    (column) => column !== null,
  );
  const decimalSeparator = detectDecimalSeparator(
    context,
    moneyColumns,
    savedMapping?.decimalSeparator,
  );
  await task.checkpoint(1);

  const withFormats = { ...columns, dateFormat, decimalSeparator };
  const sign = detectSign(context, withFormats);
  // A saved sign that was never asked about says nothing of a file that looks like a card's.
  const hasSavedAnswer =
    savedMapping && (savedMapping.isSignAnswered || savedMapping.spendingSign === "positive");
  const isSignOpen =
    !sign.isSettled && (!hasSavedAnswer || sign.mappingPatch.directionColumn !== null);
  const withSign: ColumnMapping = { ...withFormats, ...sign.mappingPatch };
  if (!sign.isSettled && hasSavedAnswer && !isSignOpen)
    withSign.spendingSign = savedMapping.spendingSign;
  if (isSignOpen) withSign.isSignAnswered = true;
  const mapping = dropIncludedFee(context, withSign);
  const isDateOpen = dateFormats.length > 1 && savedFormat === undefined;
  const questions = [
    isDateOpen ? createDateOrderQuestion(context, mapping, dateFormats) : null,
    isSignOpen ? createSignQuestion(context, mapping) : null,
  ];
  return { mapping, questions: questions.filter((question) => question !== null) };
}

/** Some banks show a fee that the amount already includes; the balance then fits without it. */
function dropIncludedFee(context: DetectionContext, mapping: ColumnMapping): ColumnMapping {
  if (mapping.feeColumn === null || mapping.balanceColumn === null) return mapping;
  const withoutFee = { ...mapping, feeColumn: null };
  const countBalanceMatches = (trial: ColumnMapping) =>
    measureBalanceFit(readSampleEntries(context, trial)).matchCount;
  return countBalanceMatches(withoutFee) > countBalanceMatches(mapping) ? withoutFee : mapping;
}
