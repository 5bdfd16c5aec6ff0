import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { playSelectionHaptic } from "@/lib/haptics";
import { Icon } from "./icon";
import { ListRow } from "./list-row";

type OptionRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
};

/** One choice among several, with a tick when it is selected. */
export function OptionRow({ isSelected, onSelect, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      titleTone={isSelected ? "accent" : "foreground"}
      trailing={isSelected && <Icon icon={Check} tone="accent" />}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
    />
  );
}
