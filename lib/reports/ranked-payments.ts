import { getUnusualMultiple } from "@/lib/analysis/unusual-payment";
import type { AmountSql } from "@/lib/db/amount-sql";
import type { Session } from "@/lib/db/database";
import type { Page } from "@/lib/db/page";
import {
  listEarlierPaymentAmounts,
  listLargestPayments,
  type Payment,
  type RankingFilter,
} from "@/lib/db/spending-rankings";

/** The first entries of a ranking, which Overview and the summaries show. */
export const TOP_FIVE: Page = { offset: 0, limit: 5 };

export type RankedPayment = Payment & {
  /** How many times the merchant's median this payment is; null when it is ordinary. */
  unusualMultiple: number | null;
};

export async function loadRankedPayments(
  session: Session,
  amounts: AmountSql,
  filter: RankingFilter,
  page: Page,
): Promise<RankedPayment[]> {
  const payments = await listLargestPayments(session, amounts, filter, page);
  const earlierAmounts = await listEarlierPaymentAmounts(session, amounts, payments);
  return payments.map((payment, index) => ({
    ...payment,
    unusualMultiple: getUnusualMultiple(payment.spendingMinor, earlierAmounts[index] ?? []),
  }));
}
