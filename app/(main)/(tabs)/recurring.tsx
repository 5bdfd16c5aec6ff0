import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SeriesList } from "@/components/recurring/series-list";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, TabHeader } from "@/components/ui/screen";
import { TotalSkeleton } from "@/components/ui/skeleton";
import { useAccounts } from "@/hooks/use-accounts";
import { useSeriesSummaries } from "@/hooks/use-recurring-series";
import { openImport } from "@/lib/navigation";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function RecurringRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useSeriesSummaries();
  const hasTransactions = useAccounts().data?.some(({ coverage }) => coverage !== null);
  return (
    <Screen header={<TabHeader title={t("recurring.title")} />}>
      {query.isSuccess && query.data.length > 0 ? (
        <SeriesList seriesList={query.data} />
      ) : (
        <ScrollContent>
          <QueryView query={query} skeleton={<TotalSkeleton />}>
            {() => (
              <EmptyState
                icon={Repeat}
                title={t("recurring.empty.title")}
                message={t("recurring.empty.message")}
                action={{
                  label: t(hasTransactions ? "recurring.empty.action" : "common.importStatement"),
                  onPress: openImport,
                }}
              />
            )}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
