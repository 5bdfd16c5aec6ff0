import { SYSTEM_CATEGORIES, UNCATEGORISED_ID } from "@/lib/categorization/system-categories";
import { insertCategories } from "@/lib/db/categories";
import { findSettings, insertSettings } from "@/lib/db/settings";
import { NORMALIZER_VERSION } from "@/lib/merchant/normalizer-version";
import categoryNames from "@/locales/en/categories.json";
import type { UseCaseContext } from "./use-case-context";

/** Creates the settings record and the system categories, once. */
export function completeOnboarding(
  { database, createId }: UseCaseContext,
  baseCurrency: string,
): Promise<void> {
  return database.write(async (session) => {
    if (await findSettings(session)) return;
    await insertSettings(session, {
      baseCurrency,
      theme: "system",
      onboarded: true,
      normalizerVersion: NORMALIZER_VERSION,
    });
    await insertCategories(
      session,
      SYSTEM_CATEGORIES.map((category) => ({
        ...category,
        id: category.key === "uncategorised" ? UNCATEGORISED_ID : createId(),
        name: categoryNames[category.key],
        isSystem: true,
      })),
    );
  });
}
