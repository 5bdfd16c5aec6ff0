import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CoverageNotes } from "@/components/analysis/coverage-notes";
import { PaymentRow } from "@/components/analysis/payment-row";
import { CalendarHeatmap } from "@/components/charts/calendar-heatmap";
import { useRecurringNotices } from "@/components/recurring/use-recurring-notices";
import { useUncategorisedNotice } from "@/components/transactions/use-uncategorised-notice";
import { useTransferNotice } from "@/components/transfers/use-transfer-notice";
import { Card, ListCard } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { NoticeCard } from "@/components/ui/notice-card";
import { SectionHeader } from "@/components/ui/section-header";
import { useFormatters } from "@/hooks/use-formatters";
import type { IsoMonth } from "@/lib/dates/iso-month";
import { openImport, openTopExpenses, openTransactionList } from "@/lib/navigation";
import { type AnalysisScope, getPeriodFilter } from "@/lib/reports/analysis-scope";
import type { OverviewReport } from "@/lib/reports/overview-report";
import { MissingRatesBanner } from "./missing-rates-banner";
import { MonthCard } from "./month-card";
import { SpendingBreakdown } from "./spending-breakdown";
import { useCategoryInsight } from "./use-category-insight";

function NoSpendingState({ scope }: { scope: AnalysisScope }): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const hasTransactions = scope.monthsWithData.includes(scope.month);
  return (
    <EmptyState
      icon={CalendarX}
      title={t("overview.noSpending.title", { month: formatMonth(scope.month, "name") })}
      message={t(hasTransactions ? "overview.noSpending.uncounted" : "overview.noSpending.message")}
      action={
        hasTransactions
          ? {
              label: t("overview.noSpending.viewTransactions"),
              onPress: () => openTransactionList(getPeriodFilter(scope)),
            }
          : { label: t("common.importStatement"), onPress: openImport }
      }
    />
  );
}

function PaymentSections({ report }: { report: OverviewReport }): ReactNode {
  const { t } = useTranslation();
  const { month, accountId } = report.scope;
  return (
    <>
      <SectionHeader
        title={t("overview.topExpenses")}
        action={{ label: t("common.seeAll"), onPress: () => openTopExpenses({ month, accountId }) }}
      />
      <ListCard>
        {report.topPayments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListCard>
      <SectionHeader title={t("overview.dayByDay")} />
      <Card>
        <CalendarHeatmap
          month={month}
          days={report.days}
          onSelect={(date) => openTransactionList({ accountId, startDate: date, endDate: date })}
        />
      </Card>
    </>
  );
}

type OverviewContentProps = { report: OverviewReport; onSelectMonth: (month: IsoMonth) => void };

export function OverviewContent({ report, onSelectMonth }: OverviewContentProps): ReactNode {
  const insight = useCategoryInsight(report);
  const transferNotice = useTransferNotice();
  const uncategorisedNotice = useUncategorisedNotice();
  const recurringNotices = useRecurringNotices();
  const hasSpending = report.summary.paymentCount > 0;
  return (
    <>
      <MissingRatesBanner currencies={report.currenciesWithoutRate} />
      <MonthCard report={report} onSelectMonth={onSelectMonth} />
      <CoverageNotes scope={report.scope} />
      {/* Only what explains the month's figure comes before the donut. */}
      <NoticeCard notices={[insight, transferNotice]} />
      {hasSpending ? (
        <SpendingBreakdown report={report} />
      ) : (
        <NoSpendingState scope={report.scope} />
      )}
      <NoticeCard notices={[uncategorisedNotice, ...recurringNotices]} />
      {hasSpending && <PaymentSections report={report} />}
    </>
  );
}
