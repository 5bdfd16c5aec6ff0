import { unparse } from "papaparse";
import type { IsoDate } from "@/lib/dates/iso-date";
import { getCurrencyDecimals, getMinorUnitFactor } from "@/lib/money/currencies";
import type { PickedFile } from "@/lib/services/app-services";

export type StatementRow = { date: IsoDate; description: string; amountMinor: number };

/** Writes `rows` as the CSV that a bank would export, with debit and credit columns. */
export function createStatementFile(
  name: string,
  currency: string,
  rows: StatementRow[],
): PickedFile {
  const data = rows.map(({ date, description, amountMinor }) => {
    const amount = Math.abs(amountMinor) / getMinorUnitFactor(currency);
    const amountText = amount.toFixed(getCurrencyDecimals(currency));
    return amountMinor < 0
      ? [date, description, amountText, ""]
      : [date, description, "", amountText];
  });
  const text = unparse({ fields: ["Date", "Description", "Debit", "Credit"], data });
  return { name, bytes: new TextEncoder().encode(text) };
}
