import { addMonthsToDate } from "@/lib/dates/iso-date";
import type { TestRow } from "./test-database";

/** Returns `count` charges of `priceMinor`, one month apart. */
export function createMonthlyRows(
  description: string,
  firstDate: string,
  priceMinor: number,
  count: number,
): TestRow[] {
  return Array.from({ length: count }, (_, index) => [
    addMonthsToDate(firstDate, index),
    description,
    -priceMinor,
  ]);
}
