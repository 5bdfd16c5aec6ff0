export const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** The most transactions that one file may hold. */
export const MAX_ROW_COUNT = 50_000;

/** Leaves room for title, header and footer lines around `MAX_ROW_COUNT` transactions. */
export const MAX_TABLE_ROW_COUNT = MAX_ROW_COUNT + 1000;

export const MAX_COLUMN_COUNT = 256;
export const MAX_LINE_LENGTH = 50_000;

/** papaparse's time is quadratic in the stray quotes of a line. 256 quoted columns need 512. */
export const MAX_LINE_QUOTE_COUNT = 2000;

/** Counts empty lines too; a spreadsheet can save 1,048,576 of them. */
export const MAX_LINE_COUNT = 1_100_000;

/** A workbook of 50,000 rows and 30 columns inflates to about 70 MB. */
export const MAX_INFLATED_BYTES = 100 * 1024 * 1024;
