import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/use-formatters";
import { getDateInMonth, type IsoMonth } from "@/lib/dates/iso-month";

/** Returns a function that names the baseline: "usual", or "usual by 12 Dec" in an incomplete month. */
export function useUsualReference(): (month: IsoMonth, cutoffDay: number | null) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (month, cutoffDay) =>
    cutoffDay === null
      ? t("analysis.change.usual")
      : t("analysis.change.usualSoFar", {
          date: formatDate(getDateInMonth(month, cutoffDay), "short"),
        });
}
