import { groupBy, sumBy } from "@/lib/collections";
import type { BalanceCheck } from "../parsed-statement";
import { countMatches, findBest } from "../scoring";

export type BalanceEntry = {
  lineNumber: number;
  amountMinor: number;
  /** The balance after the row; null where the bank gives one for only some rows. */
  balanceMinor: number | null;
  currency: string;
};

/** How many steps from one balance to the next equal the amounts between them. */
type BalanceFit = { matchCount: number; stepCount: number; breakLineNumber: number | null };

function measureInOrder(entries: BalanceEntry[], polarity: number): BalanceFit {
  const fit: BalanceFit = { matchCount: 0, stepCount: 0, breakLineNumber: null };
  let expectedMinor: number | null = null;
  for (const { lineNumber, amountMinor, balanceMinor } of entries) {
    if (expectedMinor !== null) expectedMinor += polarity * amountMinor;
    if (balanceMinor === null) continue;
    if (expectedMinor !== null) {
      fit.stepCount += 1;
      if (expectedMinor === balanceMinor) fit.matchCount += 1;
      else fit.breakLineNumber ??= lineNumber;
    }
    expectedMinor = balanceMinor;
  }
  return fit;
}

/**
 * Compares amounts with balances, per currency, oldest or newest row first as fits better.
 * With a `polarity` of -1 the balance is a debt, which rises as money goes out.
 */
export function measureBalanceFit(entries: BalanceEntry[], polarity: 1 | -1 = 1): BalanceFit {
  const fits = [...groupBy(entries, ({ currency }) => currency).values()].map((group) => {
    const forward = measureInOrder(group, polarity);
    if (forward.breakLineNumber === null) return forward;
    const backward = measureInOrder(group.toReversed(), polarity);
    return backward.matchCount > forward.matchCount ? backward : forward;
  });
  return {
    matchCount: sumBy(fits, ({ matchCount }) => matchCount),
    stepCount: sumBy(fits, ({ stepCount }) => stepCount),
    breakLineNumber: fits.find((fit) => fit.breakLineNumber !== null)?.breakLineNumber ?? null,
  };
}

/** Returns whether enough steps match for the balance to count as evidence. */
export function isConvincingFit({ matchCount, stepCount }: BalanceFit): boolean {
  return matchCount > 0 && matchCount * 2 >= stepCount;
}

export function checkBalance(entries: BalanceEntry[]): BalanceCheck {
  const fits = [measureBalanceFit(entries)];
  // A card's balance is a debt. Where most rows are income, an inverted fit means a wrong sign.
  const isMostlySpending =
    countMatches(entries, (entry) => entry.amountMinor < 0) * 2 >= entries.length;
  if (isMostlySpending && fits[0]?.breakLineNumber) fits.push(measureBalanceFit(entries, -1));
  const fit = findBest(fits, ({ matchCount }) => matchCount);
  if (!fit || fit.stepCount === 0) return { status: "absent" };
  if (fit.breakLineNumber === null) return { status: "matches" };
  return { status: "breaks", lineNumber: fit.breakLineNumber };
}
