import { getMonth, getMonthRange, type IsoMonth } from "@/lib/dates/iso-month";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import type { AnalysisParameters } from "@/lib/navigation";

/** Returns the month when the filter's dates cover exactly one. */
export function getFilterMonth({ startDate, endDate }: TransactionFilter): IsoMonth | undefined {
  if (!startDate) return undefined;
  const month = getMonth(startDate);
  const range = getMonthRange(month);
  return range.startDate === startDate && range.endDate === endDate ? month : undefined;
}

/** Returns the month and account with which an analysis screen continues from `filter`. */
export function getAnalysisParameters({
  endDate,
  accountId,
}: TransactionFilter): AnalysisParameters {
  return { month: endDate && getMonth(endDate), accountId };
}
