import { getTransaction, updateTransaction } from "@/lib/db/transactions";
import { applyMerchantRule } from "./categorize-merchant";
import { refreshSubscriptionBadges } from "./refresh-merchant-series";
import type { CategoryChange } from "./undo-category-change";
import type { UseCaseContext } from "./use-case-context";

export type TransactionCategoryInput = {
  id: string;
  categoryId: string;
  appliesToSimilar: boolean;
};

/** Records a manual choice. With `appliesToSimilar` it also creates the merchant's rule. */
export function categorizeTransaction(
  context: UseCaseContext,
  { id, categoryId, appliesToSimilar }: TransactionCategoryInput,
): Promise<CategoryChange> {
  return context.database.write(async (session) => {
    const transaction = await getTransaction(session, id);
    const { normalizedMerchant, categorySource } = transaction;
    const assignment = { categoryId: transaction.categoryId, categorySource, transactionIds: [id] };
    await updateTransaction(session, id, { categoryId, categorySource: "manual" });

    if (appliesToSimilar) {
      const change = await applyMerchantRule(context, session, { normalizedMerchant, categoryId });
      return { ...change, previousAssignments: [assignment, ...change.previousAssignments] };
    }
    const normalizedMerchants = [normalizedMerchant];
    await refreshSubscriptionBadges(context, session, normalizedMerchants);
    return { categoryId, normalizedMerchants, previousAssignments: [assignment] };
  });
}
