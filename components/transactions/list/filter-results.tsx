import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { ScrollContent } from "@/components/ui/screen";
import { ListSkeleton, Skeleton } from "@/components/ui/skeleton";
import { useTransactionPages, useTransactionTotals } from "@/hooks/use-transaction-list";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import { DayGroupedList, type DayGroupedListRef } from "./day-grouped-list";
import { ListHeader } from "./list-header";

type FilterResultsProps = {
  filter: TransactionFilter;
  listRef: Ref<DayGroupedListRef>;
  onClearFilter: () => void;
};

export function FilterResults({ filter, listRef, onClearFilter }: FilterResultsProps): ReactNode {
  const { t } = useTranslation();
  const pagesQuery = useTransactionPages(filter);
  const totalsQuery = useTransactionTotals(filter);
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = pagesQuery;

  if (pagesQuery.isError || totalsQuery.isError) {
    return (
      <ScrollContent>
        <ErrorState onRetry={() => Promise.all([pagesQuery.refetch(), totalsQuery.refetch()])} />
      </ScrollContent>
    );
  }
  if (!pagesQuery.data || !totalsQuery.data) {
    return (
      <ScrollContent>
        <Skeleton className="mt-2 h-3 w-28" />
        <Skeleton className="mt-3 h-3 w-20" />
        <ListSkeleton rowCount={8} />
      </ScrollContent>
    );
  }

  const { pages } = pagesQuery.data;
  const newestRow = pages[0]?.rows[0];
  if (!newestRow) {
    return (
      <ScrollContent>
        <EmptyState
          icon={SearchX}
          title={t("transactions.noResults.title")}
          message={t("transactions.noResults.message")}
          action={{ label: t("transactions.noResults.action"), onPress: onClearFilter }}
        />
      </ScrollContent>
    );
  }

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) return;
    // A next page would cancel the refresh that follows a write, and leave stale rows.
    if (pagesQuery.isFetching) await pagesQuery.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <DayGroupedList
      ref={listRef}
      pages={pages}
      header={
        <ListHeader
          filter={filter}
          totals={totalsQuery.data}
          merchantName={newestRow.merchantName}
        />
      }
      onEndReached={loadNextPage}
    />
  );
}
