import { areExclusive, countCoveredRows, countNegatives } from "./money-candidates";
import type { MoneyColumns } from "./pick-money-columns";
import type { ColumnProfile } from "./profile-columns";

const MAX_REVERSAL_RATIO = 0.2;

/** One signed column, or a debit column and a credit column. */
export type Layout = ColumnProfile[];

/** Lists the layouts from left to right, a pair before its first column alone. */
export function listLayouts(candidates: ColumnProfile[]): Layout[] {
  return candidates.flatMap((first, position) => {
    const seconds = candidates
      .slice(position + 1)
      .filter((second) => areExclusive(first, second) && [first, second].every(hasUsualSign));
    return [...seconds.map((second) => [first, second]), [first]];
  });
}

/** A debit or credit column has one sign, apart from a few reversals. */
function hasUsualSign(profile: ColumnProfile): boolean {
  const negativeRatio = countNegatives(profile) / countCoveredRows([profile]);
  return negativeRatio <= MAX_REVERSAL_RATIO || negativeRatio >= 1 - MAX_REVERSAL_RATIO;
}

export function toColumns([first, second]: Layout, balanceColumn: number | null): MoneyColumns {
  return {
    amountColumn: second ? null : (first?.index ?? null),
    debitColumn: second ? (first?.index ?? null) : null,
    creditColumn: second?.index ?? null,
    balanceColumn,
    feeColumn: null,
  };
}
