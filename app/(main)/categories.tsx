import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { CategoriesContent } from "@/components/analysis/categories-content";
import { MonthChip } from "@/components/analysis/month-chip";
import { NoDataState } from "@/components/analysis/no-data-state";
import { SelectedAccountChip } from "@/components/analysis/selected-account-chip";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, StackHeader } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useCategoriesReport } from "@/hooks/use-reports";
import type { AnalysisParameters } from "@/lib/navigation";
import type { AnalysisSelection } from "@/lib/reports/analysis-scope";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

const MONTH_COUNTS = [1, 3, 12];

export default function CategoriesRoute(): ReactNode {
  const { t } = useTranslation();
  const { month, accountId } = useLocalSearchParams<AnalysisParameters>();
  const [selection, setSelection] = useState<AnalysisSelection>({ month, accountId });
  const [monthCount, setMonthCount] = useState(1);
  const query = useCategoriesReport(selection, monthCount);
  const scope = query.data?.scope;
  const periodOptions = MONTH_COUNTS.map((count) => ({
    value: count,
    label: count === 1 ? t("analysis.oneMonth") : t("analysis.monthCount", { count }),
  }));

  return (
    <Screen
      header={
        <StackHeader
          title={t("analysis.categories.title")}
          accessory={<MonthChip scope={scope} onChange={setSelection} />}
        />
      }
    >
      <ScrollContent>
        <SegmentedControl
          label={t("analysis.period")}
          options={periodOptions}
          value={monthCount}
          onChange={setMonthCount}
        />
        {scope && <SelectedAccountChip selection={scope} onChange={setSelection} />}
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {(report) => (report ? <CategoriesContent report={report} /> : <NoDataState />)}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
