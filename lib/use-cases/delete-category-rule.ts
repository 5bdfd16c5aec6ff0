import { deleteCategoryRuleRow } from "@/lib/db/category-rules";
import type { CategoryRule } from "@/lib/db/schema/categories";
import type { UseCaseContext } from "./use-case-context";

/** Stored transactions keep their category, so no series changes. */
export function deleteCategoryRule(
  { database }: UseCaseContext,
  rule: CategoryRule,
): Promise<void> {
  return database.write((session) => deleteCategoryRuleRow(session, rule.id));
}
