import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text, type Tone } from "./text";

export type Stat = { label: string; value: string; tone?: Tone; onPress?: () => void };

/** The small figures at the foot of a card. They wrap when they do not fit side by side. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View className="-mb-1 mt-4 flex-row flex-wrap justify-between gap-x-3 border-border border-t pt-3">
      {stats.map(({ label, value, tone, onPress }) => {
        const content = (
          <>
            <Text variant="caption" tone="mutedForeground">
              {label}
            </Text>
            <Text variant="amount" tone={tone}>
              {value}
            </Text>
          </>
        );
        return onPress ? (
          <Pressable key={label} role="button" onPress={onPress} className="py-1 active:opacity-60">
            {content}
          </Pressable>
        ) : (
          <View key={label} accessible className="py-1">
            {content}
          </View>
        );
      })}
    </View>
  );
}
