import { useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DetailContent } from "@/components/transactions/detail/detail-content";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, StackHeader } from "@/components/ui/screen";
import { DetailSkeleton } from "@/components/ui/skeleton";
import { useSingleTap } from "@/hooks/use-single-tap";
import { useDeleteWithUndo, useTransactionDetail } from "@/hooks/use-transaction";
import { goBack } from "@/lib/navigation";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function TransactionRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTransactionDetail(id);
  const deletion = useDeleteWithUndo();
  const handleDelete = useSingleTap(() => deletion.mutate(id, { onSuccess: goBack }));
  // After a deletion from here the screen is already closing, and has nothing to explain.
  const missingState = !deletion.isSuccess && (
    <EmptyState
      icon={SearchX}
      title={t("transactions.detail.missing.title")}
      message={t("transactions.detail.missing.message")}
      action={{ label: t("common.goBack"), onPress: goBack }}
    />
  );
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {(detail) =>
            detail ? (
              <DetailContent
                detail={detail}
                isDeleting={deletion.isPending || deletion.isSuccess}
                onDelete={handleDelete}
              />
            ) : (
              missingState
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
