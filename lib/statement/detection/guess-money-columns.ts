import type { ColumnMapping } from "../column-mapping";
import { findBest, getMatchRatio } from "../scoring";
import { hasConcept } from "../vocabulary/header-concepts";
import type { DetectionContext } from "./detection-context";
import { findBalancedColumns } from "./find-balanced-columns";
import { countCoveredRows, countNegatives } from "./money-candidates";
import { type Layout, listLayouts, toColumns } from "./money-layouts";
import { findFeeColumn, type MoneyColumns } from "./pick-money-columns";
import type { ColumnProfile } from "./profile-columns";

const MAX_CANDIDATE_COUNT = 6;
const IDENTIFIER_PATTERN = /^'?(?:0\d+|\d{10,})'?$/;
const DIGITS_PATTERN = /^'?\p{Nd}+'?$/u;

type MoneyGuess = { columns: MoneyColumns; isSettled: boolean };

/** Picks the money columns by their values, where no heading names them. */
export function guessMoneyColumns(
  context: DetectionContext,
  mapping: ColumnMapping,
  moneyCandidates: ColumnProfile[],
): MoneyGuess | null {
  const candidates = moneyCandidates.filter(mayHoldMoney).slice(0, MAX_CANDIDATE_COUNT);
  const columns = findBalancedColumns(context, mapping, candidates) ?? guessByCoverage(candidates);
  if (!columns) return null;
  const mappedColumns = [columns.amountColumn, columns.debitColumn, columns.creditColumn];
  const mapped = candidates.filter(({ index }) => mappedColumns.includes(index));
  const hasRival = candidates.some(
    (profile) => profile.index !== columns.balanceColumn && isRival(profile, mapped),
  );
  const isConfirmed = columns.balanceColumn !== null || isDebitEvident(mapped, columns);
  const feeColumn = findFeeColumn(candidates, columns);
  return { columns: { ...columns, feeColumn }, isSettled: isConfirmed && !hasRival };
}

/** Under a heading that is not understood, other amounts may be a fee or what was billed. */
function isRival(profile: ColumnProfile, mapped: ColumnProfile[]): boolean {
  const isCopy = mapped.some(({ cells }) => cells.join() === profile.cells.join());
  return !isCopy && profile.label !== "" && profile.concepts.size === 0 && isFormatted(profile);
}

function guessByCoverage(candidates: ColumnProfile[]): MoneyColumns | undefined {
  const layouts = listLayouts(candidates.filter(({ concepts }) => !concepts.has("balance")));
  const formattedLayouts = layouts.filter(
    (layout) => layout.every(isFormatted) || (isAdjacentPair(layout) && layout.some(isFormatted)),
  );
  const layout = findBest(formattedLayouts.length > 0 ? formattedLayouts : layouts, scoreLayout);
  if (!layout) return undefined;
  const [firstCount = 0, secondCount = 0] = layout.map(countNegatives);
  return toColumns(secondCount > firstCount ? layout.toReversed() : layout, null);
}

/** Cheque numbers and codes are bare digits, so signs or decimals mark a column of amounts. */
function isFormatted({ values }: ColumnProfile): boolean {
  return values.some((cell) => !DIGITS_PATTERN.test(String(cell)));
}

function isAdjacentPair([first, second]: Layout): boolean {
  return first !== undefined && second?.index === first.index + 1;
}

/** Of two columns, the debit one has minus signs or at least half of the rows. */
function isDebitEvident(mapped: ColumnProfile[], { debitColumn }: MoneyColumns): boolean {
  const debit = mapped.find(({ index }) => index === debitColumn);
  return (
    !debit || countNegatives(debit) > 0 || countCoveredRows([debit]) * 2 >= countCoveredRows(mapped)
  );
}

function mayHoldMoney(profile: ColumnProfile): boolean {
  const isIdentifier =
    getMatchRatio(profile.values, (cell) => IDENTIFIER_PATTERN.test(String(cell))) > 0.5;
  const isUnrelated =
    hasConcept(profile.concepts, "unrelated", "card") && !profile.concepts.has("balance");
  return !isIdentifier && !isUnrelated && countCoveredRows([profile]) > 0;
}

/** A layout must cover the rows. A balance rarely changes its sign, and is rarely the leftmost. */
function scoreLayout(layout: Layout): number {
  const coverage = countCoveredRows(layout) / (layout[0]?.cells.length || 1);
  // Rows with a zero amount lower the coverage of a column that is nevertheless full.
  const isFull = layout.every(({ fillRatio }) => fillRatio > 0.95);
  if (coverage < (isFull ? 0.7 : 0.9)) return coverage;
  const hasBothSigns = layout.some(({ signs }) => signs.includes(1) && signs.includes(-1));
  return layout.length > 1 || hasBothSigns ? 2 : 1;
}
