import { cx } from "class-variance-authority";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CATEGORY_ICONS, getCategoryIcon } from "@/components/categories/category-icons";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { playSelectionHaptic } from "@/lib/haptics";
import { CATEGORY_COLORS } from "./category-colors";

/** The dashed circle is reserved for Uncategorised. */
const ICON_NAMES = Object.keys(CATEGORY_ICONS).filter((name) => name !== "circle-dashed");

type PickerProps = { value: string; onChange: (value: string) => void };

type OptionGridProps = PickerProps & {
  label: string;
  options: { value: string; label: string }[];
  renderOption: (value: string, isSelected: boolean) => ReactNode;
};

function OptionGrid({ label, options, value, onChange, renderOption }: OptionGridProps): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="captionStrong" tone="mutedForeground" className="px-1">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="h-11 w-[16.66%] items-center justify-center active:opacity-60"
          >
            {renderOption(option.value, option.value === value)}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function ColorPicker(props: PickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionGrid
      {...props}
      label={t("settings.categories.color")}
      options={CATEGORY_COLORS.map(({ name, color }) => ({
        value: color,
        label: t(`settings.categories.colors.${name}`),
      }))}
      renderOption={(color, isSelected) => (
        <View
          className={cx(
            "items-center justify-center rounded-full",
            isSelected ? "h-10 w-10" : "h-8 w-8",
          )}
          style={{ backgroundColor: color }}
        >
          {isSelected && <Icon icon={Check} tone="onPrimary" />}
        </View>
      )}
    />
  );
}

export function IconPicker({ color, ...props }: PickerProps & { color: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionGrid
      {...props}
      label={t("settings.categories.icon")}
      options={ICON_NAMES.map((name) => ({
        value: name,
        label: t(`settings.categories.icons.${name}`, { defaultValue: name }),
      }))}
      renderOption={(name, isSelected) =>
        isSelected ? (
          <View className="rounded-[14px] border-2" style={{ borderColor: color }}>
            <IconTile icon={getCategoryIcon(name)} color={color} />
          </View>
        ) : (
          <Icon icon={getCategoryIcon(name)} tone="mutedForeground" />
        )
      }
    />
  );
}
