import { and, eq, gt, ne, not, or, type SQL, sql } from "drizzle-orm";
import { createRuleScope } from "@/lib/categorization/match-rule";
import { listCategoryRules } from "./category-rules";
import type { Session } from "./database";
import { listDistinctValues } from "./distinct-values";
import { isInList } from "./json-sql";
import type { MerchantScope } from "./recurring-series";
import { recurringSeries } from "./schema/recurring";
import { type Transaction, transactions } from "./schema/transactions";

/** Transactions that had the same category from the same source. */
export type CategoryAssignment = Pick<Transaction, "categoryId" | "categorySource"> & {
  transactionIds: string[];
};

export type SimilarTransactions = {
  /** The other transactions whose category a rule for the merchant would change. */
  changedCount: number;
  /** The rule also matches merchants with a longer name. */
  hasOtherMerchants: boolean;
};

/** Returns the stored merchants for which an import would choose a rule with `pattern`. */
export async function listRuleMerchants(session: Session, pattern: string): Promise<string[]> {
  const candidates = await listDistinctValues(session, transactions.normalizedMerchant, pattern);
  return candidates.filter(createRuleScope(await listCategoryRules(session), pattern));
}

/** The transactions whose category a rule would change or take over. Money out is never Income. */
function isRuleTarget(
  normalizedMerchants: readonly string[],
  ruleCategoryId: string,
): SQL | undefined {
  const isIncomeRule = sql`${ruleCategoryId} in (select id from categories where key = 'income')`;
  return and(
    isInList(transactions.normalizedMerchant, normalizedMerchants),
    ne(transactions.categorySource, "manual"),
    or(gt(transactions.amountMinor, 0), not(isIncomeRule)),
  );
}

export async function countSimilarTransactions(
  session: Session,
  { id, normalizedMerchant }: Pick<Transaction, "id" | "normalizedMerchant">,
  categoryId: string,
): Promise<SimilarTransactions> {
  const normalizedMerchants = await listRuleMerchants(session, normalizedMerchant);
  const changedCount = await session.$count(
    transactions,
    and(
      isRuleTarget(normalizedMerchants, categoryId),
      ne(transactions.id, id),
      ne(transactions.categoryId, categoryId),
    ),
  );
  return { changedCount, hasOtherMerchants: normalizedMerchants.length > 1 };
}

/** Gives the merchants' non-manual transactions a rule's category. Returns what they had before. */
export async function assignRuleCategory(
  session: Session,
  normalizedMerchants: readonly string[],
  ruleCategoryId: string,
): Promise<CategoryAssignment[]> {
  const { id, categoryId, categorySource } = transactions;
  const isAffected = and(
    isRuleTarget(normalizedMerchants, ruleCategoryId),
    or(ne(categoryId, ruleCategoryId), ne(categorySource, "rule")),
  );
  const transactionIds = sql`json_group_array(${id})`.mapWith((json): string[] => JSON.parse(json));
  const previousAssignments = await session
    .select({ categoryId, categorySource, transactionIds })
    .from(transactions)
    .where(isAffected)
    .groupBy(categoryId, categorySource);
  await session
    .update(transactions)
    .set({ categoryId: ruleCategoryId, categorySource: "rule" })
    .where(isAffected);
  return previousAssignments;
}

/** Restores the transactions that still have `assignedCategoryId`, so a later choice stays. */
export async function restoreCategoryAssignments(
  session: Session,
  assignments: readonly CategoryAssignment[],
  assignedCategoryId: string,
): Promise<void> {
  const isUnchanged = eq(transactions.categoryId, assignedCategoryId);
  for (const { transactionIds, ...previousValues } of assignments) {
    await session
      .update(transactions)
      .set(previousValues)
      .where(and(isInList(transactions.id, transactionIds), isUnchanged));
  }
}

/** Returns a scope for each of `normalizedMerchants` in each account where it has a series. */
export async function listSeriesScopes(
  session: Session,
  normalizedMerchants: readonly string[],
): Promise<MerchantScope[]> {
  const { accountId, normalizedMerchant } = recurringSeries;
  const rows = await session
    .selectDistinct({ accountId, normalizedMerchant })
    .from(recurringSeries)
    .where(isInList(normalizedMerchant, normalizedMerchants));
  return rows.map((row) => ({
    accountId: row.accountId,
    normalizedMerchants: [row.normalizedMerchant],
  }));
}
