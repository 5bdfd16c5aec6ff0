import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { GroupLabel } from "@/components/ui/section-header";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useMonthsWithData } from "@/hooks/use-months";
import { groupBy } from "@/lib/collections";
import type { IsoMonth } from "@/lib/dates/iso-month";
import { playSelectionHaptic } from "@/lib/haptics";

type MonthPickerSheetProps = {
  accountId?: string;
  selectedMonth: IsoMonth | undefined;
  onSelect: (month: IsoMonth) => void;
  onClose: () => void;
};

/** Every month that has data, by year, newest year first. Choosing closes it. */
export function MonthPickerSheet(props: MonthPickerSheetProps): ReactNode {
  const { accountId, selectedMonth, onSelect, onClose } = props;
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { data: months = [] } = useMonthsWithData(accountId);
  const monthsByYear = groupBy(months, (month) => month.slice(0, 4));

  const renderMonth = (month: IsoMonth): ReactNode => {
    const isSelected = month === selectedMonth;
    return (
      <View key={month} className="w-1/4 p-1">
        <Pressable
          role="radio"
          aria-checked={isSelected}
          aria-label={formatMonth(month, "long")}
          onPress={() => {
            playSelectionHaptic();
            onSelect(month);
            onClose();
          }}
          className={cx(
            "min-h-11 items-center justify-center rounded-tile active:opacity-70",
            isSelected ? "bg-primary" : "bg-muted",
          )}
        >
          <Text
            variant="rowTitle"
            tone={isSelected ? "onPrimary" : "foreground"}
            maxFontSizeMultiplier={1.5}
          >
            {formatMonth(month, "shortName")}
          </Text>
        </Pressable>
      </View>
    );
  };

  return (
    <Sheet title={t("common.month")} onClose={onClose}>
      <View className="-mt-3 gap-2">
        {[...monthsByYear].map(([year, yearMonths]) => (
          <View key={year} className="gap-2">
            <GroupLabel title={year} />
            <View role="radiogroup" aria-label={year} className="-mx-1 flex-row flex-wrap">
              {yearMonths.toReversed().map(renderMonth)}
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
