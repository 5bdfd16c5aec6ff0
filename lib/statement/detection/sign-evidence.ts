import type { ColumnMapping } from "../column-mapping";
import { findTypeColumn, type RowEntry } from "../rows/read-row";
import { countMatches, getMatchRatio } from "../scoring";
import { splitAmount } from "../split-amount";
import { getCellText } from "../statement-table";
import {
  createDirectionReader,
  type Direction,
  findMarkers,
  findWholeMarkers,
} from "../vocabulary/markers";
import { type DetectionContext, hasLabel, readSampleEntries } from "./detection-context";

/** One "Hotel deposit" among dozens of positive card charges is not income. */
const MAX_POSITIVE_ROWS_PER_INCOME_ROW = 5;
const MIN_BILL_PAYMENT_RATIO = 0.25;
/** Searching a description for markers is slow, and most rows of a bank account are negative. */
const RECEIPT_SAMPLE_COUNT = 20;

/** A sampled row with its amount as written, and the direction that a marker gives it. */
export type WrittenEntry = RowEntry & {
  amountText: string;
  direction: Direction | null;
  /** Whether the marker is in the amount's own cell, as in "12.00 CR". */
  isMarkedInline: boolean;
  /** Whether the row's type is "Purchase". */
  isPurchase: boolean;
};

export function isPositive({ amountMinor }: RowEntry): boolean {
  return amountMinor > 0;
}

export function readWrittenEntries(
  context: DetectionContext,
  mapping: ColumnMapping,
): WrittenEntry[] {
  const asWritten: ColumnMapping = {
    ...mapping,
    spendingSign: "negative",
    directionColumn: null,
    feeColumn: null,
  };
  const readDirection = createDirectionReader(context.labels[mapping.directionColumn ?? -1] ?? "");
  const typeColumn = findTypeColumn(context.labels);
  const rowsByLine = new Map(context.leadingRows.map((row) => [row.lineNumber, row]));
  return readSampleEntries(context, asWritten).flatMap((entry) => {
    const row = rowsByLine.get(entry.lineNumber);
    if (!row || entry.amountMinor === 0) return [];
    const amountText = getCellText(row, mapping.amountColumn);
    const inlineDirection = splitAmount(amountText)?.direction ?? null;
    const direction = inlineDirection ?? readDirection(getCellText(row, mapping.directionColumn));
    const isPurchase = findWholeMarkers(getCellText(row, typeColumn)).includes("purchase");
    return [
      { ...entry, amountText, direction, isMarkedInline: inlineDirection !== null, isPurchase },
    ];
  });
}

/** Returns whether a negative row reads like the payment of a card's bill. */
function hasCardPayment(entries: RowEntry[]): boolean {
  return entries.some(
    (entry) => !isPositive(entry) && findMarkers(entry.description).has("cardPayment"),
  );
}

function isPaymentReceipt({ description }: RowEntry): boolean {
  return findMarkers(description).has("paymentReceipt");
}

/** A card can have more credits than charges in a short period; its issuer then thanks the holder. */
export function areNegativesBillPayments(entries: RowEntry[]): boolean {
  const negatives = entries.filter((entry) => !isPositive(entry)).slice(0, RECEIPT_SAMPLE_COUNT);
  return getMatchRatio(negatives, isPaymentReceipt) >= MIN_BILL_PAYMENT_RATIO;
}

/** The issuer's thanks on a positive row show that the card's charges are the negative ones. */
export function hasPositiveBillPayment(entries: RowEntry[]): boolean {
  return entries.some((entry) => isPositive(entry) && isPaymentReceipt(entry));
}

export function looksLikeCard(context: DetectionContext, entries: RowEntry[]): boolean {
  return hasCardPayment(entries) || hasLabel(context, "card");
}

export function countIncomeRows(entries: RowEntry[]): number {
  return countMatches(
    entries,
    (entry) => isPositive(entry) && findMarkers(entry.description).has("income"),
  );
}

/** A bank account has a salary among its positive rows, or a payer or IBAN column. */
export function looksLikeBankAccount(context: DetectionContext, entries: RowEntry[]): boolean {
  const hasIncome =
    countIncomeRows(entries) * MAX_POSITIVE_ROWS_PER_INCOME_ROW >=
    countMatches(entries, isPositive);
  const hasAccountLabel = hasLabel(context, "bankAccount") && !hasLabel(context, "card");
  return !hasCardPayment(entries) && (hasIncome || hasAccountLabel || hasLabel(context, "payer"));
}
