import { groupBy } from "@/lib/collections";
import { type IsoDate, toDayNumber } from "@/lib/dates/iso-date";

export const TRANSFER_WINDOW_DAYS = 4;

export type TransferCandidate = {
  id: string;
  accountId: string;
  date: IsoDate;
  /** Negative for money out. */
  amountMinor: number;
  currency: string;
  /** The user answered "Not a transfer" to a pair that held this transaction. */
  wasRejected: boolean;
};

export type TransferPair = { outgoingId: string; incomingId: string };

/** Days from the outgoing to the incoming date, closest first. Money usually arrives later. */
const DAY_OFFSETS = [0].concat(
  Array.from({ length: TRANSFER_WINDOW_DAYS }, (_, index) => [index + 1, -index - 1]).flat(),
);

/** Two rejected transactions never pair, so equal amounts are not offered again crosswise. */
function canPair(outgoing: TransferCandidate, incoming: TransferCandidate | undefined): boolean {
  if (!incoming || incoming.accountId === outgoing.accountId) return false;
  return !(outgoing.wasRejected && incoming.wasRejected);
}

/** Indexes `candidates` by day number, in stacks whose members are interchangeable for `canPair`. */
function stackByDay(candidates: TransferCandidate[]): Map<number, TransferCandidate[][]> {
  const days = [...groupBy(candidates, ({ date }) => toDayNumber(date))];
  return new Map(
    days.map(([dayNumber, sameDay]) => {
      const stacks = groupBy(sameDay, ({ accountId, wasRejected }) => `${wasRejected}${accountId}`);
      return [dayNumber, [...stacks.values()].map((stack) => stack.reverse())];
    }),
  );
}

function pairEqualAmounts(candidates: TransferCandidate[]): TransferPair[] {
  const incomingStacks = stackByDay(candidates.filter(({ amountMinor }) => amountMinor > 0));
  const unpairedOutgoing = new Set(candidates.filter(({ amountMinor }) => amountMinor < 0));
  const pairs: TransferPair[] = [];
  for (const dayOffset of DAY_OFFSETS) {
    for (const outgoing of unpairedOutgoing) {
      const stacks = incomingStacks.get(toDayNumber(outgoing.date) + dayOffset);
      const incoming = stacks?.find((stack) => canPair(outgoing, stack.at(-1)))?.pop();
      if (!incoming) continue;
      pairs.push({ outgoingId: outgoing.id, incomingId: incoming.id });
      unpairedOutgoing.delete(outgoing);
    }
  }
  return pairs;
}

/**
 * Pairs opposite, equal amounts of one currency in two accounts, at most 4 days apart. A transaction
 * is in at most one pair, the closest dates pair first, and ties go to the lower id.
 */
export function pairTransfers(candidates: readonly TransferCandidate[]): TransferPair[] {
  const sortedCandidates = [...candidates].sort((left, right) => (left.id < right.id ? -1 : 1));
  const groups = groupBy(sortedCandidates, (row) => row.currency + Math.abs(row.amountMinor));
  return [...groups.values()].flatMap(pairEqualAmounts);
}
