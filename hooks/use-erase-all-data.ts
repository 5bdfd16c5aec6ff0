import { type UseMutationResult, useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { showToast } from "@/lib/toast";
import { eraseAllData } from "@/lib/use-cases/erase-all-data";
import { allDataErased } from "@/store/store";
import { DATABASE_QUERY_KEY, useUseCaseContext } from "./use-database";
import { useServices } from "./use-services";
import { SETTINGS_QUERY_KEY } from "./use-settings";

const SETTINGS_CACHE_KEY = [DATABASE_QUERY_KEY, SETTINGS_QUERY_KEY];

/**
 * Erases everything, after which the router's guard unmounts every screen and opens onboarding.
 * Unlike `useUseCase` it refreshes no query, because most fail without a settings row.
 */
export function useEraseAllData(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const context = useUseCaseContext();
  const services = useServices();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();

  // Memory is cleared on that unmount. Any earlier, a mounted screen would start its query again.
  useEffect(
    () => () => {
      if (queryClient.getQueryData(SETTINGS_CACHE_KEY) !== null) return;
      dispatch(allDataErased());
      queryClient.removeQueries({
        queryKey: [DATABASE_QUERY_KEY],
        predicate: ({ queryKey }) => queryKey[1] !== SETTINGS_QUERY_KEY,
      });
    },
    [queryClient, dispatch],
  );

  return useMutation({
    mutationFn: () => eraseAllData(context, services),
    onSuccess() {
      queryClient.setQueryData(SETTINGS_CACHE_KEY, null);
      // This also replaces the previous toast, whose text or Undo action may hold erased data.
      showToast(t("settings.erase.done"));
    },
    onError: () => showToast(t("settings.erase.failed"), { type: "error" }),
  });
}
