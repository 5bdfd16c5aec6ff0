import type { IsoDate } from "@/lib/dates/iso-date";

type FingerprintFields = { date: IsoDate; amountMinor: number; normalizedMerchant: string };

/**
 * Returns a function that gives each row of one statement its fingerprint. The fingerprint is the
 * joined key itself, so it cannot collide; the unique index adds the account.
 *
 * The occurrence index counts only rows with the same date, amount and merchant. Two identical
 * purchases therefore differ, and a reordered export gives the same set of fingerprints.
 * Fingerprints in `reservedFingerprints` are skipped.
 */
export function createFingerprinter(
  reservedFingerprints?: ReadonlySet<string>,
): (fields: FingerprintFields) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ date, amountMinor, normalizedMerchant }) => {
    const key = `${date}|${amountMinor}|${normalizedMerchant}`;
    let occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    while (reservedFingerprints?.has(`${key}|${occurrenceIndex}`)) occurrenceIndex += 1;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return `${key}|${occurrenceIndex}`;
  };
}
