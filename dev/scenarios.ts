import { completeOnboarding } from "@/lib/use-cases/complete-onboarding";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";
import {
  loadIncomeOnly,
  loadManyCategories,
  loadOneCategory,
  loadSmallSlices,
} from "./demo/load-chart-edge-data";
import { loadDemoData } from "./demo/load-demo-data";
import { loadEdgeCaseData } from "./demo/load-edge-case-data";

/** Each scenario fills a new in-memory database, so it never touches data imported by hand. */
export const SCENARIOS: Record<string, (context: UseCaseContext) => Promise<void>> = {
  demo: loadDemoData,
  edge: loadEdgeCaseData,
  empty: (context) => completeOnboarding(context, "EUR"),
  "income-only": loadIncomeOnly,
  "one-category": loadOneCategory,
  "small-slices": loadSmallSlices,
  "many-categories": loadManyCategories,
};
