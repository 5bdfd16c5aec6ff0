import { memoize } from "@/lib/collections";
import { type ColumnMapping, listMoneyColumns } from "../column-mapping";
import { findBest, getMatchRatio } from "../scoring";
import type { Cell } from "../statement-table";
import {
  findLabelCurrency,
  listCurrencyCodes,
  resolveCurrency,
} from "../vocabulary/currency-names";
import { hasConcept } from "../vocabulary/header-concepts";
import { createDirectionReader, findStatus } from "../vocabulary/markers";
import { countCoveredRows } from "./money-candidates";
import { type ColumnProfile, isConstant } from "./profile-columns";

const MAX_STATUS_WORD_COUNT = 3;
const MIN_CURRENCY_FILL_RATIO = 0.8;

function getRecognisedRatio(
  { values }: ColumnProfile,
  recognise: (text: string) => unknown,
): number {
  return getMatchRatio(
    values,
    memoize((cell: Cell) => Boolean(recognise(String(cell)))),
  );
}

function isFreeText({ concepts }: ColumnProfile): boolean {
  const isNamed = hasConcept(
    concepts,
    "description",
    "memo",
    "counterparty",
    "payer",
    "payee",
    "name",
  );
  return isNamed && !hasConcept(concepts, "direction", "status", "type");
}

/** Returns the column whose values say "debit" or "credit". */
export function pickDirectionColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  const candidates = profiles.filter((profile) => {
    const { concepts, values } = profile;
    const isLabelled =
      concepts.has("direction") || (concepts.has("debit") && concepts.has("credit"));
    if (isFreeText(profile) || profile.amountRatio > 0) return false;
    const readDirection = createDirectionReader(profile.label);
    if (getRecognisedRatio(profile, readDirection) < (isLabelled ? 0.5 : 0.8)) return false;
    // One letter proves nothing: a column of "C" may mean "cleared".
    const texts = [...new Set(values.map(String))];
    const isCoded = texts.every(({ length }) => length === 1);
    const isOneSided = new Set(texts.map(readDirection).filter(Boolean)).size === 1;
    if (!isCoded || !isOneSided) return true;
    return texts.length === 1 && (isLabelled || concepts.has("type"));
  });
  return candidates.find(({ concepts }) => concepts.has("direction")) ?? candidates[0];
}

/** A "Dr / Cr" column that follows the balance and always says "CR" describes the balance. */
export function marksBalance(direction: ColumnProfile, balanceColumn: number | null): boolean {
  const { index, label, concepts, values } = direction;
  const isCredit = (cell: Cell) => /^cr?\.?$/i.test(String(cell));
  return (
    index - 1 === balanceColumn &&
    (label === "" || concepts.has("direction")) &&
    values.every(isCredit)
  );
}

/** Returns the column whose values say "pending" or "completed", or that is headed so. */
export function pickStatusColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  const isStatus = (text: string) =>
    text.split(" ").length <= MAX_STATUS_WORD_COUNT && findStatus(text);
  const getScore = (profile: ColumnProfile) =>
    getRecognisedRatio(profile, isStatus) + (profile.concepts.has("status") ? 0.8 : 0);
  const candidates = profiles.filter((profile) => {
    const isOther =
      isFreeText(profile) || (profile.concepts.has("unrelated") && !profile.concepts.has("status"));
    return !isOther && profile.dateRatio === 0 && getScore(profile) >= 0.8;
  });
  return findBest(candidates, getScore);
}

/** A column that is blank for domestic rows names the currency of a purchase, not of its amount. */
function marksOnlyForeignRows(
  { values }: ColumnProfile,
  amounts: ColumnProfile[],
  accountCurrency: string,
): boolean {
  return (
    values.length < countCoveredRows(amounts) * MIN_CURRENCY_FILL_RATIO &&
    values.every((cell) => resolveCurrency(String(cell), accountCurrency) !== accountCurrency)
  );
}

/** Returns the currency column of the mapped amount, and not that of an original amount. */
export function pickCurrencyColumn(
  profiles: ColumnProfile[],
  moneyProfiles: ColumnProfile[],
  mapping: ColumnMapping,
  accountCurrency: string,
): ColumnProfile | undefined {
  const mappedColumns = listMoneyColumns(mapping);
  const mapped = moneyProfiles.filter(({ index }) => mappedColumns.includes(index));
  if (mapped.some(({ label }) => findLabelCurrency(label, accountCurrency))) return undefined;
  const amounts = moneyProfiles.filter(
    (profile) =>
      mapped.includes(profile) || hasConcept(profile.concepts, "amount", "original", "billed"),
  );
  // Where the file tells billed from original amounts, its only currency column is the original's.
  const mayDescribeOriginal = (profile: ColumnProfile) =>
    amounts.some(({ concepts }) => hasConcept(concepts, "billed", "original")) &&
    !isConstant(profile) &&
    !profiles.some(
      (other) =>
        other !== profile && other.concepts.has("currency") && !moneyProfiles.includes(other),
    );
  const candidates = profiles.filter((profile) => {
    const isLabelled = hasConcept(profile.concepts, "currency", "billed");
    const isCurrency = (text: string) =>
      isLabelled
        ? listCurrencyCodes(text).length > 0
        : /^(?:[A-Z]{3}|\p{Sc})$/u.test(text) && listCurrencyCodes(text).length > 0;
    if (
      profile.concepts.has("original") ||
      getRecognisedRatio(profile, isCurrency) < (isLabelled ? 0.5 : 1)
    )
      return false;
    if (!isLabelled && (profile.concepts.size > 0 || profile.fillRatio < 0.9)) return false;
    if (profile.concepts.has("billed")) return true;
    if (marksOnlyForeignRows(profile, mapped, accountCurrency)) return false;
    // A currency follows its amount more often than it leads it.
    if (mapped.some(({ index }) => profile.index === index + 1)) return true;
    const nearest = findBest(amounts, ({ index }) => -Math.abs(profile.index - index - 0.25));
    return mapped.some((amount) => amount === nearest) && !mayDescribeOriginal(profile);
  });
  return findBest(candidates, ({ concepts, fillRatio, index }) => {
    const distance = Math.abs(index - (mapped[0]?.index ?? 0) - 0.25);
    return (concepts.has("billed") ? 1 : 0) + fillRatio - distance / 100;
  });
}
