import { countMatches } from "../scoring";

import { hasConcept } from "../vocabulary/header-concepts";
import type { ColumnProfile } from "./profile-columns";

const MIN_AMOUNT_RATIO = 0.5;

export function countNegatives({ signs }: ColumnProfile): number {
  return countMatches(signs, (sign) => sign < 0);
}

/** Returns the columns that hold amounts, or that are empty and so could. */
export function listMoneyCandidates(
  profiles: ColumnProfile[],
  dateColumn: number | null,
): ColumnProfile[] {
  return profiles.filter(({ index, concepts, values, amountRatio, dateRatio, serialRatio }) => {
    const isMoneyLabel = hasConcept(concepts, "amount", "debit", "credit", "balance", "billed");
    const isDateLabel = hasConcept(concepts, "date", "secondaryDate");
    const holdsDates = isDateLabel
      ? dateRatio + serialRatio > 0.5 || values.length === 0
      : dateRatio > 0.9;
    if (index === dateColumn || (holdsDates && (isDateLabel || !isMoneyLabel))) return false;
    return values.length === 0 || amountRatio >= MIN_AMOUNT_RATIO;
  });
}

/** Returns the number of sampled rows with a non-zero amount in any of `columns`. */
export function countCoveredRows(columns: ColumnProfile[]): number {
  const rowIndexes = [...(columns[0]?.cells.keys() ?? [])];
  return countMatches(rowIndexes, (rowIndex) => columns.some(({ signs }) => signs[rowIndex] !== 0));
}

/** Returns whether both columns have amounts, but no row has one in both, as debit and credit. */
export function areExclusive(left: ColumnProfile, right: ColumnProfile): boolean {
  const [leftCount, rightCount] = [countCoveredRows([left]), countCoveredRows([right])];
  return (
    leftCount > 0 && rightCount > 0 && countCoveredRows([left, right]) === leftCount + rightCount
  );
}
