import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { addDaysToDate, type IsoDate } from "@/lib/dates/iso-date";
import { foldText } from "@/lib/text/fold-text";
import type { DateFormat } from "./column-mapping";
import { findMonthNumber } from "./month-names";
import { normalizeFigure } from "./normalize-figure";
import type { Cell, StatementTable } from "./statement-table";
import { createLazy } from "./vocabulary/create-lazy";
import { LANGUAGES } from "./vocabulary/languages";

const MAX_DATE_LENGTH = 60;
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const THAI_YEAR_OFFSET = 543;
const TAIWANESE_YEAR_OFFSET = 1911;
const REIWA_YEAR_OFFSET = 2018;
const SERIAL_DAY_ZERO = { 1900: "1899-12-30", 1904: "1904-01-01" };
/** Words this short are ordinal suffixes, weekdays, time zones or particles such as "de". */
const MAX_FILLER_LENGTH = 3;

const SERIAL_PATTERN = /^([2-6]\d{4})(?:[.,]\d+)?$/;
const REIWA_YEAR_PATTERN = /^(?:r|令和)(\d{1,2})(?=[./年])/;
const COMPACT_PATTERN = /^'?(\d{8}|\d{6})(?:t?\d{6}z?)?$/;
const TIME_PATTERN =
  /(?:^|[\st,_-])\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?(?!\d)\s?(?:[ap]m)?\s?(?:utc|gmt)?(?:[+-]\d{1,2}:?\d{0,2}(?![\d-]))?/i;
const DOTTED_TIME_PATTERN = /^(\S{8,11})[\s-]\d{1,2}[.h]\d{2}(?:\.\d{2}(?:\.\d+)?)?$/;
const FOREIGN_CHARACTER_PATTERN = /[^\d\p{L}\s.,:/'()-]|\d,\d{1,2}(?!\d)/u;

const getDateWords = createLazy(
  () => new Set(LANGUAGES.flatMap(({ dateWords = [] }) => dateWords).map(foldText)),
);

/**
 * Returns the date as written in `cell`, or null when it is not a date in `format`. A time and
 * an offset are ignored. A month name needs no order, so it is read in any format that fits.
 */
export function parseDate(
  cell: Cell,
  format: DateFormat,
  serialEpoch: StatementTable["serialEpoch"] = 1900,
): IsoDate | null {
  if (format !== "excel_serial") return createDateReader(String(cell))?.(format) ?? null;
  const rawText = String(cell);
  if (rawText.length > MAX_DATE_LENGTH) return null;
  const serial = SERIAL_PATTERN.exec(normalizeFigure(rawText))?.[1];
  return serial ? addDaysToDate(SERIAL_DAY_ZERO[serialEpoch], Number(serial)) : null;
}

/** Splits `text` once, for reading in any order. Returns null when no order can fit it. */
export function createDateReader(text: string): ((format: DateFormat) => IsoDate | null) | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const dateText = removeTime(normalizeFigure(text)).replace(REIWA_YEAR_PATTERN, (_, year) =>
    String(Number(year) + REIWA_YEAR_OFFSET),
  );
  const compactDigits = COMPACT_PATTERN.exec(dateText)?.[1];
  if (compactDigits)
    return (format) => parseNumbers(splitCompactDate(compactDigits, format), format);
  const numbers = dateText.match(/\d+/g) ?? [];
  if (numbers.length < 2 || numbers.length > 3) return null;
  if (FOREIGN_CHARACTER_PATTERN.test(dateText)) return null;
  const words = dateText.match(/\p{L}+/gu) ?? [];
  // The last month name wins, because "mar" is also Tuesday in several languages.
  const monthWord = numbers.length === 2 ? words.findLast(findMonthNumber) : undefined;
  if (!words.every((word) => word === monthWord || isFiller(word))) return null;
  if (monthWord === undefined) return (format) => parseNumbers(numbers, format);
  const [first = "", second = ""] = numbers;
  const month = String(findMonthNumber(monthWord));
  return (format) =>
    format === "year_first" ? buildDate(first, month, second) : buildDate(second, month, first);
}

/** Removes the time of day, so that all the rows of one day have the same text. */
export function removeTime(text: string): string {
  if (text.length <= "yyyy-MM-dd".length) return text;
  return text.replace(TIME_PATTERN, " ").replace(DOTTED_TIME_PATTERN, "$1").trim();
}

function isFiller(word: string): boolean {
  return word.length <= MAX_FILLER_LENGTH || getDateWords().has(word);
}

function splitCompactDate(digits: string, format: DateFormat): string[] {
  return format === "year_first"
    ? [digits.slice(0, -4), digits.slice(-4, -2), digits.slice(-2)]
    : [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)];
}

function parseNumbers(numbers: string[], format: DateFormat): IsoDate | null {
  const [first = "", second = "", third = ""] = numbers;
  if (format === "year_first") {
    const year = /^1[01]\d$/.test(first) ? String(Number(first) + TAIWANESE_YEAR_OFFSET) : first;
    return buildDate(year, second, third);
  }
  return format === "day_first" ? buildDate(third, second, first) : buildDate(third, first, second);
}

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 2) return year + (year < MIN_YEAR % 100 ? 2000 : 1900);
  return year > MAX_YEAR ? year - THAI_YEAR_OFFSET : year;
}

function buildDate(yearDigits: string, monthDigits: string, dayDigits: string): IsoDate | null {
  if (monthDigits.length > 2 || dayDigits.length > 2) return null;
  const [year, month, day] = [expandYear(yearDigits), Number(monthDigits), Number(dayDigits)];
  if (year < MIN_YEAR || year > MAX_YEAR || month < 1 || month > 12 || day < 1) return null;
  if (day > 28 && day > getDaysInMonth(new Date(year, month - 1))) return null;
  return `${year}-${monthDigits.padStart(2, "0")}-${dayDigits.padStart(2, "0")}`;
}
