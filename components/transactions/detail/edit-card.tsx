import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useSetExcluded } from "@/hooks/use-transaction";
import type { TransactionDetail } from "@/lib/db/transactions";
import { NoteEditor } from "./note-editor";
import { TransactionCategorySheet } from "./transaction-category-sheet";

/** What the user can change: category, note and exclusion. */
export function EditCard({
  detail: { transaction, category },
}: {
  detail: TransactionDetail;
}): ReactNode {
  const { t } = useTranslation();
  const [openEditor, setOpenEditor] = useState<"category" | "note">();
  const { mutate: setExcluded } = useSetExcluded();
  const { id, categorySource, note } = transaction;
  const isUnsorted = category.key === "uncategorised" && categorySource === "default";
  const closeEditor = (): void => setOpenEditor(undefined);
  return (
    <>
      <ListCard>
        <ListRow
          title={t("common.category")}
          subtitle={t(`transactions.detail.source.${isUnsorted ? "none" : categorySource}`)}
          isMultiline
          value={<Text variant="rowTitle">{category.name}</Text>}
          hasChevron
          onPress={() => setOpenEditor("category")}
        />
        <ListRow
          title={t("transactions.note.title")}
          subtitle={note ?? undefined}
          isMultiline
          value={note === null && <Text tone="mutedForeground">{t("transactions.note.add")}</Text>}
          hasChevron
          onPress={() => setOpenEditor("note")}
        />
        <SwitchRow
          title={t("transactions.detail.exclude")}
          subtitle={t("transactions.detail.excludeHint")}
          isOn={transaction.excluded}
          onChange={(excluded) => setExcluded({ id, excluded })}
        />
      </ListCard>
      {openEditor === "category" && (
        <TransactionCategorySheet transaction={transaction} onClose={closeEditor} />
      )}
      {openEditor === "note" && <NoteEditor transaction={transaction} onClose={closeEditor} />}
    </>
  );
}
