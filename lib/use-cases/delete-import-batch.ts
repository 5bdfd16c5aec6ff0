import { deleteImportBatchRow } from "@/lib/db/import-batches";
import { listMerchantScopes } from "@/lib/db/transaction-groups";
import { deletePermanently } from "./delete-permanently";
import { refreshRecurringSeries } from "./refresh-recurring-series";
import type { UseCaseContext } from "./use-case-context";

/** Deletes an import with the transactions that it added. Its account stays. */
export function deleteImportBatch(context: UseCaseContext, batchId: string): Promise<void> {
  return deletePermanently(context.database, async (session) => {
    const scopes = await listMerchantScopes(session, { batchId });
    await deleteImportBatchRow(session, batchId);
    for (const scope of scopes) await refreshRecurringSeries(context, session, scope);
  });
}
