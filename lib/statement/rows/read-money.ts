import { memoize } from "@/lib/collections";
import { getCurrencyDecimals } from "@/lib/money/currencies";
import { isBlankCell } from "../cell-kinds";
import type { ColumnMapping } from "../column-mapping";
import { toAmountText, toMinorUnits } from "../parse-amount";
import type { RowErrorReason } from "../parsed-statement";
import { createAmountSplitter } from "../split-amount";
import { type Cell, getCell, getCellText, type TableRow } from "../statement-table";
import { listCurrencyCodes, resolveCurrency } from "../vocabulary/currency-names";
import { isMinorUnitLabel, listMoneyTerms } from "./money-terms";

export type RowMoney = {
  /** Negative for spending, with the fee included. */
  amountMinor: number;
  balanceMinor: number | null;
  currency: string;
  /** Whether the row itself names `currency`. */
  isCurrencyNamed: boolean;
};

type MoneyOptions = {
  accountCurrency: string;
  defaultCurrency: string;
  dataRows: TableRow[];
  labels: string[];
};

/** What a row's currency text means; `currency` is the default when the text names none. */
type CurrencyReading = { currency: string; decimals: number; isNamed: boolean };

/** Returns a function that reads a row's amount, balance and currency, or the reason it cannot. */
export function createMoneyReader(
  mapping: ColumnMapping,
  { accountCurrency, defaultCurrency, dataRows, labels }: MoneyOptions,
): (row: TableRow) => RowMoney | RowErrorReason {
  const { decimalSeparator, balanceColumn, currencyColumn } = mapping;
  const terms = listMoneyTerms(mapping, dataRows, labels);
  const isBalanceInMinorUnits = isMinorUnitLabel(labels[balanceColumn ?? -1]);
  const split = createAmountSplitter();
  const splitCell = (cell: Cell) => split(toAmountText(cell, decimalSeparator));
  const readCurrency = memoize((text: string): CurrencyReading | null => {
    const isKnown = text === "" || listCurrencyCodes(text).length > 0;
    const namedCurrency = text === "" ? null : resolveCurrency(text, accountCurrency);
    const currency = namedCurrency ?? defaultCurrency;
    const decimals = getCurrencyDecimals(currency);
    return isKnown ? { currency, decimals, isNamed: namedCurrency !== null } : null;
  });

  function readBalance(row: TableRow, decimals: number): number | null {
    const parts = balanceColumn === null ? null : splitCell(getCell(row, balanceColumn));
    return parts && toMinorUnits(parts, decimalSeparator, isBalanceInMinorUnits ? 0 : decimals);
  }

  return (row) => {
    const currencyCell = getCellText(row, currencyColumn);
    let reading: CurrencyReading | null = null;
    let amountMinor = 0;
    for (const { column, isInMinorUnits, applySign } of terms) {
      const cell = getCell(row, column);
      if (isBlankCell(cell)) continue;
      const parts = splitCell(cell);
      if (!parts) return "invalid_amount";
      reading ??= readCurrency(isBlankCell(currencyCell) ? parts.currencyText : currencyCell);
      if (!reading) return "unknown_currency";
      const value = toMinorUnits(parts, decimalSeparator, isInMinorUnits ? 0 : reading.decimals);
      if (value === null) return "invalid_amount";
      const signedValue = applySign(value, row, parts.direction);
      if (signedValue === null) return "unknown_direction";
      amountMinor += signedValue;
    }
    if (!reading) return "missing_amount";
    const { currency, decimals, isNamed } = reading;
    const balanceMinor = readBalance(row, decimals);
    return { amountMinor, balanceMinor, currency, isCurrencyNamed: isNamed };
  };
}
