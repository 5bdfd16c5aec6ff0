import { cx } from "class-variance-authority";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { getFirstWeekday, WeekdayHeader } from "@/components/charts/weekday-header";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-today";
import { buildCalendarWeeks } from "@/lib/analysis/calendar-grid";
import { getDayOfMonth, type IsoDate } from "@/lib/dates/iso-date";
import { addMonthsToMonth, getEarlierMonth, getMonth, type IsoMonth } from "@/lib/dates/iso-month";
import { playSelectionHaptic } from "@/lib/haptics";

const MONTH_STEPS = {
  previousYear: { icon: ChevronsLeft, monthCount: -12 },
  previousMonth: { icon: ChevronLeft, monthCount: -1 },
  nextMonth: { icon: ChevronRight, monthCount: 1 },
  nextYear: { icon: ChevronsRight, monthCount: 12 },
};

type MonthHeaderProps = {
  month: IsoMonth;
  lastMonth: IsoMonth;
  onChange: (month: IsoMonth) => void;
};

function MonthHeader({ month, lastMonth, onChange }: MonthHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const renderStep = (step: keyof typeof MONTH_STEPS): ReactNode => {
    const { icon, monthCount } = MONTH_STEPS[step];
    const targetMonth = getEarlierMonth(addMonthsToMonth(month, monthCount), lastMonth);
    return (
      <IconButton
        icon={icon}
        label={t(`screenshot.dayPicker.${step}`)}
        tone="mutedForeground"
        isDisabled={targetMonth === month}
        onPress={() => onChange(targetMonth)}
      />
    );
  };
  return (
    <View className="flex-row items-center">
      {renderStep("previousYear")}
      {renderStep("previousMonth")}
      <Text
        aria-live="polite"
        variant="button"
        maxFontSizeMultiplier={1.2}
        className="flex-1 text-center"
      >
        {formatMonth(month, "long")}
      </Text>
      {renderStep("nextMonth")}
      {renderStep("nextYear")}
    </View>
  );
}

type DayPickerProps = { selectedDate: IsoDate; onSelect: (date: IsoDate) => void };

function DayCell(props: DayPickerProps & { date: IsoDate; today: IsoDate }): ReactNode {
  const { date, today, selectedDate, onSelect } = props;
  const { formatDate } = useFormatters();
  const isSelected = date === selectedDate;
  const unselectedTone = date === today ? "accent" : "foreground";
  return (
    <Pressable
      role="radio"
      aria-label={formatDate(date, "full")}
      aria-checked={isSelected}
      disabled={date > today}
      onPress={() => {
        playSelectionHaptic();
        onSelect(date);
      }}
      className={cx("flex-1 items-center active:opacity-60", date > today && "opacity-30")}
    >
      <View
        className={cx(
          "h-11 w-11 items-center justify-center rounded-full",
          isSelected ? "bg-primary" : "bg-card",
        )}
      >
        <Text
          variant="rowTitle"
          tone={isSelected ? "onPrimary" : unselectedTone}
          maxFontSizeMultiplier={1.5}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    </Pressable>
  );
}

function DayPicker(props: DayPickerProps): ReactNode {
  const today = useToday();
  const lastMonth = getMonth(today);
  const initialMonth = getEarlierMonth(getMonth(props.selectedDate || today), lastMonth);
  const [month, setMonth] = useState(initialMonth);
  const weeks = buildCalendarWeeks(month, [], getFirstWeekday());
  return (
    <View className="-mx-3.5 gap-2">
      <MonthHeader month={month} lastMonth={lastMonth} onChange={setMonth} />
      <WeekdayHeader week={weeks[0]} />
      {/* Always six weeks high, so that the arrows stay under the finger. */}
      <View role="radiogroup" className="h-[264px]">
        {weeks.map((week) => (
          <View key={week[0]?.date} className="flex-row">
            {week.map(({ date, isInMonth }) =>
              isInMonth ? (
                <DayCell key={date} {...props} date={date} today={today} />
              ) : (
                <View key={date} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** A month grid of the days up to today. `selectedDate` may be "". Choosing closes it. */
export function DayPickerSheet(props: DayPickerProps & { onClose: () => void }): ReactNode {
  const { selectedDate, onSelect, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={t("screenshot.editor.date")} onClose={onClose}>
      <DayPicker
        selectedDate={selectedDate}
        onSelect={(date) => {
          onSelect(date);
          onClose();
        }}
      />
    </Sheet>
  );
}
