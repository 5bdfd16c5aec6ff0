import { groupBy } from "@/lib/collections";
import type { TransferStatus } from "@/lib/db/schema/transfers";
import { updatePairExclusion, updatePairStatus } from "@/lib/db/transfer-pairs";
import type { TransferPair } from "@/lib/transfers/pair-transfers";
import { refreshRecurringSeries } from "./refresh-recurring-series";
import type { UseCaseContext } from "./use-case-context";

type TransferStatusInput = { pairs: readonly TransferPair[]; status: TransferStatus };

/** "confirmed" excludes both sides of each pair, and "suggested" undoes either decision. */
export function setTransferStatus(
  context: UseCaseContext,
  { pairs, status }: TransferStatusInput,
): Promise<void> {
  return context.database.write(async (session) => {
    await updatePairStatus(session, pairs, status);
    const changedRows = await updatePairExclusion(session, pairs, status === "confirmed");
    for (const [accountId, rows] of groupBy(changedRows, (row) => row.accountId)) {
      const normalizedMerchants = rows.map((row) => row.normalizedMerchant);
      await refreshRecurringSeries(context, session, { accountId, normalizedMerchants });
    }
  });
}
