import { loadAmountSql } from "@/lib/db/amount-sql";
import type { Session } from "@/lib/db/database";
import type { MerchantSpending } from "@/lib/db/merchant-ranking";
import {
  listLargestMerchants,
  type RankingFilter,
  sumRankedSpending,
} from "@/lib/db/spending-rankings";
import {
  type AnalysisScope,
  type AnalysisSelection,
  getPeriodFilter,
  loadAnalysisScope,
} from "./analysis-scope";
import { loadRankedPayments, type RankedPayment } from "./ranked-payments";

const PAGE_SIZE = 40;

export type RankingSelection = AnalysisSelection & {
  grouping: "payments" | "merchants";
  /** Null for all time. */
  monthCount: number | null;
  categoryId?: string;
  isRecurringHidden: boolean;
};

export type RankingEntry =
  ({ kind: "payment" } & RankedPayment) | ({ kind: "merchant" } & MerchantSpending);

export function getEntryKey(entry: RankingEntry): string {
  return entry.kind === "payment" ? entry.id : entry.normalizedMerchant;
}

export type TopExpensesPage = {
  scope: AnalysisScope;
  selection: RankingSelection;
  /** All the spending that the selection covers, on every page. */
  spendingMinor: number;
  entries: RankingEntry[];
  /** Null on the last page. */
  nextOffset: number | null;
};

/** Returns null when no transaction is stored. */
export async function loadTopExpensesPage(
  session: Session,
  selection: RankingSelection,
  offset: number,
): Promise<TopExpensesPage | null> {
  const scope = await loadAnalysisScope(session, selection);
  if (!scope) return null;
  const { grouping, monthCount, categoryId, isRecurringHidden } = selection;
  const filter: RankingFilter = {
    ...(monthCount === null ? { accountId: scope.accountId } : getPeriodFilter(scope, monthCount)),
    categoryId,
    isRecurringHidden,
  };
  const amounts = await loadAmountSql(session);
  const page = { offset, limit: PAGE_SIZE };
  const entries: RankingEntry[] =
    grouping === "payments"
      ? (await loadRankedPayments(session, amounts, filter, page)).map((payment) => ({
          kind: "payment",
          ...payment,
        }))
      : (await listLargestMerchants(session, amounts, filter, page)).map((merchant) => ({
          kind: "merchant",
          ...merchant,
        }));
  return {
    scope,
    selection,
    spendingMinor: await sumRankedSpending(session, amounts, filter),
    entries,
    nextOffset: entries.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
