import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "./text";

type SectionHeaderProps = { title: string; action?: { label: string; onPress: () => void } };

/** The title of a main section, with an optional link such as "See all". */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="-mb-2 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
      <Text role="heading" variant="section" className="shrink py-2.5">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={`${title}: ${action.label}`}
          onPress={action.onPress}
          className="min-h-11 min-w-11 shrink items-end justify-center active:opacity-60"
        >
          <Text variant="rowTitle" tone="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

type GroupLabelProps = { title: string; detail?: string };

/** The small uppercase label above a card, with an optional count or total at the end. */
export function GroupLabel({ title, detail }: GroupLabelProps): ReactNode {
  return (
    <View className="-mb-1 flex-row flex-wrap justify-between gap-x-3 px-1 pt-3">
      <Text role="heading" variant="label" tone="mutedForeground" className="shrink">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" tone="mutedForeground" style={{ textTransform: "none" }}>
          {detail}
        </Text>
      )}
    </View>
  );
}
