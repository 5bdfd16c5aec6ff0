import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "@/components/ui/card";
import { FieldRow } from "@/components/ui/field-row";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";

export type EditorSheetName = "date" | "category" | "image";

type EditorLinksProps = {
  /** "" when the row has no date. */
  date: string;
  dateError: string | undefined;
  categoryId: string | undefined;
  onOpen: (sheetName: EditorSheetName) => void;
};

/** The rows of the editor that each open another sheet. */
export function EditorLinks({ date, dateError, categoryId, onOpen }: EditorLinksProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const category = useCategory(categoryId);
  useAnnouncement(dateError);
  return (
    <ListCard>
      <View>
        <FieldRow
          label={t("screenshot.editor.date")}
          valueText={date ? formatDate(date, "medium") : t("screenshot.editor.chooseDate")}
          valueTone={date ? "foreground" : "warning"}
          onPress={() => onOpen("date")}
        />
        {dateError && (
          <Text role="alert" variant="caption" tone="negative" className="px-4 pb-2.5">
            {dateError}
          </Text>
        )}
      </View>
      <FieldRow
        label={t("common.category")}
        valueText={category?.name ?? ""}
        onPress={() => onOpen("category")}
      />
      <ListRow
        title={t("screenshot.review.viewImage")}
        titleTone="accent"
        hasChevron
        onPress={() => onOpen("image")}
      />
    </ListCard>
  );
}
