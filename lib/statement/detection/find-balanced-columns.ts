import type { ColumnMapping } from "../column-mapping";
import { type BalanceEntry, isConvincingFit, measureBalanceFit } from "../rows/check-balance";
import { isSignedByBalance } from "../rows/sign-by-balance";
import { findBest } from "../scoring";
import { detectDecimalSeparator } from "./detect-decimal-separator";
import { type DetectionContext, readSampleEntries } from "./detection-context";
import { countCoveredRows } from "./money-candidates";
import { type Layout, listLayouts, toColumns } from "./money-layouts";
import type { MoneyColumns } from "./pick-money-columns";
import type { ColumnProfile } from "./profile-columns";

const SAMPLE_ROW_COUNT = 20;
const MIN_COVERAGE = 0.7;
/** A layout whose own signs fit the balance beats one that needs the balance for its signs. */
const UNSIGNED_PENALTY = 0.5;

/** Tries each layout against each other column as the running balance. */
export function findBalancedColumns(
  context: DetectionContext,
  mapping: ColumnMapping,
  candidates: ColumnProfile[],
): MoneyColumns | undefined {
  const sampleContext = { ...context, leadingRows: context.leadingRows.slice(0, SAMPLE_ROW_COUNT) };
  const { separator: decimalSeparator } = detectDecimalSeparator(
    context,
    candidates.map(({ index }) => index),
  );
  const layouts = listLayouts(candidates).flatMap((layout) =>
    layout.length === 2 ? [layout, layout.toReversed()] : [layout],
  );
  const trials = layouts.flatMap((layout) =>
    candidates
      .filter((balance) => mayBeBalanceOf(balance, layout))
      .map((balance) => {
        const columns = toColumns(layout, balance.index);
        const entries = readSampleEntries(sampleContext, {
          ...mapping,
          ...columns,
          decimalSeparator,
        });
        return { columns, score: scoreFit(entries, layout) };
      }),
  );
  return findBest(
    trials.filter(({ score }) => score > 0),
    ({ score }) => score,
  )?.columns;
}

function mayBeBalanceOf(balance: ColumnProfile, layout: Layout): boolean {
  if (layout.includes(balance) || balance.fillRatio <= 0.5) return false;
  return countCoveredRows(layout) >= balance.values.length * MIN_COVERAGE;
}

/** Counts the steps of the balance that the amounts explain. One column may have either sign. */
function scoreFit(entries: BalanceEntry[], layout: Layout): number {
  const isSingle = layout.length === 1;
  const fits = [measureBalanceFit(entries), ...(isSingle ? [measureBalanceFit(entries, -1)] : [])];
  const isUnsigned = isSingle && entries.length > 2 && isSignedByBalance(entries);
  const unsignedScore = isUnsigned ? entries.length - 1 - UNSIGNED_PENALTY : 0;
  return Math.max(unsignedScore, ...fits.filter(isConvincingFit).map((fit) => fit.matchCount));
}
