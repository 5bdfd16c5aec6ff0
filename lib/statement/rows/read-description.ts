import { isBlankCell } from "../cell-kinds";
import type { ColumnMapping } from "../column-mapping";
import { getCellText, type TableRow } from "../statement-table";

const MAX_DESCRIPTION_LENGTH = 500;
/** The merchant normaliser takes this, and a double space, as the end of a name. */
const PART_SEPARATOR = " · ";
const WHITESPACE_RUN_PATTERN = /\s{2,}|[\n\t]/g;

/** Joins `parts`, leaving out blanks and any part that the text so far already holds. */
export function joinDescription(parts: string[]): string {
  let description = "";
  for (const part of parts) {
    if (isBlankCell(part)) continue;
    const text = part.slice(0, MAX_DESCRIPTION_LENGTH).replace(WHITESPACE_RUN_PATTERN, "  ");
    if (description === "") description = text;
    else if (!description.toLowerCase().includes(text.toLowerCase()))
      description += PART_SEPARATOR + text;
  }
  return description.slice(0, MAX_DESCRIPTION_LENGTH);
}

/** Returns the counterparty and the memo or, when the row has neither, its transaction type. */
export function readDescription(
  row: TableRow,
  mapping: ColumnMapping,
  amountMinor: number,
  typeColumn: number | null,
): string {
  const counterpartyColumn = amountMinor > 0 ? mapping.payerColumn : mapping.payeeColumn;
  const readColumns = (columns: (number | null)[]) =>
    joinDescription(columns.map((column) => getCellText(row, column)));
  return (
    readColumns([counterpartyColumn, ...mapping.descriptionColumns]) || readColumns([typeColumn])
  );
}
