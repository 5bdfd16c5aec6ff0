import { deleteCategoryRow, listCategories, moveCategoryTransactions } from "@/lib/db/categories";
import { listMerchantScopes } from "@/lib/db/transaction-groups";
import { refreshRecurringSeries } from "./refresh-recurring-series";
import type { UseCaseContext } from "./use-case-context";

/** Moves the category's transactions to Uncategorised, then deletes it with its rules. */
export function deleteCategory(context: UseCaseContext, categoryId: string): Promise<void> {
  return context.database.write(async (session) => {
    const categories = await listCategories(session);
    const uncategorised = categories.find(({ key }) => key === "uncategorised");
    if (!uncategorised) throw new Error('No category has the key "uncategorised"');
    if (uncategorised.id === categoryId) {
      throw new Error('categoryId must not be the category with the key "uncategorised"');
    }
    const scopes = await listMerchantScopes(session, { categoryId });
    await moveCategoryTransactions(session, categoryId, uncategorised.id);
    await deleteCategoryRow(session, categoryId);
    // Whether a series is a likely subscription depends on its category.
    for (const scope of scopes) await refreshRecurringSeries(context, session, scope);
  });
}
