import { isDateCell, isTransactionLike } from "./cell-kinds";
import { findHeaderRowIndex, getHeaderLabels } from "./header-row";
import type { StatementTable } from "./statement-table";
import { normalizePhrase } from "./vocabulary/phrase-index";

const HASH_MULTIPLIER = 65_599;
/** The largest prime below 2^36, so that each product stays an exact integer. */
const HASH_MODULUS = 68_719_476_731;

/**
 * Identifies a layout: a hash of the normalised headings or, without a header, the table's width
 * and the position of its date. A collision is harmless, since a saved mapping is always checked.
 */
export function getHeaderSignature(table: StatementTable): string {
  const headerRowIndex = findHeaderRowIndex(table);
  if (headerRowIndex === null) {
    const cells = table.rows.find(isTransactionLike)?.cells ?? [];
    return `columns:${cells.length}:${cells.findIndex(isDateCell)}`;
  }
  const labels = getHeaderLabels(table, headerRowIndex).map(normalizePhrase);
  const text = labels.slice(0, labels.findLastIndex(Boolean) + 1).join("|");
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return `header:${hash.toString(36)}`;
}
