import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { CategoryTile } from "@/components/categories/category-tile";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-today";
import { isSameYear } from "@/lib/dates/iso-date";
import type { LikelyDuplicate, PreparedRow } from "@/lib/import/prepared-import";
import type { ReviewItem } from "@/lib/import/review-groups";
import { likelyDuplicateToggled } from "@/store/import-wizard-slice";
import { useAppSelector } from "@/store/store";
import { RejectedLine, RowAmount } from "../row-parts";

function NewRow({ row, onPress }: { row: PreparedRow; onPress: () => void }): ReactNode {
  const { formatDate } = useFormatters();
  const category = useCategory(row.categoryId);
  const isThisYear = isSameYear(row.date, useToday());
  return (
    <ListRow
      leading={<CategoryTile category={category} />}
      title={row.merchantName}
      subtitle={[formatDate(row.date, isThisYear ? "short" : "medium"), category?.name]
        .filter(Boolean)
        .join(" · ")}
      value={<RowAmount row={row} />}
      onPress={onPress}
    />
  );
}

/** Shows no category, because the stored transaction may have been given another. */
function DuplicateRow({ row }: { row: PreparedRow }): ReactNode {
  const { formatDate } = useFormatters();
  const subtitle = formatDate(row.date, "medium");
  return <ListRow title={row.merchantName} subtitle={subtitle} value={<RowAmount row={row} />} />;
}

function LikelyDuplicateRow({ row, storedRow }: LikelyDuplicate): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatSignedMoney } = useFormatters();
  const dispatch = useDispatch();
  const isIncluded = useAppSelector((state) =>
    state.importWizard.includedLineNumbers.includes(row.lineNumber),
  );
  return (
    <SwitchRow
      title={`${row.merchantName} · ${formatSignedMoney(row.amountMinor, row.currency)}`}
      subtitle={t("import.review.resembles", {
        date: formatDate(row.date, "short"),
        merchantName: storedRow.merchantName,
        storedDate: formatDate(storedRow.date, "short"),
      })}
      isOn={isIncluded}
      onChange={() => dispatch(likelyDuplicateToggled(row.lineNumber))}
    />
  );
}

type ReviewRowProps = { item: ReviewItem; onChangeCategory: (row: PreparedRow) => void };

export function ReviewRow({ item, onChangeCategory }: ReviewRowProps): ReactNode {
  const { t } = useTranslation();
  switch (item.group) {
    case "new":
      return <NewRow row={item.row} onPress={() => onChangeCategory(item.row)} />;
    case "duplicates":
      return <DuplicateRow row={item.row} />;
    case "likelyDuplicates":
      return <LikelyDuplicateRow row={item.row} storedRow={item.storedRow} />;
    case "errors": {
      const reason = t(`statement.rowErrors.${item.row.reason}`);
      return <RejectedLine {...item.row} reason={reason} tone="warning" />;
    }
    case "skipped": {
      const reason = t(`statement.skipReasons.${item.row.reason}`);
      return <RejectedLine {...item.row} reason={reason} tone="foreground" />;
    }
  }
}
