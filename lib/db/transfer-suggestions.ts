import { and, desc, eq, or } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { TransferPair } from "@/lib/transfers/pair-transfers";
import { loadAmountSql } from "./amount-sql";
import type { Session } from "./database";
import { type Transaction, transactions } from "./schema/transactions";
import { transferPairs } from "./schema/transfers";

export type TransferSide = Pick<
  Transaction,
  "id" | "accountId" | "date" | "merchantName" | "amountMinor" | "currency"
>;

export type TransferSuggestion = TransferPair & {
  outgoing: TransferSide;
  incoming: TransferSide;
  /** What each side that still counts adds to its total; null without a rate. */
  baseAmountMinor: number | null;
};

const outgoing = alias(transactions, "outgoing");
const incoming = alias(transactions, "incoming");

function selectSide(side: typeof outgoing | typeof incoming) {
  const { id, accountId, date, merchantName, amountMinor, currency } = side;
  return { id, accountId, date, merchantName, amountMinor, currency };
}

/** Returns the undecided pairs of which a side still counts, newest first. */
export async function listTransferSuggestions(session: Session): Promise<TransferSuggestion[]> {
  const { convert } = await loadAmountSql(session);
  const { outgoingId, incomingId, status } = transferPairs;
  return session
    .select({
      outgoingId,
      incomingId,
      outgoing: selectSide(outgoing),
      incoming: selectSide(incoming),
      baseAmountMinor: convert(incoming.amountMinor, incoming.currency),
    })
    .from(transferPairs)
    .innerJoin(outgoing, eq(outgoing.id, outgoingId))
    .innerJoin(incoming, eq(incoming.id, incomingId))
    .where(
      and(eq(status, "suggested"), or(eq(outgoing.excluded, false), eq(incoming.excluded, false))),
    )
    .orderBy(desc(outgoing.date), outgoingId);
}
