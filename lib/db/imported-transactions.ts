import { and, eq, inArray, sql } from "drizzle-orm";
import type { DateRange } from "@/lib/dates/iso-date";
import type { Session } from "./database";
import { type ImportBatch, importBatches } from "./schema/imports";
import { type Transaction, transactions } from "./schema/transactions";
import { matchesFilter } from "./transaction-filter";

type AccountRange = DateRange & { accountId: string };

type StoredPayment = Pick<
  Transaction,
  "date" | "amountMinor" | "currency" | "merchantName" | "fingerprint"
>;

export async function listFingerprints(
  session: Session,
  accountRange: AccountRange,
): Promise<Set<string>> {
  // One JSON value crosses from native code faster than 50,000 rows do.
  const [row] = await session
    .select({ json: sql<string>`json_group_array(${transactions.fingerprint})` })
    .from(transactions)
    .where(matchesFilter(accountRange));
  return new Set<string>(JSON.parse(row?.json ?? "[]"));
}

/** Returns the account's transactions in the range, only those from `source` when it is given. */
export function listStoredPayments(
  session: Session,
  accountRange: AccountRange,
  source?: ImportBatch["source"],
): Promise<StoredPayment[]> {
  const { date, amountMinor, currency, merchantName, fingerprint, batchId } = transactions;
  const selectBatchIds = (batchSource: ImportBatch["source"]) =>
    session
      .select({ id: importBatches.id })
      .from(importBatches)
      .where(eq(importBatches.source, batchSource));
  return session
    .select({ date, amountMinor, currency, merchantName, fingerprint })
    .from(transactions)
    .where(and(matchesFilter(accountRange), source && inArray(batchId, selectBatchIds(source))));
}
