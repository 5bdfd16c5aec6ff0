import type { Comparison } from "./comparison";

/** A change below this share of the reference reads "as usual". */
const FLAT_RATIO = 0.02;

export type PeriodChange = {
  /** `new`: no spending in the earlier periods. `stopped`: none in the selected period. */
  kind: "up" | "down" | "flat" | "new" | "stopped";
  /** Positive when spending rose. */
  deltaMinor: number;
  /** The size of the change relative to the reference; null when the reference is 0. */
  ratio: number | null;
};

function getChangeKind(comparison: Comparison, ratio: number | null): PeriodChange["kind"] {
  if (comparison.wholeReferenceMinor === 0) return "new";
  if (comparison.currentMinor === 0) return "stopped";
  if (ratio !== null && ratio < FLAT_RATIO) return "flat";
  return comparison.currentMinor > comparison.referenceMinor ? "up" : "down";
}

/** Returns null when nothing was spent on either side. */
export function describeChange(comparison: Comparison): PeriodChange | null {
  const { currentMinor, referenceMinor } = comparison;
  if (currentMinor === 0 && referenceMinor === 0) return null;
  const deltaMinor = currentMinor - referenceMinor;
  const ratio = referenceMinor === 0 ? null : Math.abs(deltaMinor) / referenceMinor;
  return { kind: getChangeKind(comparison, ratio), deltaMinor, ratio };
}
