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

/** Applies `patch`, and removes a question whose example came from a column that has changed. */
export function correctMapping<Mapped extends MappedTable>(
  mapped: Mapped,
  patch: MappingPatch,
): Mapped {
  const mapping = { ...mapped.mapping, ...patch };
  const isCurrent = ({ kind }: MappingQuestion): boolean => {
    if (kind === "columns") return true;
    const field = kind === "date_order" ? "dateColumn" : "amountColumn";
    return mapping[field] === mapped.mapping[field];
  };
  return { ...mapped, mapping, questions: mapped.questions.filter(isCurrent) };
}

export function isPatchApplied(mapping: ColumnMapping, patch: MappingPatch): boolean {
  const values: Record<string, unknown> = mapping;
  return Object.entries(patch).every(([field, value]) => values[field] === value);
}
