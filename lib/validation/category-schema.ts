import { z } from "zod";
import { foldText } from "@/lib/text/fold-text";

const MAX_NAME_LENGTH = 30;

type CategoryValues = { name: string; color: string; icon: string };

/** Refuses a name in `otherNames`, ignoring case and accents. Each message is an i18n key. */
export function createCategorySchema(
  otherNames: readonly string[],
): z.ZodType<CategoryValues, CategoryValues> {
  const foldedNames = new Set(otherNames.map(foldText));
  return z.object({
    name: z
      .string()
      .overwrite((name) => name.replace(/\s+/g, " ").trim())
      .min(1, "settings.categories.errors.nameRequired")
      .max(MAX_NAME_LENGTH, "settings.categories.errors.nameTooLong")
      .refine((name) => !foldedNames.has(foldText(name)), "settings.categories.errors.nameTaken"),
    color: z.string(),
    icon: z.string(),
  });
}
