import {
  countDaysBetween,
  type DateRange,
  getDayOfMonth,
  type IsoDate,
} from "@/lib/dates/iso-date";
import { addMonthsToMonth, getMonth, getMonthRange, type IsoMonth } from "@/lib/dates/iso-month";

const COMPLETENESS_TOLERANCE_DAYS = 3;
/** An account whose data ends earlier than this before the selected month counts as closed. */
const CLOSED_AFTER_MONTHS = 6;

/** An account and its data range, from its first to its last transaction date. */
export type CoveredAccount = { id: string; name: string; coverage: DateRange };

function reachesDate(lastDate: IsoDate, targetDate: IsoDate): boolean {
  return countDaysBetween(lastDate, targetDate) <= COMPLETENESS_TOLERANCE_DAYS;
}

/** A month is complete when `coverage` reaches within 3 days of both its ends. */
export function isMonthComplete(coverage: DateRange, month: IsoMonth): boolean {
  const { startDate, endDate } = getMonthRange(month);
  return reachesDate(startDate, coverage.startDate) && reachesDate(coverage.endDate, endDate);
}

/** Returns the day on which the data stops inside `month`, or null when it does not stop there. */
export function getCutoffDay(coverage: DateRange, month: IsoMonth): number | null {
  const stopsEarly =
    getMonth(coverage.endDate) === month &&
    !reachesDate(coverage.endDate, getMonthRange(month).endDate);
  return stopsEarly ? getDayOfMonth(coverage.endDate) : null;
}

/** Returns the accounts whose data for `month` ends earlier than that of the others. */
export function listLaggingAccounts(
  accounts: readonly CoveredAccount[],
  month: IsoMonth,
): CoveredAccount[] {
  const monthEndDate = getMonthRange(month).endDate;
  const earliestOpenMonth = addMonthsToMonth(month, -CLOSED_AFTER_MONTHS);
  return accounts.filter(
    ({ coverage: { endDate } }) =>
      getMonth(endDate) >= earliestOpenMonth &&
      !reachesDate(endDate, monthEndDate) &&
      accounts.some((other) => !reachesDate(endDate, other.coverage.endDate)),
  );
}

/** Returns the accounts that count in `month` but start too late to be compared with the month before. */
export function listRecentAccounts(
  accounts: readonly CoveredAccount[],
  month: IsoMonth,
): CoveredAccount[] {
  const previousStartDate = getMonthRange(month, 2).startDate;
  const hasPreviousMonth = ({ coverage }: CoveredAccount): boolean =>
    reachesDate(previousStartDate, coverage.startDate);
  if (!accounts.some(hasPreviousMonth)) return [];
  return accounts.filter(
    (account) => !hasPreviousMonth(account) && getMonth(account.coverage.startDate) <= month,
  );
}
