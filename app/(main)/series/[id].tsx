import { useLocalSearchParams } from "expo-router";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SeriesContent, SeriesFooter } from "@/components/recurring/series-content";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, StackHeader } from "@/components/ui/screen";
import { DetailSkeleton } from "@/components/ui/skeleton";
import { useSeriesDetail } from "@/hooks/use-recurring-series";
import { useToday } from "@/hooks/use-today";
import { goBack } from "@/lib/navigation";
import { getSeriesGroup } from "@/lib/recurring/group-series";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function SeriesRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSeriesDetail(id);
  const today = useToday();
  const series = query.isSuccess ? query.data : null;
  const group = series && getSeriesGroup(series, today);
  const hasFooter = series !== null && (group === "toReview" || group === "dismissed");
  return (
    <Screen header={<StackHeader />} footer={hasFooter && <SeriesFooter series={series} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {() =>
            series ? (
              <SeriesContent series={series} />
            ) : (
              <EmptyState
                icon={Repeat}
                title={t("recurring.series.missingTitle")}
                message={t("recurring.series.missingMessage")}
                action={{ label: t("common.goBack"), onPress: goBack }}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
