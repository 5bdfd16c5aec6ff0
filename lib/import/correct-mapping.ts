import type { ColumnMapping } from "@/lib/statement/column-mapping";
import type { MappingQuestion } from "@/lib/statement/mapping-question";
import type { MappedTable } from "./open-statement";

export type MappingPatch = Partial<ColumnMapping>;

/** The fields of a mapping that hold one column index. */
export type ColumnField = Extract<keyof ColumnMapping, `${string}Column`>;

/** One amount column and a debit and credit pair exclude each other. */
export function createColumnPatch(field: ColumnField, columnIndex: number | null): MappingPatch {
  const patch = { [field]: columnIndex };
  if (columnIndex === null) return patch;
  if (field === "amountColumn") return { ...patch, debitColumn: null, creditColumn: null };
  const isPairField = field === "debitColumn" || field === "creditColumn";
  return isPairField ? { ...patch, amountColumn: null } : patch;
}

/** The columns that each kind of question is about. */
const QUESTION_FIELDS: Record<MappingQuestion["kind"], ColumnField[]> = {
  date_order: ["dateColumn"],
  sign: ["amountColumn", "debitColumn", "creditColumn"],
  columns: [],
};

export function isFormatColumnChanged(
  kind: MappingQuestion["kind"],
  previous: ColumnMapping,
  next: ColumnMapping,
): boolean {
  return QUESTION_FIELDS[kind].some((field) => previous[field] !== next[field]);
}

/** Whether `patch` chooses another date or money column, whose formats are not known yet. */
export function needsFormatDetection(mapping: ColumnMapping, patch: MappingPatch): boolean {
  const next = { ...mapping, ...patch };
  return (
    isFormatColumnChanged("date_order", mapping, next) ||
    isFormatColumnChanged("sign", mapping, next)
  );
}

/** Applies `patch`, and removes a question whose example came from a column that has changed. */
export function correctMapping(mapped: MappedTable, patch: MappingPatch): MappedTable {
  const mapping = { ...mapped.mapping, ...patch };
  const questions = mapped.questions.filter(
    ({ kind }) => !isFormatColumnChanged(kind, mapped.mapping, mapping),
  );
  // The saved settings are no longer the ones in use.
  return { ...mapped, mapping, questions, isSavedMappingApplied: false };
}

export function isPatchApplied(mapping: ColumnMapping, patch: MappingPatch): boolean {
  const values: Record<string, unknown> = mapping;
  return Object.entries(patch).every(([field, value]) => values[field] === value);
}
