import {
  keepPreviousData,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { createContext } from "react";
import { useTranslation } from "react-i18next";
import type { Session } from "@/lib/db/database";
import { showToast } from "@/lib/toast";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";
import { useRequiredContext } from "./use-required-context";

/** The first element of every query key that caches stored data. */
export const DATABASE_QUERY_KEY = "database";

export const DatabaseContext = createContext<UseCaseContext | null>(null);

export function useUseCaseContext(): UseCaseContext {
  return useRequiredContext(DatabaseContext, "DatabaseContext");
}

/** Reads stored data. When `queryKey` changes, the previous data stays until the new is ready. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (session: Session) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useUseCaseContext();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: () => database.read(read),
    placeholderData: keepPreviousData,
  });
}

export type UseCaseCallbacks<Input, Output> = {
  /** Runs even when the calling component has unmounted, unlike the callbacks of `mutate`. */
  onSuccess?: (output: Output, input: Input) => void;
  /** Replaces the default, a toast that says nothing was changed. */
  onError?: (error: Error) => void;
};

/** Runs a use case and then refreshes every query, so that no screen shows a stale figure. */
export function useUseCase<Input, Output>(
  runUseCase: (context: UseCaseContext, input: Input) => Promise<Output>,
  { onSuccess, onError }: UseCaseCallbacks<Input, Output> = {},
): UseMutationResult<Output, Error, Input> {
  const context = useUseCaseContext();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input: Input) => runUseCase(context, input),
    onSuccess: (output, input) => {
      void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
      onSuccess?.(output, input);
    },
    onError: onError ?? (() => showToast(t("common.saveFailed"), { type: "error" })),
  });
}
