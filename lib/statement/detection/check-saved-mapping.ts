import { parseAnyAmount } from "../cell-kinds";
import type { ColumnMapping } from "../column-mapping";
import { isConvincingFit, measureBalanceFit } from "../rows/check-balance";
import type { RowEntry } from "../rows/read-row";
import { getMatchRatio } from "../scoring";
import { getCell } from "../statement-table";
import { type DetectionContext, readSampleEntries } from "./detection-context";

const MIN_READ_RATIO = 0.9;

/**
 * Returns whether the columns of `saved` suit this file about as well as the detected ones.
 * Two banks can share a signature, above all without a header, and differ in what a column holds.
 */
export function fitsFile(
  context: DetectionContext,
  saved: ColumnMapping,
  detected: ColumnMapping,
): boolean {
  const savedEntries = readSampleEntries(context, saved);
  const detectedEntries = readSampleEntries(context, detected);
  if (savedEntries.length < Math.max(1, detectedEntries.length * MIN_READ_RATIO)) return false;
  const losesWords = hasWords(detectedEntries) && !hasWords(savedEntries);
  // A profile without a balance column is not contradicted by the balance while its amounts agree.
  const withBalance = readSampleEntries(context, {
    ...saved,
    balanceColumn: detected.balanceColumn,
  });
  const breaksBalance = addsUp(detectedEntries) && !addsUp(withBalance);
  return !losesWords && !breaksBalance && !fillsBothSides(context, saved);
}

function hasWords(entries: RowEntry[]): boolean {
  return entries.some(({ description }) => /\p{L}/u.test(description));
}

function addsUp(entries: RowEntry[]): boolean {
  return [measureBalanceFit(entries), measureBalanceFit(entries, -1)].some(isConvincingFit);
}

function fillsBothSides({ leadingRows }: DetectionContext, mapping: ColumnMapping): boolean {
  const sides = [mapping.debitColumn, mapping.creditColumn];
  const ratio = getMatchRatio(leadingRows, (row) =>
    sides.every((column) => parseAnyAmount(getCell(row, column))),
  );
  return mapping.amountColumn === null && ratio > 0.5;
}
