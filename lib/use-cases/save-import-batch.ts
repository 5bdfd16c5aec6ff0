import { getMonth, type IsoMonth } from "@/lib/dates/iso-month";
import { insertAccountIfMissing } from "@/lib/db/accounts";
import { addRuleHits } from "@/lib/db/category-rules";
import { insertImportBatch } from "@/lib/db/import-batches";
import { insertImportedTransactions } from "@/lib/db/insert-transactions";
import { upsertMappingProfile } from "@/lib/db/mapping-profiles";
import type { Account } from "@/lib/db/schema/accounts";
import type { ImportBatch, MappingProfile } from "@/lib/db/schema/imports";
import { findDateRange } from "@/lib/import/find-date-range";
import type { PreparedRow } from "@/lib/import/prepared-import";
import type { CategoryChoice } from "@/lib/import/review-choices";
import { createSubtask, type Task } from "@/lib/tasks/task";
import { applyMerchantRule } from "./categorize-merchant";
import { refreshRecurringSeries } from "./refresh-recurring-series";
import { suggestTransfers } from "./suggest-transfers";
import type { UseCaseContext } from "./use-case-context";

/** The share of the progress bar that inserting the rows takes. */
const INSERT_PROGRESS_SHARE = 0.8;

export type ImportBatchInput = Pick<
  ImportBatch,
  "source" | "fileName" | "rowsTotal" | "rowsDuplicate" | "rowsError"
> & {
  /** A new account is stored with its first import, so a cancelled import leaves none. */
  account: Account;
  /** The rows to add; at least one. */
  rows: readonly PreparedRow[];
  /** The categories chosen in Review. Each becomes the rule of its merchant. */
  categoryChoices?: readonly CategoryChoice[];
  /** The layout to remember for this account. A screenshot has none. */
  profile?: Pick<MappingProfile, "headerSignature" | "mapping">;
};

export type SavedImport = { batchId: string; addedCount: number; latestMonth: IsoMonth };

function countRuleHits(rows: readonly PreparedRow[]): Map<string, number> {
  const hitsByRuleId = new Map<string, number>();
  for (const { ruleId } of rows) {
    if (ruleId) hitsByRuleId.set(ruleId, (hitsByRuleId.get(ruleId) ?? 0) + 1);
  }
  return hitsByRuleId;
}

/** Stores the whole import or, when it fails or `task` is cancelled, none of it. */
export async function saveImportBatch(
  context: UseCaseContext,
  { account, rows, categoryChoices = [], profile, ...batchFields }: ImportBatchInput,
  task: Task,
): Promise<SavedImport> {
  const dateRange = await findDateRange(rows, task);
  if (!dateRange) throw new Error("rows must hold at least one row");

  const importedAt = context.getCurrentTime().toISOString();
  const accountId = account.id;
  const batch = {
    ...batchFields,
    id: context.createId(),
    accountId,
    importedAt,
    rowsAdded: rows.length,
  };

  await context.database.write(async (session) => {
    await insertAccountIfMissing(session, account);
    await insertImportBatch(session, batch);
    const insertTask = createSubtask(task, 0, INSERT_PROGRESS_SHARE);
    await insertImportedTransactions(session, batch, rows, insertTask);
    await addRuleHits(session, countRuleHits(rows));
    for (const choice of categoryChoices) await applyMerchantRule(context, session, choice);
    if (profile) {
      const id = context.createId();
      await upsertMappingProfile(session, { ...profile, id, accountId, lastUsedAt: importedAt });
    }
    await suggestTransfers(session, dateRange);
    const normalizedMerchants = [...new Set(rows.map((row) => row.normalizedMerchant))];
    const seriesTask = createSubtask(task, INSERT_PROGRESS_SHARE, 1);
    await refreshRecurringSeries(context, session, { accountId, normalizedMerchants }, seriesTask);
  });
  return { batchId: batch.id, addedCount: rows.length, latestMonth: getMonth(dateRange.endDate) };
}
