import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";
import type { AnalysisSelection } from "@/lib/reports/analysis-scope";
import { type CategoriesReport, loadCategoriesReport } from "@/lib/reports/categories-report";
import { type CategoryReport, loadCategoryReport } from "@/lib/reports/category-report";
import { loadMerchantReport, type MerchantReport } from "@/lib/reports/merchant-report";
import { loadOverviewReport, type OverviewReport } from "@/lib/reports/overview-report";
import {
  loadTopExpensesPage,
  type RankingSelection,
  type TopExpensesPage,
} from "@/lib/reports/top-expenses-report";
import { DATABASE_QUERY_KEY, useDatabaseQuery, useUseCaseContext } from "./use-database";

export function useOverviewReport(
  selection: AnalysisSelection,
): UseQueryResult<OverviewReport | null> {
  return useDatabaseQuery(["overview", selection], (session) =>
    loadOverviewReport(session, selection),
  );
}

export function useCategoriesReport(
  selection: AnalysisSelection,
  monthCount: number,
): UseQueryResult<CategoriesReport | null> {
  return useDatabaseQuery(["categoriesReport", selection, monthCount], (session) =>
    loadCategoriesReport(session, selection, monthCount),
  );
}

export function useCategoryReport(
  categoryId: string,
  selection: AnalysisSelection,
): UseQueryResult<CategoryReport | null> {
  return useDatabaseQuery(["categoryReport", categoryId, selection], (session) =>
    loadCategoryReport(session, categoryId, selection),
  );
}

export function useTopExpenses(
  selection: RankingSelection,
): UseInfiniteQueryResult<InfiniteData<TopExpensesPage | null>> {
  const { database } = useUseCaseContext();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, "topExpenses", selection],
    queryFn: ({ pageParam }) =>
      database.read((session) => loadTopExpensesPage(session, selection, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage?.nextOffset,
    placeholderData: keepPreviousData,
  });
}

export function useMerchantReport(
  normalizedMerchant: string,
  selection: AnalysisSelection,
): UseQueryResult<MerchantReport | null> {
  return useDatabaseQuery(["merchantReport", normalizedMerchant, selection], (session) =>
    loadMerchantReport(session, normalizedMerchant, selection),
  );
}
