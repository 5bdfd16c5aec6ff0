import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getCategoryIcon } from "@/components/categories/category-icons";
import { ListCard } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import type { Category } from "@/lib/db/schema/categories";
import { openTransactionList } from "@/lib/navigation";
import type { AnalysisSelection } from "@/lib/reports/analysis-scope";
import type { CategoryReport } from "@/lib/reports/category-report";
import { CategoryRankings } from "./category-rankings";
import { CategoryTrend } from "./category-trend";
import { CoverageNotes } from "./coverage-notes";
import { SelectedAccountChip } from "./selected-account-chip";

type SectionProps = { category: Category; report: CategoryReport };

type CategoryContentProps = SectionProps & { onChange: (selection: AnalysisSelection) => void };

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
      {summary.paymentCount > 0 && <CategoryRankings category={category} report={report} />}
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
