import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type StatusTone, TINT_CLASSES } from "./status-tone";
import { Text } from "./text";

export function Badge({ label, tone = "accent" }: { label: string; tone?: StatusTone }): ReactNode {
  return (
    <View className={cx("rounded-full px-2 py-0.5", TINT_CLASSES[tone])}>
      <Text variant="micro" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
