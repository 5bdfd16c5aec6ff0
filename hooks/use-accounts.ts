import type { UseQueryResult } from "@tanstack/react-query";
import { type AccountWithCoverage, listAccounts } from "@/lib/db/accounts";
import { useDatabaseQuery } from "./use-database";

export function useAccounts(): UseQueryResult<AccountWithCoverage[]> {
  return useDatabaseQuery(["accounts"], listAccounts);
}
