import { sumBy } from "@/lib/collections";
import { addDaysToDate, type IsoDate } from "@/lib/dates/iso-date";
import { addPeriods, type Cadence, getYearlyAmount } from "./cadence";

const UPCOMING_DAY_COUNT = 30;
const MONTHS_PER_YEAR = 12;

type PricedSeries = {
  cadence: Cadence;
  lastDate: IsoDate;
  isSubscription: boolean;
  currency: string;
  /** Null without an exchange rate. */
  baseAmountMinor: number | null;
};

/** Amounts are in minor units of the base currency. */
export type SeriesTotals = {
  subscriptionsPerMonth: number;
  subscriptionsPerYear: number;
  billsPerMonth: number;
  /** Subscriptions and bills that fall due in the 30 days that start today. */
  upcoming: number;
  /** The series that stay out of the amounts, and their currencies in alphabetical order. */
  unconvertedCount: number;
  unconvertedCurrencies: string[];
};

function sumYearlyAmounts(seriesList: readonly PricedSeries[]): number {
  return sumBy(seriesList, (series) =>
    getYearlyAmount(series.baseAmountMinor ?? 0, series.cadence),
  );
}

/** An overdue series continues on its schedule: the missing charge is in the past. */
function countUpcomingCharges({ lastDate, cadence }: PricedSeries, today: IsoDate): number {
  const endDate = addDaysToDate(today, UPCOMING_DAY_COUNT);
  let chargeCount = 0;
  for (let periodCount = 1; ; periodCount += 1) {
    const date = addPeriods(lastDate, cadence, periodCount);
    if (date >= endDate) return chargeCount;
    if (date >= today) chargeCount += 1;
  }
}

export function getSeriesTotals(seriesList: readonly PricedSeries[], today: IsoDate): SeriesTotals {
  const subscriptionsPerYear = sumYearlyAmounts(
    seriesList.filter((series) => series.isSubscription),
  );
  const billsPerYear = sumYearlyAmounts(seriesList) - subscriptionsPerYear;
  const unconverted = seriesList.filter((series) => series.baseAmountMinor === null);
  return {
    subscriptionsPerMonth: Math.round(subscriptionsPerYear / MONTHS_PER_YEAR),
    subscriptionsPerYear,
    billsPerMonth: Math.round(billsPerYear / MONTHS_PER_YEAR),
    upcoming: sumBy(
      seriesList,
      (series) => (series.baseAmountMinor ?? 0) * countUpcomingCharges(series, today),
    ),
    unconvertedCount: unconverted.length,
    unconvertedCurrencies: [...new Set(unconverted.map(({ currency }) => currency))].sort(),
  };
}
