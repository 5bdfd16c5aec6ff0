import { type CategoryFields, insertCategories, updateCategory } from "@/lib/db/categories";
import type { UseCaseContext } from "./use-case-context";

/** Without `id`, a new category is added. */
export type SaveCategoryInput = CategoryFields & { id?: string };

export function saveCategory(
  { database, createId }: UseCaseContext,
  { id, ...fields }: SaveCategoryInput,
): Promise<void> {
  return database.write((session) =>
    id === undefined
      ? insertCategories(session, [{ ...fields, id: createId(), key: null, isSystem: false }])
      : updateCategory(session, id, fields),
  );
}
