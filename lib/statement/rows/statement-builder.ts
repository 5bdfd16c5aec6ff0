import { sumBy } from "@/lib/collections";
import { getCurrencyDecimals } from "@/lib/money/currencies";
import { countFilledCells, isTransactionLike } from "../cell-kinds";
import { type ColumnMapping, isSignedByBalanceColumn } from "../column-mapping";
import { parseAmount } from "../parse-amount";
import type { ParsedRow } from "../parsed-row";
import type { ParsedStatement, SkipReason } from "../parsed-statement";
import { findBest } from "../scoring";
import {
  formatRowText,
  getCell,
  getCellText,
  type StatementTable,
  type TableRow,
} from "../statement-table";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import { type BalanceEntry, checkBalance } from "./check-balance";
import type { Rejection } from "./classify-undated-row";
import { joinDescription } from "./read-description";
import { createRowReader, type RowEntry } from "./read-row";
import { findAmountsByBalance } from "./sign-by-balance";
import { findDeclaredCurrency } from "./statement-currency";

type StatementBuilder = {
  addRow: (row: TableRow) => void;
  build: () => ParsedStatement;
};

/** Collects rows in file order, and applies what depends on a row's neighbours. */
export function createStatementBuilder(
  table: StatementTable,
  mapping: ColumnMapping,
  accountCurrency: string,
): StatementBuilder {
  const readRow = createRowReader(table, mapping, accountCurrency);
  // Zero amounts stay here until the end, because they take part in the running balance.
  const entries: RowEntry[] = [];
  const balanceLines: BalanceEntry[] = [];
  const errors: ParsedStatement["errors"] = [];
  const skipped: ParsedStatement["skipped"] = [];
  const namedCurrencyCounts = new Map<string, number>();
  let sumMinor = 0;
  let continuedEntry: RowEntry | null = null;
  const skipRow = (row: TableRow, reason: SkipReason) =>
    skipped.push({ lineNumber: row.lineNumber, text: formatRowText(row), reason });

  for (const row of table.rows.slice(0, mapping.headerRowIndex ?? 0)) {
    if (isTransactionLike(row) && countFilledCells(row) > 2) skipRow(row, "above_header");
  }

  /** A dated "Total" is the fuel station, unless it is the sum of the rows above it. */
  function isTotal(reading: RowEntry | Rejection): boolean {
    const isSum = "amountMinor" in reading && reading.amountMinor === sumMinor;
    return isSum && entries.length > 1 && findHeaderConcepts(reading.description).has("total");
  }

  function addRow(row: TableRow): void {
    const reading = readRow(row);
    const outcome: RowEntry | Rejection = isTotal(reading) ? { skipReason: "total_line" } : reading;
    const previousEntry = continuedEntry;
    continuedEntry = null;
    if ("errorReason" in outcome) {
      errors.push({
        lineNumber: row.lineNumber,
        text: formatRowText(row),
        reason: outcome.errorReason,
      });
    } else if (!("skipReason" in outcome)) {
      entries.push(outcome);
      sumMinor += outcome.amountMinor;
      const { currency, isCurrencyNamed } = outcome;
      if (isCurrencyNamed)
        namedCurrencyCounts.set(currency, (namedCurrencyCounts.get(currency) ?? 0) + 1);
      if (outcome.amountMinor === 0) skipRow(row, "zero_amount");
      else continuedEntry = outcome;
    } else if (outcome.skipReason === "continuation" && previousEntry) {
      const parts = mapping.descriptionColumns.map((column) => getCellText(row, column));
      previousEntry.description = joinDescription([previousEntry.description, ...parts]);
      continuedEntry = previousEntry;
      skipRow(row, "continuation");
    } else {
      if (outcome.skipReason === "balance_line")
        balanceLines.push(readBalanceLine(row, mapping, accountCurrency));
      skipRow(row, outcome.skipReason === "continuation" ? "note" : outcome.skipReason);
    }
  }

  function build(): ParsedStatement {
    if (isSignedByBalanceColumn(mapping)) {
      applyBalanceSigns(entries, balanceLines);
    }
    return {
      rows: entries.filter(({ amountMinor }) => amountMinor !== 0).map(toParsedRow),
      errors,
      skipped,
      balanceCheck: mapping.balanceColumn === null ? { status: "absent" } : checkBalance(entries),
      statementCurrency:
        findCommonCurrency(namedCurrencyCounts, entries.length) ??
        findDeclaredCurrency(table, mapping, accountCurrency),
    };
  }

  return { addRow, build };
}

function toParsedRow({
  lineNumber,
  date,
  description,
  amountMinor,
  currency,
}: RowEntry): ParsedRow {
  return { lineNumber, date, description, amountMinor, currency };
}

function readBalanceLine(row: TableRow, mapping: ColumnMapping, currency: string): BalanceEntry {
  const cell = getCell(row, mapping.balanceColumn);
  const balanceMinor = parseAmount(cell, mapping.decimalSeparator, getCurrencyDecimals(currency));
  return { lineNumber: row.lineNumber, amountMinor: 0, balanceMinor, currency };
}

/** An opening balance line gives the first transaction a balance to be compared with. */
function applyBalanceSigns(entries: RowEntry[], balanceLines: BalanceEntry[]): void {
  const lines = [...entries, ...balanceLines].sort(
    (left, right) => left.lineNumber - right.lineNumber,
  );
  const amountsByLine = findAmountsByBalance(lines);
  for (const entry of entries)
    entry.amountMinor = amountsByLine.get(entry.lineNumber) ?? entry.amountMinor;
}

function findCommonCurrency(namedCounts: Map<string, number>, entryCount: number): string | null {
  const [currency, namedCount = 0] = findBest([...namedCounts], ([, count]) => count) ?? [];
  const unnamedCount = entryCount - sumBy([...namedCounts], ([, count]) => count);
  return currency && namedCount >= unnamedCount ? currency : null;
}
