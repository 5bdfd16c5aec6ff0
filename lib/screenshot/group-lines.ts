import type { IsoDate } from "@/lib/dates/iso-date";
import { readScreenLines } from "./read-screen-lines";
import type { RecognisedLine } from "./recognised-line";
import { createAmountResolver } from "./resolve-amounts";
import { createDateResolver } from "./resolve-dates";
import type { ScreenshotRow } from "./screenshot-row";
import { selectTransactions } from "./select-transactions";
import { splitBlocks } from "./split-blocks";

/**
 * Returns the transactions in a screenshot of a banking app, top to bottom. `currency` is the
 * account's: it applies to amounts that name no other, and has no effect on which rows are found.
 */
export function groupLines(
  lines: RecognisedLine[],
  { today, currency }: { today: IsoDate; currency: string },
): ScreenshotRow[] {
  const transactions = selectTransactions(splitBlocks(readScreenLines(lines)));
  const amounts = transactions.flatMap(({ amount }) => amount ?? []);
  const resolveDate = createDateResolver(transactions, today);
  const resolveAmount = createAmountResolver(amounts, currency);
  return transactions.map((transaction) => ({
    description: transaction.description,
    ...resolveDate(transaction),
    ...resolveAmount(transaction.amount),
  }));
}
