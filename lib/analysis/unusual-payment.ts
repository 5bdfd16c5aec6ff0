import { getMedian } from "@/lib/collections";

const MIN_EARLIER_PAYMENT_COUNT = 4;
const MIN_MEDIAN_MULTIPLE = 2;

/** Returns how many times the merchant's median `spendingMinor` is, or null when it is ordinary. */
export function getUnusualMultiple(
  spendingMinor: number,
  earlierPaymentsMinor: readonly number[],
): number | null {
  const medianMinor = getMedian(earlierPaymentsMinor);
  if (earlierPaymentsMinor.length < MIN_EARLIER_PAYMENT_COUNT || medianMinor === 0) return null;
  const multiple = spendingMinor / medianMinor;
  return multiple >= MIN_MEDIAN_MULTIPLE ? multiple : null;
}
