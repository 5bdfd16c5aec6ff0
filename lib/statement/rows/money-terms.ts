import { sumBy } from "@/lib/collections";
import { type ColumnMapping, isSignedByBalanceColumn } from "../column-mapping";
import { parseAmount } from "../parse-amount";
import { type Cell, getCell, getCellText, type TableRow } from "../statement-table";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import { createDirectionReader, type Direction } from "../vocabulary/markers";

const SAMPLE_VALUE_COUNT = 200;
const ZERO_PATTERN = /^[^1-9\u0661-\u06f9\uff11-\uff19]*$/;

/** A column that adds to a row's amount. */
export type MoneyTerm = {
  column: number;
  isInMinorUnits: boolean;
  /** Makes spending negative. Returns null when the row's direction marker is not understood. */
  applySign: (value: number, row: TableRow, inlineDirection: Direction | null) => number | null;
};

type SignRule = MoneyTerm["applySign"];

/** Lists the mapped columns whose sum is a row's amount. */
export function listMoneyTerms(
  mapping: ColumnMapping,
  dataRows: TableRow[],
  labels: string[],
): MoneyTerm[] {
  const toTerm = (column: number, applySign: SignRule): MoneyTerm => ({
    column,
    isInMinorUnits: isMinorUnitLabel(labels[column]),
    applySign,
  });
  const toSideTerms = (column: number | null, sign: number): MoneyTerm[] => {
    if (column === null) return [];
    const usualSign = findUsualSign(sampleRows(dataRows, column), column, mapping) || 1;
    return [toTerm(column, createFactorRule(sign * usualSign))];
  };
  const { amountColumn, debitColumn, creditColumn, feeColumn } = mapping;
  const terms =
    amountColumn === null
      ? [...toSideTerms(debitColumn, -1), ...toSideTerms(creditColumn, 1)]
      : [toTerm(amountColumn, createAmountRule(mapping, amountColumn, dataRows, labels))];
  return [...terms, ...toSideTerms(feeColumn, -1)];
}

export function isMinorUnitLabel(label = ""): boolean {
  return findHeaderConcepts(label).has("minorUnit");
}

/** A value with an inline DR or CR already has its sign. */
function createFactorRule(factor: number): SignRule {
  return (value, _row, inlineDirection) => (inlineDirection ? value : factor * value);
}

function createAmountRule(
  mapping: ColumnMapping,
  column: number,
  dataRows: TableRow[],
  labels: string[],
): SignRule {
  const rows = sampleRows(dataRows, column);
  const applyFactor = createFactorRule(mapping.spendingSign === "negative" ? 1 : -1);
  const { directionColumn } = mapping;
  if (directionColumn === null || isSignedByBalanceColumn(mapping)) {
    if (!marksOnlyCredits(rows.map((row) => getCell(row, column)))) return applyFactor;
    return (value, row, inlineDirection) =>
      hasPlusSign(getCell(row, column)) ? value : applyFactor(value, row, inlineDirection);
  }
  const readDirection = createDirectionReader(labels[directionColumn] ?? "");
  const findSignOf = (direction: Direction) => {
    const hasDirection = (row: TableRow) =>
      readDirection(getCellText(row, directionColumn)) === direction;
    return findUsualSign(rows.filter(hasDirection), column, mapping);
  };
  const usualSigns = { debit: findSignOf("debit"), credit: findSignOf("credit") };
  return (value, row, inlineDirection) => {
    const text = getCellText(row, directionColumn);
    if (text === "" || value === 0) return applyFactor(value, row, inlineDirection);
    const direction = readDirection(text);
    if (!direction) return null;
    const magnitude = usualSigns[direction] * value || Math.abs(value);
    return direction === "debit" ? -magnitude : magnitude;
  };
}

function hasPlusSign(cell: Cell): boolean {
  return String(cell).includes("+");
}

/** Returns whether some amounts have a plus sign, some have no sign, and none has a minus sign. */
export function marksOnlyCredits(cells: Cell[]): boolean {
  const hasMinusSign = cells.some((cell) => /[-−–(]/.test(String(cell)));
  return !hasMinusSign && cells.some(hasPlusSign) && !cells.every(hasPlusSign);
}

/** Takes the first rows with a non-zero figure in `column`. */
function sampleRows(rows: TableRow[], column: number): TableRow[] {
  const sample: TableRow[] = [];
  for (const row of rows) {
    const cell = getCell(row, column);
    if (cell !== "" && !ZERO_PATTERN.test(String(cell))) sample.push(row);
    if (sample.length >= SAMPLE_VALUE_COUNT) break;
  }
  return sample;
}

/** Debits, credits and fees are written with either sign; the rarer sign marks a reversal. */
function findUsualSign(rows: TableRow[], column: number, mapping: ColumnMapping): number {
  const values = rows.map(
    (row) => parseAmount(getCell(row, column), mapping.decimalSeparator, 3) ?? 0,
  );
  // With equal counts the larger total decides, since a refund does not exceed its purchase.
  return Math.sign(sumBy(values, Math.sign) || sumBy(values, (value) => value));
}
