import { revalidateLogic, useField, useForm, useStore } from "@tanstack/react-form";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { CategoryPickerSheet } from "@/components/categories/category-picker-sheet";
import { EditSheet } from "@/components/ui/edit-sheet";
import { translateFieldError } from "@/components/ui/field-error";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TextField } from "@/components/ui/text-field";
import type { ReviewedScreenshot } from "@/hooks/use-import-screenshot";
import { useSuggestedCategoryId } from "@/hooks/use-screenshot-preview";
import { useToday } from "@/hooks/use-today";
import type { DraftRow } from "@/lib/screenshot/draft-row";
import { createScreenshotRowSchema } from "@/lib/validation/screenshot-row-schema";
import { rowEdited } from "@/store/import-wizard-slice";
import { DayPickerSheet } from "./day-picker-sheet";
import { EditorLinks, type EditorSheetName } from "./editor-links";
import { ImageSheet } from "./image-sheet";

const DIRECTIONS = ["out", "in"] as const;

type RowEditorSheetProps = { draft: DraftRow; reviewed: ReviewedScreenshot; onClose: () => void };

/** Edits every field of one recognised row. Saving does not confirm the row. */
export function RowEditorSheet({ draft, reviewed, onClose }: RowEditorSheetProps): ReactNode {
  const { lineNumber, currency } = draft;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [openSheet, setOpenSheet] = useState<EditorSheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const form = useForm({
    defaultValues: draft.values,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createScreenshotRowSchema(currency, useToday()) },
    onSubmit: ({ value }) => {
      dispatch(rowEdited({ lineNumber, values: value }));
      onClose();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const dateField = useField({ form, name: "date" });
  const directionField = useField({ form, name: "direction" });
  const categoryField = useField({ form, name: "categoryId" });
  const suggestedCategoryId = useSuggestedCategoryId(reviewed.account, values);
  const categoryId = values.categoryId ?? suggestedCategoryId;

  const renderTextField = (name: "description" | "amountText", label: string): ReactNode => (
    <form.Field name={name}>
      {(field) => (
        <TextField
          label={label}
          value={field.state.value}
          onChangeText={field.handleChange}
          errorMessage={translateFieldError(t, field.state.meta.errors)}
          inputMode={name === "amountText" ? "decimal" : "text"}
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </form.Field>
  );

  return (
    <>
      <EditSheet
        title={t("screenshot.editor.title")}
        hasChanges={hasChanges}
        saveStatus="idle"
        onSave={() => form.handleSubmit()}
        onClose={onClose}
      >
        {renderTextField("description", t("screenshot.editor.description"))}
        {renderTextField("amountText", t("screenshot.editor.amount", { currency }))}
        <SegmentedControl
          label={t("screenshot.editor.direction")}
          options={DIRECTIONS.map((value) => ({
            value,
            label: t(`import.mapping.questions.${value}`),
          }))}
          value={values.direction}
          onChange={directionField.handleChange}
        />
        <EditorLinks
          date={values.date}
          dateError={translateFieldError(t, dateField.state.meta.errors)}
          categoryId={categoryId}
          onOpen={setOpenSheet}
        />
      </EditSheet>
      {openSheet === "date" && (
        <DayPickerSheet
          selectedDate={values.date}
          onSelect={dateField.handleChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === "category" && (
        <CategoryPickerSheet
          selectedCategoryId={categoryId}
          onSelect={categoryField.handleChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === "image" && <ImageSheet image={reviewed.image} onClose={closeSheet} />}
    </>
  );
}
