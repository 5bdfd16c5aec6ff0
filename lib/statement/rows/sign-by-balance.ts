import { findBest } from "../scoring";
import type { BalanceEntry } from "./check-balance";

type Step = { entry: BalanceEntry; changeMinor: number };

/** Lists the entries whose magnitude equals the change of the balance from the entry before. */
function listMatchingSteps(entries: BalanceEntry[]): Step[] {
  return entries.flatMap((entry, index) => {
    const previousMinor = entries[index - 1]?.balanceMinor ?? null;
    if (previousMinor === null || entry.balanceMinor === null) return [];
    const changeMinor = entry.balanceMinor - previousMinor;
    return Math.abs(changeMinor) === Math.abs(entry.amountMinor) ? [{ entry, changeMinor }] : [];
  });
}

/** Returns the signed amount, by line number, of each entry whose sign the balance shows. */
export function findAmountsByBalance(entries: BalanceEntry[]): Map<number, number> {
  const orders = [listMatchingSteps(entries), listMatchingSteps(entries.toReversed())];
  const steps = findBest(orders, ({ length }) => length) ?? [];
  return new Map(steps.map(({ entry, changeMinor }) => [entry.lineNumber, changeMinor]));
}

/** Returns whether the balance moves by the entries' unsigned amounts, and sometimes falls. */
export function isSignedByBalance(entries: BalanceEntry[]): boolean {
  const amounts = [...findAmountsByBalance(entries).values()];
  const hasFall = amounts.some((amountMinor) => amountMinor < 0);
  return hasFall && amounts.length >= (entries.length - 1) * 0.8;
}
