import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { Account } from "@/lib/db/schema/accounts";
import type { PreparedImport } from "@/lib/import/prepared-import";
import type { ParsedRow } from "@/lib/statement/parsed-row";
import { createTask } from "@/lib/tasks/task";
import { prepareImport } from "@/lib/use-cases/prepare-import";
import type { RowValues } from "@/lib/validation/screenshot-row-schema";
import { useUseCaseContext } from "./use-database";
import { useDebouncedValue } from "./use-debounced-value";
import { useToday } from "./use-today";

const SUGGESTION_DELAY_MS = 250;

/** The suggested categories and likely duplicates of `rows`, for display only. */
export function useScreenshotPreview(
  account: Account,
  rows: ParsedRow[],
): UseQueryResult<PreparedImport> {
  const context = useUseCaseContext();
  return useQuery({
    // Not a database key: refreshing after the save would mark each row as its own duplicate.
    queryKey: ["screenshotPreview", account.id, rows],
    queryFn: () => prepareImport(context, { account, source: "screenshot", rows }, createTask()),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Follows the description while it is typed. A suggestion needs no valid date or amount. */
export function useSuggestedCategoryId(account: Account, values: RowValues): string | undefined {
  const row = {
    lineNumber: 1,
    date: useToday(),
    description: useDebouncedValue(values.description, SUGGESTION_DELAY_MS),
    amountMinor: values.direction === "out" ? -1 : 1,
    currency: account.currency,
  };
  const { data } = useScreenshotPreview(account, [row]);
  return (data?.newRows[0] ?? data?.likelyDuplicates[0]?.row)?.categoryId;
}
