import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text, type Tone } from "./text";

type FieldRowProps = { label: string; valueText: string; valueTone?: Tone; onPress: () => void };

/** A setting's name and its current value. The value wraps below the name when both do not fit. */
export function FieldRow({ label, valueText, valueTone, onPress }: FieldRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-1.5 py-2 pr-3 pl-4 active:bg-muted"
    >
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-4">
        <Text tone="mutedForeground">{label}</Text>
        <Text variant="rowTitle" tone={valueTone} numberOfLines={2} className="shrink">
          {valueText}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} tone="mutedForeground" />
    </Pressable>
  );
}
