import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MappedFile, MappingActions } from "@/hooks/use-import-mapping";
import { DATE_FORMAT_OPTIONS } from "@/lib/statement/column-mapping";
import { SUPPORTED_ENCODINGS } from "@/lib/statement/encodings";
import { listHeaderRowCandidates } from "@/lib/statement/list-columns";
import { PickerField } from "./picker-field";

export type MappingFieldProps = { mapped: MappedFile; actions: MappingActions };

export function DateFormatField({ mapped, actions }: MappingFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      label={t("import.mapping.fields.dateFormat")}
      options={DATE_FORMAT_OPTIONS.map(({ format, example }) => ({
        value: format,
        title: t(`statement.dateFormats.${format}`),
        subtitle: example,
      }))}
      value={mapped.mapping.dateFormat}
      onChange={(dateFormat) => actions.applyPatch({ dateFormat })}
    />
  );
}

export function DecimalSeparatorField({ mapped, actions }: MappingFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      label={t("import.mapping.fields.decimalSeparator")}
      options={[
        { value: ".", title: "1,234.56", subtitle: t("import.mapping.decimals.point") },
        { value: ",", title: "1.234,56", subtitle: t("import.mapping.decimals.comma") },
      ]}
      value={mapped.mapping.decimalSeparator}
      onChange={(decimalSeparator) => actions.applyPatch({ decimalSeparator })}
    />
  );
}

export function SpendingSignField({ mapped, actions }: MappingFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      label={t("import.mapping.fields.spendingSign")}
      options={[
        { value: "negative", title: t("import.mapping.signs.negative"), subtitle: "−12.50" },
        { value: "positive", title: t("import.mapping.signs.positive"), subtitle: "12.50" },
      ]}
      value={mapped.mapping.spendingSign}
      onChange={(spendingSign) => actions.applyPatch({ spendingSign, isSignAnswered: true })}
    />
  );
}

export function HeaderRowField({ mapped, actions }: MappingFieldProps): ReactNode {
  const { t } = useTranslation();
  const rowOptions = listHeaderRowCandidates(mapped.table).map(
    ({ rowIndex, lineNumber, text }) => ({
      value: rowIndex,
      title: t("import.line", { lineNumber }),
      subtitle: text,
    }),
  );
  return (
    <PickerField
      label={t("import.mapping.fields.headerRow")}
      options={[{ value: null, title: t("import.mapping.noHeader") }, ...rowOptions]}
      value={mapped.mapping.headerRowIndex}
      onChange={actions.changeHeaderRow}
    />
  );
}

type EncodingFieldProps = { encoding: string; onChange: (encoding: string) => void };

export function EncodingField({ encoding, onChange }: EncodingFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      label={t("import.mapping.fields.encoding")}
      options={SUPPORTED_ENCODINGS.map((value) => ({
        value,
        title: t(`statement.encodings.${value}`),
      }))}
      value={encoding}
      onChange={onChange}
    />
  );
}
