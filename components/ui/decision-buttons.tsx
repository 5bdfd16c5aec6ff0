import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "./button";

type Choice = { label: string; accessibilityLabel: string; onPress: () => void };

/** The two answers to a suggestion, at the foot of its card. They stack when they do not fit. */
export function DecisionButtons(props: { decline: Choice; accept: Choice }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-4">
      <Button {...props.decline} variant="secondary" isCompact className="min-w-[45%] grow" />
      <Button {...props.accept} isCompact className="min-w-[45%] grow" />
    </View>
  );
}
