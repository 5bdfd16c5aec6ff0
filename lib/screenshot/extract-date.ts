import { findMonthNumber } from "@/lib/statement/month-names";
import { findDaysAgo, findWeekdayIndex, isTimePrefix, isWeekdayPrefix } from "./vocabulary";

/** A date as printed. Its value depends on today's date and on the other dates. */
export type PrintedDate =
  | { kind: "relative"; daysAgo: number }
  | { kind: "weekday"; weekdayIndex: number }
  | { kind: "calendar"; text: string }
  /** A header such as "March 2026". */
  | { kind: "month"; text: string };

type Extraction = { text: string; date: PrintedDate | null };

/** "lunes, 9 de marzo de 2026" has six words. */
const MAX_WORD_COUNT = 6;
const TIME_PATTERN = /(?:^| )\d{1,2}:\d{2}(?::\d{2})?(?: ?[ap]m| uhr)?(?![\p{L}\d])/iu;
/** A middle dot is often recognised as a colon, an asterisk, a plus sign or a dash. */
const SEPARATOR_PATTERN = / ?[·•|] ?| [-–—:*+«»°.] /;
const NUMERIC_PATTERN = /^\d{1,4}(?:[/-]|\. ?)\d{1,2}(?:(?:[/-]|\. ?)\d{2,4})?\.?$/;
const DAY_FIRST_PATTERN =
  /^\d{1,2}(?:st|nd|rd|th|er|\.)?[ -]?(?:de |of )?(\p{L}+)\.?(?:,?[ -](?:de )?(?:\d{4}|\d{2}))?$/iu;
const MONTH_FIRST_PATTERN =
  /^(?:\d{4}\.? )?(\p{L}+)\.? ?\d{1,2}(?:st|nd|rd|th|\.)?(?:(?:, ?| )\d{4})?$/iu;
const MONTH_HEADER_PATTERN = /^(\p{L}+)\.? (?:de )?\d{4}$/iu;
/** In "24/7 Gym" and "12 Mar 24 Hour Gym" the last number is part of the merchant's name. */
const MERCHANT_NUMBER_PATTERN = /^\d{1,2}[/-]\d$|^\d[/-]\d{1,2}$|\d\D+ \d{2}$/;

/** Removes the time of day from `lineText`, and a date that starts it or has separators around it. */
export function extractDate(lineText: string): Extraction {
  const text = removeTimeOfDay(lineText);
  const parts = text.split(SEPARATOR_PATTERN);
  for (const [index, part] of parts.entries()) {
    const date = readWholeDate(part);
    if (date) return { text: parts.toSpliced(index, 1).join(" · "), date };
  }
  const words = text.split(" ");
  for (let count = Math.min(MAX_WORD_COUNT, words.length - 1); count > 0; count -= 1) {
    const date = readEmbeddedDate(words.slice(0, count));
    if (date) return { text: words.slice(count).join(" "), date };
  }
  return { text, date: null };
}

/** Removes a date from the end of `text`. It may be part of a name: "Plaza 2 de Mayo". */
export function extractTrailingDate(text: string): Extraction {
  const words = text.split(" ");
  for (let count = Math.min(MAX_WORD_COUNT, words.length - 1); count > 0; count -= 1) {
    const date = readEmbeddedDate(words.slice(-count));
    if (date) return { text: words.slice(0, -count).join(" "), date };
  }
  return { text, date: null };
}

function removeTimeOfDay(text: string): string {
  const match = TIME_PATTERN.exec(text);
  if (!match) return text;
  const words = text.slice(0, match.index).split(" ");
  const prefixLength = [2, 1].find((count) => isTimePrefix(words.slice(-count).join(" "))) ?? 0;
  const before = words.slice(0, words.length - prefixLength).join(" ");
  return `${before.replace(/ ?[,·•:-]$/, "")}${text.slice(match.index + match[0].length)}`.trim();
}

/** Day names count only here, so that "Ruby Tuesday" and "Sunday Market" remain merchants. */
function readWholeDate(text: string): PrintedDate | null {
  if (/\d/.test(text)) {
    const isMonthHeader = findMonthNumber(MONTH_HEADER_PATTERN.exec(text)?.[1] ?? "") !== null;
    return isMonthHeader ? { kind: "month", text } : readCalendarDate(text.split(" "));
  }
  const daysAgo = findDaysAgo(text);
  if (daysAgo !== null) return { kind: "relative", daysAgo };
  const weekdayIndex = findWeekdayIndex(text);
  return weekdayIndex === null ? null : { kind: "weekday", weekdayIndex };
}

function readEmbeddedDate(words: string[]): PrintedDate | null {
  return MERCHANT_NUMBER_PATTERN.test(words.join(" ")) ? null : readCalendarDate(words);
}

/** Reads "12 March", with or without a day name before or after it. */
function readCalendarDate(words: string[]): PrintedDate | null {
  const hasLeadingDayName = isDayName(words[0] ?? "");
  const hasTrailingDayName = isDayName(words.at(-1) ?? "") && /,$/.test(words.at(-2) ?? "");
  const candidates = [
    words,
    ...(hasLeadingDayName ? [words.slice(1)] : []),
    ...(hasTrailingDayName ? [words.slice(0, -1)] : []),
  ];
  return candidates.map((part) => readDayAndMonth(part.join(" "))).find(Boolean) ?? null;
}

function isDayName(word: string): boolean {
  return findDaysAgo(word) !== null || isWeekdayPrefix(word);
}

function readDayAndMonth(rawText: string): PrintedDate | null {
  const text = rawText.replace(/,$/, "");
  const monthWord = (DAY_FIRST_PATTERN.exec(text) ?? MONTH_FIRST_PATTERN.exec(text))?.[1];
  const isDate = monthWord ? findMonthNumber(monthWord) !== null : NUMERIC_PATTERN.test(text);
  return isDate ? { kind: "calendar", text } : null;
}
