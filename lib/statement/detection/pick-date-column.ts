import { findBest } from "../scoring";
import { hasConcept } from "../vocabulary/header-concepts";
import type { ColumnProfile } from "./profile-columns";

const MIN_DATE_RATIO = 0.4;

/** Prefers the fullest column of dates, and a transaction or booking date to a value date. */
export function pickDateColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  const isLabelled = ({ concepts }: ColumnProfile) => hasConcept(concepts, "date", "secondaryDate");
  const tiers = [
    profiles.filter((profile) => {
      return profile.dateRatio + (isLabelled(profile) ? profile.serialRatio : 0) >= MIN_DATE_RATIO;
    }),
    profiles.filter((profile) => isLabelled(profile) && profile.values.length > 0),
    profiles.filter(({ serialRatio }) => serialRatio > 0.9),
  ];
  return findBest(tiers.find(({ length }) => length > 0) ?? [], scoreDateColumn);
}

function scoreDateColumn({ concepts, fillRatio, values }: ColumnProfile): number {
  const fillScore = fillRatio * 8;
  if (concepts.has("secondaryDate")) return fillScore;
  if (hasConcept(concepts, "date", "time")) return fillScore + 1;
  // A bank's sort code, "20-11-05", also reads as a date, but it never changes.
  const isVaried = new Set(values).size > 1;
  return fillScore - (concepts.size > 0 ? 4 : 1) - (isVaried ? 0 : 0.5);
}
