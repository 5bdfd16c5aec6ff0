import { FlashList } from "@shopify/flash-list";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileX from "lucide-react-native/icons/file-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { CardSegment } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { useContentStyle } from "@/components/ui/screen";
import { GroupLabel } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useCategories } from "@/hooks/use-categories";
import { createFileBatch, type ReviewedFile } from "@/hooks/use-import-review";
import { useImportSave } from "@/hooks/use-import-save";
import type { PreparedRow } from "@/lib/import/prepared-import";
import { applyReviewChoices, listRelevantChoices } from "@/lib/import/review-choices";
import { groupReviewItems, type ReviewGroup } from "@/lib/import/review-groups";
import { goBack } from "@/lib/navigation";
import { useAppSelector } from "@/store/store";
import { CurrencyNotice } from "../currency-notice";
import { WizardButton } from "../wizard-button";
import { WizardScreen } from "../wizard-screen";
import { GroupTabs } from "./group-tabs";
import { MerchantCategorySheet } from "./merchant-category-sheet";
import { ReviewRow } from "./review-row";
import { ReviewSummary } from "./review-summary";

function ListTitle({ group }: { group: ReviewGroup }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <GroupLabel title={t(`import.review.listTitles.${group}`)} />
      <Text variant="caption" tone="mutedForeground" className="px-1">
        {t(`import.review.listHints.${group}`)}
      </Text>
    </View>
  );
}

function EmptyList({ group, hasRows }: { group: ReviewGroup; hasRows: boolean }): ReactNode {
  const { t } = useTranslation();
  const noNewRowsReason = hasRows ? "new" : "unread";
  const reason = group === "duplicates" || group === "errors" ? group : noNewRowsReason;
  return (
    <EmptyState
      icon={reason === "unread" ? FileX : CircleCheck}
      title={t(`import.review.empty.${reason}.title`)}
      message={t(`import.review.empty.${reason}.message`)}
    />
  );
}

export function ReviewStep({ reviewed }: { reviewed: ReviewedFile }): ReactNode {
  const { t } = useTranslation();
  const { statement, prepared, account } = reviewed;
  const saveImport = useImportSave();
  const choices = useAppSelector((state) => state.importWizard);
  const needsDecision = prepared.newRows.length === 0 && prepared.likelyDuplicates.length > 0;
  const [group, setGroup] = useState<ReviewGroup>(needsDecision ? "likelyDuplicates" : "new");
  const [editedRow, setEditedRow] = useState<PreparedRow | null>(null);
  const incomeCategory = useCategories().data?.find(({ key }) => key === "income");
  const rows = applyReviewChoices(prepared, choices, incomeCategory?.id);
  const categoryChoices = listRelevantChoices(choices.categoryChoices, rows);
  const itemsByGroup = groupReviewItems(statement, prepared, rows);
  const items = itemsByGroup[group];

  const header = (
    <View className="gap-3 pb-2">
      <CurrencyNotice statement={statement} account={account} />
      <GroupTabs itemsByGroup={itemsByGroup} selectedGroup={group} onSelect={setGroup} />
      <ReviewSummary accountName={account.name} rows={rows} />
      {items.length > 0 && <ListTitle group={group} />}
    </View>
  );
  const footer =
    rows.length > 0 ? (
      <WizardButton
        label={t("import.review.import", { count: rows.length })}
        onPress={() => saveImport({ ...createFileBatch(reviewed, rows), categoryChoices })}
      />
    ) : (
      <Button variant="secondary" label={t("import.review.done")} onPress={goBack} />
    );
  return (
    <WizardScreen footer={footer}>
      <FlashList
        data={items}
        keyExtractor={(item) => `${item.group}-${item.row.lineNumber}`}
        getItemType={(item) => item.group}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyList group={group} hasRows={statement.rows.length > 0} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <ReviewRow item={item} onChangeCategory={setEditedRow} />
          </CardSegment>
        )}
      />
      {editedRow && (
        <MerchantCategorySheet row={editedRow} rows={rows} onClose={() => setEditedRow(null)} />
      )}
    </WizardScreen>
  );
}
