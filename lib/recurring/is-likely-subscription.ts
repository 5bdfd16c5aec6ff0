import type { CategoryKey } from "@/lib/categorization/system-categories";
import type { Cadence } from "./cadence";

/** `categoryKey` is null for a category that the user created. Rent and transfers are bills. */
export function isLikelySubscription(
  { cadence, hasFixedPrice }: { cadence: Cadence; hasFixedPrice: boolean },
  categoryKey: CategoryKey | null,
): boolean {
  const isBill = categoryKey === "housing" || categoryKey === "transfers";
  return hasFixedPrice && !isBill && (cadence === "monthly" || cadence === "yearly");
}
