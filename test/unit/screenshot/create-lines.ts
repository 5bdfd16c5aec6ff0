import { groupLines } from "@/lib/screenshot/group-lines";
import type { RecognisedLine } from "@/lib/screenshot/recognised-line";
import type { ScreenshotRow } from "@/lib/screenshot/screenshot-row";

/** A Thursday. */
export const TODAY = "2026-03-12";

const COLUMN_XS = [50, 200, 900];
const LINE_PITCH = 64;
const ITEM_GAP = 70;

/**
 * Lays out `items` top to bottom. In an item, "\n" starts a new line and " | " a new recognised
 * line at the same height. The last of two or three is in the right-hand column.
 */
export function createLines(items: string[], height = 36): RecognisedLine[] {
  const lines: RecognisedLine[] = [];
  let y = 0;
  for (const item of items) {
    for (const line of item.split("\n")) {
      const texts = line.split(" | ");
      const xs = texts.length === 3 ? COLUMN_XS : COLUMN_XS.slice(1);
      lines.push(...texts.map((text, index) => ({ text, x: xs[index] ?? 0, y, height })));
      y += LINE_PITCH;
    }
    y += ITEM_GAP;
  }
  return lines.filter(({ text }) => text !== "");
}

export function readRows(items: string[], currency = "EUR"): ScreenshotRow[] {
  return groupLines(createLines(items), { today: TODAY, currency });
}
