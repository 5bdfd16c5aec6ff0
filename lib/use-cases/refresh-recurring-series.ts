import { groupBy } from "@/lib/collections";
import type { Session } from "@/lib/db/database";
import {
  deleteMerchantSeries,
  insertSeries,
  listCharges,
  type MerchantScope,
} from "@/lib/db/recurring-series";
import { detectSeries } from "@/lib/recurring/detect-series";
import { isLikelySubscription } from "@/lib/recurring/is-likely-subscription";
import { createTask, type Task } from "@/lib/tasks/task";
import type { UseCaseContext } from "./use-case-context";

/** Detects the series of the merchants in `scope` again, inside the caller's transaction. */
export async function refreshRecurringSeries(
  { createId }: UseCaseContext,
  session: Session,
  scope: MerchantScope,
  task: Task = createTask(),
): Promise<void> {
  const charges = await listCharges(session, scope);
  const chargeGroups = groupBy(charges, (charge) => charge.currency + charge.normalizedMerchant);
  await deleteMerchantSeries(session, scope);
  for (const [index, group] of [...chargeGroups.values()].entries()) {
    for (const series of detectSeries(group)) {
      const lastCharge = group.find(({ id }) => id === series.charges.at(-1)?.id);
      if (!lastCharge) continue;
      await insertSeries(
        session,
        {
          ...series,
          id: createId(),
          accountId: scope.accountId,
          normalizedMerchant: lastCharge.normalizedMerchant,
          currency: lastCharge.currency,
          status: "detected",
          isSubscription: isLikelySubscription(series, lastCharge.categoryKey),
        },
        series.charges.map(({ id }) => id),
      );
    }
    await task.checkpoint(index / chargeGroups.size);
  }
}
