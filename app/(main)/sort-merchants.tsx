import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  MerchantQueue,
  MerchantQueueSkeleton,
} from "@/components/transactions/sort/merchant-queue";
import { SortingFinished } from "@/components/transactions/sort/sorting-finished";
import { SortingFooter } from "@/components/transactions/sort/sorting-footer";
import { SortingProgress } from "@/components/transactions/sort/sorting-progress";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, StackHeader } from "@/components/ui/screen";
import { useMerchantSorting } from "@/hooks/use-merchant-sorting";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function SortMerchantsRoute(): ReactNode {
  const { t } = useTranslation();
  const sorting = useMerchantSorting();
  const { query, currentMerchant, clearSkips } = sorting;
  return (
    <Screen
      header={<StackHeader title={t("transactions.sort.title")} />}
      footer={query.isSuccess && <SortingFooter sorting={sorting} />}
    >
      {/* The key scrolls back to the top, where the next merchant is named. */}
      <ScrollContent key={currentMerchant?.normalizedMerchant}>
        <QueryView query={query} skeleton={<MerchantQueueSkeleton />}>
          {({ summary }) => (
            <>
              <SortingProgress summary={summary} />
              {currentMerchant ? (
                <MerchantQueue merchant={currentMerchant} sorting={sorting} />
              ) : (
                <SortingFinished skippedCount={summary.merchantCount} onRestart={clearSkips} />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
