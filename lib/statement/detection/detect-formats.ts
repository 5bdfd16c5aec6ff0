import type { Task } from "@/lib/tasks/task";
import {
  type ColumnMapping,
  type DateFormat,
  isSignedByBalanceColumn,
  listMoneyColumns,
} from "../column-mapping";
import type { MappingQuestion } from "../mapping-question";
import { measureBalanceFit } from "../rows/check-balance";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import { createDateOrderQuestion, createSignQuestion } from "./create-questions";
import { findDateFormats } from "./detect-date-format";
import { detectDecimalSeparator } from "./detect-decimal-separator";
import { detectSign } from "./detect-sign";
import { type DetectionContext, hasLabel, readSampleEntries } from "./detection-context";

type DetectedFormats = {
  mapping: ColumnMapping;
  questions: MappingQuestion[];
  /** Whether an amount such as "1.250" may be read a thousand times too large or too small. */
  isScaleOpen: boolean;
};

/**
 * Settles the date format, decimal separator, sign and fee of `columns`. Evidence in the file
 * wins, then `savedMapping`; what neither settles gets a question with an answer preselected.
 */
export async function detectFormats(
  context: DetectionContext,
  columns: ColumnMapping,
  savedMapping: ColumnMapping | undefined,
  task: Task,
): Promise<DetectedFormats> {
  const dateFormats = await findDateFormats(context, columns.dateColumn, task);
  const savedFormat = dateFormats.find((format) => format === savedMapping?.dateFormat);
  const dateFormat = savedFormat ?? preselectDateFormat(dateFormats, context.accountCurrency);
  const moneyColumns = [...listMoneyColumns(columns), columns.balanceColumn, columns.feeColumn];
  const { separator: decimalSeparator, isSettled: isSeparatorSettled } = detectDecimalSeparator(
    context,
    moneyColumns,
    savedMapping?.decimalSeparator,
  );
  await task.checkpoint(1);
  const sign = resolveSign(context, { ...columns, dateFormat, decimalSeparator }, savedMapping);
  await task.checkpoint(1);
  const mapping = dropIncludedFee(context, sign.mapping);
  const isDateOpen = dateFormats.length > 1 && savedFormat === undefined;
  const questions = [
    isDateOpen ? createDateOrderQuestion(context, mapping, dateFormats) : null,
    sign.isOpen ? createSignQuestion(context, mapping) : null,
  ];
  return {
    mapping,
    questions: questions.filter((question) => question !== null),
    isScaleOpen: !isSeparatorSettled,
  };
}

/** The year comes first among rival formats only where it gives the shorter period. */
function preselectDateFormat(formats: DateFormat[], accountCurrency: string): DateFormat {
  const usualFormat = accountCurrency === "USD" ? "month_first" : "day_first";
  const preferredFormats: DateFormat[] = ["year_first", usualFormat, ...formats];
  return preferredFormats.find((format) => formats.includes(format)) ?? usualFormat;
}

function resolveSign(
  context: DetectionContext,
  columns: ColumnMapping,
  savedMapping: ColumnMapping | undefined,
): { mapping: ColumnMapping; isOpen: boolean } {
  const { isSettled, ...signFields } = detectSign(context, columns);
  const mapping = { ...columns, ...signFields };
  if (isSettled) {
    if (mapping.spendingSign !== savedMapping?.spendingSign) delete mapping.isSignAnswered;
    return { mapping, isOpen: false };
  }
  // A saved "negative" that was never asked about says nothing of a file that looks like a card's.
  const hasSavedAnswer = savedMapping?.isSignAnswered || savedMapping?.spendingSign === "positive";
  if (savedMapping && hasSavedAnswer && !isSignedByBalanceColumn(mapping)) {
    return { mapping: { ...mapping, spendingSign: savedMapping.spendingSign }, isOpen: false };
  }
  return { mapping: { ...mapping, isSignAnswered: true }, isOpen: true };
}

/** The amount includes its fee when the balance fits better without it; else headings decide. */
function dropIncludedFee(context: DetectionContext, mapping: ColumnMapping): ColumnMapping {
  if (mapping.feeColumn === null) return mapping;
  const withoutFee = { ...mapping, feeColumn: null };
  const countBalanceMatches = (trial: ColumnMapping) =>
    measureBalanceFit(readSampleEntries(context, trial)).matchCount;
  const matchGain = countBalanceMatches(withoutFee) - countBalanceMatches(mapping);
  const isIncluded = matchGain === 0 ? isFeeIncludedByHeading(context, mapping) : matchGain > 0;
  return isIncluded ? withoutFee : mapping;
}

/** A broker's amounts and a "Total" include the fee, and "Total fees" only itemises an amount. */
function isFeeIncludedByHeading(context: DetectionContext, mapping: ColumnMapping): boolean {
  const hasTotal = [mapping.amountColumn, mapping.feeColumn].some((column) => {
    const concepts = findHeaderConcepts(context.labels[column ?? -1] ?? "");
    return concepts.has("total") && !concepts.has("gross");
  });
  return hasTotal || hasLabel(context, "security");
}
