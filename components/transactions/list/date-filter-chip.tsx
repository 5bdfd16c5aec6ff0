import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { MonthPickerSheet } from "@/components/analysis/month-picker-sheet";
import { FilterChip } from "@/components/ui/filter-chip";
import { useFormatters } from "@/hooks/use-formatters";
import type { DateRange } from "@/lib/dates/iso-date";
import { getMonthRange } from "@/lib/dates/iso-month";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import { getFilterMonth } from "./filter-month";

type DateFilterChipProps = {
  filter: TransactionFilter;
  onChange: (range: Partial<DateRange>) => void;
};

/** Chooses a month, and also shows any other range that the list was opened with. */
export function DateFilterChip({ filter, onChange }: DateFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatMonth } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { startDate, endDate, accountId } = filter;
  const month = getFilterMonth(filter);

  function getLabel(): string {
    if (month) return formatMonth(month, "short");
    if (startDate && endDate) return formatDateRange({ startDate, endDate }, "medium");
    if (startDate) return t("transactions.filter.since", { date: formatDate(startDate, "medium") });
    if (endDate) return t("transactions.filter.until", { date: formatDate(endDate, "medium") });
    return t("common.month");
  }

  return (
    <>
      <FilterChip
        label={getLabel()}
        isActive={Boolean(startDate ?? endDate)}
        onPress={() => setIsOpen(true)}
        onRemove={() => onChange({ startDate: undefined, endDate: undefined })}
      />
      {isOpen && (
        <MonthPickerSheet
          accountId={accountId}
          selectedMonth={month}
          onSelect={(selectedMonth) => onChange(getMonthRange(selectedMonth))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
