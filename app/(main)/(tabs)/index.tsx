import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { AccountFilterChip } from "@/components/accounts/account-filter-chip";
import { FirstImportPrompt } from "@/components/overview/first-import-prompt";
import { MonthSelector } from "@/components/overview/month-selector";
import { OverviewContent } from "@/components/overview/overview-content";
import { OverviewSkeleton } from "@/components/overview/overview-skeleton";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, TabHeader } from "@/components/ui/screen";
import { useOverviewReport } from "@/hooks/use-reports";
import type { IsoMonth } from "@/lib/dates/iso-month";
import { selectMonth } from "@/lib/reports/analysis-scope";
import { selectionChanged } from "@/store/overview-slice";
import { useAppSelector } from "@/store/store";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function OverviewRoute(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { selection, importCount } = useAppSelector((state) => state.overview);
  const query = useOverviewReport(selection);
  const scope = query.data?.scope;

  const handleSelectMonth = (month: IsoMonth): void => {
    if (scope) dispatch(selectionChanged(selectMonth(scope, month)));
  };
  const accountChip = scope && (
    <AccountFilterChip
      accountId={scope.accountId}
      onChange={(accountId) => dispatch(selectionChanged({ month: selection.month, accountId }))}
    />
  );

  return (
    <Screen header={<TabHeader title={t("common.tabs.index")} accessory={accountChip} />}>
      {scope && <MonthSelector scope={scope} onSelect={handleSelectMonth} />}
      <ScrollContent key={importCount}>
        <QueryView query={query} skeleton={<OverviewSkeleton />}>
          {(report) =>
            report ? (
              <OverviewContent report={report} onSelectMonth={handleSelectMonth} />
            ) : (
              <FirstImportPrompt />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
