import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { FieldRow } from "@/components/ui/field-row";
import type { PickerOption } from "@/components/ui/picker-sheet";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import {
  type ColumnField,
  createColumnPatch,
  type MappingPatch,
} from "@/lib/import/correct-mapping";
import type { ColumnMapping } from "@/lib/statement/column-mapping";
import { PickerField } from "./picker-field";

const MAX_SAMPLE_LENGTH = 60;

type ColumnFieldsProps = {
  /** One option for each column of the file. */
  columns: PickerOption<number>[];
  mapping: ColumnMapping;
  onChange: (patch: MappingPatch) => void;
};

export function SingleColumnField(props: ColumnFieldsProps & { field: ColumnField }): ReactNode {
  const { field, columns, mapping, onChange } = props;
  const { t } = useTranslation();
  const noColumn = { value: null, title: t("import.mapping.none") };
  return (
    <PickerField<number | null>
      label={t(`import.mapping.fields.${field}`)}
      options={field === "dateColumn" ? columns : [noColumn, ...columns]}
      value={mapping[field]}
      placeholder={t("import.mapping.choose")}
      onChange={(columnIndex) => onChange(createColumnPatch(field, columnIndex))}
    />
  );
}

export function DescriptionField({ columns, mapping, onChange }: ColumnFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { descriptionColumns } = mapping;
  const label = t("import.mapping.fields.descriptionColumns");
  // A payee column leads the description, although it is chosen under "More options".
  const partColumns = [...new Set([mapping.payeeColumn, ...descriptionColumns])];
  const [name = t("import.mapping.none"), ...otherNames] = partColumns.flatMap(
    (columnIndex) => columns.find(({ value }) => value === columnIndex)?.title ?? [],
  );
  const valueText = otherNames.length > 0 ? `${name} + ${otherNames.length}` : name;

  function setIsIncluded(columnIndex: number, isIncluded: boolean): void {
    const otherColumns = descriptionColumns.filter((index) => index !== columnIndex);
    onChange({ descriptionColumns: isIncluded ? [...otherColumns, columnIndex] : otherColumns });
  }

  return (
    <>
      <FieldRow label={label} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Text tone="mutedForeground">{t("import.mapping.descriptionHint")}</Text>
          <View className="-mx-4">
            {columns.map(({ value, title, subtitle }) => (
              <SwitchRow
                key={value}
                title={title}
                subtitle={subtitle?.slice(0, MAX_SAMPLE_LENGTH)}
                isOn={descriptionColumns.includes(value)}
                onChange={(isOn) => setIsIncluded(value, isOn)}
              />
            ))}
          </View>
          <Button label={t("import.mapping.done")} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
