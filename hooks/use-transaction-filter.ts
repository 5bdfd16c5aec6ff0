import { useLocalSearchParams } from "expo-router";
import { z } from "zod";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import { useAccounts } from "./use-accounts";
import { useCategories } from "./use-categories";

const optionalText = z.string().min(1).optional().catch(undefined);
const optionalDate = z.iso.date().optional().catch(undefined);

const routeFilterSchema = z.object({
  accountId: optionalText,
  categoryId: optionalText,
  normalizedMerchant: optionalText,
  recurringSeriesId: optionalText,
  startDate: optionalDate,
  endDate: optionalDate,
  direction: z.enum(["out", "in"]).optional().catch(undefined),
  searchText: optionalText,
} satisfies Record<keyof TransactionFilter, z.ZodType>);

/** The filter in the route's parameters. A malformed parameter is ignored. */
export function useRouteFilter(): TransactionFilter {
  return routeFilterSchema.parse(useLocalSearchParams());
}

function keepExistingId(
  id: string | undefined,
  records: { id: string }[] | undefined,
): string | undefined {
  return records?.every((record) => record.id !== id) ? undefined : id;
}

/** Returns `filter` without an account or category that has been deleted. */
export function useValidFilter(filter: TransactionFilter): TransactionFilter {
  return {
    ...filter,
    accountId: keepExistingId(filter.accountId, useAccounts().data),
    categoryId: keepExistingId(filter.categoryId, useCategories().data),
  };
}
