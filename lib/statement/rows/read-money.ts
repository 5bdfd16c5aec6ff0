import { memoize } from "@/lib/collections";
import { getCurrencyDecimals } from "@/lib/money/currencies";
import { isBlankCell } from "../cell-kinds";
import { type ColumnMapping, isSignedByBalanceColumn } from "../column-mapping";
import { parseAmount, toAmountText, toMinorUnits } from "../parse-amount";
import type { RowErrorReason } from "../parsed-statement";
import { type AmountParts, createAmountSplitter } from "../split-amount";
import { type Cell, getCell, getCellText, type TableRow } from "../statement-table";
import { listCurrencyCodes, resolveCurrency } from "../vocabulary/currency-names";
import { createDirectionReader } from "../vocabulary/markers";

const CONVENTION_SAMPLE_SIZE = 200;
const ZERO_PATTERN = /^[^1-9\u0661-\u06f9\uff11-\uff19]*$/;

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

/** A column that adds to a row's amount, and the factor that makes its spending negative. */
type Term = { column: number; factor: number; directionColumn: number | null };

type Figure = { term: Term; parts: AmountParts };

/** Returns a function that reads a row's amount, balance and currency, or the reason it cannot. */
export function createMoneyReader(
  mapping: ColumnMapping,
  { accountCurrency, defaultCurrency, dataRows, labels }: MoneyOptions,
): (row: TableRow) => RowMoney | RowErrorReason {
  const { decimalSeparator, balanceColumn } = mapping;
  const terms = listTerms(mapping, dataRows);
  const split = createAmountSplitter();
  const splitCell = (cell: Cell) => split(toAmountText(cell, decimalSeparator));
  const readDirection = createDirectionReader(labels[mapping.directionColumn ?? -1] ?? "");
  const readCurrency = memoize((text: string) => resolveCurrency(text, accountCurrency));

  function sumFigures(row: TableRow, figures: Figure[], decimals: number): number | RowErrorReason {
    let amountMinor = 0;
    for (const { term, parts } of figures) {
      const value = toMinorUnits(parts, decimalSeparator, decimals);
      if (value === null) return "invalid_amount";
      const directionText = getCellText(row, term.directionColumn);
      const direction = directionText === "" ? parts.direction : readDirection(directionText);
      if (direction) amountMinor += direction === "debit" ? -Math.abs(value) : Math.abs(value);
      else if (directionText === "" || value === 0) amountMinor += term.factor * value;
      else return "unknown_direction";
    }
    return amountMinor;
  }

  return (row) => {
    const figures: Figure[] = [];
    for (const term of terms) {
      const cell = getCell(row, term.column);
      if (isBlankCell(cell)) continue;
      const parts = splitCell(cell);
      if (!parts) return "invalid_amount";
      figures.push({ term, parts });
    }
    if (figures.length === 0) return "missing_amount";
    const currencyCell = getCellText(row, mapping.currencyColumn);
    const currencyText = isBlankCell(currencyCell) ? figures[0]?.parts.currencyText : currencyCell;
    const namedCurrency = currencyText ? readCurrency(currencyText) : null;
    if (currencyText && !namedCurrency && listCurrencyCodes(currencyText).length === 0) {
      return "unknown_currency";
    }
    const currency = namedCurrency ?? defaultCurrency;
    const decimals = getCurrencyDecimals(currency);
    const amountMinor = sumFigures(row, figures, decimals);
    if (typeof amountMinor === "string") return amountMinor;
    const balanceParts = balanceColumn === null ? null : splitCell(getCell(row, balanceColumn));
    const balanceMinor = balanceParts && toMinorUnits(balanceParts, decimalSeparator, decimals);
    return { amountMinor, balanceMinor, currency, isCurrencyNamed: namedCurrency !== null };
  };
}

function listTerms(mapping: ColumnMapping, dataRows: TableRow[]): Term[] {
  const toTerms = (column: number | null, sign: number): Term[] =>
    column === null
      ? []
      : [
          {
            column,
            factor: sign * findUsualSign(dataRows, column, mapping),
            directionColumn: null,
          },
        ];
  const feeTerms = toTerms(mapping.feeColumn, -1);
  if (mapping.amountColumn === null) {
    return [...toTerms(mapping.debitColumn, -1), ...toTerms(mapping.creditColumn, 1), ...feeTerms];
  }
  const factor = mapping.spendingSign === "negative" ? 1 : -1;
  const directionColumn = isSignedByBalanceColumn(mapping) ? null : mapping.directionColumn;
  return [{ column: mapping.amountColumn, factor, directionColumn }, ...feeTerms];
}

/** A debit, credit or fee column is written with either sign; the rarer sign marks a refund. */
function findUsualSign(rows: TableRow[], column: number, mapping: ColumnMapping): number {
  let signSum = 0;
  let valueCount = 0;
  for (const row of rows) {
    const cell = getCell(row, column);
    if (cell === "" || ZERO_PATTERN.test(String(cell))) continue;
    const sign = Math.sign(parseAmount(cell, mapping.decimalSeparator, 3) ?? 0);
    signSum += sign;
    valueCount += 1;
    if (valueCount >= CONVENTION_SAMPLE_SIZE) break;
  }
  return signSum < 0 ? -1 : 1;
}
