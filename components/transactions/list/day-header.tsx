import type { ReactNode } from "react";
import { View } from "react-native";
import { GroupLabel } from "@/components/ui/section-header";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-today";
import { type IsoDate, isSameYear } from "@/lib/dates/iso-date";

type DayHeaderProps = { date: IsoDate; totalMinor: number | undefined };

export function DayHeader({ date, totalMinor }: DayHeaderProps): ReactNode {
  const { formatDate, formatSignedMoney } = useFormatters();
  const isThisYear = isSameYear(date, useToday());
  return (
    <View className="pt-2 pb-3">
      <GroupLabel
        title={formatDate(date, isThisYear ? "weekday" : "weekdayYear")}
        detail={totalMinor === undefined ? undefined : formatSignedMoney(totalMinor)}
      />
    </View>
  );
}
