import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator, ProgressBar } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { usePalette } from "@/hooks/use-theme";
import { applyOpacity, SCREEN_MARGIN } from "@/lib/theme/tokens";

/** Short work ends before the card shows. The delay runs on the UI thread, so a parse cannot hold it up. */
const APPEARANCE_DELAY_MS = 250;
const SCRIM_OPACITY = 0.85;

type ProgressCardProps = { label: string; fraction: number; onCancel: () => void };

/** Covers a step while long work runs. The spinner keeps turning while SheetJS reports nothing. */
export function ProgressCard({ label, fraction, onCancel }: ProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const palette = usePalette();
  return (
    <Animated.View
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      style={{
        position: "absolute",
        inset: 0,
        justifyContent: "center",
        padding: SCREEN_MARGIN,
        backgroundColor: applyOpacity(palette.background, SCRIM_OPACITY),
      }}
    >
      <Card className="gap-4">
        <View aria-live="polite" className="flex-row items-center gap-3">
          <ActivityIndicator size={20} color={palette.accent} aria-hidden />
          <Text variant="rowTitle" className="flex-1">
            {label}
          </Text>
          <Text aria-hidden variant="amount" tone="mutedForeground">
            {formatPercent(fraction)}
          </Text>
        </View>
        <View className="h-1.5">
          <ProgressBar
            aria-label={label}
            progress={fraction}
            color={palette.primary}
            style={{ height: 6, borderRadius: 3, backgroundColor: palette.muted }}
          />
        </View>
        <Button variant="secondary" isCompact label={t("common.cancel")} onPress={onCancel} />
      </Card>
    </Animated.View>
  );
}
