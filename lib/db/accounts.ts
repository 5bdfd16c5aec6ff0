import { sql } from "drizzle-orm";
import type { DateRange } from "@/lib/dates/iso-date";
import type { Session } from "./database";
import { type Account, accounts } from "./schema/accounts";

export type AccountWithCoverage = Account & {
  /** From the first to the last transaction date; null for an account without transactions. */
  coverage: DateRange | null;
};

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

/** Leaves an account that already has `account.id` unchanged. */
export async function insertAccountIfMissing(session: Session, account: Account): Promise<void> {
  await session.insert(accounts).values(account).onConflictDoNothing();
}
