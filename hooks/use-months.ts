import type { UseQueryResult } from "@tanstack/react-query";
import type { IsoMonth } from "@/lib/dates/iso-month";
import { listMonthsWithData } from "@/lib/db/spending-totals";
import { useDatabaseQuery } from "./use-database";

/** Newest first. */
export function useMonthsWithData(accountId?: string): UseQueryResult<IsoMonth[]> {
  return useDatabaseQuery(["months", accountId], (session) =>
    listMonthsWithData(session, accountId),
  );
}
