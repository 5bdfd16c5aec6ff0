import { groupBy } from "@/lib/collections";
import { countDaysBetween, type IsoDate } from "@/lib/dates/iso-date";

export const LIKELY_DUPLICATE_WINDOW_DAYS = 3;

type Payment = { date: IsoDate; amountMinor: number; currency: string };

const getAmountKey = ({ amountMinor, currency }: Payment): string => `${amountMinor}${currency}`;

/**
 * Pairs `rows` one to one with `storedRows` of the same amount within 3 days. A screenshot and a
 * statement word and date the same payment differently, so fingerprints cannot find these.
 *
 * Both sides are taken in date order and each row takes the earliest stored row in the window,
 * which pairs as many rows as possible.
 */
export function matchLikelyDuplicates<Row extends Payment, StoredRow extends Payment>(
  rows: readonly Row[],
  storedRows: readonly StoredRow[],
): Map<Row, StoredRow> {
  const matches = new Map<Row, StoredRow>();
  if (storedRows.length === 0) return matches;

  const compareDates = (left: Payment, right: Payment): number =>
    countDaysBetween(right.date, left.date);
  const storedRowsByAmount = groupBy([...storedRows].sort(compareDates), getAmountKey);
  const candidateRows = rows.filter((row) => storedRowsByAmount.has(getAmountKey(row)));
  for (const row of candidateRows.sort(compareDates)) {
    const unmatchedRows = storedRowsByAmount.get(getAmountKey(row)) ?? [];
    const matchIndex = unmatchedRows.findIndex(
      (storedRow) => Math.abs(compareDates(row, storedRow)) <= LIKELY_DUPLICATE_WINDOW_DAYS,
    );
    const [match] = matchIndex < 0 ? [] : unmatchedRows.splice(matchIndex, 1);
    if (match) matches.set(row, match);
  }
  return matches;
}
