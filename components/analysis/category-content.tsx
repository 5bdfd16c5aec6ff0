import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getCategoryIcon } from "@/components/categories/category-icons";
import { ShareBar } from "@/components/charts/share-bar";
import { ListCard } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import type { Stat } from "@/components/ui/stat-row";
import { useFormatters } from "@/hooks/use-formatters";
import { divideOrZero } from "@/lib/analysis/monthly-total";
import type { Category } from "@/lib/db/schema/categories";
import { openMerchant, openTransactionList } from "@/lib/navigation";
import { type AnalysisSelection, selectMonth } from "@/lib/reports/analysis-scope";
import type { CategoryReport } from "@/lib/reports/category-report";
import { ChangeBadge } from "./change-indicator";
import { CoverageNotes } from "./coverage-notes";
import { PaymentRow } from "./payment-row";
import { SelectedAccountChip } from "./selected-account-chip";
import { TrendCard } from "./trend-card";
import { useUsualReference } from "./use-usual-reference";

type SectionProps = { category: Category; report: CategoryReport };

type CategoryContentProps = SectionProps & { onChange: (selection: AnalysisSelection) => void };

function CategoryTrend({ category, report, onChange }: CategoryContentProps): ReactNode {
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

function Refunds({ category, report: { summary, filter } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  if (summary.incomeMinor === 0 || category.key === "income") return null;
  return (
    <ListCard>
      <ListRow
        title={t("analysis.category.refunds")}
        value={<RowValue text={formatSignedMoney(summary.incomeMinor)} tone="positive" />}
        hasChevron
        onPress={() => openTransactionList({ ...filter, direction: "in" })}
      />
      <ListRow
        title={t("analysis.category.net")}
        value={<RowValue text={formatMoney(summary.spendingMinor - summary.incomeMinor)} />}
        hasChevron
        onPress={() => openTransactionList(filter)}
      />
    </ListCard>
  );
}

function Rankings({ category, report }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { scope, summary, filter, topMerchants, topPayments } = report;
  const largestMinor = topMerchants[0]?.spendingMinor ?? 0;
  return (
    <>
      <SectionHeader
        title={t("analysis.category.topMerchants")}
        action={{
          label: t("common.transactionCount", { count: summary.paymentCount }),
          onPress: () => openTransactionList({ ...filter, direction: "out" }),
        }}
      />
      <ListCard>
        {topMerchants.map(({ normalizedMerchant, merchantName, spendingMinor, paymentCount }) => (
          <ListRow
            key={normalizedMerchant}
            title={merchantName}
            subtitle={
              <View className="pt-1.5 pb-1">
                <ShareBar
                  segments={[
                    {
                      key: normalizedMerchant,
                      share: divideOrZero(spendingMinor, largestMinor),
                      color: category.color,
                    },
                  ]}
                />
              </View>
            }
            value={
              <View className="min-w-[88px]">
                <RowValue
                  text={formatMoney(spendingMinor)}
                  caption={t("analysis.paymentCount", { count: paymentCount })}
                />
              </View>
            }
            onPress={() =>
              openMerchant(normalizedMerchant, { month: scope.month, accountId: scope.accountId })
            }
          />
        ))}
      </ListCard>
      <SectionHeader title={t("analysis.category.largestPayments")} />
      <ListCard>
        {topPayments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListCard>
    </>
  );
}

export function CategoryContent({ category, report, onChange }: CategoryContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { scope, summary } = report;
  return (
    <>
      <SelectedAccountChip selection={scope} onChange={onChange} />
      <CategoryTrend category={category} report={report} onChange={onChange} />
      <CoverageNotes scope={scope} />
      <Refunds category={category} report={report} />
      {summary.paymentCount > 0 && <Rankings category={category} report={report} />}
      {summary.paymentCount === 0 && summary.incomeMinor === 0 && (
        <EmptyState
          icon={getCategoryIcon(category.icon)}
          iconColor={category.color}
          title={t("analysis.category.emptyTitle", { month: formatMonth(scope.month, "name") })}
          message={t("analysis.category.emptyMessage")}
        />
      )}
    </>
  );
}
