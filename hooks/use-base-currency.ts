import { getLocales } from "expo-localization";
import { getLocaleCurrency } from "@/lib/money/region-currency";
import { useSettings } from "./use-settings";

/** The currency of every total. Until onboarding sets it, the currency of the device's locale. */
export function useBaseCurrency(): string {
  return useSettings()?.baseCurrency ?? getLocaleCurrency(getLocales()[0]);
}
