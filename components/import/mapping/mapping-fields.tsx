import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { ColumnField } from "@/lib/import/correct-mapping";
import { listColumns } from "@/lib/statement/list-columns";
import { DescriptionField, SingleColumnField } from "./column-fields";
import {
  DateFormatField,
  DecimalSeparatorField,
  EncodingField,
  HeaderRowField,
  type MappingFieldProps,
  SpendingSignField,
} from "./format-fields";

const PAIR_FIELDS: ColumnField[] = ["debitColumn", "creditColumn"];
const EXTRA_FIELDS: ColumnField[] = [
  "directionColumn",
  "feeColumn",
  "statusColumn",
  "payeeColumn",
  "payerColumn",
];

/** Every setting of the mapping: the usual ones first, the rest under "More options". */
export function MappingFields(props: MappingFieldProps): ReactNode {
  const { mapped, actions } = props;
  const { table, mapping } = mapped;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const columns = listColumns(table, mapping).map(({ index, label, sampleValue }) => ({
    value: index,
    title: label || t("import.mapping.columnNumber", { number: index + 1 }),
    subtitle: sampleValue || undefined,
  }));
  const columnProps = { columns, mapping, onChange: actions.applyPatch };
  const renderColumn = (field: ColumnField): ReactNode => (
    <SingleColumnField key={field} field={field} {...columnProps} />
  );
  const hasAmountColumn = mapping.amountColumn !== null;

  return (
    <ListCard>
      {renderColumn("dateColumn")}
      <DescriptionField {...columnProps} />
      {renderColumn("amountColumn")}
      {!hasAmountColumn && PAIR_FIELDS.map(renderColumn)}
      {renderColumn("currencyColumn")}
      {renderColumn("balanceColumn")}
      <DateFormatField {...props} />
      <DecimalSeparatorField {...props} />
      <ListRow
        aria-expanded={isExpanded}
        title={t("import.mapping.moreOptions")}
        titleTone="accent"
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="accent" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && hasAmountColumn && <SpendingSignField {...props} />}
      {isExpanded && hasAmountColumn && PAIR_FIELDS.map(renderColumn)}
      {isExpanded && EXTRA_FIELDS.map(renderColumn)}
      {isExpanded && <HeaderRowField {...props} />}
      {isExpanded && table.encoding !== null && (
        <EncodingField encoding={table.encoding} onChange={actions.changeEncoding} />
      )}
    </ListCard>
  );
}
