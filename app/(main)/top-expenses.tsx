import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { NoDataState } from "@/components/analysis/no-data-state";
import { PeriodChip } from "@/components/analysis/period-chip";
import { RankingControls } from "@/components/analysis/ranking-controls";
import { RankingList } from "@/components/analysis/ranking-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, StackHeader } from "@/components/ui/screen";
import { TotalSkeleton } from "@/components/ui/skeleton";
import { useTopExpenses } from "@/hooks/use-reports";
import type { AnalysisParameters } from "@/lib/navigation";
import type { RankingSelection } from "@/lib/reports/top-expenses-report";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function TopExpensesRoute(): ReactNode {
  const { t } = useTranslation();
  const { month, accountId, grouping } = useLocalSearchParams<
    AnalysisParameters & { grouping?: "merchants" }
  >();
  const [selection, setSelection] = useState<RankingSelection>({
    month,
    accountId,
    grouping: grouping ?? "payments",
    monthCount: 1,
    isRecurringHidden: false,
  });
  const updateSelection = (changes: Partial<RankingSelection>): void =>
    setSelection({ ...selection, ...changes });
  const query = useTopExpenses(selection);
  const scope = query.data?.pages[0]?.scope;
  const periodChip = scope && (
    <PeriodChip scope={scope} monthCount={selection.monthCount} onChange={updateSelection} />
  );

  return (
    <Screen header={<StackHeader title={t("analysis.topExpenses.title")} accessory={periodChip} />}>
      <RankingControls selection={selection} onChange={updateSelection} />
      <QueryView
        query={query}
        skeleton={
          <ScrollContent>
            <TotalSkeleton />
          </ScrollContent>
        }
      >
        {({ pages }) =>
          pages[0] ? (
            <RankingList
              firstPage={pages[0]}
              entries={pages.flatMap((page) => page?.entries ?? [])}
              onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
              onShowAll={() =>
                setSelection({
                  grouping: selection.grouping,
                  monthCount: null,
                  isRecurringHidden: false,
                })
              }
            />
          ) : (
            <NoDataState />
          )
        }
      </QueryView>
    </Screen>
  );
}
