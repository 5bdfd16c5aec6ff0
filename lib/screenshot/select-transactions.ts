import { findStatus } from "@/lib/statement/vocabulary/markers";
import type { PrintedAmount } from "./extract-amounts";
import { extractTrailingDate, type PrintedDate } from "./extract-date";
import type { ScreenLine } from "./read-screen-lines";
import { type Block, hasName } from "./split-blocks";
import { isHeading, isSummaryLabel } from "./vocabulary";

/** A transaction whose date and amount are still as printed. */
export type PrintedTransaction = {
  description: string;
  amount: PrintedAmount | null;
  date: PrintedDate | null;
  /** The text of the nearest header above such as "March 2026". */
  monthHeader: string | null;
};

type Candidate = PrintedTransaction & { block: Block; nameLine: ScreenLine | undefined };

// Both are in text heights.
const MAX_NAME_DISTANCE_ABOVE_AMOUNT = 2.1;
const MAX_COLUMN_OFFSET = 0.5;

/** Keeps the blocks that are transactions, and gives each its own date or its header's. */
export function selectTransactions(blocks: Block[]): PrintedTransaction[] {
  const candidates = listCandidates(blocks);
  const hasMinusSigns = candidates.some(({ date, amount }) => date && amount?.sign === "minus");
  const firstDatedIndex = candidates.findIndex(({ date, amount }) => date && amount);
  const listed = candidates.filter(
    (candidate, index) =>
      !isDeclined(candidate) &&
      !isAccountSummary(candidate, hasMinusSigns && index < firstDatedIndex),
  );
  const complete = listed.filter(({ amount }) => amount);
  return listed.filter((candidate) => candidate.amount || isInList(candidate, complete));
}

function listCandidates(blocks: Block[]): Candidate[] {
  const candidates: Candidate[] = [];
  let headerDate: PrintedDate | null = null;
  let monthHeader: string | null = null;
  for (const block of blocks) {
    const ownDate = block.find(({ date }) => date)?.date ?? null;
    const nameLine = findNameLine(block);
    const amount = block.find((line) => line.amount)?.amount ?? null;
    if (ownDate?.kind === "month" && !nameLine) {
      monthHeader = ownDate.text;
      headerDate = null;
    } else if (ownDate && (!nameLine || isHeaderWithNote(block))) {
      headerDate = ownDate;
    } else if (nameLine || (headerDate && block.every(({ text }) => text === ""))) {
      // A month within a row is a note such as the period of a salary.
      const date = (ownDate?.kind === "month" ? null : ownDate) ?? headerDate;
      const fields = date ? { description: nameLine?.text ?? "", date } : readTrailingDate(block);
      candidates.push({ ...fields, amount, monthHeader, block, nameLine });
    }
  }
  return candidates;
}

function findNameLine(block: Block): ScreenLine | undefined {
  const amountY = block.find(({ amount }) => amount)?.centreY ?? Number.NEGATIVE_INFINITY;
  const lines = block.filter(({ centreY }) => amountY - centreY <= MAX_NAME_DISTANCE_ABOVE_AMOUNT);
  // A merchant may share its name with a label, as "Total" does. Its second line tells them apart.
  return lines.some(hasName)
    ? lines.find(({ text }) => text !== "" && !isHeading(text))
    : undefined;
}

/** Matches "Today · 3 payments". */
function isHeaderWithNote(block: Block): boolean {
  return block.length === 1 && block.every(({ text }) => /^\d{1,2} \p{Ll}+$/u.test(text));
}

/** The last resort for a date: the end of one of the block's lines, the lowest first. */
function readTrailingDate(block: Block): Pick<PrintedTransaction, "description" | "date"> {
  const nameLine = findNameLine(block);
  const description = nameLine?.text ?? "";
  for (const line of block.toReversed()) {
    const { text, date } = isSummaryLabel(line.text) ? line : extractTrailingDate(line.text);
    if (date?.kind === "calendar")
      return { description: line === nameLine ? text : description, date };
  }
  return { description, date: null };
}

function isDeclined({ block, nameLine }: Candidate): boolean {
  const notes = block.filter((line) => line !== nameLine).flatMap(({ text }) => text.split(" · "));
  return notes.some((note) => !note.includes(" ") && findStatus(note) === "declined");
}

/** Matches an unsigned balance that shares its block with an account's name or a date. */
function isAccountSummary(
  { description, date, amount, block }: Candidate,
  isAboveSignedList: boolean,
): boolean {
  if (amount?.sign) return false;
  if (date) return isSummaryLabel(description);
  return isAboveSignedList || block.some(({ text }) => isSummaryLabel(text));
}

/** A name without an amount is a row only between other rows, and in their column. */
function isInList({ nameLine }: Candidate, complete: Candidate[]): boolean {
  if (!nameLine) return false;
  const alignedLines = complete
    .flatMap((candidate) => candidate.nameLine ?? [])
    .filter(({ x }) => Math.abs(x - nameLine.x) <= MAX_COLUMN_OFFSET);
  return (
    alignedLines.some(({ centreY }) => centreY < nameLine.centreY) &&
    alignedLines.some(({ centreY }) => centreY > nameLine.centreY)
  );
}
