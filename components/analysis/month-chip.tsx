import { type ReactNode, useState } from "react";
import { FilterChip } from "@/components/ui/filter-chip";
import { useFormatters } from "@/hooks/use-formatters";
import {
  type AnalysisScope,
  type AnalysisSelection,
  selectMonth,
} from "@/lib/reports/analysis-scope";
import { MonthPickerSheet } from "./month-picker-sheet";

type MonthChipProps = {
  scope: AnalysisScope | undefined;
  onChange: (selection: AnalysisSelection) => void;
};

export function MonthChip({ scope, onChange }: MonthChipProps): ReactNode {
  const { formatMonth } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  if (!scope) return null;
  return (
    <>
      <FilterChip label={formatMonth(scope.month, "short")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MonthPickerSheet
          accountId={scope.accountId}
          selectedMonth={scope.month}
          onSelect={(month) => onChange(selectMonth(scope, month))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
