import { count, eq, sql } from "drizzle-orm";
import type { ManualAssignment } from "@/lib/categorization/learn-categories";
import type { Session } from "./database";
import { type CategoryRule, categoryRules } from "./schema/categories";
import { transactions } from "./schema/transactions";

export function listCategoryRules(session: Session): Promise<CategoryRule[]> {
  return session.select().from(categoryRules).orderBy(categoryRules.pattern);
}

/** Replaces the rule that has the same pattern. */
export async function upsertCategoryRule(session: Session, rule: CategoryRule): Promise<void> {
  await session
    .insert(categoryRules)
    .values(rule)
    .onConflictDoUpdate({ target: categoryRules.pattern, set: rule });
}

export async function deleteCategoryRuleRow(session: Session, ruleId: string): Promise<void> {
  await session.delete(categoryRules).where(eq(categoryRules.id, ruleId));
}

export async function replaceCategoryRules(session: Session, rules: CategoryRule[]): Promise<void> {
  await session.delete(categoryRules);
  for (const rule of rules) await upsertCategoryRule(session, rule);
}

export async function addRuleHits(
  session: Session,
  hitsByRuleId: ReadonlyMap<string, number>,
): Promise<void> {
  await session.run(sql`
    update category_rules set hits = hits + added.value
    from json_each(${JSON.stringify(Object.fromEntries(hitsByRuleId))}) as added
    where category_rules.id = added.key`);
}

/** Counts the user's manual choices per merchant and category, which categorisation learns from. */
export function listManualAssignments(session: Session): Promise<ManualAssignment[]> {
  const { normalizedMerchant, categoryId, categorySource } = transactions;
  // The literal lets SQLite choose the partial index; a bound parameter may not.
  return session
    .select({ normalizedMerchant, categoryId, assignmentCount: count() })
    .from(transactions)
    .where(sql`${categorySource} = 'manual'`)
    .groupBy(normalizedMerchant, categoryId);
}
