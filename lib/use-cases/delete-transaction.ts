import { type DeletedTransaction, deleteTransactionRow } from "@/lib/db/transactions";
import { refreshTransactionSeries } from "./refresh-merchant-series";
import type { UseCaseContext } from "./use-case-context";

/** Resolves to the input of `restoreTransaction`. */
export function deleteTransaction(
  context: UseCaseContext,
  id: string,
): Promise<DeletedTransaction> {
  return context.database.write(async (session) => {
    const deleted = await deleteTransactionRow(session, id);
    await refreshTransactionSeries(context, session, deleted.transaction);
    return deleted;
  });
}
