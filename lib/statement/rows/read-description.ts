import { isBlankCell } from "../cell-kinds";
import type { ColumnMapping } from "../column-mapping";
import { getCellText, type TableRow } from "../statement-table";

const MAX_DESCRIPTION_LENGTH = 500;
/** The merchant normaliser takes this, and a double space, as the end of a name. */
const PART_SEPARATOR = " · ";
const MASKED_CARD_PATTERN = /^\d{4,6}[ -]?[*xX]{4}[*xX\d -]{4,12}\d{3}(?: +\w{1,2})?$/;
const IRREGULAR_WHITESPACE_PATTERN = /\s{3,}|\s?[^\S ]\s?/g;

/** A no-break or ideographic space is a space; a line break or padding is a double space. */
function normalizeWhitespace(run: string): string {
  return run.length > 1 || run === "\n" || run === "\t" ? "  " : " ";
}

/** The two tests are much cheaper than the replacement, which few descriptions need. */
function cleanPart(text: string): string {
  const isRegular = !text.includes("   ") && !/[^\S ]/.test(text);
  return isRegular ? text : text.replace(IRREGULAR_WHITESPACE_PATTERN, normalizeWhitespace);
}

function containsText(text: string, part: string): boolean {
  return part.length <= text.length && text.toLowerCase().includes(part.toLowerCase());
}

/** Joins `parts`, leaving out blanks and any part that the text so far already holds. */
export function joinDescription(parts: string[]): string {
  let description = "";
  for (const part of parts) {
    if (isBlankCell(part)) continue;
    const text = cleanPart(part.slice(0, MAX_DESCRIPTION_LENGTH));
    if (description === "") description = text;
    else if (!containsText(description, text)) description += PART_SEPARATOR + text;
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
  const parts = mapping.descriptionColumns.map((column) => getCellText(row, column));
  if (counterpartyColumn !== null) parts.unshift(getCellText(row, counterpartyColumn));
  // The first part names the merchant, which a card number does not.
  const startsWithCardNumber = parts.length > 1 && MASKED_CARD_PATTERN.test(parts[0] ?? "");
  if (startsWithCardNumber) parts.push(...parts.splice(0, 1));
  return joinDescription(parts) || joinDescription([getCellText(row, typeColumn)]);
}
