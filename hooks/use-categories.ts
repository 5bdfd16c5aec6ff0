import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { type CategorySummary, listCategories, listCategorySummaries } from "@/lib/db/categories";
import type { Category } from "@/lib/db/schema/categories";
import { deleteCategory } from "@/lib/use-cases/delete-category";
import { type SaveCategoryInput, saveCategory } from "@/lib/use-cases/save-category";
import { useDatabaseQuery, useUseCase } from "./use-database";
import { type FormMutation, useFormUseCase } from "./use-form-use-case";

export function useCategories(): UseQueryResult<Category[]> {
  return useDatabaseQuery(["categories"], listCategories);
}

/** Undefined while the categories load, and for an id that no longer exists. */
export function useCategory(categoryId: string | undefined): Category | undefined {
  return useCategories().data?.find(({ id }) => id === categoryId);
}

export function useCategorySummaries(): UseQueryResult<CategorySummary[]> {
  return useDatabaseQuery(["categorySummaries"], listCategorySummaries);
}

export function useSaveCategory(onSaved: () => void): FormMutation<SaveCategoryInput> {
  return useFormUseCase(saveCategory, onSaved);
}

export function useDeleteCategory(onDeleted: () => void): UseMutationResult<void, Error, string> {
  return useUseCase(deleteCategory, { onSuccess: onDeleted });
}
