import { type ReactNode, useState } from "react";
import { FieldRow } from "@/components/ui/field-row";
import { type PickerOption, PickerSheet } from "@/components/ui/picker-sheet";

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
