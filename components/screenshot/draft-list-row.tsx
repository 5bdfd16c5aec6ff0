import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { getCategoryIcon } from "@/components/categories/category-icons";
import { RowAmount } from "@/components/import/row-parts";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import type { PreparedImport } from "@/lib/import/prepared-import";
import type { DraftRow } from "@/lib/screenshot/draft-row";
import { ConfirmControl } from "./confirm-control";
import { DraftBadges } from "./draft-badges";

function RowCaption({ date, categoryId }: { date: string; categoryId?: string }): ReactNode {
  const { formatDate } = useFormatters();
  const category = useCategory(categoryId);
  const CategoryIcon = getCategoryIcon(category?.icon);
  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      {date !== "" && (
        <Text variant="caption" tone="mutedForeground">
          {formatDate(date, "medium")}
        </Text>
      )}
      {category && (
        <View className="shrink flex-row items-center gap-1">
          <CategoryIcon size={14} color={category.color} aria-hidden />
          <Text variant="caption" tone="mutedForeground" className="shrink">
            {category.name}
          </Text>
        </View>
      )}
    </View>
  );
}

type DraftListRowProps = {
  draft: DraftRow;
  preview: PreparedImport;
  accountCurrency: string;
  onEdit: () => void;
};

/** A recognised row with its description in full, because the user compares it with the image. */
export function DraftListRow(props: DraftListRowProps): ReactNode {
  const { draft, preview, accountCurrency, onEdit } = props;
  const { lineNumber, values, parsedRow } = draft;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const duplicate = preview.likelyDuplicates.find(({ row }) => row.lineNumber === lineNumber);
  const preparedRow =
    duplicate?.row ?? preview.newRows.find((row) => row.lineNumber === lineNumber);
  const description = values.description || t("import.noDescription");

  return (
    <View className="flex-row">
      <ConfirmControl draft={draft} description={description} onFix={onEdit} />
      <Pressable
        role="button"
        onPress={onEdit}
        className="min-h-16 flex-1 justify-center gap-0.5 py-3 pr-4 active:opacity-60"
      >
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="rowTitle" className="max-w-full grow basis-24">
            {description}
          </Text>
          {parsedRow ? (
            <RowAmount row={parsedRow} />
          ) : (
            <Text variant="amount" tone="mutedForeground">
              {values.amountText}
            </Text>
          )}
        </View>
        <RowCaption date={values.date} categoryId={values.categoryId ?? preparedRow?.categoryId} />
        <DraftBadges
          draft={draft}
          accountCurrency={accountCurrency}
          isLikelyDuplicate={duplicate !== undefined}
        />
        {duplicate && (
          <Text variant="caption" tone="warning" className="pt-0.5">
            {t("screenshot.review.resembles", {
              merchantName: duplicate.storedRow.merchantName,
              date: formatDate(duplicate.storedRow.date, "short"),
            })}
          </Text>
        )}
      </Pressable>
    </View>
  );
}
