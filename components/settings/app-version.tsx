import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";

export function AppVersion(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="mutedForeground" className="text-center">
      {t("settings.version", { version: Constants.expoConfig?.version })}
    </Text>
  );
}
