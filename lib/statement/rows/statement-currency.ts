import type { ColumnMapping } from "../column-mapping";
import { getHeaderLabels } from "../header-row";
import { splitAmount } from "../split-amount";
import type { StatementTable } from "../statement-table";
import { findLabelCurrency, resolveCurrency } from "../vocabulary/currency-names";
import { findHeaderConcepts } from "../vocabulary/header-concepts";

/** Returns the currency that the money columns' headings or the title lines name, or null. */
export function findDeclaredCurrency(
  table: StatementTable,
  mapping: ColumnMapping,
  accountCurrency: string,
): string | null {
  const labels = getHeaderLabels(table, mapping.headerRowIndex);
  const { amountColumn, debitColumn, creditColumn, balanceColumn } = mapping;
  const labelCurrencies = [amountColumn, debitColumn, creditColumn, balanceColumn].map((column) =>
    findLabelCurrency(labels[column ?? -1] ?? "", accountCurrency),
  );
  const titleCurrencies = table.rows
    .slice(0, mapping.headerRowIndex ?? 0)
    .map(({ cells }) => findTitleCurrency(cells.join(":"), accountCurrency));
  return [...labelCurrencies, ...titleCurrencies].find(Boolean) ?? null;
}

/** Reads "Currency: EUR" and "Balance: 12.00 EUR". A bare "ALL" or "TOP" in a title is a word. */
function findTitleCurrency(line: string, accountCurrency: string): string | null {
  const [label = "", ...values] = line
    .split(":", 20)
    .map((part) => part.trim())
    .filter(Boolean);
  const concepts = findHeaderConcepts(label);
  const value = values[0] ?? "";
  if (concepts.has("currency") && value.toUpperCase() !== "ALL") {
    return resolveCurrency(value, accountCurrency);
  }
  const currencyText = concepts.has("balance") ? splitAmount(value)?.currencyText : undefined;
  return currencyText ? resolveCurrency(currencyText, accountCurrency) : null;
}
