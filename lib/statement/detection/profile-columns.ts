import { groupBy, memoize } from "@/lib/collections";
import { forEachChunk, type Task } from "@/lib/tasks/task";
import {
  isBlankCell,
  isDateCell,
  isSerialCell,
  isTransactionLike,
  parseAnyAmount,
} from "../cell-kinds";
import { findBest, getMatchRatio } from "../scoring";
import { type Cell, getCell, type TableRow } from "../statement-table";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import type { HeaderConcept } from "../vocabulary/languages";
import {
  findSummaryReason,
  isSummaryPrefix,
  SUMMARY_PREFIX_LENGTH,
} from "../vocabulary/summary-phrases";
import type { DetectionContext } from "./detection-context";

const MIN_VALUE_COUNT = 3;
const SCAN_CHUNK_SIZE = 5000;

/** What a column's heading says and what its values look like. Ratios are of `values`. */
export type ColumnProfile = {
  index: number;
  label: string;
  concepts: Set<HeaderConcept>;
  /** One cell per sampled row; "" for a blank. */
  cells: Cell[];
  values: Cell[];
  /** The sign of each cell as an amount; 0 for zero and for other text. */
  signs: number[];
  fillRatio: number;
  dateRatio: number;
  serialRatio: number;
  amountRatio: number;
};

export async function profileColumns(
  context: DetectionContext,
  task: Task,
): Promise<ColumnProfile[]> {
  const rows = await sampleRows(context, task);
  const width = Math.max(context.labels.length, ...rows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: width }, (_, index) =>
    rows.map((row) => getCell(row, index)).map((cell) => (isBlankCell(cell) ? "" : cell)),
  );
  const labels = alignLabels(context.labels, columns);
  const isDate = memoize(isDateCell);
  const readAmount = memoize(parseAnyAmount);
  const profiles: ColumnProfile[] = [];
  for (const [index, cells] of columns.entries()) {
    const label = labels[index] ?? "";
    const values = cells.filter((cell) => cell !== "");
    profiles.push({
      index,
      label,
      concepts: findHeaderConcepts(label),
      cells,
      values,
      signs: cells.map((cell) => Math.sign(readAmount(cell) ?? 0)),
      fillRatio: values.length / Math.max(1, cells.length),
      dateRatio: getMatchRatio(values, isDate),
      serialRatio: getMatchRatio(values, isSerialCell),
      amountRatio: getMatchRatio(values, (cell) => readAmount(cell) !== null),
    });
    await task.checkpoint(1);
  }
  return profiles;
}

/** Takes the leading transactions, and later ones that fill a column which those leave empty. */
async function sampleRows(context: DetectionContext, task: Task): Promise<TableRow[]> {
  const datedRows = context.leadingRows.filter(isTransactionLike);
  const otherRows = datedRows.filter(({ cells }) => !cells.some(isSummaryCell));
  const rows = dropMisplacedDates(otherRows.length > 0 ? otherRows : datedRows);
  await task.checkpoint(0);
  if (rows.length === 0) return context.leadingRows;
  const missingCounts = (rows[0]?.cells ?? []).map(
    (_, index) => MIN_VALUE_COUNT - rows.filter((row) => getCell(row, index) !== "").length,
  );
  const sparseIndexes = [...missingCounts.keys()].filter(
    (index) => (missingCounts[index] ?? 0) > 0,
  );
  if (sparseIndexes.length === 0) return rows;
  const scanRows = (chunk: TableRow[]) => {
    for (const index of sparseIndexes) {
      const missingCount = missingCounts[index] ?? 0;
      const filledRows = chunk.filter((row) => getCell(row, index) !== "").slice(0, missingCount);
      missingCounts[index] = missingCount - filledRows.length;
      rows.push(...filledRows.filter(isTransactionLike));
    }
  };
  await forEachChunk(
    context.dataRows.slice(context.leadingRows.length),
    task,
    scanRows,
    SCAN_CHUNK_SIZE,
  );
  return rows;
}

function isSummaryCell(cell: Cell): boolean {
  const text = String(cell);
  const mayBeSummary = /^\D/.test(text) && isSummaryPrefix(text.slice(0, SUMMARY_PREFIX_LENGTH));
  return mayBeSummary && findSummaryReason(text) !== null;
}

/** A title or summary line can hold a date and an amount, but in other columns than the table. */
function dropMisplacedDates(rows: TableRow[]): TableRow[] {
  const groups = groupBy(rows, ({ cells }) => cells.findIndex(isDateCell));
  const [usualIndex = -1] = findBest([...groups].toReversed(), ([, group]) => group.length) ?? [];
  return usualIndex < 0 ? rows : rows.filter((row) => isDateCell(getCell(row, usualIndex)));
}

/** Merged cells can leave a heading over an empty column, beside values that have no heading. */
function alignLabels(labels: string[], columns: Cell[][]): string[] {
  const hasValues = columns.map((cells) => cells.some((cell) => cell !== ""));
  const alignedLabels = [...labels];
  for (const [index, label] of labels.entries()) {
    if (label === "" || hasValues[index]) continue;
    const target = [index - 1, index + 1].find(
      (other) => hasValues[other] && !alignedLabels[other],
    );
    if (target === undefined) continue;
    alignedLabels[target] = label;
    alignedLabels[index] = "";
  }
  return alignedLabels;
}

export function getDistinctRatio({ values }: ColumnProfile): number {
  return new Set(values).size / Math.max(1, values.length);
}

/** Returns whether the column has one value throughout, in enough rows for that to be telling. */
export function isConstant({ values }: ColumnProfile): boolean {
  return values.length >= MIN_VALUE_COUNT && new Set(values).size === 1;
}
