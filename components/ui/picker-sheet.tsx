import type { ReactNode } from "react";
import { View } from "react-native";
import { OptionRow } from "./option-row";
import { Sheet } from "./sheet";

export type PickerOption<Value> = {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
};

type PickerSheetProps<Value> = {
  title: string;
  options: readonly PickerOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** A sheet with one list of choices. Choosing closes it. */
export function PickerSheet<Value extends string | number | null | undefined>(
  props: PickerSheetProps<Value>,
): ReactNode {
  const { title, options, selectedValue, onSelect, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className="-mx-4">
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={String(value)}
            {...rowProps}
            isSelected={value === selectedValue}
            onSelect={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
