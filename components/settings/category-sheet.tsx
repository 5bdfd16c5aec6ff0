import { revalidateLogic, useField, useForm, useStore } from "@tanstack/react-form";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { EditSheet } from "@/components/ui/edit-sheet";
import { translateFieldError } from "@/components/ui/field-error";
import { TextField } from "@/components/ui/text-field";
import { useSaveCategory } from "@/hooks/use-categories";
import type { CategorySummary } from "@/lib/db/categories";
import { showToast } from "@/lib/toast";
import { createCategorySchema } from "@/lib/validation/category-schema";
import { ColorPicker, IconPicker } from "./appearance-pickers";
import { suggestCategoryColor } from "./category-colors";
import { useCategoryDeletion } from "./use-category-deletion";

const DEFAULT_ICON = "tag";

type CategorySheetProps = {
  /** Undefined adds a category. */
  category: CategorySummary | undefined;
  otherCategories: CategorySummary[];
  onClose: () => void;
};

export function CategorySheet(props: CategorySheetProps): ReactNode {
  const { category, otherCategories, onClose } = props;
  const { t } = useTranslation();
  const save = useSaveCategory(() => {
    if (!category) showToast(t("settings.categories.added"));
    onClose();
  });
  const deletion = useCategoryDeletion(category, onClose);
  const nameInputRef = useRef<TextInput>(null);
  const schema = createCategorySchema(otherCategories.map(({ name }) => name));
  const form = useForm({
    defaultValues: {
      name: category?.name ?? "",
      color: category?.color ?? suggestCategoryColor(otherCategories.map(({ color }) => color)),
      icon: category?.icon ?? DEFAULT_ICON,
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => save.mutate({ id: category?.id, ...schema.parse(value) }),
    // On a small phone the name and its error have scrolled out of view above the Save button.
    onSubmitInvalid: () => nameInputRef.current?.focus(),
  });
  const colorField = useField({ form, name: "color" });
  const iconField = useField({ form, name: "icon" });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const color = colorField.state.value;
  const icon = iconField.state.value;
  const isUncategorised = category?.key === "uncategorised";

  return (
    <EditSheet
      title={t(category ? "settings.categories.edit" : "settings.categories.new")}
      hasChanges={hasChanges}
      saveStatus={save.status}
      onSave={() => form.handleSubmit()}
      onClose={onClose}
      deletion={deletion}
    >
      <View className="flex-row items-start gap-3">
        <View className="pt-6">
          <CategoryTile category={{ color, icon }} size="large" />
        </View>
        <View className="flex-1">
          <form.Field name="name">
            {(field) => (
              <TextField
                ref={nameInputRef}
                label={t("settings.categories.name")}
                placeholder={t("settings.categories.namePlaceholder")}
                value={field.state.value}
                onChangeText={field.handleChange}
                errorMessage={translateFieldError(t, field.state.meta.errors)}
                hint={isUncategorised ? t("settings.categories.fallbackHint") : undefined}
                returnKeyType="done"
              />
            )}
          </form.Field>
        </View>
      </View>
      <ColorPicker value={color} onChange={colorField.handleChange} />
      {!isUncategorised && (
        <IconPicker value={icon} color={color} onChange={iconField.handleChange} />
      )}
    </EditSheet>
  );
}
