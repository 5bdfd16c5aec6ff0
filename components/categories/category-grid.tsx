import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui/text";
import { useCategories } from "@/hooks/use-categories";
import { useHasLargeText } from "@/hooks/use-theme";
import type { CategoryKey } from "@/lib/categorization/system-categories";
import { playSelectionHaptic } from "@/lib/haptics";
import { CategoryTile } from "./category-tile";

type CategoryGridProps = {
  selectedCategoryId: string | undefined;
  /** System categories that are not offered. */
  hiddenCategoryKeys?: CategoryKey[];
  onSelect: (categoryId: string) => void;
};

/** Every category as a tile to choose from. */
export function CategoryGrid(props: CategoryGridProps): ReactNode {
  const { selectedCategoryId, hiddenCategoryKeys = [], onSelect } = props;
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  const offeredCategories = categories.filter(
    ({ key }) => !key || !hiddenCategoryKeys.includes(key),
  );
  const widthClass = useHasLargeText() ? "w-1/2" : "w-1/3";
  return (
    <View role="radiogroup" aria-label={t("common.category")} className="flex-row flex-wrap">
      {offeredCategories.map((category) => {
        const isSelected = category.id === selectedCategoryId;
        return (
          <Pressable
            key={category.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onSelect(category.id);
            }}
            className={cx(
              "items-center gap-1.5 rounded-button border py-2.5 active:opacity-60",
              widthClass,
              isSelected ? "border-primary/100 bg-primary/10" : "border-primary/0 bg-primary/0",
            )}
          >
            <CategoryTile category={category} size="small" />
            <Text
              variant="caption"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              className="text-center"
            >
              {category.name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
