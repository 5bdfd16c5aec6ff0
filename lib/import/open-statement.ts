import type { Result } from "@/lib/result";
import type { ColumnMapping } from "@/lib/statement/column-mapping";
import { detectMapping, type MappingDetection } from "@/lib/statement/detect-mapping";
import { findHeaderRowIndex } from "@/lib/statement/header-row";
import { getHeaderSignature } from "@/lib/statement/header-signature";
import { previewRows } from "@/lib/statement/parse-rows";
import { readTable } from "@/lib/statement/read-table";
import type { ReadErrorCode, StatementTable } from "@/lib/statement/statement-table";
import { createSubtask, type Task } from "@/lib/tasks/task";

/** The share of the progress bar that reading the table takes. */
const READ_PROGRESS_SHARE = 0.7;
/** The whole file is detected once its account is chosen; its currency shows in the first rows. */
const CURRENCY_SAMPLE_ROW_COUNT = 500;

export type OpenedStatement = {
  /** Kept so that the file can be read again in another encoding. */
  bytes: Uint8Array;
  table: StatementTable;
  /** Always from the automatic reading, which is how the next file of this layout is read. */
  headerSignature: string;
  /** The currency that the file itself names, or null. */
  fileCurrency: string | null;
};

/** What a profile stores: the mapping, and the encoding when the user corrected it. */
export type SavedMapping = ColumnMapping & { encoding?: string };

export type MappedTable = MappingDetection & { table: StatementTable };

export type MappingOptions = {
  accountCurrency: string;
  savedMapping?: SavedMapping;
  /** Whether `savedMapping` belongs to another account, and so perhaps to another bank. */
  isFromOtherAccount?: boolean;
  /** The user's corrections. Each is detected when it is omitted. */
  encoding?: string;
  headerRowIndex?: number | null;
};

/** Reads a file far enough to suggest an account and a currency for it. */
export async function openStatement(
  bytes: Uint8Array,
  baseCurrency: string,
  task: Task,
): Promise<Result<OpenedStatement, ReadErrorCode>> {
  const result = await readTable(bytes, createSubtask(task, 0, READ_PROGRESS_SHARE));
  if (!result.ok) return result;
  const table = result.value;
  const detectionTask = createSubtask(task, READ_PROGRESS_SHARE, 1);
  const sample = { ...table, rows: table.rows.slice(0, CURRENCY_SAMPLE_ROW_COUNT) };
  const options = { accountCurrency: baseCurrency, headerRowIndex: findHeaderRowIndex(table) };
  const { mapping } = await detectMapping(sample, options, detectionTask);
  const fileCurrency = previewRows(sample, mapping, baseCurrency, 1).statementCurrency;
  const headerSignature = getHeaderSignature(table);
  return { ok: true, value: { bytes, table, headerSignature, fileCurrency } };
}

/** Detects the mapping for one account, reading the file again when its encoding is corrected. */
export async function mapStatement(
  { bytes, table }: OpenedStatement,
  options: MappingOptions,
  task: Task,
): Promise<Result<MappedTable, ReadErrorCode>> {
  // Unicode is recognised with certainty; only a guessed encoding gives way to a saved one.
  const isEncodingGuessed = table.encoding?.startsWith("utf") === false;
  const savedEncoding = isEncodingGuessed ? options.savedMapping?.encoding : undefined;
  const encoding = options.encoding ?? savedEncoding ?? table.encoding;
  const result =
    encoding === null || encoding === table.encoding
      ? ({ ok: true, value: table } as const)
      : await readTable(bytes, createSubtask(task, 0, READ_PROGRESS_SHARE), encoding);
  if (!result.ok) return result;
  const detectionTask = createSubtask(task, READ_PROGRESS_SHARE, 1);
  const detection = await detectMapping(result.value, options, detectionTask);
  return { ok: true, value: { ...detection, table: result.value } };
}

/** Returns what the profile of `opened` stores once the user has accepted `mapped`. */
export function createSavedMapping(opened: OpenedStatement, mapped: MappedTable): SavedMapping {
  const { encoding } = mapped.table;
  const isEncodingCorrected = encoding !== null && encoding !== opened.table.encoding;
  return { ...mapped.mapping, encoding: isEncodingCorrected ? encoding : undefined };
}
