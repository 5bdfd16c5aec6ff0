import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Stat } from "@/components/ui/stat-row";
import { useFormatters } from "@/hooks/use-formatters";
import { divideOrZero } from "@/lib/analysis/divide-or-zero";
import type { Category } from "@/lib/db/schema/categories";
import { type AnalysisSelection, selectMonth } from "@/lib/reports/analysis-scope";
import type { CategoryReport } from "@/lib/reports/category-report";
import { ChangeBadge } from "./change-indicator";
import { TrendCard } from "./trend-card";
import { useUsualReference } from "./use-usual-reference";

type CategoryTrendProps = {
  category: Category;
  report: CategoryReport;
  onChange: (selection: AnalysisSelection) => void;
};

/** The spending of one category by month, or its income when it is Income without spending. */
export function CategoryTrend({ category, report, onChange }: CategoryTrendProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatNumber } = useFormatters();
  const getUsualReference = useUsualReference();
  const { scope, summary, filter } = report;
  const { spendingMinor, paymentCount, baselineSpendingMinor, change } = summary;
  const month = formatMonth(scope.month, "name");
  const chartProps = {
    chartTotals: summary.chartTotals,
    selectedMonth: scope.month,
    color: category.color,
    onSelectMonth: (selectedMonth: string) => onChange(selectMonth(scope, selectedMonth)),
  };

  if (category.key === "income" && spendingMinor === 0) {
    return (
      <TrendCard
        {...chartProps}
        label={t("analysis.category.receivedIn", { month })}
        amountMinor={summary.incomeMinor}
        filter={{ ...filter, direction: "in" }}
        stats={[]}
      />
    );
  }

  const baselineStats: Stat[] =
    baselineSpendingMinor === null
      ? []
      : [{ label: t("analysis.usualMonth"), value: formatMoney(baselineSpendingMinor) }];
  return (
    <TrendCard
      {...chartProps}
      label={t("analysis.category.spentIn", { month })}
      amountMinor={spendingMinor}
      filter={{ ...filter, direction: "out" }}
      badge={
        change && (
          <ChangeBadge
            change={change}
            reference={getUsualReference(scope.month, summary.cutoffDay)}
          />
        )
      }
      baselineMinor={baselineSpendingMinor}
      stats={[
        ...baselineStats,
        { label: t("analysis.payments"), value: formatNumber(paymentCount) },
        {
          label: t("analysis.perPayment"),
          value: formatMoney(divideOrZero(spendingMinor, paymentCount)),
        },
      ]}
    />
  );
}
