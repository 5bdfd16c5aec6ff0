import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecurringSkeleton } from "@/components/recurring/recurring-skeleton";
import { SeriesList } from "@/components/recurring/series-list";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, TabHeader } from "@/components/ui/screen";
import { useSeriesSummaries } from "@/hooks/use-recurring-series";
import { openImport } from "@/lib/navigation";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function RecurringRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useSeriesSummaries();
  return (
    <Screen header={<TabHeader title={t("recurring.title")} />}>
      {query.isSuccess && query.data.length > 0 ? (
        <SeriesList seriesList={query.data} />
      ) : (
        <ScrollContent>
          <QueryView query={query} skeleton={<RecurringSkeleton />}>
            {() => (
              <EmptyState
                icon={Repeat}
                title={t("recurring.empty.title")}
                message={t("recurring.empty.message")}
                action={{ label: t("recurring.empty.action"), onPress: openImport }}
              />
            )}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
