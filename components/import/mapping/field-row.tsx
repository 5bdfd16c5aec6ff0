import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { type PickerOption, PickerSheet } from "@/components/ui/picker-sheet";
import { Text, type Tone } from "@/components/ui/text";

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

type PickerFieldProps<Value> = {
  label: string;
  options: PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown as a warning when no option has `value`. */
  placeholder?: string;
};

/** A `FieldRow` that opens its options in a sheet. */
export function PickerField<Value extends string | number | null>(
  props: PickerFieldProps<Value>,
): ReactNode {
  const { label, options, value, onChange, placeholder } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedTitle = options.find((option) => option.value === value)?.title;
  const selectedTone = value === null ? "mutedForeground" : "foreground";
  return (
    <>
      <FieldRow
        label={label}
        valueText={selectedTitle ?? placeholder ?? String(value)}
        valueTone={selectedTitle === undefined && placeholder ? "warning" : selectedTone}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
