import { createStatementFile } from "@/dev/create-statement-file";

/** Returns a statement whose row `n`, counted from 1, is a payment of `n` cents. */
export function createNumberedStatement(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    date: `2025-03-${10 + (index % 20)}`,
    description: `Zelkova ${index}`,
    amountMinor: -(index + 1),
  }));
  return createStatementFile("numbered.csv", "EUR", rows);
}
