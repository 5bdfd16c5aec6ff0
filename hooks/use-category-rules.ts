import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { listCategories } from "@/lib/db/categories";
import { listCategoryRules } from "@/lib/db/category-rules";
import type { Category, CategoryRule } from "@/lib/db/schema/categories";
import { showToast } from "@/lib/toast";
import { deleteCategoryRule } from "@/lib/use-cases/delete-category-rule";
import { restoreCategoryRule } from "@/lib/use-cases/restore-category-rule";
import { useDatabaseQuery, useUseCase } from "./use-database";

export type RuleWithCategory = { rule: CategoryRule; category: Category };

export function useCategoryRules(): UseQueryResult<RuleWithCategory[]> {
  return useDatabaseQuery(["rulesWithCategory"], async (session) => {
    const categories = await listCategories(session);
    return (await listCategoryRules(session)).flatMap((rule) => {
      const category = categories.find(({ id }) => id === rule.categoryId);
      return category ? [{ rule, category }] : [];
    });
  });
}

/** Deletes without a confirmation and offers Undo. */
export function useDeleteCategoryRule(): UseMutationResult<void, Error, CategoryRule> {
  const { t } = useTranslation();
  const { mutate: restoreRule } = useUseCase(restoreCategoryRule);
  return useUseCase(deleteCategoryRule, {
    onSuccess: (_output, rule) =>
      showToast(t("settings.rules.deleted"), {
        action: { label: t("common.undo"), onPress: () => restoreRule(rule) },
      }),
  });
}
