import AsyncStorage from "@react-native-async-storage/async-storage";
import { THEME_PREFERENCES, type ThemePreference } from "@/lib/theme/theme-preference";

/** A copy of two settings for the frames before the database is open. The database decides. */
export type CachedPreferences = { onboarded: boolean; theme: ThemePreference };

export const DEFAULT_PREFERENCES: CachedPreferences = { onboarded: false, theme: "system" };

export async function readCachedPreferences(): Promise<CachedPreferences> {
  const storedTheme = await AsyncStorage.getItem("theme");
  return {
    onboarded: (await AsyncStorage.getItem("onboarded")) === "true",
    theme: THEME_PREFERENCES.find((theme) => theme === storedTheme) ?? DEFAULT_PREFERENCES.theme,
  };
}

/** Stores nothing before onboarding, so erasing all data also empties this cache. */
export async function writeCachedPreferences({
  onboarded,
  theme,
}: CachedPreferences): Promise<void> {
  if (!onboarded) return AsyncStorage.multiRemove(["onboarded", "theme"]);
  await AsyncStorage.multiSet([
    ["onboarded", "true"],
    ["theme", theme],
  ]);
}
