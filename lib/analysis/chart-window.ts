import { addMonthsToMonth, getEarlierMonth, type IsoMonth } from "@/lib/dates/iso-month";

export const CHART_MONTH_COUNT = 12;

/** Returns the last month of the bar chart. It moves only as far as needed to include `month`. */
export function getWindowEndMonth(currentEndMonth: IsoMonth, month: IsoMonth): IsoMonth {
  if (month > currentEndMonth) return month;
  return getEarlierMonth(currentEndMonth, addMonthsToMonth(month, CHART_MONTH_COUNT - 1));
}
