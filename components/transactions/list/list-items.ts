import type { IsoDate } from "@/lib/dates/iso-date";
import type { ListedTransaction, TransactionPage } from "@/lib/db/transaction-list";

export type ListItem = { key: string } & (
  | { type: "day"; date: IsoDate; totalMinor: number | undefined }
  | { type: "row"; transaction: ListedTransaction; isFirst: boolean; isLast: boolean }
);

/** Flattens `pages` into rows with one header for each day, also for a day that spans pages. */
export function buildListItems(pages: readonly TransactionPage[]): ListItem[] {
  const rows = pages.flatMap((page) => page.rows);
  const dayTotals = new Map(pages.flatMap((page) => Object.entries(page.dayTotals)));
  return rows.flatMap((transaction, index): ListItem[] => {
    const { id, date } = transaction;
    const isFirst = rows[index - 1]?.date !== date;
    const isLast = rows[index + 1]?.date !== date;
    const row: ListItem = { key: id, type: "row", transaction, isFirst, isLast };
    return isFirst
      ? [{ key: date, type: "day", date, totalMinor: dayTotals.get(date) }, row]
      : [row];
  });
}
