import { getMedian } from "@/lib/collections";
import { extractAmounts, type PrintedAmount } from "./extract-amounts";
import { extractDate, type PrintedDate } from "./extract-date";
import { joinStackedDates } from "./join-stacked-dates";
import { type Fragment, measureLines } from "./measure-lines";
import type { RecognisedLine } from "./recognised-line";
import { removeIcons } from "./remove-icons";

/** Everything at one height of the screen. Positions are in text heights. */
export type ScreenLine = {
  centreY: number;
  /** The leftmost text that is neither a date, a time nor an amount; "" when there is none. */
  text: string;
  /** The left edge of `text`. */
  x: number;
  date: PrintedDate | null;
  /** The leftmost amount. One to its right is a running balance. */
  amount: PrintedAmount | null;
};

// Both are in text heights.
const MAX_CENTRE_OFFSET = 0.4;
const MIN_HEADLINE_HEIGHT = 1.7;
const NAME_PATTERN = /\p{L}.*[\p{L}\d]|\d.*\p{L}/u;
const LEADING_NOISE_PATTERN = /^[^\p{L}\d(]+/u;
const TRAILING_NOISE_PATTERN = /(?: [^\p{L}\d]{1,2}|[,:])$/u;
const DOTTED_DATE_PATTERN = /^[0-3]\d\.[01]\d$/;

/** Gives the same result whether a recogniser joins a merchant and its amount or separates them. */
export function readScreenLines(lines: RecognisedLine[]): ScreenLine[] {
  const groups = groupByCentre(joinStackedDates(measureLines(lines))).map(removeIcons);
  const names = groups.flat().filter(({ text }) => NAME_PATTERN.test(text));
  const textColumnX = getMedian(names.map(({ x }) => x));
  return groups
    .map((fragments) => readScreenLine(fragments, textColumnX))
    .filter(({ text, date, amount }) => text !== "" || date || amount);
}

/** Returns the fragments at each vertical position, left to right. */
function groupByCentre(fragments: Fragment[]): Fragment[][] {
  const groups: Fragment[][] = [];
  for (const fragment of fragments) {
    const group = groups.at(-1);
    const offset = fragment.centreY - (group?.[0]?.centreY ?? Number.NEGATIVE_INFINITY);
    if (group && offset <= MAX_CENTRE_OFFSET) group.push(fragment);
    else groups.push([fragment]);
  }
  return groups.map((group) => group.sort((left, right) => left.x - right.x));
}

function readScreenLine(fragments: Fragment[], textColumnX: number): ScreenLine {
  const contents = fragments.map((fragment) => readFragment(fragment, textColumnX));
  const name = contents.find(({ text }) => text !== "");
  // An amount on its own outranks one that ends a name: "Hotel USD 120.00".
  const separateAmount = contents.find(({ text, amount }) => amount && text === "")?.amount;
  return {
    centreY: getMedian(fragments.map(({ centreY }) => centreY)),
    text: name?.text ?? "",
    x: name?.x ?? 0,
    date: contents.find(({ date }) => date)?.date ?? null,
    amount: separateAmount ?? contents.find(({ amount }) => amount)?.amount ?? null,
  };
}

function readFragment(fragment: Fragment, textColumnX: number): Omit<ScreenLine, "centreY"> {
  // "12.03" is a date on the left of the screen and an amount on the right.
  const isDottedDate = DOTTED_DATE_PATTERN.test(fragment.text) && fragment.x <= textColumnX + 1;
  const { text: textWithDate, amounts } = isDottedDate
    ? { text: fragment.text, amounts: [] }
    : extractAmounts(fragment.text);
  const { text, date } = extractDate(textWithDate);
  const name = text.replace(LEADING_NOISE_PATTERN, "").replace(TRAILING_NOISE_PATTERN, "");
  const isHeadlineBalance = textWithDate === "" && fragment.height >= MIN_HEADLINE_HEIGHT;
  return {
    text: NAME_PATTERN.test(name) ? name : "",
    x: fragment.x,
    date,
    amount: isHeadlineBalance ? null : (amounts[0] ?? null),
  };
}
