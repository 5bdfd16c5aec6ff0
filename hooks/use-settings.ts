import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import { type CurrencyUsage, getCurrencyUsage } from "@/lib/db/exchange-rates";
import type { Settings } from "@/lib/db/schema/settings";
import { findSettings } from "@/lib/db/settings";
import { countRecords, type RecordCounts } from "@/lib/db/stored-data";
import type { ThemePreference } from "@/lib/theme/theme-preference";
import { setTheme } from "@/lib/use-cases/set-theme";
import { useDatabaseQuery, useUseCase } from "./use-database";

export const SETTINGS_QUERY_KEY = "settings";

export const SettingsContext = createContext<Settings | null>(null);

export function useSettingsQuery(): UseQueryResult<Settings | null> {
  return useDatabaseQuery([SETTINGS_QUERY_KEY], findSettings);
}

/** Null before onboarding and after all data is erased. */
export function useSettings(): Settings | null {
  return use(SettingsContext);
}

export function useSetTheme(): UseMutationResult<void, Error, ThemePreference> {
  return useUseCase(setTheme);
}

export type SettingsSummary = { counts: RecordCounts; currencyUsage: CurrencyUsage };

export function useSettingsSummary(): UseQueryResult<SettingsSummary> {
  return useDatabaseQuery(["settingsSummary"], async (session) => ({
    counts: await countRecords(session),
    currencyUsage: await getCurrencyUsage(session),
  }));
}
