import type { ColumnMapping } from "../column-mapping";
import { findBest } from "../scoring";
import { findLabelCurrency } from "../vocabulary/currency-names";
import { hasConcept } from "../vocabulary/header-concepts";
import { hasForeignCurrency } from "./find-billed-column";
import { areExclusive, countCoveredRows, countNegatives } from "./money-candidates";
import { type ColumnProfile, isConstant } from "./profile-columns";

export type MoneyColumns = Pick<
  ColumnMapping,
  "amountColumn" | "debitColumn" | "creditColumn" | "balanceColumn" | "feeColumn"
>;

type MoneyRole = "amount" | "debit" | "credit" | "eitherSide" | "balance" | "fee" | "net";

function getMoneyRole({ concepts }: ColumnProfile): MoneyRole | null {
  const isAmount = hasConcept(concepts, "amount", "billed");
  if (concepts.has("balance")) return "balance";
  if (concepts.has("fee") && !hasConcept(concepts, "unrelated", "type", "original")) return "fee";
  if (concepts.has("net")) return "net";
  if (concepts.has("direction") || (concepts.has("debit") && concepts.has("credit")))
    return "amount";
  if (concepts.has("unrelated") && !isAmount) return null;
  if (concepts.has("debit")) return "debit";
  if (concepts.has("credit")) return "credit";
  if (concepts.has("eitherSide")) return "eitherSide";
  return isAmount || concepts.has("total") ? "amount" : null;
}

/** Returns the column that is headed as a fee, for amounts that were picked by their values. */
export function findFeeColumn(candidates: ColumnProfile[], columns: MoneyColumns): number | null {
  const usedColumns = Object.values(columns);
  const fee = candidates.find(
    (profile) => getMoneyRole(profile) === "fee" && !usedColumns.includes(profile.index),
  );
  return fee?.index ?? null;
}

/** Ranks what the account was billed above the original amount. */
function rankColumn(
  profile: ColumnProfile,
  profiles: ColumnProfile[],
  accountCurrency: string,
): number {
  const { concepts, label, values } = profile;
  const labelCurrency = findLabelCurrency(label, accountCurrency);
  const bonuses: [boolean, number][] = [
    [concepts.has("billed"), 3],
    [labelCurrency === accountCurrency, 2],
    [hasForeignCurrency(profile, profiles, accountCurrency), -1],
    [concepts.has("original"), -4],
    [concepts.has("unrelated"), -3],
    [concepts.has("total"), -1],
    [values.length === 0, -5],
  ];
  return bonuses.reduce((rank, [applies, bonus]) => rank + (applies ? bonus : 0), 0);
}

/** Picks the money columns by their headings. Returns null when no heading names an amount. */
export function pickMoneyColumns(
  profiles: ColumnProfile[],
  candidates: ColumnProfile[],
  accountCurrency: string,
  hasDirectionColumn: boolean,
): MoneyColumns | null {
  const rank = (profile: ColumnProfile) => rankColumn(profile, profiles, accountCurrency);
  const pick = (roles: MoneyRole[], fillWeight: number) =>
    findBest(
      candidates.filter((profile) => roles.some((role) => role === getMoneyRole(profile))),
      (profile) =>
        rank(profile) + (fillWeight * countCoveredRows([profile])) / (profile.cells.length || 1),
    );
  const [fee, net, balance] = [pick(["fee"], 1), pick(["net"], 1), pick(["balance"], 1)];
  const amount = (fee && net?.values.length ? net : pick(["amount", "eitherSide"], 10)) ?? net;
  const [debit, credit] = completePair(pick(["debit"], 0), pick(["credit"], 0), candidates);
  const sides = [debit, credit].filter((side) => side !== undefined);
  const usesSides =
    !amount || sides.includes(amount) || areSidesBetter(amount, sides, hasDirectionColumn, rank);
  if (countCoveredRows(usesSides ? sides : [amount]) === 0) return null;
  return {
    amountColumn: usesSides ? null : amount.index,
    debitColumn: usesSides ? (debit?.index ?? null) : null,
    creditColumn: usesSides ? (credit?.index ?? null) : null,
    balanceColumn: balance && !isConstant(balance) ? balance.index : null,
    feeColumn: fee && (usesSides || amount !== net) ? fee.index : null,
  };
}

/** Where a file has both, debit and credit beat an amount that is unsigned or in another currency. */
function areSidesBetter(
  amount: ColumnProfile,
  sides: ColumnProfile[],
  hasDirectionColumn: boolean,
  rank: (profile: ColumnProfile) => number,
): boolean {
  const [sideRowCount, amountRowCount] = [countCoveredRows(sides), countCoveredRows([amount])];
  if (sideRowCount > amountRowCount) return true;
  const isSigned = hasDirectionColumn || countNegatives(amount) > 0;
  const isOutranked = sides.some((side) => rank(side) > rank(amount));
  const isLesserSide = sides.length === 1 && sides.every((side) => rank(side) < rank(amount));
  return sideRowCount >= amountRowCount * 0.9 && !isLesserSide && (!isSigned || isOutranked);
}

/** When only one side has a known heading, the other is the column that fills its gaps. */
function completePair(
  debit: ColumnProfile | undefined,
  credit: ColumnProfile | undefined,
  candidates: ColumnProfile[],
): (ColumnProfile | undefined)[] {
  const side = debit ?? credit;
  if (!side || (debit && credit)) return [debit, credit];
  const otherSide = candidates.find((profile) => {
    const role = getMoneyRole(profile);
    if (role === "eitherSide" && (side.values.length === 0 || profile.values.length === 0))
      return true;
    const isOpen =
      role === "eitherSide" ||
      role === "amount" ||
      profile.concepts.size === 0 ||
      (role === null && hasConcept(profile.concepts, "debit", "credit"));
    const isAdjacent = Math.abs(profile.index - side.index) === 1;
    const fillsAllGaps = countCoveredRows([side, profile]) === side.cells.length;
    return isOpen && (isAdjacent || fillsAllGaps) && areExclusive(side, profile);
  });
  return [debit ?? otherSide, credit ?? otherSide];
}
