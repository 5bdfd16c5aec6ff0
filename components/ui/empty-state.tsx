import type { LucideIcon } from "lucide-react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePalette } from "@/hooks/use-theme";
import { Button } from "./button";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

type EmptyStateProps = {
  icon: LucideIcon;
  /** A #RRGGBB colour; the accent colour by default. */
  iconColor?: string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** Says why there is nothing to show, and offers the next action. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-10">
      <IconTile icon={icon} color={iconColor} size="large" />
      <Text role="heading" variant="section" className="pt-3 text-center">
        {title}
      </Text>
      <Text tone="mutedForeground" className="max-w-80 text-center">
        {message}
      </Text>
      {action && (
        <Button label={action.label} onPress={action.onPress} className="mt-4 w-full max-w-64" />
      )}
    </View>
  );
}

type ErrorStateProps = {
  reason?: "loadFailure" | "startupFailure" | "newerFormat";
  onRetry: () => void;
};

/** Never shows the error's own message, which may quote the user's data. */
export function ErrorState({ reason = "loadFailure", onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <EmptyState
      icon={TriangleAlert}
      iconColor={palette.warning}
      title={t(`common.${reason}.title`)}
      message={t(`common.${reason}.message`)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
