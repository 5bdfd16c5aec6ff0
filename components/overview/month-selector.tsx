import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { MonthPickerSheet } from "@/components/analysis/month-picker-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import type { IsoMonth } from "@/lib/dates/iso-month";
import type { AnalysisScope } from "@/lib/reports/analysis-scope";

type MonthSelectorProps = { scope: AnalysisScope; onSelect: (month: IsoMonth) => void };

/** The arrows step through the months that have data; the title opens all of them. */
export function MonthSelector({ scope, onSelect }: MonthSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const previousMonth = scope.monthsWithData.find((month) => month < scope.month);
  const nextMonth = scope.monthsWithData.findLast((month) => month > scope.month);
  const title = formatMonth(scope.month, "long");
  return (
    <View className="-mt-2 flex-row items-center justify-between px-3 pb-1">
      <IconButton
        icon={ChevronLeft}
        label={t("overview.previousMonth")}
        tone="mutedForeground"
        isDisabled={!previousMonth}
        onPress={() => previousMonth && onSelect(previousMonth)}
      />
      <Pressable
        role="button"
        aria-label={t("overview.chooseMonth", { month: title })}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 shrink justify-center rounded-full px-4 active:bg-muted"
      >
        <Text variant="button" maxFontSizeMultiplier={1.5} className="text-center">
          {title}
        </Text>
      </Pressable>
      <IconButton
        icon={ChevronRight}
        label={t("overview.nextMonth")}
        tone="mutedForeground"
        isDisabled={!nextMonth}
        onPress={() => nextMonth && onSelect(nextMonth)}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          accountId={scope.accountId}
          selectedMonth={scope.month}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
