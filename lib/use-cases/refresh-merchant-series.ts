import type { Session } from "@/lib/db/database";
import type { Transaction } from "@/lib/db/schema/transactions";
import { listSeriesScopes } from "@/lib/db/transaction-categories";
import { refreshRecurringSeries } from "./refresh-recurring-series";
import type { UseCaseContext } from "./use-case-context";

/** Detects the series again after one transaction entered or left the analysis. */
export function refreshTransactionSeries(
  context: UseCaseContext,
  session: Session,
  { accountId, normalizedMerchant }: Transaction,
): Promise<void> {
  const scope = { accountId, normalizedMerchants: [normalizedMerchant] };
  return refreshRecurringSeries(context, session, scope);
}

/** A category decides the default subscription badge, but it never creates or ends a series. */
export async function refreshSubscriptionBadges(
  context: UseCaseContext,
  session: Session,
  normalizedMerchants: readonly string[],
): Promise<void> {
  for (const scope of await listSeriesScopes(session, normalizedMerchants)) {
    await refreshRecurringSeries(context, session, scope);
  }
}
