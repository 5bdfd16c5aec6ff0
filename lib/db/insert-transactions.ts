import { sql } from "drizzle-orm";
import { groupBy } from "@/lib/collections";
import type { PreparedRow } from "@/lib/import/prepared-import";
import { createSubtask, forEachChunk, type Task } from "@/lib/tasks/task";
import { buildSearchIndexText } from "@/lib/text/search-index";
import type { Session } from "./database";
import { deferIndexes } from "./defer-indexes";
import type { ImportBatch } from "./schema/imports";
import { transactions } from "./schema/transactions";

const INSERT_CHUNK_SIZE = 2000;
/** An import this many times the stored rows is faster with its indexes built afterwards. */
const BULK_LOAD_RATIO = 4;
/** The share of the progress bar that the rows take when the indexes are built after them. */
const ROWS_PROGRESS_SHARE = 0.7;
/** A transaction's id is its batch's UUID with the row index as the last 6 hex digits. */
const ID_PREFIX_LENGTH = 30;

type BatchKey = Pick<ImportBatch, "id" | "accountId">;
type IndexedRow = { row: PreparedRow; rowIndex: number };

/** Indexes grow fastest in date order. The rows of one day keep the order of the statement. */
function sortByDate(rows: readonly PreparedRow[]): PreparedRow[] {
  return [...groupBy(rows, (row) => row.date)]
    .sort(([leftDate], [rightDate]) => (leftDate < rightDate ? -1 : 1))
    .flatMap(([, dayRows]) => dayRows);
}

/** SQLite stores rows in insertion order, so a rule for one merchant then rewrites few pages. */
function clusterByMerchant(rows: readonly PreparedRow[], startIndex: number): IndexedRow[] {
  const indexedRows = rows.map((row, index) => ({ row, rowIndex: startIndex + index }));
  return [...groupBy(indexedRows, ({ row }) => row.normalizedMerchant).values()].flat();
}

function listColumnValues({ row, rowIndex }: IndexedRow): (string | number)[] {
  return [
    rowIndex,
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
  ];
}

/** Writes a chunk of rows per statement, because every SQL call crosses to native code. */
async function insertChunks(
  session: Session,
  batch: BatchKey,
  rows: readonly PreparedRow[],
  task: Task,
): Promise<void> {
  const idFormat = `${batch.id.slice(0, ID_PREFIX_LENGTH)}%06x`;
  const insertChunk = (chunk: PreparedRow[], startIndex: number): Promise<unknown> => {
    const json = JSON.stringify(clusterByMerchant(chunk, startIndex).map(listColumnValues));
    // As JSONB a row is parsed once, not once per column. OFFSET stops SQLite from inlining that.
    return session.run(sql`
      insert into transactions (
        account_id, batch_id, id, date, description, normalized_merchant, merchant_name,
        search_index_text, amount_minor, currency, category_id, category_source, fingerprint)
      select
        ${batch.accountId}, ${batch.id}, format(${idFormat}, value->>0), value->>1, value->>2,
        value->>3, value->>4, value->>5, value->>6, value->>7, value->>8, value->>9, value->>10
      from (select jsonb(value) as value from json_each(${json}) limit -1 offset 0)`);
  };
  const sortedRows = sortByDate(rows);
  await task.checkpoint(0);
  await forEachChunk(sortedRows, task, insertChunk, INSERT_CHUNK_SIZE);
}

export async function insertImportedTransactions(
  session: Session,
  batch: BatchKey,
  rows: readonly PreparedRow[],
  task: Task,
): Promise<void> {
  const isBulkLoad =
    rows.length > INSERT_CHUNK_SIZE &&
    rows.length > BULK_LOAD_RATIO * (await session.$count(transactions));
  if (!isBulkLoad) return insertChunks(session, batch, rows, task);
  const insertRows = () =>
    insertChunks(session, batch, rows, createSubtask(task, 0, ROWS_PROGRESS_SHARE));
  await deferIndexes(
    session,
    transactions,
    insertRows,
    createSubtask(task, ROWS_PROGRESS_SHARE, 1),
  );
}
