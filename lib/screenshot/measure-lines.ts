import { getMedian } from "@/lib/collections";
import type { RecognisedLine } from "./recognised-line";

/** A recognised line measured in text heights, so that thresholds hold at any resolution. */
export type Fragment = { text: string; x: number; centreY: number; height: number };

/** No phone shows a longer line. The limit bounds the work of every later step. */
const MAX_TEXT_LENGTH = 200;
const WORD_PATTERN = /[\p{L}\d]{3}/u;

/** Returns `lines` as fragments, top to bottom. */
export function measureLines(lines: RecognisedLine[]): Fragment[] {
  const textHeight = measureTextHeight(lines);
  if (textHeight === 0) return [];
  return lines
    .map(({ text, x, y, height }) => ({
      text: text.slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, " ").trim(),
      x: x / textHeight,
      centreY: (y + height / 2) / textHeight,
      height: height / textHeight,
    }))
    .sort((upper, lower) => upper.centreY - lower.centreY);
}

/** Leaves out tall lines, because a line that includes an icon is as tall as the icon. */
function measureTextHeight(lines: RecognisedLine[]): number {
  const heights = lines.filter(({ text }) => WORD_PATTERN.test(text)).map(({ height }) => height);
  const median = getMedian(heights);
  const lowerQuartile = getMedian(heights.filter((height) => height <= median));
  return getMedian(heights.filter((height) => height <= 2 * lowerQuartile));
}
