import { sumBy } from "@/lib/collections";
import { listCategoryRules, upsertCategoryRule } from "@/lib/db/category-rules";
import type { Session } from "@/lib/db/database";
import { assignRuleCategory, listRuleMerchants } from "@/lib/db/transaction-categories";
import { refreshSubscriptionBadges } from "./refresh-merchant-series";
import type { CategoryChange } from "./undo-category-change";
import type { UseCaseContext } from "./use-case-context";

export type MerchantCategoryInput = { normalizedMerchant: string; categoryId: string };

/** Stores the merchant's rule and applies it as an import would, inside the caller's transaction. */
export async function applyMerchantRule(
  context: UseCaseContext,
  session: Session,
  { normalizedMerchant: pattern, categoryId }: MerchantCategoryInput,
): Promise<CategoryChange> {
  const replacedRule = (await listCategoryRules(session)).find((rule) => rule.pattern === pattern);
  const normalizedMerchants = await listRuleMerchants(session, pattern);
  const previousAssignments = await assignRuleCategory(session, normalizedMerchants, categoryId);

  const previousHits = replacedRule?.categoryId === categoryId ? replacedRule.hits : 0;
  const ruleId = context.createId();
  await upsertCategoryRule(session, {
    id: ruleId,
    pattern,
    categoryId,
    hits: previousHits + sumBy(previousAssignments, ({ transactionIds }) => transactionIds.length),
    createdAt: context.getCurrentTime().toISOString(),
  });
  await refreshSubscriptionBadges(context, session, normalizedMerchants);
  return { categoryId, normalizedMerchants, previousAssignments, ruleId, replacedRule };
}

export function categorizeMerchant(
  context: UseCaseContext,
  input: MerchantCategoryInput,
): Promise<CategoryChange> {
  return context.database.write((session) => applyMerchantRule(context, session, input));
}
