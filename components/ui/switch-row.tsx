import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { playSelectionHaptic } from "@/lib/haptics";
import { ListRow } from "./list-row";

const THUMB_TRAVEL = 18;
const THUMB_DURATION_MS = 150;

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A setting that is on or off. The whole row is the switch. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS });
    return { transform: [{ translateX }] };
  });
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      isMultiline
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      trailing={
        <View
          className={cx(
            "w-[46px] rounded-full p-0.5",
            isOn ? "bg-primary" : "bg-muted-foreground/40",
          )}
        >
          <Animated.View style={[{ width: 24 }, thumbStyle]}>
            <View className="h-6 w-6 rounded-full bg-on-primary" />
          </Animated.View>
        </View>
      }
    />
  );
}
