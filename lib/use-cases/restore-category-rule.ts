import { upsertCategoryRule } from "@/lib/db/category-rules";
import type { CategoryRule } from "@/lib/db/schema/categories";
import type { UseCaseContext } from "./use-case-context";

/** Undoes `deleteCategoryRule`. */
export function restoreCategoryRule(
  { database }: UseCaseContext,
  rule: CategoryRule,
): Promise<void> {
  return database.write((session) => upsertCategoryRule(session, rule));
}
