import { useTranslation } from "react-i18next";
import type { Deletion } from "@/components/ui/edit-sheet";
import { useCategories, useDeleteCategory } from "@/hooks/use-categories";
import type { CategorySummary } from "@/lib/db/categories";
import { showToast } from "@/lib/toast";

/** Undefined for a category that is not stored yet, and for Uncategorised. */
export function useCategoryDeletion(
  category: CategorySummary | undefined,
  onDeleted: () => void,
): Deletion | undefined {
  const { t } = useTranslation();
  const fallbackName = useCategories().data?.find(({ key }) => key === "uncategorised")?.name;
  const { mutate, isPending } = useDeleteCategory(() => {
    showToast(t("settings.categories.deleted"));
    onDeleted();
  });
  if (!category || category.key === "uncategorised") return undefined;

  const { id, name, transactionCount, ruleCount } = category;
  const sentences = [
    transactionCount > 0
      ? t("settings.categories.deleteTransactions", { count: transactionCount, fallbackName })
      : t("settings.categories.deleteUnused"),
    ruleCount > 0 && t("settings.categories.deleteRules", { count: ruleCount }),
    t("settings.categories.deleteWarning"),
  ];
  return {
    title: t("settings.categories.deleteTitle", { name }),
    message: sentences.filter(Boolean).join(" "),
    confirmLabel: t("settings.categories.deleteConfirm"),
    isLoading: isPending,
    onConfirm: () => mutate(id),
  };
}
