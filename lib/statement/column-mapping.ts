/** The order of a date's parts. Separators, year length and month names need no setting. */
export type DateFormat = "day_first" | "month_first" | "year_first" | "excel_serial";

export type DecimalSeparator = "." | ",";

/** Everything that the user can correct about how a table is read. Columns are 0-based indexes. */
export type ColumnMapping = {
  /** Index into `StatementTable.rows`; null when the file has no header. */
  headerRowIndex: number | null;
  dateColumn: number | null;
  /** Joined in this order, after the payer or payee. */
  descriptionColumns: number[];
  /** When set, `debitColumn` and `creditColumn` are ignored. */
  amountColumn: number | null;
  debitColumn: number | null;
  creditColumn: number | null;
  currencyColumn: number | null;
  balanceColumn: number | null;
  /**
   * Holds words such as "Debit" and "Credit", which give `amountColumn` its sign. When it equals
   * `balanceColumn`, the rise or fall of the balance gives the sign.
   */
  directionColumn: number | null;
  /** Holds a charge that the row's amount does not include. */
  feeColumn: number | null;
  /** Holds words such as "Pending" and "Declined". */
  statusColumn: number | null;
  /** Names the counterparty of money in. */
  payerColumn: number | null;
  /** Names the counterparty of money out. */
  payeeColumn: number | null;
  dateFormat: DateFormat;
  decimalSeparator: DecimalSeparator;
  /** The sign that spending has in `amountColumn`. */
  spendingSign: "negative" | "positive";
  /** Whether `spendingSign` is the user's answer, so that it is not asked again. */
  isSignAnswered?: boolean;
};

/** The formats that Mapping offers. Labels are under `dateFormats` in statement.json. */
export const DATE_FORMAT_OPTIONS: { format: DateFormat; example: string }[] = [
  { format: "day_first", example: "31/12/2025" },
  { format: "month_first", example: "12/31/2025" },
  { format: "year_first", example: "2025-12-31" },
  { format: "excel_serial", example: "46022" },
];

export const EMPTY_MAPPING: ColumnMapping = {
  headerRowIndex: null,
  dateColumn: null,
  descriptionColumns: [],
  amountColumn: null,
  debitColumn: null,
  creditColumn: null,
  currencyColumn: null,
  balanceColumn: null,
  directionColumn: null,
  feeColumn: null,
  statusColumn: null,
  payerColumn: null,
  payeeColumn: null,
  dateFormat: "day_first",
  decimalSeparator: ".",
  spendingSign: "negative",
};

/** Lists the mapped amount, debit and credit columns. */
export function listMoneyColumns(mapping: ColumnMapping): number[] {
  const columns = [mapping.amountColumn, mapping.debitColumn, mapping.creditColumn];
  return columns.filter((column) => column !== null);
}

/** Returns whether `mapping` names a date column and at least one money column. */
export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return mapping.dateColumn !== null && listMoneyColumns(mapping).length > 0;
}

export function isSignedByBalanceColumn({
  directionColumn,
  balanceColumn,
}: ColumnMapping): boolean {
  return directionColumn !== null && directionColumn === balanceColumn;
}
