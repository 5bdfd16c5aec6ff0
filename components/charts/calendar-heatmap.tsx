import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { usePalette } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import {
  buildCalendarWeeks,
  type CalendarDay,
  type DailySpending,
  MAX_INTENSITY,
} from "@/lib/analysis/calendar-grid";
import { getDayOfMonth, type IsoDate } from "@/lib/dates/iso-date";
import type { IsoMonth } from "@/lib/dates/iso-month";
import { applyOpacity } from "@/lib/theme/tokens";
import { getFirstWeekday, WeekdayHeader } from "./weekday-header";

const OPACITY_BY_INTENSITY = [0, 0.18, 0.34, 0.55, 1];

function FutureDayCell({ date }: { date: IsoDate }): ReactNode {
  return (
    <View aria-hidden className="h-11 flex-1 items-center justify-center p-0.5">
      <Text variant="caption" tone="mutedForeground" maxFontSizeMultiplier={1.5}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

type DayCellProps = { day: CalendarDay; onSelect: (date: IsoDate) => void };

function DayCell({ day, onSelect }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  if (!day.isInMonth) return <View className="flex-1 p-0.5" />;

  const hasSpending = day.intensity > 0;
  if (day.date > today && !hasSpending) return <FutureDayCell date={day.date} />;
  const date = formatDate(day.date, "dayMonth");
  const tint = applyOpacity(palette.primary, OPACITY_BY_INTENSITY[day.intensity] ?? 0);
  const spendingTone = day.intensity === MAX_INTENSITY ? "onPrimary" : "foreground";
  return (
    <Pressable
      role="button"
      aria-label={
        hasSpending
          ? `${date}, ${formatMoney(day.spendingMinor)}`
          : t("overview.noSpendingOnDay", { date })
      }
      onPress={() => onSelect(day.date)}
      className="h-11 flex-1 p-0.5 active:opacity-60"
    >
      <View
        className="flex-1 items-center justify-center rounded-[10px]"
        style={{ backgroundColor: hasSpending ? tint : palette.muted }}
      >
        <Text
          variant="captionStrong"
          tone={hasSpending ? spendingTone : "mutedForeground"}
          maxFontSizeMultiplier={1.5}
        >
          {getDayOfMonth(day.date)}
        </Text>
      </View>
    </Pressable>
  );
}

type CalendarHeatmapProps = {
  month: IsoMonth;
  days: DailySpending[];
  onSelect: (date: IsoDate) => void;
};

export function CalendarHeatmap({ month, days, onSelect }: CalendarHeatmapProps): ReactNode {
  const weeks = buildCalendarWeeks(month, days, getFirstWeekday());
  return (
    <View className="-m-1">
      <WeekdayHeader week={weeks[0]} />
      {weeks.map((week) => (
        <View key={week[0]?.date} className="flex-row">
          {week.map((day) => (
            <DayCell key={day.date} day={day} onSelect={onSelect} />
          ))}
        </View>
      ))}
    </View>
  );
}
