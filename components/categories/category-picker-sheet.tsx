import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/sheet";
import { CategoryGrid } from "./category-grid";

type CategoryPickerSheetProps = {
  /** "Category" by default. */
  title?: string;
  selectedCategoryId: string | undefined;
  onSelect: (categoryId: string) => void;
  onClose: () => void;
};

/** A sheet for choosing one category. Choosing closes it. */
export function CategoryPickerSheet(props: CategoryPickerSheetProps): ReactNode {
  const { title, selectedCategoryId, onSelect, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title ?? t("common.category")} onClose={onClose}>
      <CategoryGrid
        selectedCategoryId={selectedCategoryId}
        onSelect={(categoryId) => {
          onSelect(categoryId);
          onClose();
        }}
      />
    </Sheet>
  );
}
