import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import {
  findLatestMerchantName,
  getTransactionTotals,
  listTransactionPage,
  type PageCursor,
  type TransactionPage,
  type TransactionTotals,
} from "@/lib/db/transaction-list";
import { DATABASE_QUERY_KEY, useDatabaseQuery, useUseCaseContext } from "./use-database";

export function useTransactionPages(
  filter: TransactionFilter,
): UseInfiniteQueryResult<{ pages: TransactionPage[] }> {
  const { database } = useUseCaseContext();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, "transactionPages", filter],
    queryFn: ({ pageParam }: { pageParam: PageCursor | null }) =>
      database.read((session) => listTransactionPage(session, filter, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function useTransactionTotals(filter: TransactionFilter): UseQueryResult<TransactionTotals> {
  return useDatabaseQuery(["transactionTotals", filter], (session) =>
    getTransactionTotals(session, filter),
  );
}

/** Undefined while it loads, and when no transaction matches `filter`. */
export function useMerchantName(filter: TransactionFilter): string | undefined {
  const { data } = useDatabaseQuery(["latestMerchantName", filter], (session) =>
    findLatestMerchantName(session, filter),
  );
  return data ?? undefined;
}
