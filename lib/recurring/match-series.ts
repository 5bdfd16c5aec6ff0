import { countDaysBetween, type IsoDate } from "@/lib/dates/iso-date";
import { type Cadence, getPeriodDays, PERIODS } from "./cadence";
import { getAmountRatio, isSimilarAmount, type StoredCharge } from "./charge";
import { MAXIMUM_PRICE_RATIO } from "./runs";
import type { SeriesStatus } from "./series-status";

/** `chargeDate` and `amountMinor` are the anchor: the series' last charge when the user decided. */
type Decision = {
  status: SeriesStatus;
  cadence: Cadence;
  currency: string;
  chargeDate: IsoDate;
  amountMinor: number;
};

/** A series of an earlier detection. `chargeIds` is empty when only its decision remains. */
type KnownSeries = { chargeIds: ReadonlySet<number>; decision: Decision | undefined };

type CurrentSeries = { cadence: Cadence; currency: string; charges: StoredCharge[] };

function containsAnchor({ currency, charges }: CurrentSeries, decision: Decision): boolean {
  return (
    currency === decision.currency &&
    charges.some(
      ({ date, amountMinor }) =>
        date === decision.chargeDate && amountMinor === decision.amountMinor,
    )
  );
}

/** Returns the difference in price and billing day, or Infinity for another plan. */
function getAnchorDistance(series: CurrentSeries, decision: Decision): number {
  const { cadence, currency, charges } = series;
  const nextCharge = charges.find(({ date }) => date >= decision.chargeDate);
  const charge = nextCharge ?? charges.at(-1);
  if (!charge || cadence !== decision.cadence || currency !== decision.currency) return Infinity;

  const periodCount = countDaysBetween(decision.chargeDate, charge.date) / getPeriodDays(cadence);
  const shiftPeriods = Math.abs(periodCount - Math.round(periodCount));
  const priceRatio = getAmountRatio(charge, decision);
  // A series that was charged another price at the time of the anchor is a parallel plan.
  const isParallel =
    Math.round(periodCount) === 0 || (nextCharge !== undefined && nextCharge !== charges[0]);
  const isPriceChange =
    !isParallel &&
    priceRatio <= MAXIMUM_PRICE_RATIO &&
    shiftPeriods * getPeriodDays(cadence) <= PERIODS[cadence].shiftDays;
  const isSamePlan = isPriceChange || isSimilarAmount(charge.amountMinor, decision.amountMinor);
  return isSamePlan ? priceRatio + shiftPeriods : Infinity;
}

function collectEvidence<Series extends CurrentSeries, Known extends KnownSeries>(
  series: Series,
  known: Known,
) {
  const { chargeIds, decision } = known;
  return {
    series,
    known,
    hasAnchor: decision !== undefined && containsAnchor(series, decision),
    sharedCount: series.charges.filter(({ id }) => chargeIds.has(id)).length,
    distance: decision ? getAnchorDistance(series, decision) : Infinity,
    isReviewed: decision !== undefined && decision.status !== "detected",
  };
}

type Evidence = ReturnType<typeof collectEvidence>;

function compareEvidence(left: Evidence, right: Evidence): number {
  return (
    Number(right.hasAnchor) - Number(left.hasAnchor) ||
    Math.sign(right.sharedCount) - Math.sign(left.sharedCount) ||
    // When two stored series merge, the result keeps the decision that the user made.
    (left.sharedCount > 0 ? Number(right.isReviewed) - Number(left.isReviewed) : 0) ||
    right.sharedCount - left.sharedCount ||
    Math.sign(left.distance - right.distance) ||
    Number(right.isReviewed) - Number(left.isReviewed)
  );
}

/** Pairs `currentSeries` with `knownSeries` of one merchant and account, strongest evidence first. */
export function matchSeries<Series extends CurrentSeries, Known extends KnownSeries>(
  currentSeries: readonly Series[],
  knownSeries: readonly Known[],
): Map<Series, Known> {
  const candidates = currentSeries
    .flatMap((series) => knownSeries.map((known) => collectEvidence(series, known)))
    .filter(
      (evidence) => evidence.hasAnchor || evidence.sharedCount || evidence.distance < Infinity,
    )
    .sort(compareEvidence);
  const matches = new Map<Series, Known>();
  const unmatchedKnown = new Set(knownSeries);
  for (const { series, known } of candidates) {
    if (!matches.has(series) && unmatchedKnown.delete(known)) matches.set(series, known);
  }
  return matches;
}
