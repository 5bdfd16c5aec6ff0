import { deleteCategoryRuleRow, upsertCategoryRule } from "@/lib/db/category-rules";
import type { CategoryRule } from "@/lib/db/schema/categories";
import {
  type CategoryAssignment,
  restoreCategoryAssignments,
} from "@/lib/db/transaction-categories";
import { refreshSubscriptionBadges } from "./refresh-merchant-series";
import type { UseCaseContext } from "./use-case-context";

/** What categorising a transaction or a merchant changed. */
export type CategoryChange = {
  categoryId: string;
  normalizedMerchants: string[];
  previousAssignments: CategoryAssignment[];
  /** The rule that the change created. */
  ruleId?: string;
  replacedRule?: CategoryRule;
};

export function undoCategoryChange(context: UseCaseContext, change: CategoryChange): Promise<void> {
  const { categoryId, normalizedMerchants, previousAssignments, ruleId, replacedRule } = change;
  return context.database.write(async (session) => {
    await restoreCategoryAssignments(session, previousAssignments, categoryId);
    if (ruleId) await deleteCategoryRuleRow(session, ruleId);
    if (replacedRule) await upsertCategoryRule(session, replacedRule);
    await refreshSubscriptionBadges(context, session, normalizedMerchants);
  });
}
