import type { ColumnMapping } from "../column-mapping";
import { isConvincingFit, measureBalanceFit } from "../rows/check-balance";
import type { RowEntry } from "../rows/read-row";
import { isSignedByBalance } from "../rows/sign-by-balance";
import { countMatches } from "../scoring";
import { splitAmount } from "../split-amount";
import { getCellText, type TableRow } from "../statement-table";
import { findHeaderConcepts } from "../vocabulary/header-concepts";
import type { MarkerKind } from "../vocabulary/languages";
import { type Direction, findDirection, findMarkers } from "../vocabulary/markers";
import { type DetectionContext, readSampleEntries } from "./detection-context";

/** `isSettled` is false when `mappingPatch` is only the answer to preselect. */
export type SignDetection = {
  mappingPatch: Pick<ColumnMapping, "spendingSign" | "directionColumn">;
  isSettled: boolean;
};

/** A sampled row with its amount as written, and the direction that a marker gives it. */
type SignedEntry = RowEntry & {
  amountText: string;
  direction: Direction | null;
  isInline: boolean;
};

const createDetection = (
  spendingSign: ColumnMapping["spendingSign"],
  isSettled: boolean,
  directionColumn: number | null = null,
): SignDetection => ({ mappingPatch: { spendingSign, directionColumn }, isSettled });

const isPositive = ({ amountMinor }: RowEntry) => amountMinor > 0;

/** Works out which sign is spending in the amount column, from the strongest evidence down. */
export function detectSign(context: DetectionContext, mapping: ColumnMapping): SignDetection {
  if (mapping.amountColumn === null) return createDetection("negative", true);
  const entries = readSignedEntries(context, mapping);
  if (entries.length === 0) return createDetection("negative", true, mapping.directionColumn);
  return (
    detectByMarkers(entries, mapping) ??
    detectByBalance(context, entries, mapping) ??
    detectByContent(context, entries)
  );
}

function readSignedEntries(context: DetectionContext, mapping: ColumnMapping): SignedEntry[] {
  const asWritten: ColumnMapping = {
    ...mapping,
    spendingSign: "negative",
    directionColumn: null,
    feeColumn: null,
  };
  const rowsByLine = new Map<number, TableRow>(
    context.leadingRows.map((row) => [row.lineNumber, row]),
  );
  return readSampleEntries(context, asWritten).flatMap((entry) => {
    const row = rowsByLine.get(entry.lineNumber);
    if (!row || entry.amountMinor === 0) return [];
    const amountText = getCellText(row, mapping.amountColumn);
    const inlineDirection = splitAmount(amountText)?.direction ?? null;
    const direction = inlineDirection ?? findDirection(getCellText(row, mapping.directionColumn));
    return [{ ...entry, amountText, direction, isInline: inlineDirection !== null }];
  });
}

function detectByMarkers(entries: SignedEntry[], mapping: ColumnMapping): SignDetection | null {
  const marked = entries.filter(({ direction }) => direction !== null);
  if (marked.length === 0) return null;
  const hasWrittenMinus = entries.some((entry) => !entry.isInline && !isPositive(entry));
  const agreeingCount = countMatches(
    marked,
    (entry) => isPositive(entry) === (entry.direction === "credit"),
  );
  // Signed amounts keep their signs, since a refund may be typed "Debit". Markers only orient them.
  if (hasWrittenMinus && !marked.some(({ isInline }) => isInline)) {
    if (agreeingCount >= marked.length * 0.8) return createDetection("negative", true);
    if (agreeingCount <= marked.length * 0.2) return createDetection("positive", true);
  }
  // Where only credits are marked, the unmarked rows are the spending.
  const isOnlyCredits = marked.every(({ direction }) => direction === "credit");
  const spendingSign = isOnlyCredits && !hasWrittenMinus ? "positive" : "negative";
  return createDetection(spendingSign, true, mapping.directionColumn);
}

function detectByBalance(
  context: DetectionContext,
  entries: SignedEntry[],
  mapping: ColumnMapping,
): SignDetection | null {
  if (mapping.balanceColumn === null) return null;
  const [fit, invertedFit] = [measureBalanceFit(entries), measureBalanceFit(entries, -1)];
  const isExact = fit.breakLineNumber === null || invertedFit.breakLineNumber === null;
  if (!isExact && entries.every(isPositive) && isSignedByBalance(entries)) {
    const hasOpeningBalance = context.leadingRows.some(
      (row) =>
        getCellText(row, mapping.balanceColumn) !== "" &&
        getCellText(row, mapping.amountColumn) === "",
    );
    return createDetection("positive", hasOpeningBalance, mapping.balanceColumn);
  }
  // A card's balance is a debt: it follows positive charges just as a deposit account's does.
  if (!isMostlyPositive(entries) || hasCardEvidence(context, entries)) return null;
  if (isConvincingFit(invertedFit) && invertedFit.matchCount > fit.matchCount) {
    return createDetection("positive", true);
  }
  if (!isConvincingFit(fit)) return null;
  const isRarelyNegative =
    entries.length >= 5 && countMatches(entries, isPositive) >= entries.length * 0.75;
  return createDetection(
    "negative",
    !isRarelyNegative || hasIncomeEvidence(entries) || namesPayer(context),
  );
}

function detectByContent(context: DetectionContext, entries: SignedEntry[]): SignDetection {
  const positives = entries.filter(isPositive);
  const negativeCount = entries.length - positives.length;
  if (negativeCount > positives.length) return createDetection("negative", true);
  if (positives.every(({ amountText }) => amountText.includes("+")))
    return createDetection("negative", true);
  if (negativeCount === 0) return createDetection("positive", false);
  if (hasIncomeEvidence(entries)) return createDetection("negative", true);
  if (hasCardEvidence(context, entries)) return createDetection("positive", false);
  // Only a bank account has payers; a card has merchants.
  if (negativeCount === positives.length || namesPayer(context)) {
    return createDetection("negative", true);
  }
  return createDetection(positives.length >= negativeCount * 2 ? "positive" : "negative", false);
}

function isMostlyPositive(entries: RowEntry[]): boolean {
  return countMatches(entries, isPositive) * 2 > entries.length;
}

function hasMarker(entries: RowEntry[], kind: MarkerKind): boolean {
  return entries.some(({ description }) => findMarkers(description).has(kind));
}

function hasIncomeEvidence(entries: RowEntry[]): boolean {
  return hasMarker(entries.filter(isPositive), "income") && !hasCardPayment(entries);
}

function hasCardPayment(entries: RowEntry[]): boolean {
  return hasMarker(
    entries.filter((entry) => !isPositive(entry)),
    "cardPayment",
  );
}

function hasCardEvidence({ labels }: DetectionContext, entries: RowEntry[]): boolean {
  return hasCardPayment(entries) || labels.some((label) => findHeaderConcepts(label).has("card"));
}

function namesPayer({ labels }: DetectionContext): boolean {
  return labels.some((label) => findHeaderConcepts(label).has("payer"));
}
