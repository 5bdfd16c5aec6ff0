import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryTile } from "@/components/categories/category-tile";
import { ListCard } from "@/components/ui/card";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import type { Stat } from "@/components/ui/stat-row";
import { useFormatters } from "@/hooks/use-formatters";
import { CHART_MONTH_COUNT } from "@/lib/analysis/chart-window";
import { divideOrZero } from "@/lib/analysis/divide-or-zero";
import { addMonthsToMonth, getMonth, getMonthRange } from "@/lib/dates/iso-month";
import { openCategory, openTransaction, openTransactionList } from "@/lib/navigation";
import type { MerchantReport } from "@/lib/reports/merchant-report";
import { TrendCard } from "./trend-card";

type ReportProps = { report: MerchantReport };

function MerchantTrend({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatNumber } = useFormatters();
  const { scope, filter, totals, allTimeSpendingMinor } = report;
  const isPayer = totals.spendingMinor === 0 && totals.incomeMinor > 0;
  const direction = isPayer ? "in" : "out";
  const { normalizedMerchant, accountId } = filter;
  const stats: Stat[] = [
    { label: t("analysis.payments"), value: formatNumber(totals.paymentCount) },
    {
      label: t("analysis.perPayment"),
      value: formatMoney(divideOrZero(totals.spendingMinor, totals.paymentCount)),
    },
    {
      label: t("analysis.allTime"),
      value: formatMoney(allTimeSpendingMinor),
      onPress: () => openTransactionList({ normalizedMerchant, accountId, direction }),
    },
  ];
  return (
    <TrendCard
      label={t(isPayer ? "analysis.merchant.receivedBetween" : "analysis.merchant.spentBetween", {
        start: formatMonth(addMonthsToMonth(scope.windowEndMonth, 1 - CHART_MONTH_COUNT), "short"),
        end: formatMonth(scope.windowEndMonth, "short"),
      })}
      amountMinor={isPayer ? totals.incomeMinor : totals.spendingMinor}
      filter={{ ...filter, direction }}
      chartTotals={report.chartTotals}
      color={report.latestTransactions[0].category.color}
      onSelectMonth={(month) =>
        openTransactionList({ ...filter, ...getMonthRange(month), direction })
      }
      stats={isPayer ? [] : stats}
    />
  );
}

export function MerchantContent({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatSignedMoney } = useFormatters();
  const { normalizedMerchant, accountId } = report.filter;
  const [latest] = report.latestTransactions;
  return (
    <>
      <MerchantTrend report={report} />
      <ListCard>
        <ListRow
          leading={<CategoryTile category={latest.category} />}
          title={latest.category.name}
          subtitle={t("common.category")}
          hasChevron
          onPress={() =>
            openCategory(latest.category.id, { month: getMonth(latest.date), accountId })
          }
        />
      </ListCard>
      <SectionHeader
        title={t("analysis.merchant.latest")}
        action={{
          label: t("common.seeAll"),
          onPress: () => openTransactionList({ normalizedMerchant, accountId }),
        }}
      />
      <ListCard>
        {report.latestTransactions.map((transaction) => (
          <ListRow
            key={transaction.id}
            title={formatDate(transaction.date, "weekdayYear")}
            subtitle={transaction.accountName}
            value={
              <RowValue text={formatSignedMoney(transaction.amountMinor, transaction.currency)} />
            }
            onPress={() => openTransaction(transaction.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
