import type { UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import type { Settings } from "@/lib/db/schema/settings";
import { findSettings } from "@/lib/db/settings";
import { useDatabaseQuery } from "./use-database";

export const SettingsContext = createContext<Settings | null>(null);

export function useSettingsQuery(): UseQueryResult<Settings | null> {
  return useDatabaseQuery(["settings"], findSettings);
}

/** Null before onboarding and after all data is erased. */
export function useSettings(): Settings | null {
  return use(SettingsContext);
}
