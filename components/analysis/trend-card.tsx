import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { BarChart } from "@/components/charts/bar-chart";
import { Card } from "@/components/ui/card";
import { HeroAmount } from "@/components/ui/hero-amount";
import { type Stat, StatRow } from "@/components/ui/stat-row";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import type { MonthTotals } from "@/lib/analysis/monthly-total";
import type { IsoMonth } from "@/lib/dates/iso-month";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import { openTransactionList } from "@/lib/navigation";

type TrendCardProps = {
  label: string;
  amountMinor: number;
  /** Selects the transactions behind `amountMinor`. Its direction decides what the bars show. */
  filter: TransactionFilter;
  badge?: ReactNode;
  chartTotals: MonthTotals[];
  /** Without one, every bar is highlighted. */
  selectedMonth?: IsoMonth;
  onSelectMonth: (month: IsoMonth) => void;
  color?: string;
  baselineMinor?: number | null;
  stats: Stat[];
};

/** A large figure above twelve monthly bars and a row of smaller figures. */
export function TrendCard(props: TrendCardProps): ReactNode {
  const { label, amountMinor, filter, badge, chartTotals, selectedMonth, stats } = props;
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const isIncome = filter.direction === "in";
  const bars = chartTotals.map(({ month, spendingMinor, incomeMinor }) => {
    const value = isIncome ? incomeMinor : spendingMinor;
    return {
      key: month,
      value,
      label: formatMonth(month, "initial"),
      accessibilityLabel: `${formatMonth(month, "long")}, ${formatMoney(value)}`,
      isHighlighted: selectedMonth ? month === selectedMonth : value > 0,
    };
  });

  return (
    <Card>
      <View className="min-h-[22px] flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="caption" tone="mutedForeground">
          {label}
        </Text>
        {badge}
      </View>
      <Pressable
        role="button"
        aria-label={t("analysis.showTransactions", { label, amount: formatMoney(amountMinor) })}
        onPress={() => openTransactionList(filter)}
        className="min-h-11 justify-center self-start active:opacity-60"
      >
        <HeroAmount amountMinor={amountMinor} tone={isIncome ? "positive" : "foreground"} />
      </Pressable>
      <BarChart
        bars={bars}
        color={props.color}
        referenceValue={props.baselineMinor}
        selectionRole={selectedMonth ? "radio" : "button"}
        onSelect={props.onSelectMonth}
      />
      {stats.length > 0 && <StatRow stats={stats} />}
    </Card>
  );
}
