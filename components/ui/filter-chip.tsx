import { cx } from "class-variance-authority";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

type FilterChipProps = {
  label: string;
  onPress: () => void;
  isActive?: boolean;
  /** The chip switches on and off, and opens no sheet. */
  isToggle?: boolean;
  /** Shows a remove button while the chip is active. */
  onRemove?: () => void;
};

export function FilterChip(props: FilterChipProps): ReactNode {
  const { label, onPress, isActive = false, isToggle = false, onRemove } = props;
  const { t } = useTranslation();
  const tone = isActive ? "accent" : "foreground";
  const isRemovable = isActive && onRemove !== undefined;
  return (
    <View className="shrink flex-row">
      {/* The pill is 36 points high; the buttons above it are 44. */}
      <View
        className={cx(
          "absolute inset-x-0 inset-y-1 rounded-full border",
          isActive ? "border-primary/0 bg-primary/20" : "border-border/100 bg-card/100",
        )}
      />
      <Pressable
        role={isToggle ? "switch" : "button"}
        aria-checked={isToggle ? isActive : undefined}
        onPress={onPress}
        className={cx(
          "min-h-11 shrink flex-row items-center gap-1 py-2 pl-3 active:opacity-60",
          !isRemovable && "pr-3",
        )}
      >
        <Text
          variant="captionStrong"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="max-w-48 shrink"
        >
          {label}
        </Text>
        {!isToggle && !isRemovable && <Icon icon={ChevronDown} size={15} tone={tone} />}
      </Pressable>
      {isRemovable && (
        <Pressable
          role="button"
          aria-label={t("common.removeFilter", { label })}
          onPress={onRemove}
          hitSlop={{ left: 6, right: 6 }}
          className="w-8 justify-center pl-1.5 active:opacity-60"
        >
          <Icon icon={X} size={15} tone={tone} />
        </Pressable>
      )}
    </View>
  );
}

/** A row of chips that scrolls sideways from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
