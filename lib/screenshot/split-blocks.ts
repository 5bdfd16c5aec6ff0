import type { ScreenLine } from "./read-screen-lines";
import { isHeading, isSummaryLabel } from "./vocabulary";

/** Neighbouring lines that form one list item: a transaction, a header or a summary. */
export type Block = ScreenLine[];

// Distances between line centres, in text heights.
const MAX_LINE_DISTANCE = 2.5;
const MAX_STACKED_AMOUNT_DISTANCE = 2.3;
const MIN_ITEM_DISTANCE = 1.7;

/** The widest distance within one item, as a multiple of the narrowest. */
const MAX_DISTANCE_RATIO = 1.35;

export function splitBlocks(lines: ScreenLine[]): Block[] {
  const blocks: Block[] = [];
  for (const [index, line] of lines.entries()) {
    if (measureDistanceAbove(lines, index) > MAX_LINE_DISTANCE) blocks.push([line]);
    else blocks.at(-1)?.push(line);
  }
  return blocks.flatMap(splitDenseBlock);
}

/** Returns whether `line` has text that can be a merchant's name. */
export function hasName({ text }: ScreenLine): boolean {
  return text !== "" && !isHeading(text) && !isSummaryLabel(text);
}

/** Separates items that a dense list, or a recogniser with tall boxes, leaves in one block. */
function splitDenseBlock(block: Block): Block[] {
  const index = findAmountBoundary(block) ?? findTextBoundary(block) ?? findHeaderBoundary(block);
  if (index === null) return [block];
  return [block.slice(0, index), block.slice(index)].flatMap(splitDenseBlock);
}

/** A running balance is near its own amount, and clearly nearer than the next row's amount is. */
function findAmountBoundary(block: Block): number | null {
  const lines = block.filter(({ amount }) => amount);
  const limit = Math.min(MAX_STACKED_AMOUNT_DISTANCE, getRelativeLimit(lines));
  return findBoundary(block, lines, limit);
}

/** The lines of text within one row are about evenly spaced. */
function findTextBoundary(block: Block): number | null {
  const lines = block.filter(({ text, date }) => text !== "" || date);
  return findBoundary(block, lines, Math.max(MIN_ITEM_DISTANCE, getRelativeLimit(lines)));
}

function getRelativeLimit(lines: ScreenLine[]): number {
  return MAX_DISTANCE_RATIO * Math.min(...listDistances(lines));
}

/** Returns the index in `block` after the widest gap between two `lines` more than `limit` apart. */
function findBoundary(block: Block, lines: ScreenLine[], limit: number): number | null {
  const upperIndex = listDistances(lines).findIndex((distance) => distance > limit);
  const [upper, lower] = [lines[upperIndex], lines[upperIndex + 1]];
  if (!upper || !lower) return null;
  const startIndex = block.indexOf(upper);
  const gaps = listDistances(block.slice(startIndex, block.indexOf(lower) + 1));
  return startIndex + gaps.indexOf(Math.max(...gaps)) + 1;
}

/** Returns the index of a header that other lines precede, or else the index after it. */
function findHeaderBoundary(block: Block): number | null {
  const index = block.findIndex((line, lineIndex) => {
    if (!line.date || hasName(line)) return false;
    const isNearerToNext =
      measureDistanceAbove(block, lineIndex) > measureDistanceAbove(block, lineIndex + 1);
    // A date and an amount above a name are a row, unless another amount makes them a day total.
    const precedesAmount = block.slice(lineIndex + 1).some(({ amount }) => amount);
    return isNearerToNext && (precedesAmount || (lineIndex === 0 && !line.amount));
  });
  return index < 0 ? null : Math.max(index, 1);
}

function listDistances(lines: ScreenLine[]): number[] {
  return lines.slice(1).map((_, index) => measureDistanceAbove(lines, index + 1));
}

function measureDistanceAbove(lines: ScreenLine[], index: number): number {
  const [upper, lower] = [lines[index - 1], lines[index]];
  return upper && lower ? lower.centreY - upper.centreY : Number.POSITIVE_INFINITY;
}
