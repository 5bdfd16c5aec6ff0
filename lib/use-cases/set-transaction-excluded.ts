import { getTransaction, updateTransaction } from "@/lib/db/transactions";
import { refreshTransactionSeries } from "./refresh-merchant-series";
import type { UseCaseContext } from "./use-case-context";

export type ExclusionInput = { id: string; excluded: boolean };

export function setTransactionExcluded(
  context: UseCaseContext,
  { id, excluded }: ExclusionInput,
): Promise<void> {
  return context.database.write(async (session) => {
    await updateTransaction(session, id, { excluded });
    await refreshTransactionSeries(context, session, await getTransaction(session, id));
  });
}
