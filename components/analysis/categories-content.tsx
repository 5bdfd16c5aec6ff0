import ChartPie from "lucide-react-native/icons/chart-pie";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupLabel } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { rankCategoryChanges } from "@/lib/analysis/category-breakdown";
import { openCategory, openTransactionList } from "@/lib/navigation";
import { getPeriodFilter } from "@/lib/reports/analysis-scope";
import type { CategoriesReport } from "@/lib/reports/categories-report";
import { CategoryChangeCard } from "./category-change-card";
import { CategorySpendingRow } from "./category-spending-row";
import { CoverageNotes } from "./coverage-notes";

const CHANGE_CARD_COUNT = 2;

type ReportProps = { report: CategoriesReport };

/** The category's screen shows one month, so a longer period opens its transactions instead. */
function openCategoryDetails({ scope, monthCount }: CategoriesReport, categoryId: string): void {
  if (monthCount === 1)
    openCategory(categoryId, { month: scope.month, accountId: scope.accountId });
  else openTransactionList({ ...getPeriodFilter(scope, monthCount), categoryId, direction: "out" });
}

function ComparisonNote({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { scope, monthCount, isCompared, cutoffDay } = report;
  const basis =
    monthCount === 1
      ? t("analysis.categories.comparedWithUsual")
      : t("analysis.categories.comparedWithPrevious", { count: monthCount });
  const cutoff =
    cutoffDay === null
      ? ""
      : ` ${t("analysis.categories.comparedSoFar", { day: cutoffDay, month: formatMonth(scope.month, "name") })}`;
  return (
    <Text variant="caption" tone="mutedForeground" className="px-1">
      {isCompared ? basis + cutoff : t("analysis.categories.notCompared")}
    </Text>
  );
}

export function CategoriesContent({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (report.categories.length === 0) {
    return (
      <EmptyState
        icon={ChartPie}
        title={t("analysis.categories.emptyTitle")}
        message={t("analysis.categories.emptyMessage")}
      />
    );
  }
  const changes = rankCategoryChanges(report.categories).slice(0, CHANGE_CARD_COUNT);
  return (
    <>
      {changes.length > 0 && (
        <>
          <GroupLabel title={t("analysis.categories.biggestChanges")} />
          <View className="flex-row flex-wrap gap-3">
            {changes.map((entry) => (
              <CategoryChangeCard
                key={entry.categoryId}
                entry={entry}
                onPress={() => openCategoryDetails(report, entry.categoryId)}
              />
            ))}
          </View>
        </>
      )}
      <ComparisonNote report={report} />
      <CoverageNotes scope={report.scope} />
      <GroupLabel title={t("analysis.categories.all")} detail={formatMoney(report.spendingMinor)} />
      <ListCard>
        {report.categories.map((entry) => (
          <CategorySpendingRow
            key={entry.categoryId}
            report={report}
            entry={entry}
            onPress={() => openCategoryDetails(report, entry.categoryId)}
          />
        ))}
      </ListCard>
    </>
  );
}
