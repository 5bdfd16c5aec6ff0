import { updateSettings } from "@/lib/db/settings";
import type { ThemePreference } from "@/lib/theme/theme-preference";
import type { UseCaseContext } from "./use-case-context";

export function setTheme({ database }: UseCaseContext, theme: ThemePreference): Promise<void> {
  return database.write((session) => updateSettings(session, { theme }));
}
