import { groupBy } from "@/lib/collections";
import type { Session } from "@/lib/db/database";
import { updateExclusion } from "@/lib/db/transactions";
import { updatePairStatus } from "@/lib/db/transfer-pairs";
import type { TransferPair } from "@/lib/transfers/pair-transfers";
import { refreshRecurringSeries } from "./refresh-recurring-series";
import type { UseCaseContext } from "./use-case-context";

type TransferStatusInput = { pairs: readonly TransferPair[]; status: "confirmed" | "rejected" };

/** `excludedIds` leaves out a side that was excluded before the decision. */
type TransferDecision = { pairs: readonly TransferPair[]; excludedIds: string[] };

/** Returns the ids of the transactions that changed. */
async function setExclusion(
  context: UseCaseContext,
  session: Session,
  ids: string[],
  isExcluded: boolean,
): Promise<string[]> {
  const changedRows = await updateExclusion(session, ids, isExcluded);
  for (const [accountId, rows] of groupBy(changedRows, (row) => row.accountId)) {
    const normalizedMerchants = rows.map((row) => row.normalizedMerchant);
    await refreshRecurringSeries(context, session, { accountId, normalizedMerchants });
  }
  return changedRows.map(({ id }) => id);
}

/** "confirmed" also excludes both sides of each pair. */
export function setTransferStatus(
  context: UseCaseContext,
  { pairs, status }: TransferStatusInput,
): Promise<TransferDecision> {
  return context.database.write(async (session) => {
    await updatePairStatus(session, pairs, status);
    if (status === "rejected") return { pairs, excludedIds: [] };
    const ids = pairs.flatMap(({ outgoingId, incomingId }) => [outgoingId, incomingId]);
    return { pairs, excludedIds: await setExclusion(context, session, ids, true) };
  });
}

export function undoTransferDecision(
  context: UseCaseContext,
  { pairs, excludedIds }: TransferDecision,
): Promise<void> {
  return context.database.write(async (session) => {
    await updatePairStatus(session, pairs, "suggested");
    await setExclusion(context, session, excludedIds, false);
  });
}
