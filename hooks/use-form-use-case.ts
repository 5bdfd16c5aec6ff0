import type { UseMutationResult } from "@tanstack/react-query";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";
import { useUseCase } from "./use-database";

export type FormMutation<Input> = UseMutationResult<void, Error, Input>;

/** Shows no toast on failure, which the keyboard could hide. The form shows `isError` itself. */
export function useFormUseCase<Input>(
  runUseCase: (context: UseCaseContext, input: Input) => Promise<void>,
  onSaved: () => void,
): FormMutation<Input> {
  return useUseCase(runUseCase, { onSuccess: onSaved, onError: () => undefined });
}
