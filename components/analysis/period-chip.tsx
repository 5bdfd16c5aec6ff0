import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FilterChip } from "@/components/ui/filter-chip";
import { ListRow } from "@/components/ui/list-row";
import { OptionRow } from "@/components/ui/option-row";
import { Sheet } from "@/components/ui/sheet";
import { useFormatters } from "@/hooks/use-formatters";
import { addMonthsToMonth, type IsoMonth } from "@/lib/dates/iso-month";
import type { AnalysisScope } from "@/lib/reports/analysis-scope";
import { MonthPickerSheet } from "./month-picker-sheet";

/** Null stands for all time. */
const MONTH_COUNTS = [1, 3, 12, null];

type PeriodChipProps = {
  scope: AnalysisScope;
  monthCount: number | null;
  onChange: (period: { month: IsoMonth; monthCount: number | null }) => void;
};

/** Chooses one month, the 3 or 12 months that end with it, or all time. */
export function PeriodChip({ scope, monthCount, onChange }: PeriodChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [openSheet, setOpenSheet] = useState<"period" | "month" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const endMonthText = formatMonth(scope.month, "short");

  const getLabel = (count: number | null): string => {
    if (count === null) return t("analysis.allTime");
    return count === 1 ? endMonthText : t("analysis.monthCount", { count });
  };
  const getRangeText = (count: number | null): string | undefined =>
    count === null || count === 1
      ? undefined
      : `${formatMonth(addMonthsToMonth(scope.month, 1 - count), "short")} – ${endMonthText}`;

  return (
    <>
      <FilterChip label={getLabel(monthCount)} onPress={() => setOpenSheet("period")} />
      {openSheet === "period" && (
        <Sheet title={t("analysis.period")} onClose={closeSheet}>
          <View className="-mx-4">
            <View role="radiogroup" aria-label={t("analysis.period")}>
              {MONTH_COUNTS.map((count) => (
                <OptionRow
                  key={String(count)}
                  title={getLabel(count)}
                  subtitle={getRangeText(count)}
                  isSelected={count === monthCount}
                  onSelect={() => {
                    onChange({ month: scope.month, monthCount: count });
                    closeSheet();
                  }}
                />
              ))}
            </View>
            <ListRow
              title={t("analysis.otherMonth")}
              hasChevron
              onPress={() => setOpenSheet("month")}
            />
          </View>
        </Sheet>
      )}
      {openSheet === "month" && (
        <MonthPickerSheet
          accountId={scope.accountId}
          selectedMonth={scope.month}
          onSelect={(month) => onChange({ month, monthCount: 1 })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
