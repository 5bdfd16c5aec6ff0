import { resolveCurrency } from "../vocabulary/currency-names";
import { countCoveredRows } from "./money-candidates";
import type { ColumnProfile } from "./profile-columns";

/** Returns whether `profile` holds currency codes, some of them not the account's. */
function holdsForeignCodes(profile: ColumnProfile | undefined, accountCurrency: string): boolean {
  const codes = [...new Set(profile?.values)].map((cell) =>
    resolveCurrency(String(cell), accountCurrency),
  );
  return codes.every(Boolean) && codes.some((code) => code !== accountCurrency);
}

/** A currency column belongs to the amount before it or, without one, to the amount after it. */
export function hasForeignCurrency(
  { index }: ColumnProfile,
  profiles: ColumnProfile[],
  accountCurrency: string,
): boolean {
  if (holdsForeignCodes(profiles[index + 1], accountCurrency)) return true;
  const hasEarlierAmount = (profiles[index - 2]?.amountRatio ?? 0) > 0;
  return !hasEarlierAmount && holdsForeignCodes(profiles[index - 1], accountCurrency);
}

/**
 * When `amount` is in foreign currencies, returns the column without a known heading that holds
 * what the account was billed. It has the same signs, and repeats or fills in the domestic rows.
 */
export function findBilledColumn(
  amount: ColumnProfile,
  profiles: ColumnProfile[],
  candidates: ColumnProfile[],
  accountCurrency: string,
): ColumnProfile | undefined {
  const isForeign = (profile: ColumnProfile) =>
    hasForeignCurrency(profile, profiles, accountCurrency);
  const isOriginal = amount.concepts.has("original") || isForeign(amount);
  if (!isOriginal || amount.concepts.has("billed")) return undefined;
  return candidates.find((profile) => {
    if (profile === amount || profile.concepts.size > 0 || isForeign(profile)) return false;
    const hasSameSigns = amount.signs.every(
      (sign, rowIndex) => sign === 0 || sign === profile.signs[rowIndex],
    );
    const repeatsAmount = amount.cells.some(
      (cell, rowIndex) => cell !== "" && cell === profile.cells[rowIndex],
    );
    const fillsGaps =
      amount.concepts.has("original") && countCoveredRows([profile]) > countCoveredRows([amount]);
    return hasSameSigns && (repeatsAmount || fillsGaps);
  });
}
