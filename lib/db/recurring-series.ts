import { and, eq, lt, sql } from "drizzle-orm";
import type { CategoryKey } from "@/lib/categorization/system-categories";
import type { Charge } from "@/lib/recurring/detect-series";
import type { Session } from "./database";
import { isInList } from "./json-sql";
import { categories } from "./schema/categories";
import { type RecurringSeries, recurringSeries } from "./schema/recurring";
import { transactions } from "./schema/transactions";

export type MerchantScope = { accountId: string; normalizedMerchants: readonly string[] };

type MerchantCharge = Charge & {
  normalizedMerchant: string;
  currency: string;
  categoryKey: CategoryKey | null;
};

export function listCharges(session: Session, scope: MerchantScope): Promise<MerchantCharge[]> {
  const { id, date, normalizedMerchant, currency, amountMinor } = transactions;
  return session
    .select({
      id,
      date,
      normalizedMerchant,
      currency,
      amountMinor: sql<number>`-${amountMinor}`,
      categoryKey: categories.key,
    })
    .from(transactions)
    .innerJoin(categories, eq(categories.id, transactions.categoryId))
    .where(
      and(
        eq(transactions.accountId, scope.accountId),
        isInList(normalizedMerchant, scope.normalizedMerchants),
        lt(amountMinor, 0),
        eq(transactions.excluded, false),
      ),
    );
}

export async function deleteMerchantSeries(session: Session, scope: MerchantScope): Promise<void> {
  await session
    .delete(recurringSeries)
    .where(
      and(
        eq(recurringSeries.accountId, scope.accountId),
        isInList(recurringSeries.normalizedMerchant, scope.normalizedMerchants),
      ),
    );
}

export async function insertSeries(
  session: Session,
  series: RecurringSeries,
  transactionIds: string[],
): Promise<void> {
  await session.insert(recurringSeries).values(series);
  await session
    .update(transactions)
    .set({ recurringSeriesId: series.id })
    .where(isInList(transactions.id, transactionIds));
}
