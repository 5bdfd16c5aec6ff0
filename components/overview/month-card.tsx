import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeBadge } from "@/components/analysis/change-indicator";
import { TrendCard } from "@/components/analysis/trend-card";
import type { Stat } from "@/components/ui/stat-row";
import { useFormatters } from "@/hooks/use-formatters";
import { addMonthsToMonth, getDateInMonth, type IsoMonth } from "@/lib/dates/iso-month";
import { openTransactionList } from "@/lib/navigation";
import { getPeriodFilter } from "@/lib/reports/analysis-scope";
import type { OverviewReport } from "@/lib/reports/overview-report";

type MonthCardProps = { report: OverviewReport; onSelectMonth: (month: IsoMonth) => void };

export function MonthCard({ report, onSelectMonth }: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatDateRange } = useFormatters();
  const { scope, summary, netAmountMinor } = report;
  const { change, cutoffDay, baselineSpendingMinor } = summary;
  const filter = getPeriodFilter(scope);
  const previousMonth = addMonthsToMonth(scope.month, -1);
  const reference =
    cutoffDay === null
      ? formatMonth(previousMonth, "name")
      : formatDateRange(
          {
            startDate: getDateInMonth(previousMonth, 1),
            endDate: getDateInMonth(previousMonth, cutoffDay),
          },
          "short",
        );

  const stats: Stat[] = [
    {
      label: t("overview.income"),
      value: formatMoney(summary.incomeMinor),
      tone: summary.incomeMinor > 0 ? "positive" : "foreground",
      onPress: () => openTransactionList({ ...filter, direction: "in" }),
    },
    {
      label: t("overview.leftOver"),
      value: formatMoney(netAmountMinor),
      onPress: () => openTransactionList(filter),
    },
    ...(baselineSpendingMinor === null
      ? []
      : [{ label: t("analysis.usualMonth"), value: formatMoney(baselineSpendingMinor) }]),
  ];

  return (
    <TrendCard
      label={t("overview.spent")}
      amountMinor={summary.spendingMinor}
      filter={{ ...filter, direction: "out" }}
      badge={change && <ChangeBadge change={change} reference={reference} />}
      chartTotals={summary.chartTotals}
      selectedMonth={scope.month}
      onSelectMonth={onSelectMonth}
      baselineMinor={baselineSpendingMinor}
      stats={stats}
    />
  );
}
