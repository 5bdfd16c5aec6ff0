import { countDaysBetween, getEnclosingRange, type IsoDate } from "@/lib/dates/iso-date";
import { forEachChunk, type Task } from "@/lib/tasks/task";
import { DATE_FORMAT_OPTIONS, type DateFormat } from "../column-mapping";
import { getDateText } from "../date-text";
import { parseDate } from "../parse-date";
import { getCellText, type TableRow } from "../statement-table";
import type { DetectionContext } from "./detection-context";

const CHUNK_SIZE = 1000;
const FOOTER_ROW_COUNT = 10;
const MAX_PLAUSIBLE_SPAN_DAYS = 5 * 365;
const DOTTED_PATTERN = /^\d{1,2}\. ?\d{1,2}\./;
const EMBEDDED_DATE_PATTERN = /\b\d{1,2}[/-]\d{1,2}[/-](?:\d{4}|\d{2})\b/g;
const LABEL_HINTS: [RegExp, DateFormat][] = [
  [/dd.?mm.?(?:yy|aa|jj)/i, "day_first"],
  [/mm.?dd.?yy/i, "month_first"],
  [/yy.?mm.?dd/i, "year_first"],
];

type Reading = { format: DateFormat; rowCount: number; dates: (IsoDate | null)[] };

/** Returns the one format that the file settles on, or the two that it leaves open. */
export async function findDateFormats(
  context: DetectionContext,
  dateColumn: number | null,
  task: Task,
): Promise<DateFormat[]> {
  const readText = (row: TableRow) => getDateText(row, dateColumn);
  const { serialEpoch } = context.table;
  const sampleTexts = [...new Set(context.leadingRows.map(readText))];
  const formats = DATE_FORMAT_OPTIONS.map(({ format }) => format).filter((format) =>
    sampleTexts.some((text) => parseDate(text, format, serialEpoch)),
  );
  if (formats.length <= 1) return formats.length === 1 ? formats : ["day_first"];

  const readings: Reading[] = formats.map((format) => ({ format, rowCount: 0, dates: [] }));
  const textIndexes = new Map<string, number>();
  const countRow = (row: TableRow) => {
    const text = readText(row);
    const index = textIndexes.get(text) ?? textIndexes.size;
    const isNew = index === textIndexes.size;
    if (isNew) textIndexes.set(text, index);
    for (const reading of readings) {
      if (isNew) reading.dates.push(parseDate(text, reading.format, serialEpoch));
      if (reading.dates[index]) reading.rowCount += 1;
    }
  };
  await forEachChunk(context.dataRows, task, (rows) => rows.forEach(countRow), CHUNK_SIZE);
  const bestRowCount = Math.max(...readings.map(({ rowCount }) => rowCount));
  const rivals = dropImplausible(
    dropEqual(readings.filter(({ rowCount }) => rowCount === bestRowCount)),
  );
  const rivalFormats = rivals.map(({ format }) => format);
  if (rivalFormats.length === 1) return rivalFormats;
  const settledFormat = findOtherEvidence(context, dateColumn, rivalFormats, sampleTexts);
  return settledFormat ? [settledFormat] : rivalFormats;
}

function dropEqual(readings: Reading[]): Reading[] {
  const keys = readings.map(({ dates }) => dates.join());
  return readings.filter((_, index) => keys.indexOf(keys[index] ?? "") === index);
}

function getSpanDays({ dates }: Reading): number {
  const range = getEnclosingRange(dates.filter((date) => date !== null));
  return range ? countDaysBetween(range.startDate, range.endDate) : 0;
}

/** "25/02/17" fits two orders, but the wrong one scatters a month's rows over decades. */
function dropImplausible(readings: Reading[]): Reading[] {
  const yearFirst = readings.find(({ format }) => format === "year_first");
  const others = readings.filter((reading) => reading !== yearFirst);
  if (!yearFirst || others.length === 0) return readings;
  const otherSpanDays = Math.min(...others.map(getSpanDays));
  if (otherSpanDays <= Math.max(getSpanDays(yearFirst), 364)) return others;
  return otherSpanDays > MAX_PLAUSIBLE_SPAN_DAYS ? [yearFirst] : [...others.slice(0, 1), yearFirst];
}

function findOtherEvidence(
  context: DetectionContext,
  dateColumn: number | null,
  formats: DateFormat[],
  sampleTexts: string[],
): DateFormat | undefined {
  const label = context.labels[dateColumn ?? -1] ?? "";
  const hintedFormat = LABEL_HINTS.find(([pattern]) => pattern.test(label))?.[1];
  if (hintedFormat && formats.includes(hintedFormat)) return hintedFormat;
  if (formats.includes("year_first")) return undefined;
  if (sampleTexts.some((text) => DOTTED_PATTERN.test(text))) return "day_first";
  const texts = listOtherDateTexts(context, dateColumn).filter((text) =>
    formats.some((format) => parseDate(text, format)),
  );
  const fitting = formats.filter((format) => texts.every((text) => parseDate(text, format)));
  return fitting.length === 1 ? fitting[0] : undefined;
}

/** Dates inside descriptions are left out: a shop's terminal may write them in another order. */
function listOtherDateTexts(context: DetectionContext, dateColumn: number | null): string[] {
  const { table, headerRowIndex, leadingRows, dataRows } = context;
  const edgeRows = [...leadingRows, ...dataRows.slice(-FOOTER_ROW_COUNT)];
  const undatedRows = edgeRows.filter(
    (row) => row.cells[0] !== "" && !/^\d/.test(getCellText(row, dateColumn)),
  );
  const titleTexts = [...table.rows.slice(0, headerRowIndex ?? 0), ...undatedRows].flatMap(
    ({ cells }) => cells.join(" ").match(EMBEDDED_DATE_PATTERN) ?? [],
  );
  const dateCellTexts = edgeRows
    .flatMap(({ cells }) => cells.map(String))
    .filter((text) => /^\d{1,2}([/-])\d{1,2}\1\d{4}\b|^\d{1,2}\/\d{1,2}\/\d{2}\b/.test(text));
  return [...new Set([...titleTexts, ...dateCellTexts])];
}
