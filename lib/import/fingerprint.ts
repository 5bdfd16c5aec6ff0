import type { IsoDate } from "@/lib/dates/iso-date";

type FingerprintFields = { date: IsoDate; amountMinor: number; normalizedMerchant: string };

function formatFingerprint(fields: FingerprintFields, occurrenceIndex: number): string {
  return `${fields.date}|${fields.amountMinor}|${fields.normalizedMerchant}|${occurrenceIndex}`;
}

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
  // Keyed by the first occurrence's fingerprint, so most rows build and hash only one string.
  const occurrenceCounts = new Map<string, number>();
  return (fields) => {
    const firstFingerprint = formatFingerprint(fields, 0);
    let occurrenceIndex = occurrenceCounts.get(firstFingerprint) ?? 0;
    while (reservedFingerprints?.has(formatFingerprint(fields, occurrenceIndex))) {
      occurrenceIndex += 1;
    }
    occurrenceCounts.set(firstFingerprint, occurrenceIndex + 1);
    return occurrenceIndex === 0 ? firstFingerprint : formatFingerprint(fields, occurrenceIndex);
  };
}
