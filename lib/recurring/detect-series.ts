import type { IsoDate } from "@/lib/dates/iso-date";
import { CADENCES, type Cadence, getNextExpectedDate } from "./cadence";
import type { StoredCharge } from "./charge";
import { appendLatestCharges, joinRuns } from "./continue-runs";
import { findRegularRuns } from "./find-regular-runs";
import {
  findIdenticalAmountRuns,
  findRepeatedPriceRuns,
  findVaryingAmountRuns,
} from "./find-runs-by-amount";
import { getCurrentAmount, hasFixedPrice } from "./price-changes";
import { removeChanceRuns } from "./remove-chance-runs";
import { isEstablished, listUnlinkedCharges, meetsBaseRule, type Run } from "./runs";
import { compareCharges, type TimedCharge, toTimedCharge } from "./schedule";

export type DetectedSeries = {
  cadence: Cadence;
  /** By date. */
  charges: StoredCharge[];
  /** The current price, or a recent median for a bill that varies. */
  typicalAmountMinor: number;
  firstDate: IsoDate;
  lastDate: IsoDate;
  nextExpected: IsoDate;
  /** The amounts are identical, apart from clean price steps. */
  hasFixedPrice: boolean;
};

/** Looks at all charges together, then for bills that vary, then for fixed prices. */
function findRuns(charges: TimedCharge[]): Run[] {
  // Where every charge is on a schedule, there is no purchase to mistake for a price change.
  const merchantRuns = findRegularRuns(charges);
  if (listUnlinkedCharges(charges, merchantRuns).length === 0) return merchantRuns;

  const runs = findVaryingAmountRuns(charges);
  return runs.concat(findIdenticalAmountRuns(listUnlinkedCharges(charges, runs)));
}

/** Joins `runs` across price changes and pauses, and drops those that form no series. */
function assembleSeries(runs: Run[], charges: TimedCharge[]): Run[] {
  const establishedCharges = new Set(runs.filter(isEstablished).map((run) => run.first));
  const repeatedPriceRuns = findRepeatedPriceRuns(listUnlinkedCharges(charges, runs));
  return joinRuns(runs.concat(repeatedPriceRuns)).filter((run) =>
    run.charges.some((charge) => establishedCharges.has(charge)),
  );
}

function toSeries({ cadence, charges, first, last }: Run): DetectedSeries {
  return {
    cadence,
    charges: charges.map(({ id, date, amountMinor }) => ({ id, date, amountMinor })),
    typicalAmountMinor: getCurrentAmount(charges, cadence),
    firstDate: first.date,
    lastDate: last.date,
    nextExpected: getNextExpectedDate(last.date, cadence),
    hasFixedPrice: hasFixedPrice(charges),
  };
}

/**
 * Finds the series in the spending of one merchant, in one account and one currency.
 * The result is ordered by first date and does not depend on the order of `merchantCharges`.
 */
export function detectSeries(merchantCharges: StoredCharge[]): DetectedSeries[] {
  const charges = merchantCharges.map(toTimedCharge).sort(compareCharges);
  const first = charges[0];
  const last = charges.at(-1);
  if (!first || !last) return [];

  const cadence = CADENCES.find((candidate) => meetsBaseRule(charges, candidate));
  if (cadence) return [toSeries({ cadence, charges, first, last })];

  const runs = findRuns(charges);
  if (runs.length === 0) return [];

  const seriesRuns = removeChanceRuns(assembleSeries(runs, charges), charges);
  appendLatestCharges(seriesRuns, listUnlinkedCharges(charges, seriesRuns), last.dayNumber);
  return seriesRuns.map(toSeries);
}
