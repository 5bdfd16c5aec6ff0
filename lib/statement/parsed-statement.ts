import type { ParsedRow } from "./parsed-row";

/** Each reason has a message under `rowErrors` in locales/en/statement.json. */
export type RowErrorReason =
  | "missing_date"
  | "invalid_date"
  | "missing_amount"
  | "invalid_amount"
  | "unknown_currency"
  | "unknown_direction"
  | "misaligned_columns";

/** Each reason has a message under `skipReasons` in locales/en/statement.json. */
export type SkipReason =
  | "balance_line"
  | "total_line"
  | "pending"
  | "declined"
  | "reverted"
  | "zero_amount"
  | "repeated_header"
  | "above_header"
  | "continuation"
  | "note";

type RejectedRow<Reason extends string> = {
  lineNumber: number;
  text: string;
  reason: Reason;
};

/** Whether the rows add up to the file's running balance. */
export type BalanceCheck =
  { status: "absent" } | { status: "matches" } | { status: "breaks"; lineNumber: number };

/** Every table row below the header is in exactly one of `rows`, `errors` and `skipped`. */
export type ParsedStatement = {
  rows: ParsedRow[];
  errors: RejectedRow<RowErrorReason>[];
  skipped: RejectedRow<SkipReason>[];
  balanceCheck: BalanceCheck;
  /** The currency that the file itself names for most rows, or null when it names none. */
  statementCurrency: string | null;
};
