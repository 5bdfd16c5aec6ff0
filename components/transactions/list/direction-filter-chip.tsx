import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip } from "@/components/ui/filter-chip";
import { PickerSheet } from "@/components/ui/picker-sheet";
import type { TransactionFilter } from "@/lib/db/transaction-filter";

type Direction = TransactionFilter["direction"];

type DirectionFilterChipProps = { direction: Direction; onChange: (direction: Direction) => void };

export function DirectionFilterChip({ direction, onChange }: DirectionFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t(`transactions.filter.${direction ?? "direction"}`)}
        isActive={direction !== undefined}
        onPress={() => setIsOpen(true)}
        onRemove={() => onChange(undefined)}
      />
      {isOpen && (
        <PickerSheet<Direction>
          title={t("transactions.filter.direction")}
          options={[
            { value: undefined, title: t("transactions.filter.anyDirection") },
            { value: "out", title: t("transactions.filter.out") },
            { value: "in", title: t("transactions.filter.in") },
          ]}
          selectedValue={direction}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
