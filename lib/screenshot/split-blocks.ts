import type { ScreenLine } from "./read-screen-lines";
import { isInterfaceLabel } from "./vocabulary";

/** Neighbouring lines that form one list item: a transaction, a header or a summary. */
export type Block = ScreenLine[];

// Both are distances between line centres, in text heights.
const MAX_LINE_DISTANCE = 2.5;
const MAX_STACKED_AMOUNT_DISTANCE = 2.3;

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
  return text !== "" && !isInterfaceLabel(text);
}

/** Separates items that a dense list, or a recogniser with tall boxes, leaves in one block. */
function splitDenseBlock(block: Block): Block[] {
  const index = startsWithHeader(block) ? 1 : findRowBoundary(block);
  if (index === null) return [block];
  return [block.slice(0, index), block.slice(index)].flatMap(splitDenseBlock);
}

/** A date and an amount above a name are a row, unless another amount makes them a day total. */
function startsWithHeader([first, ...others]: Block): boolean {
  if (!first?.date || hasName(first) || others.length === 0) return false;
  return first.amount === null || others.some(({ amount }) => amount);
}

/** Returns the index after the widest gap between two amounts too far apart to share a row. */
function findRowBoundary(block: Block): number | null {
  const amountLines = block.filter(({ amount }) => amount);
  const lowerIndex = amountLines.findIndex(
    (_, index) =>
      index > 0 && measureDistanceAbove(amountLines, index) > MAX_STACKED_AMOUNT_DISTANCE,
  );
  const [upper, lower] = [amountLines[lowerIndex - 1], amountLines[lowerIndex]];
  if (!upper || !lower) return null;
  let boundary = block.indexOf(upper) + 1;
  for (let index = boundary + 1; index <= block.indexOf(lower); index += 1) {
    if (measureDistanceAbove(block, index) > measureDistanceAbove(block, boundary)) {
      boundary = index;
    }
  }
  return boundary;
}

function measureDistanceAbove(lines: ScreenLine[], index: number): number {
  const [upper, lower] = [lines[index - 1], lines[index]];
  return upper && lower ? lower.centreY - upper.centreY : Number.POSITIVE_INFINITY;
}
