import { type ColumnMapping, listMoneyColumns } from "../column-mapping";
import { measureBalanceFit } from "../rows/check-balance";
import { detectDecimalSeparator } from "./detect-decimal-separator";
import { type DetectionContext, readSampleEntries } from "./detection-context";
import { countCoveredRows } from "./money-candidates";
import type { ColumnProfile } from "./profile-columns";

const MAX_FEE_CANDIDATE_COUNT = 3;

/**
 * Where the rows do not add up to the balance, tries a column without a known heading as the fee,
 * and the currency column as that of an original amount. A trial must leave no break.
 */
export function refineByBalance(
  context: DetectionContext,
  mapping: ColumnMapping,
  candidates: ColumnProfile[],
): ColumnMapping {
  if (mapping.balanceColumn === null) return mapping;
  const usedColumns = [...listMoneyColumns(mapping), mapping.balanceColumn];
  const feeTrials = candidates
    .filter(({ index, concepts }) => concepts.size === 0 && !usedColumns.includes(index))
    .filter((profile) => mapping.feeColumn === null && countCoveredRows([profile]) > 0)
    .slice(0, MAX_FEE_CANDIDATE_COUNT)
    .map(({ index }) => ({ ...mapping, feeColumn: index }));
  const currencyTrials =
    mapping.currencyColumn === null ? [] : [{ ...mapping, currencyColumn: null }];
  const trials = [...feeTrials, ...currencyTrials];
  if (trials.length === 0) return mapping;

  const sampleContext = { ...context, dataRows: context.leadingRows };
  const { separator: decimalSeparator } = detectDecimalSeparator(sampleContext, usedColumns);
  const measureFit = (trial: ColumnMapping) => {
    const entries = readSampleEntries(context, { ...trial, decimalSeparator });
    // A copy of the amount, taken as a fee, cancels each row and fits a balance that never changes.
    return measureBalanceFit(entries.filter(({ amountMinor }) => amountMinor !== 0));
  };
  const { breakLineNumber, matchCount } = measureFit(mapping);
  if (breakLineNumber === null) return mapping;
  const fittingTrial = trials.find((trial) => {
    const fit = measureFit(trial);
    return fit.breakLineNumber === null && fit.matchCount > matchCount;
  });
  return fittingTrial ?? mapping;
}
