import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import type { CalendarDay } from "@/lib/analysis/calendar-grid";

/** expo-localization counts weekdays from Sunday as 1. */
const MONDAY = 2;

/** Returns the device's first day of the week: 0 for Sunday, 1 for Monday. */
export function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? MONDAY) - 1;
}

/** The initials of the weekdays, above a calendar that has `week` as one of its rows. */
export function WeekdayHeader({ week = [] }: { week: CalendarDay[] | undefined }): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden className="flex-row py-1">
      {week.map(({ date }) => (
        <Text key={date} variant="micro" tone="mutedForeground" className="flex-1 text-center">
          {formatDate(date, "weekdayInitial")}
        </Text>
      ))}
    </View>
  );
}
