/** Trimmed text, or the value of a workbook's numeric cell. Date cells are `yyyy-MM-dd` text. */
export type Cell = string | number;

export type TableRow = {
  /** 1-based line of the text file, or row of the sheet, on which the row starts. */
  lineNumber: number;
  cells: Cell[];
};

/** The non-empty rows of a file, before any column has a meaning. */
export type StatementTable = {
  source: "csv" | "xlsx";
  /** The encoding that a text file was decoded with; null for a workbook. */
  encoding: string | null;
  /** Absent for a workbook. */
  delimiter?: string;
  rows: TableRow[];
  /** The year from which the file's date serials count. */
  serialEpoch: 1900 | 1904;
};

/** Each code has a message under `readErrors` in locales/en/statement.json. */
export type ReadErrorCode =
  | "xls"
  | "pdf"
  | "image"
  | "unsupported_format"
  | "empty"
  | "damaged"
  | "password_protected"
  | "too_large"
  | "too_many_rows"
  | "too_many_columns"
  | "line_too_long"
  | "inflation_limit"
  | "no_table";

/** Returns the cell at `columnIndex`, or "" when the row is shorter or the column is unmapped. */
export function getCell(row: TableRow, columnIndex: number | null): Cell {
  return columnIndex === null ? "" : (row.cells[columnIndex] ?? "");
}

export function getCellText(row: TableRow, columnIndex: number | null): string {
  return String(getCell(row, columnIndex));
}

/** Joins the row's non-empty cells for display. */
export function formatRowText(row: TableRow): string {
  return row.cells.filter((cell) => cell !== "").join(" · ");
}
