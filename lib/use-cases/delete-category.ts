import { UNCATEGORISED_ID } from "@/lib/categorization/system-categories";
import { deleteCategoryRow, moveCategoryTransactions } from "@/lib/db/categories";
import { listMerchantScopes } from "@/lib/db/transaction-groups";
import { refreshRecurringSeries } from "./refresh-recurring-series";
import type { UseCaseContext } from "./use-case-context";

/** Moves the category's transactions to Uncategorised, then deletes it with its rules. */
export function deleteCategory(context: UseCaseContext, categoryId: string): Promise<void> {
  return context.database.write(async (session) => {
    if (categoryId === UNCATEGORISED_ID) {
      throw new Error('categoryId must not be the category with the key "uncategorised"');
    }
    const scopes = await listMerchantScopes(session, { categoryId });
    await moveCategoryTransactions(session, categoryId, UNCATEGORISED_ID);
    await deleteCategoryRow(session, categoryId);
    // Whether a series is a likely subscription depends on its category.
    for (const scope of scopes) await refreshRecurringSeries(context, session, scope);
  });
}
