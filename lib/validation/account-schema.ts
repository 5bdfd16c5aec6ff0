import { z } from "zod";
import { foldText } from "@/lib/text/fold-text";

const MAX_ACCOUNT_NAME_LENGTH = 40;

/** Each message is an i18n key. */
const accountNameSchema = z
  .string()
  .trim()
  .min(1, "import.account.errors.nameRequired")
  .max(MAX_ACCOUNT_NAME_LENGTH, "import.account.errors.nameTooLong");

/** Also refuses a name in `existingNames`, ignoring case and accents. */
export function createUniqueAccountNameSchema(existingNames: readonly string[]): z.ZodString {
  const foldedNames = new Set(existingNames.map(foldText));
  return accountNameSchema.refine(
    (name) => !foldedNames.has(foldText(name)),
    "import.account.errors.nameTaken",
  );
}

export type NewAccountValues = { name: string; currency: string };

export function createNewAccountSchema(
  existingNames: readonly string[],
): z.ZodType<NewAccountValues, NewAccountValues> {
  return z.object({ name: createUniqueAccountNameSchema(existingNames), currency: z.string() });
}
