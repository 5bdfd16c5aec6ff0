import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TransferList, TransfersDone } from "@/components/transfers/transfer-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, StackHeader } from "@/components/ui/screen";
import { TotalSkeleton } from "@/components/ui/skeleton";
import { useTransferSuggestions } from "@/hooks/use-transfers";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function TransfersRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useTransferSuggestions();
  return (
    <Screen header={<StackHeader title={t("transfers.title")} />}>
      {query.isSuccess && query.data.length > 0 ? (
        <TransferList pairs={query.data} />
      ) : (
        <ScrollContent>
          <QueryView query={query} skeleton={<TotalSkeleton />}>
            {() => <TransfersDone />}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
