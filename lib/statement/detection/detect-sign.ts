import { type ColumnMapping, isSignedByBalanceColumn } from "../column-mapping";
import { isConvincingFit, measureBalanceFit } from "../rows/check-balance";
import { marksOnlyCredits } from "../rows/money-terms";
import { isSignedByBalance } from "../rows/sign-by-balance";
import { countMatches, getMatchRatio } from "../scoring";
import { getCellText } from "../statement-table";
import type { DetectionContext } from "./detection-context";
import {
  areNegativesBillPayments,
  countIncomeRows,
  hasPositiveBillPayment,
  isPositive,
  looksLikeBankAccount,
  looksLikeCard,
  readWrittenEntries,
  type WrittenEntry,
} from "./sign-evidence";

type SignDetection = {
  /** When `isSettled` is false, this is only the answer to preselect. */
  spendingSign: ColumnMapping["spendingSign"];
  isSettled: boolean;
  /** Set when the evidence also decides the direction column. */
  directionColumn?: number | null;
};

const SETTLED_NEGATIVE: SignDetection = { spendingSign: "negative", isSettled: true };

/** Works out which sign is spending in the amount column, from the strongest evidence down. */
export function detectSign(context: DetectionContext, mapping: ColumnMapping): SignDetection {
  const entries = mapping.amountColumn === null ? [] : readWrittenEntries(context, mapping);
  if (entries.length === 0) return SETTLED_NEGATIVE;
  return (
    detectByMarkers(entries) ??
    detectUnsignedByBalance(context, entries, mapping) ??
    detectSignedByBalance(context, entries) ??
    detectByPurchases(entries) ??
    detectByContent(context, entries)
  );
}

function detectByMarkers(entries: WrittenEntry[]): SignDetection | null {
  const debits = entries.filter(({ direction }) => direction === "debit");
  const credits = entries.filter(({ direction }) => direction === "credit");
  const marked = [...debits, ...credits];
  if (marked.length === 0) return null;
  const hasMinus = entries.some((entry) => !entry.isMarkedInline && !isPositive(entry));
  const isMostlyPositive = (group: WrittenEntry[]) => getMatchRatio(group, isPositive) > 0.5;
  const isUnsigned = !hasMinus || (isMostlyPositive(debits) && isMostlyPositive(credits));
  if (isUnsigned || marked.some(({ isMarkedInline }) => isMarkedInline)) {
    // Where only credits are marked, the unmarked rows are the spending.
    return {
      spendingSign: debits.length === 0 && !hasMinus ? "positive" : "negative",
      isSettled: true,
    };
  }
  // Signed amounts keep their signs, since a refund may be typed "Debit". Markers only orient them.
  const agreement = getMatchRatio(
    marked,
    (entry) => isPositive(entry) === (entry.direction === "credit"),
  );
  return {
    spendingSign: agreement >= 0.5 ? "negative" : "positive",
    isSettled: true,
    directionColumn: null,
  };
}

/** The balance gives each row its sign, except the oldest when no opening balance precedes it. */
function detectUnsignedByBalance(
  { leadingRows }: DetectionContext,
  entries: WrittenEntry[],
  mapping: ColumnMapping,
): SignDetection | null {
  if (!entries.every(isPositive)) return null;
  const wasSignedByBalance = isSignedByBalanceColumn(mapping);
  if (!wasSignedByBalance && !isSignedByBalance(entries)) return null;
  const hasOpeningBalance = leadingRows.some(
    (row) =>
      getCellText(row, mapping.balanceColumn) !== "" &&
      getCellText(row, mapping.amountColumn) === "",
  );
  const isOnlySpending =
    measureBalanceFit(entries, -1).breakLineNumber === null && countIncomeRows(entries) === 0;
  return {
    spendingSign: "positive",
    isSettled: hasOpeningBalance || isOnlySpending,
    directionColumn: mapping.balanceColumn,
  };
}

function detectSignedByBalance(
  context: DetectionContext,
  entries: WrittenEntry[],
): SignDetection | null {
  const positiveRatio = getMatchRatio(entries, isPositive);
  if (positiveRatio <= 0.5) return null;
  const [fit, invertedFit] = [measureBalanceFit(entries), measureBalanceFit(entries, -1)];
  if (isConvincingFit(invertedFit) && invertedFit.matchCount > fit.matchCount) {
    return { spendingSign: "positive", isSettled: true };
  }
  if (!isConvincingFit(fit)) return null;
  if (looksLikeBankAccount(context, entries)) return SETTLED_NEGATIVE;
  // A card's balance is a debt, which rises with positive charges as savings do with deposits.
  if (looksLikeCard(context, entries)) return null;
  return { spendingSign: "negative", isSettled: entries.length < 5 || positiveRatio < 0.75 };
}

/** In a file with both signs, spending has the sign that all rows typed "Purchase" share. */
function detectByPurchases(entries: WrittenEntry[]): SignDetection | null {
  const purchases = entries.filter(({ isPurchase }) => isPurchase);
  if (purchases.length === 0 || entries.every(isPositive)) return null;
  if (purchases.every(isPositive)) return { spendingSign: "positive", isSettled: true };
  return purchases.some(isPositive) ? null : SETTLED_NEGATIVE;
}

function detectByContent(context: DetectionContext, entries: WrittenEntry[]): SignDetection {
  const positiveCount = countMatches(entries, isPositive);
  const negativeCount = entries.length - positiveCount;
  const plusCount = countMatches(entries, ({ amountText }) => amountText.includes("+"));
  if (areNegativesBillPayments(entries)) return { spendingSign: "positive", isSettled: false };
  if (negativeCount > positiveCount || plusCount === positiveCount) return SETTLED_NEGATIVE;
  if (marksOnlyCredits(entries.map(({ amountText }) => amountText))) {
    return { spendingSign: "positive", isSettled: true };
  }
  if (negativeCount === 0) {
    const isOnlyIncome = countIncomeRows(entries) === positiveCount;
    return { spendingSign: isOnlyIncome ? "negative" : "positive", isSettled: false };
  }
  if (hasPositiveBillPayment(entries) || looksLikeBankAccount(context, entries))
    return SETTLED_NEGATIVE;
  if (looksLikeCard(context, entries)) return { spendingSign: "positive", isSettled: false };
  if (negativeCount === positiveCount) return SETTLED_NEGATIVE;
  return {
    spendingSign: positiveCount >= negativeCount * 2 ? "positive" : "negative",
    isSettled: false,
  };
}
