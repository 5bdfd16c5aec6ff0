import { eq, sql } from "drizzle-orm";
import type { DateRange } from "@/lib/dates/iso-date";
import type { Session } from "./database";
import { type Account, accounts } from "./schema/accounts";
import { transactions } from "./schema/transactions";
import { countTransactionsBy } from "./transaction-groups";

export type AccountWithCoverage = Account & {
  /** From the first to the last transaction date; null for an account without transactions. */
  coverage: DateRange | null;
};

export type AccountSummary = AccountWithCoverage & { transactionCount: number };

export async function listAccounts(session: Session): Promise<AccountWithCoverage[]> {
  const rows = await session
    .select({
      account: accounts,
      startDate: sql<
        string | null
      >`(select min(date) from transactions where account_id = accounts.id)`,
      endDate: sql<
        string | null
      >`(select max(date) from transactions where account_id = accounts.id)`,
    })
    .from(accounts)
    .orderBy(sql`rowid`);
  return rows.map(({ account, startDate, endDate }) => ({
    ...account,
    coverage: startDate && endDate ? { startDate, endDate } : null,
  }));
}

export async function listAccountSummaries(session: Session): Promise<AccountSummary[]> {
  const transactionCounts = await countTransactionsBy(session, transactions.accountId);
  return (await listAccounts(session)).map((account) => ({
    ...account,
    transactionCount: transactionCounts.get(account.id) ?? 0,
  }));
}

export async function countAccounts(session: Session): Promise<number> {
  return await session.$count(accounts);
}

/** Leaves an account that already has `account.id` unchanged. */
export async function insertAccountIfMissing(session: Session, account: Account): Promise<void> {
  await session.insert(accounts).values(account).onConflictDoNothing();
}

export async function updateAccountName(
  session: Session,
  accountId: string,
  name: string,
): Promise<void> {
  await session.update(accounts).set({ name }).where(eq(accounts.id, accountId));
}

/** Foreign keys delete the account's imports, transactions, series, decisions and profiles. */
export async function deleteAccountRow(session: Session, accountId: string): Promise<void> {
  await session.delete(accounts).where(eq(accounts.id, accountId));
}
