import { useTranslation } from "react-i18next";
import { countDaysBetween, type IsoDate } from "@/lib/dates/iso-date";
import type { SeriesSummary } from "@/lib/db/series-summaries";
import { isLapsed } from "@/lib/recurring/cadence";
import { isAwaitingStatement } from "@/lib/recurring/group-series";
import { useFormatters } from "./use-formatters";
import { useToday } from "./use-today";

/** A date further from today than this is ambiguous without its year. */
const MAXIMUM_YEARLESS_DAY_COUNT = 330;

type ScheduleText = {
  /** "Monthly · next 14 Jan". */
  shortText: string;
  /** "Monthly · next on 14 January, in 4 days". */
  longText: string;
  /** Says why no charge has appeared; null while the series is on schedule. */
  absence: { reason: "noStatement" | "lapsed"; text: string } | null;
};

export function useScheduleText(series: SeriesSummary): ScheduleText {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const cadence = t(`recurring.cadence.${series.cadence}`);
  const count = countDaysBetween(today, series.nextExpected);

  function describeDate(date: IsoDate, nearStyle: "short" | "dayMonth"): string {
    const isNear = Math.abs(countDaysBetween(today, date)) <= MAXIMUM_YEARLESS_DAY_COUNT;
    return formatDate(date, isNear ? nearStyle : "medium").replaceAll(" ", "\u00A0");
  }

  function describeSchedule(futureKey: "next" | "inDays", date: string): string {
    if (count < 0) return t("recurring.schedule.overdue", { cadence, date });
    if (count === 0) return t("recurring.schedule.today", { cadence });
    if (count === 1) return t("recurring.schedule.tomorrow", { cadence });
    return t(`recurring.schedule.${futureKey}`, { cadence, date, count });
  }

  function describeAbsence(): ScheduleText["absence"] {
    if (isAwaitingStatement(series, today)) {
      const date = describeDate(series.accountEndDate, "dayMonth");
      return { reason: "noStatement", text: t("recurring.noStatement", { date }) };
    }
    if (!isLapsed(series.nextExpected, series.cadence, today)) return null;
    const date = describeDate(series.lastDate, "dayMonth");
    return { reason: "lapsed", text: t("recurring.notCharged", { date }) };
  }

  return {
    shortText: describeSchedule("next", describeDate(series.nextExpected, "short")),
    longText: describeSchedule("inDays", describeDate(series.nextExpected, "dayMonth")),
    absence: describeAbsence(),
  };
}
