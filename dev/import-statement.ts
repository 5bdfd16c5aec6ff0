import { listMappingProfiles } from "@/lib/db/mapping-profiles";
import type { Account } from "@/lib/db/schema/accounts";
import { countBatchRows } from "@/lib/import/count-batch-rows";
import { createSavedMapping, mapStatement, openStatement } from "@/lib/import/open-statement";
import type { Result } from "@/lib/result";
import type { PickedFile } from "@/lib/services/app-services";
import type { MappingQuestion } from "@/lib/statement/mapping-question";
import { parseRows } from "@/lib/statement/parse-rows";
import type { ParsedStatement } from "@/lib/statement/parsed-statement";
import type { ReadErrorCode } from "@/lib/statement/statement-table";
import { createTask, type Task } from "@/lib/tasks/task";
import { prepareImport } from "@/lib/use-cases/prepare-import";
import { type ImportBatchInput, saveImportBatch } from "@/lib/use-cases/save-import-batch";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";

type ReviewedStatement = {
  questions: MappingQuestion[];
  statement: ParsedStatement;
  batch: ImportBatchInput;
};

/** Runs the import wizard's steps up to Review, accepting everything that is preselected. */
export async function reviewStatement(
  context: UseCaseContext,
  account: Account,
  file: PickedFile,
  task: Task = createTask(),
): Promise<Result<ReviewedStatement, ReadErrorCode>> {
  const accountCurrency = account.currency;
  const opened = await openStatement(file.bytes, accountCurrency, task);
  if (!opened.ok) return opened;
  const { headerSignature } = opened.value;
  const profiles = await context.database.read((session) =>
    listMappingProfiles(session, headerSignature),
  );
  const savedMapping = profiles.find(({ accountId }) => accountId === account.id)?.mapping;
  const mapped = await mapStatement(opened.value, { accountCurrency, savedMapping }, task);
  if (!mapped.ok) return mapped;
  const { table, mapping, questions } = mapped.value;
  const { source } = table;
  const statement = await parseRows(table, mapping, accountCurrency, task);
  const { rows } = statement;
  const { newRows } = await prepareImport(context, { account, source, rows }, task);
  const batch: ImportBatchInput = {
    account,
    source,
    fileName: file.name,
    rows: newRows,
    ...countBatchRows(statement, newRows.length),
    profile: { headerSignature, mapping: createSavedMapping(opened.value, mapped.value) },
  };
  return { ok: true, value: { questions, statement, batch } };
}

/** Runs the whole import wizard, accepting everything that is preselected. */
export async function importStatement(
  context: UseCaseContext,
  account: Account,
  file: PickedFile,
  task: Task = createTask(),
): Promise<Result<ReviewedStatement, ReadErrorCode>> {
  const result = await reviewStatement(context, account, file, task);
  if (result.ok && result.value.batch.rows.length > 0) {
    await saveImportBatch(context, result.value.batch, task);
  }
  return result;
}
