import { and, eq, inArray, sql } from "drizzle-orm";
import { groupBy } from "@/lib/collections";
import type { DateRange } from "@/lib/dates/iso-date";
import type { PreparedRow } from "@/lib/import/prepared-import";
import { forEachChunk, type Task } from "@/lib/tasks/task";
import { buildSearchIndexText } from "@/lib/text/search-index";
import type { Session } from "./database";
import { type ImportBatch, importBatches } from "./schema/imports";
import { type Transaction, transactions } from "./schema/transactions";
import { matchesFilter } from "./transaction-filter";

const INSERT_CHUNK_SIZE = 1000;
const UUID_PREFIX_LENGTH = 30;
const ROW_INDEX_LENGTH = 6;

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

/** The batch's UUID with the row index as its last digits. Sequential keys insert much faster. */
function createTransactionId(batchId: string, rowIndex: number): string {
  const suffix = rowIndex.toString(16).padStart(ROW_INDEX_LENGTH, "0");
  return batchId.slice(0, UUID_PREFIX_LENGTH) + suffix;
}

/** Indexes grow fastest in date order. The rows of one day keep the order of the statement. */
function sortByDate(rows: readonly PreparedRow[]): PreparedRow[] {
  return [...groupBy(rows, (row) => row.date)]
    .sort(([leftDate], [rightDate]) => (leftDate < rightDate ? -1 : 1))
    .flatMap(([, dayRows]) => dayRows);
}

/** Writes a chunk of rows per statement, because every SQL call crosses to native code. */
export async function insertImportedTransactions(
  session: Session,
  batch: Pick<ImportBatch, "id" | "accountId">,
  rows: readonly PreparedRow[],
  task: Task,
): Promise<void> {
  const insertChunk = (chunk: PreparedRow[], startIndex: number): Promise<unknown> => {
    const values = chunk.map((row, index) => [
      createTransactionId(batch.id, startIndex + index),
      row.date,
      row.description,
      row.normalizedMerchant,
      row.merchantName,
      buildSearchIndexText(row),
      row.amountMinor,
      row.currency,
      row.categoryId,
      row.categorySource,
      row.fingerprint,
    ]);
    // As JSONB a row is parsed once, not once per column. OFFSET stops SQLite from inlining that.
    return session.run(sql`
      insert into transactions (
        account_id, batch_id, id, date, description, normalized_merchant, merchant_name,
        search_index_text, amount_minor, currency, category_id, category_source, fingerprint)
      select
        ${batch.accountId}, ${batch.id}, value->>0, value->>1, value->>2, value->>3, value->>4,
        value->>5, value->>6, value->>7, value->>8, value->>9, value->>10
      from (select jsonb(value) as value from json_each(${JSON.stringify(values)}) limit -1 offset 0)`);
  };
  await forEachChunk(sortByDate(rows), task, insertChunk, INSERT_CHUNK_SIZE);
}
