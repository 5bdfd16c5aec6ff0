import type { UseMutationResult } from "@tanstack/react-query";
import { completeOnboarding } from "@/lib/use-cases/complete-onboarding";
import { useUseCase } from "./use-database";

/** Takes the base currency. Once the settings are stored, the router's guard opens Overview. */
export function useCompleteOnboarding(): UseMutationResult<void, Error, string> {
  return useUseCase(completeOnboarding);
}
