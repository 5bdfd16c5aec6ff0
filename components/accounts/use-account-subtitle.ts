import { useFormatters } from "@/hooks/use-formatters";
import type { AccountWithCoverage } from "@/lib/db/accounts";

/** Returns a function that gives an account's currency and, when it has data, its date range. */
export function useAccountSubtitle(): (account: AccountWithCoverage) => string {
  const { formatDateRange } = useFormatters();
  return ({ currency, coverage }) =>
    coverage ? `${currency} · ${formatDateRange(coverage, "medium")}` : currency;
}
