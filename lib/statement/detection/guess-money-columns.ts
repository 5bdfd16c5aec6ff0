import type { ColumnMapping } from "../column-mapping";
import { isConvincingFit, measureBalanceFit } from "../rows/check-balance";
import { isSignedByBalance } from "../rows/sign-by-balance";
import { findBest, getMatchRatio } from "../scoring";
import { hasConcept } from "../vocabulary/header-concepts";
import { detectDecimalSeparator } from "./detect-decimal-separator";
import { type DetectionContext, readSampleEntries } from "./detection-context";
import { areExclusive, countCoveredRows, countNegatives } from "./money-candidates";
import type { MoneyColumns } from "./pick-money-columns";
import type { ColumnProfile } from "./profile-columns";

const MAX_CANDIDATE_COUNT = 6;
const BALANCE_SAMPLE_SIZE = 20;
/** A layout whose own signs fit the balance beats one that needs the balance for its signs. */
const UNSIGNED_PENALTY = 0.5;
const IDENTIFIER_PATTERN = /^'?(?:0\d+|\d{10,})'?$/;
const DIGITS_PATTERN = /^'?\d+'?$/;

type MoneyGuess = { columns: MoneyColumns; isSettled: boolean };

/** One signed column, or a debit column and a credit column. */
type Layout = ColumnProfile[];

/** Picks the money columns by their values, where no heading names them. */
export function guessMoneyColumns(
  context: DetectionContext,
  mapping: ColumnMapping,
  moneyCandidates: ColumnProfile[],
): MoneyGuess | null {
  const candidates = moneyCandidates.filter(mayHoldMoney).slice(0, MAX_CANDIDATE_COUNT);
  const balancedColumns = findBalancedColumns(context, mapping, candidates);
  if (balancedColumns) return { columns: balancedColumns, isSettled: true };
  const amounts = candidates.filter(({ concepts }) => !concepts.has("balance"));
  // Cheque numbers and codes are bare digits, so signs or decimals mark the amounts.
  const formatted = amounts.filter(({ values }) =>
    values.some((cell) => !DIGITS_PATTERN.test(String(cell))),
  );
  const layouts = listLayouts(formatted.length > 0 ? formatted : amounts);
  const layout = findBest(layouts, scoreLayout);
  if (!layout) return null;
  const [first, second] = layout;
  if (!first || !second) return { columns: toColumns(layout, null), isSettled: true };
  const isReversed = countNegatives(second) > countNegatives(first);
  const isSettled =
    isReversed ||
    countNegatives(first) > 0 ||
    countCoveredRows([first]) >= countCoveredRows([second]);
  return { columns: toColumns(isReversed ? [second, first] : layout, null), isSettled };
}

function mayHoldMoney(profile: ColumnProfile): boolean {
  const isIdentifier =
    getMatchRatio(profile.values, (cell) => IDENTIFIER_PATTERN.test(String(cell))) > 0.5;
  const isUnrelated =
    hasConcept(profile.concepts, "unrelated", "card") && !profile.concepts.has("balance");
  return !isIdentifier && !isUnrelated && countCoveredRows([profile]) > 0;
}

/** Lists the layouts from left to right. */
function listLayouts(candidates: ColumnProfile[]): Layout[] {
  return candidates.flatMap((first, position) => [
    [first],
    ...candidates
      .slice(position + 1)
      .filter((second) => areExclusive(first, second))
      .map((second) => [first, second]),
  ]);
}

/** A layout must cover the rows. Among those that do, the leftmost is not the balance. */
function scoreLayout(layout: Layout): number {
  const coverage = countCoveredRows(layout) / (layout[0]?.cells.length || 1);
  return layout.length === 2 && coverage >= 0.9 ? 1 : Math.min(1, coverage + 0.02);
}

function toColumns([first, second]: Layout, balanceColumn: number | null): MoneyColumns {
  return {
    amountColumn: second ? null : (first?.index ?? null),
    debitColumn: second ? (first?.index ?? null) : null,
    creditColumn: second?.index ?? null,
    balanceColumn,
    feeColumn: null,
  };
}

/** Tries each layout against each other column as the running balance. */
function findBalancedColumns(
  context: DetectionContext,
  mapping: ColumnMapping,
  candidates: ColumnProfile[],
): MoneyColumns | undefined {
  const leadingRows = context.leadingRows.slice(0, BALANCE_SAMPLE_SIZE);
  const decimalSeparator = detectDecimalSeparator(
    context,
    candidates.map(({ index }) => index),
  );
  const layouts = listLayouts(candidates).flatMap((layout) =>
    layout.length === 2 ? [layout, layout.toReversed()] : [layout],
  );
  const trials = layouts.flatMap((layout) =>
    candidates
      .filter((balance) => !layout.includes(balance) && balance.fillRatio > 0.5)
      .map((balance) => {
        const columns = toColumns(layout, balance.index);
        const entries = readSampleEntries(
          { ...context, leadingRows },
          { ...mapping, ...columns, decimalSeparator },
        );
        const fits = [
          measureBalanceFit(entries),
          ...(layout.length === 1 ? [measureBalanceFit(entries, -1)] : []),
        ];
        const matchCount = Math.max(
          0,
          ...fits.filter(isConvincingFit).map((fit) => fit.matchCount),
        );
        const isUnsigned = layout.length === 1 && entries.length > 2 && isSignedByBalance(entries);
        const isComplete = countCoveredRows(layout) >= balance.values.length * 0.8;
        return {
          columns,
          score: isComplete
            ? Math.max(matchCount, isUnsigned ? entries.length - 1 - UNSIGNED_PENALTY : 0)
            : 0,
        };
      }),
  );
  return findBest(
    trials.filter(({ score }) => score > 0),
    ({ score }) => score,
  )?.columns;
}
