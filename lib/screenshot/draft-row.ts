import type { IsoDate } from "@/lib/dates/iso-date";
import { getCurrencyDecimals } from "@/lib/money/currencies";
import type { ParsedRow } from "@/lib/statement/parsed-row";
import { createScreenshotRowSchema, type RowValues } from "@/lib/validation/screenshot-row-schema";
import type { ScreenshotRow } from "./screenshot-row";

const REQUIRED_FIELDS = ["date", "description", "amountText"] as const;

type Assumption = "year" | "dateOrder" | "direction";

/** What the user has done in Review. Rows are identified by their 1-based position. */
export type ScreenshotChoices = {
  editedValues: Partial<Record<number, RowValues>>;
  confirmedLineNumbers: number[];
};

/** A recognised row after the user's edits. */
export type DraftRow = {
  lineNumber: number;
  currency: string;
  values: RowValues;
  /** Null while `invalidFields` is not empty. */
  parsedRow: ParsedRow | null;
  invalidFields: (typeof REQUIRED_FIELDS)[number][];
  /** What was inferred and not read. Changing a field removes its assumptions. */
  assumptions: Assumption[];
  /** Never true for an invalid row. */
  isConfirmed: boolean;
};

type DraftOptions = ScreenshotChoices & { today: IsoDate; decimalSeparator: string };

function formatAmountText({ magnitudeMinor, currency }: ScreenshotRow, separator: string): string {
  if (magnitudeMinor === null) return "";
  const decimals = getCurrencyDecimals(currency);
  const digits = String(magnitudeMinor).padStart(decimals + 1, "0");
  return decimals === 0 ? digits : digits.slice(0, -decimals) + separator + digits.slice(-decimals);
}

function listAssumptions(row: ScreenshotRow, values: RowValues): Assumption[] {
  const isDateUnchanged = values.date === row.date;
  const assumptions: Assumption[] = [];
  if (row.isYearAssumed && isDateUnchanged) assumptions.push("year");
  if (row.isDateOrderAssumed && isDateUnchanged) assumptions.push("dateOrder");
  if (row.isDirectionAssumed && values.direction === row.direction) assumptions.push("direction");
  return assumptions;
}

/** Applies the user's choices to the recognised `rows`, and validates each. */
export function createDraftRows(rows: readonly ScreenshotRow[], options: DraftOptions): DraftRow[] {
  const { editedValues, confirmedLineNumbers, today, decimalSeparator } = options;
  return rows.map((row, index) => {
    const lineNumber = index + 1;
    const values = editedValues[lineNumber] ?? {
      date: row.date ?? "",
      description: row.description,
      amountText: formatAmountText(row, decimalSeparator),
      direction: row.direction,
      categoryId: null,
    };
    const result = createScreenshotRowSchema(row.currency, today).safeParse(values);
    return {
      lineNumber,
      currency: row.currency,
      values,
      parsedRow: result.success ? { ...result.data, lineNumber } : null,
      invalidFields: REQUIRED_FIELDS.filter((field) =>
        result.error?.issues.some(({ path }) => path[0] === field),
      ),
      assumptions: listAssumptions(row, values),
      isConfirmed: result.success && confirmedLineNumbers.includes(lineNumber),
    };
  });
}

export function listConfirmedRows(drafts: readonly DraftRow[]): ParsedRow[] {
  return drafts.flatMap(({ isConfirmed, parsedRow }) => (isConfirmed && parsedRow) || []);
}
