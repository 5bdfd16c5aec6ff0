import { findMonthNumber } from "@/lib/statement/month-names";
import type { Fragment } from "./measure-lines";

// Both are in text heights.
const MAX_VERTICAL_DISTANCE = 2.5;
const MAX_HORIZONTAL_OFFSET = 1.5;
/** A single pair may be chance: "7 Seas Diner" above "May offer". */
const MIN_PAIR_COUNT = 2;
const DAY_PATTERN = /^(\d{1,2})(?: (\p{L}.*))?$/u;
const MONTH_PATTERN = /^(\p{L}+)\.?(?: (\p{L}.*))?$/u;

type DatePart = { fragment: Fragment; word: string; rest: string };

/** Where rows start with a day above or below its month, moves the month beside the day. */
export function joinStackedDates(fragments: Fragment[]): Fragment[] {
  const days = listParts(fragments, DAY_PATTERN);
  const months = listParts(fragments, MONTH_PATTERN).filter(({ word }) => findMonthNumber(word));
  const pairs = days.flatMap((day) => {
    const getDistance = ({ fragment }: DatePart) =>
      Math.abs(fragment.centreY - day.fragment.centreY);
    const [month] = months
      .filter(({ fragment }) => isStacked(day.fragment, fragment))
      .sort((first, second) => getDistance(first) - getDistance(second));
    return month ? [{ day, month }] : [];
  });
  if (pairs.length < MIN_PAIR_COUNT) return fragments;
  const newTexts = new Map<Fragment, string>();
  for (const { day, month } of pairs) {
    newTexts.set(day.fragment, `${day.word} ${month.word} ${day.rest}`.trim());
    newTexts.set(month.fragment, month.rest);
  }
  return fragments.map((fragment) => ({
    ...fragment,
    text: newTexts.get(fragment) ?? fragment.text,
  }));
}

function listParts(fragments: Fragment[], pattern: RegExp): DatePart[] {
  return fragments.flatMap((fragment) => {
    const [, word, rest = ""] = pattern.exec(fragment.text) ?? [];
    return word === undefined ? [] : [{ fragment, word, rest }];
  });
}

function isStacked(day: Fragment, month: Fragment): boolean {
  return (
    Math.abs(day.centreY - month.centreY) <= MAX_VERTICAL_DISTANCE &&
    Math.abs(day.x - month.x) <= MAX_HORIZONTAL_OFFSET
  );
}
