import { memoize } from "@/lib/collections";
import { getCurrencyDecimals } from "@/lib/money/currencies";
import { isBlankCell } from "../cell-kinds";
import type { ColumnMapping } from "../column-mapping";
import { parseAmount, splitAmountCell, toMinorUnits } from "../parse-amount";
import type { RowErrorReason } from "../parsed-statement";
import type { AmountParts } from "../split-amount";
import { getCell, getCellText, type TableRow } from "../statement-table";
import { listCurrencyCodes, resolveCurrency } from "../vocabulary/currency-names";
import { findDirection } from "../vocabulary/markers";

const CONVENTION_SAMPLE_SIZE = 200;

export type RowMoney = {
  /** Negative for spending, with the fee included. */
  amountMinor: number;
  balanceMinor: number | null;
  currency: string;
  /** Whether the row itself names `currency`. */
  isCurrencyNamed: boolean;
};

type MoneyOptions = { accountCurrency: string; defaultCurrency: string; dataRows: TableRow[] };

/** A column that adds to a row's amount, and the factor that makes its spending negative. */
type Term = { column: number; factor: number };

/** Returns a function that reads a row's amount, balance and currency, or the reason it cannot. */
export function createMoneyReader(
  mapping: ColumnMapping,
  { accountCurrency, defaultCurrency, dataRows }: MoneyOptions,
): (row: TableRow) => RowMoney | RowErrorReason {
  const { decimalSeparator, directionColumn, balanceColumn } = mapping;
  const terms = listTerms(mapping, dataRows);
  const hasDirectionWords = directionColumn !== balanceColumn && mapping.amountColumn !== null;
  const readDirection = memoize(findDirection);
  const readCurrency = memoize((text: string) => resolveCurrency(text, accountCurrency));

  return (row) => {
    const figures: (Term & { parts: AmountParts })[] = [];
    for (const { column, factor } of terms) {
      const cell = getCell(row, column);
      if (isBlankCell(cell)) continue;
      const parts = splitAmountCell(cell, decimalSeparator);
      if (!parts) return "invalid_amount";
      figures.push({ column, factor, parts });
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

    let amountMinor = 0;
    for (const { column, factor, parts } of figures) {
      const value = toMinorUnits(parts, decimalSeparator, decimals);
      if (value === null) return "invalid_amount";
      const directionText =
        hasDirectionWords && column === mapping.amountColumn
          ? getCellText(row, directionColumn)
          : "";
      const direction = directionText === "" ? parts.direction : readDirection(directionText);
      if (direction) amountMinor += direction === "debit" ? -Math.abs(value) : Math.abs(value);
      else if (directionText === "" || value === 0) amountMinor += factor * value;
      else return "unknown_direction";
    }
    const balanceCell = getCell(row, balanceColumn);
    const balanceMinor =
      balanceCell === "" ? null : parseAmount(balanceCell, decimalSeparator, decimals);
    return { amountMinor, balanceMinor, currency, isCurrencyNamed: namedCurrency !== null };
  };
}

function listTerms(mapping: ColumnMapping, dataRows: TableRow[]): Term[] {
  const toTerms = (column: number | null, sign: number): Term[] =>
    column === null ? [] : [{ column, factor: sign * findUsualSign(dataRows, column, mapping) }];
  const amountTerms =
    mapping.amountColumn === null
      ? [...toTerms(mapping.debitColumn, -1), ...toTerms(mapping.creditColumn, 1)]
      : [{ column: mapping.amountColumn, factor: mapping.spendingSign === "negative" ? 1 : -1 }];
  return [...amountTerms, ...toTerms(mapping.feeColumn, -1)];
}

/** A debit, credit or fee column is written with either sign; the rarer sign marks a refund. */
function findUsualSign(rows: TableRow[], column: number, mapping: ColumnMapping): number {
  let signSum = 0;
  let valueCount = 0;
  for (const row of rows) {
    const cell = getCell(row, column);
    const sign = cell === "" ? 0 : Math.sign(parseAmount(cell, mapping.decimalSeparator, 3) ?? 0);
    signSum += sign;
    valueCount += Math.abs(sign);
    if (valueCount >= CONVENTION_SAMPLE_SIZE) break;
  }
  return signSum < 0 ? -1 : 1;
}
