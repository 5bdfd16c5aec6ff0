import type { UseQueryResult } from "@tanstack/react-query";
import { listCategories } from "@/lib/db/categories";
import type { Category } from "@/lib/db/schema/categories";
import { useDatabaseQuery } from "./use-database";

export function useCategories(): UseQueryResult<Category[]> {
  return useDatabaseQuery(["categories"], listCategories);
}

/** Undefined while the categories load, and for an id that no longer exists. */
export function useCategory(categoryId: string | undefined): Category | undefined {
  return useCategories().data?.find(({ id }) => id === categoryId);
}
