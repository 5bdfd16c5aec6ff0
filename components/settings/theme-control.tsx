import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useSetTheme, useSettings } from "@/hooks/use-settings";
import { THEME_PREFERENCES } from "@/lib/theme/theme-preference";

export function ThemeControl(): ReactNode {
  const { t } = useTranslation();
  const theme = useSettings()?.theme ?? "system";
  const { mutate: setTheme } = useSetTheme();
  return (
    <SegmentedControl
      label={t("settings.theme.title")}
      options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
      value={theme}
      onChange={setTheme}
    />
  );
}
