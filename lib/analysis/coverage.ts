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

export type CoveredAccount = {
  id: string;
  name: string;
  /** From the first to the last transaction date of each run of consecutive months with data. */
  dataRanges: DateRange[];
  /** The data range that the selected month is in or follows; otherwise the first. */
  coverage: DateRange;
};

/** A month without a single row is a statement that was not imported, so it ends a range. */
function joinConsecutiveMonths(monthRanges: readonly DateRange[]): DateRange[] {
  const dataRanges: DateRange[] = [];
  for (const range of monthRanges) {
    const previous = dataRanges.at(-1);
    const previousMonth = addMonthsToMonth(getMonth(range.startDate), -1);
    if (previous && getMonth(previous.endDate) === previousMonth) previous.endDate = range.endDate;
    else dataRanges.push({ ...range });
  }
  return dataRanges;
}

/** `monthRanges` has the first and last date of each month with data, oldest first. */
export function describeCoverage(
  monthRanges: readonly DateRange[],
  selectedMonth: IsoMonth,
): Pick<CoveredAccount, "dataRanges" | "coverage"> | null {
  const dataRanges = joinConsecutiveMonths(monthRanges);
  const coverage =
    dataRanges.findLast(({ startDate }) => getMonth(startDate) <= selectedMonth) ?? dataRanges[0];
  return coverage ? { dataRanges, coverage } : null;
}

function reachesDate(lastDate: IsoDate, targetDate: IsoDate): boolean {
  return countDaysBetween(lastDate, targetDate) <= COMPLETENESS_TOLERANCE_DAYS;
}

/** Whether `coverage` starts within 3 days of the start of `month`, or earlier. */
export function coversMonthStart(coverage: DateRange, month: IsoMonth): boolean {
  return reachesDate(`${month}-01`, coverage.startDate);
}

/** A month is complete when `coverage` reaches within 3 days of both its ends. */
export function isMonthComplete(coverage: DateRange, month: IsoMonth): boolean {
  return (
    coversMonthStart(coverage, month) && reachesDate(coverage.endDate, getMonthRange(month).endDate)
  );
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
  const hasPreviousMonth = ({ coverage }: CoveredAccount): boolean =>
    coversMonthStart(coverage, addMonthsToMonth(month, -1));
  if (!accounts.some(hasPreviousMonth)) return [];
  return accounts.filter(
    (account) => !hasPreviousMonth(account) && getMonth(account.coverage.startDate) <= month,
  );
}
