import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { playSelectionHaptic } from "@/lib/haptics";
import { Text } from "./text";

type SegmentedControlProps<Value> = {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-muted px-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 flex-1 px-0.5 py-1 active:opacity-70"
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View
              className={cx(
                "grow justify-center rounded-full px-1",
                isSelected ? "bg-primary" : "bg-muted",
              )}
            >
              <Text
                variant="rowTitle"
                tone={isSelected ? "onPrimary" : "mutedForeground"}
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
