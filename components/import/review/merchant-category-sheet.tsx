import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { CategoryGrid } from "@/components/categories/category-grid";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { PreparedRow } from "@/lib/import/prepared-import";
import { categoryChosen } from "@/store/import-wizard-slice";

type MerchantCategorySheetProps = {
  row: PreparedRow;
  /** Every row that will be stored. */
  rows: readonly PreparedRow[];
  onClose: () => void;
};

/** Changes the category of all the rows in this import that have the merchant of `row`. */
export function MerchantCategorySheet({
  row,
  rows,
  onClose,
}: MerchantCategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { normalizedMerchant } = row;
  const count = rows.filter((other) => other.normalizedMerchant === normalizedMerchant).length;
  return (
    <Sheet title={row.merchantName} onClose={onClose}>
      <Text tone="mutedForeground">{t("import.review.categoryScope", { count })}</Text>
      <CategoryGrid
        selectedCategoryId={row.categoryId}
        onSelect={(categoryId) => {
          dispatch(categoryChosen({ normalizedMerchant, categoryId }));
          onClose();
        }}
      />
    </Sheet>
  );
}
