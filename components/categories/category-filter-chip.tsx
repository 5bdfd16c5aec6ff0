import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip } from "@/components/ui/filter-chip";
import { useCategory } from "@/hooks/use-categories";
import { CategoryPickerSheet } from "./category-picker-sheet";

type CategoryFilterChipProps = {
  categoryId: string | undefined;
  onChange: (categoryId: string | undefined) => void;
};

export function CategoryFilterChip({ categoryId, onChange }: CategoryFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const category = useCategory(categoryId);
  return (
    <>
      <FilterChip
        label={category?.name ?? t("common.category")}
        isActive={categoryId !== undefined}
        onPress={() => setIsOpen(true)}
        onRemove={() => onChange(undefined)}
      />
      {isOpen && (
        <CategoryPickerSheet
          selectedCategoryId={categoryId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
