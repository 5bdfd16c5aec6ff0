import { type DeletedTransaction, insertDeletedTransaction } from "@/lib/db/transactions";
import { refreshTransactionSeries } from "./refresh-merchant-series";
import type { UseCaseContext } from "./use-case-context";

export function restoreTransaction(
  context: UseCaseContext,
  deleted: DeletedTransaction,
): Promise<void> {
  return context.database.write(async (session) => {
    await insertDeletedTransaction(session, deleted);
    await refreshTransactionSeries(context, session, deleted.transaction);
  });
}
