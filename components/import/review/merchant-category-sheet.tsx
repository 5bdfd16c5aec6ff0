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

/** Chooses the category for the merchant of `row`, which the import stores as a rule. */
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
        hiddenCategoryKeys={row.amountMinor < 0 ? ["income"] : []}
        selectedCategoryId={row.categoryId}
        onSelect={(categoryId) => {
          dispatch(categoryChosen({ normalizedMerchant, categoryId }));
          onClose();
        }}
      />
    </Sheet>
  );
}
