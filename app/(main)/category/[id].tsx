import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { CategoryContent } from "@/components/analysis/category-content";
import { MonthChip } from "@/components/analysis/month-chip";
import { NoDataState } from "@/components/analysis/no-data-state";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, StackHeader } from "@/components/ui/screen";
import { SummarySkeleton } from "@/components/ui/skeleton";
import { useCategory } from "@/hooks/use-categories";
import { useCategoryReport } from "@/hooks/use-reports";
import type { AnalysisParameters } from "@/lib/navigation";
import type { AnalysisSelection } from "@/lib/reports/analysis-scope";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function CategoryRoute(): ReactNode {
  const { id, month, accountId } = useLocalSearchParams<AnalysisParameters & { id: string }>();
  const [selection, setSelection] = useState<AnalysisSelection>({ month, accountId });
  const category = useCategory(id);
  const query = useCategoryReport(id, selection);
  const monthChip = <MonthChip scope={query.data?.scope} onChange={setSelection} />;

  return (
    <Screen header={<StackHeader title={category?.name} accessory={monthChip} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<SummarySkeleton />}>
          {(report) =>
            report && category ? (
              <CategoryContent category={category} report={report} onChange={setSelection} />
            ) : (
              <NoDataState />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
