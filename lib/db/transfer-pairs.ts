import { and, gt, inArray, type SQL, sql } from "drizzle-orm";
import type { DateRange } from "@/lib/dates/iso-date";
import type { TransferCandidate, TransferPair } from "@/lib/transfers/pair-transfers";
import type { Session } from "./database";
import { transactions } from "./schema/transactions";
import { type TransferStatus, transferPairs } from "./schema/transfers";
import { matchesFilter } from "./transaction-filter";

/** Deletes the undecided pairs that lie wholly inside the range. */
export async function deleteSuggestedPairs(
  session: Session,
  { startDate, endDate }: DateRange,
): Promise<void> {
  await session.run(sql`
    delete from transfer_pairs
    where status = 'suggested' and 2 = (
      select count(*) from transactions
      where id in (outgoing_id, incoming_id) and date between ${startDate} and ${endDate})`);
}

function isInPair(statuses: TransferStatus[]): SQL {
  return sql`exists (
    select 1 from transfer_pairs
    where (outgoing_id = transactions.id or incoming_id = transactions.id) and status in ${statuses})`;
}

/**
 * Returns the unpaired transactions in `dateRange` whose absolute amount equals an incoming amount
 * in it. An excluded one is included, because its other side may still count.
 */
export function listTransferCandidates(
  session: Session,
  dateRange: DateRange,
): Promise<TransferCandidate[]> {
  const { id, accountId, date, amountMinor, currency } = transactions;
  const isInRange = matchesFilter(dateRange);
  const incomingAmounts = session
    .select({ amountMinor })
    .from(transactions)
    .where(and(isInRange, gt(amountMinor, 0)));
  const wasRejected = isInPair(["rejected"]).mapWith(Boolean);
  return session
    .select({ id, accountId, date, amountMinor, currency, wasRejected })
    .from(transactions)
    .where(
      and(
        isInRange,
        inArray(sql`abs(${amountMinor})`, incomingAmounts),
        sql`not ${isInPair(["suggested", "confirmed"])}`,
      ),
    );
}

function selectPairs(pairs: readonly TransferPair[]): SQL {
  const tuples = pairs.map(({ outgoingId, incomingId }) => [outgoingId, incomingId]);
  return sql`select value->>0, value->>1 from json_each(${JSON.stringify(tuples)})`;
}

export async function insertSuggestedPairs(
  session: Session,
  pairs: readonly TransferPair[],
): Promise<void> {
  await session.run(sql`
    insert into transfer_pairs (status, outgoing_id, incoming_id)
    select 'suggested', * from (${selectPairs(pairs)})`);
}

export async function updatePairStatus(
  session: Session,
  pairs: readonly TransferPair[],
  status: TransferStatus,
): Promise<void> {
  await session
    .update(transferPairs)
    .set({ status })
    .where(sql`(outgoing_id, incoming_id) in (${selectPairs(pairs)})`);
}
