import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  type CachedPreferences,
  DEFAULT_PREFERENCES,
  readCachedPreferences,
  writeCachedPreferences,
} from "@/lib/cached-preferences";
import type { Settings } from "@/lib/db/schema/settings";
import { startApp } from "@/lib/use-cases/start-app";
import { useServices } from "./use-services";

const PREFERENCES_QUERY_KEY = ["preferences"];

export function useStartup(): UseQueryResult<Awaited<ReturnType<typeof startApp>>> {
  const services = useServices();
  return useQuery({ queryKey: ["startup"], queryFn: () => startApp(services) });
}

/** Undefined only for the moment that AsyncStorage takes to answer. */
export function useCachedPreferences(): CachedPreferences | undefined {
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: () => readCachedPreferences().catch(() => DEFAULT_PREFERENCES),
  }).data;
}

/** Keeps the cached preferences equal to the stored `settings`. */
export function usePreferenceSync(settings: Settings | null): void {
  const queryClient = useQueryClient();
  const { onboarded, theme } = settings ?? DEFAULT_PREFERENCES;
  useEffect(() => {
    queryClient.setQueryData(PREFERENCES_QUERY_KEY, { onboarded, theme });
    // A failed write affects only the first frames of the next launch, which writes again.
    writeCachedPreferences({ onboarded, theme }).catch(() => undefined);
  }, [queryClient, onboarded, theme]);
}
