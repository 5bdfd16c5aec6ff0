import type { ColumnMapping } from "../column-mapping";
import { findBest } from "../scoring";
import { findLabelCurrency } from "../vocabulary/currency-names";
import { hasConcept } from "../vocabulary/header-concepts";
import { areExclusive, countCoveredRows, countSigns } from "./money-candidates";
import { type ColumnProfile, isConstant } from "./profile-columns";

export type MoneyColumns = Pick<
  ColumnMapping,
  "amountColumn" | "debitColumn" | "creditColumn" | "balanceColumn" | "feeColumn"
>;

type MoneyRole = "amount" | "debit" | "credit" | "eitherSide" | "balance" | "fee" | "net";

function getMoneyRole({ concepts }: ColumnProfile): MoneyRole | null {
  const isUnrelated = hasConcept(concepts, "unrelated", "type", "direction", "status", "card");
  const isAmount = hasConcept(concepts, "amount", "billed");
  if (concepts.has("balance")) return "balance";
  if (concepts.has("fee") && !isUnrelated) return "fee";
  if (concepts.has("net")) return "net";
  if (concepts.has("direction") || (concepts.has("debit") && concepts.has("credit")))
    return "amount";
  if (concepts.has("unrelated") && !isAmount) return null;
  if (concepts.has("debit")) return "debit";
  if (concepts.has("credit")) return "credit";
  if (concepts.has("eitherSide")) return "eitherSide";
  return isAmount || concepts.has("total") ? "amount" : null;
}

/** Ranks what the account was billed above the original amount, and a full column above both. */
function rankColumn(profile: ColumnProfile, accountCurrency: string): number {
  const { concepts, label, values } = profile;
  const labelCurrency = findLabelCurrency(label, accountCurrency);
  const bonuses: [boolean, number][] = [
    [concepts.has("billed"), 3],
    [labelCurrency === accountCurrency, 2],
    [concepts.has("original"), -4],
    [concepts.has("unrelated"), -3],
    [concepts.has("total"), -1],
    [values.length === 0, -5],
  ];
  return bonuses.reduce((rank, [applies, bonus]) => rank + (applies ? bonus : 0), 0);
}

/** Picks the money columns by their headings. Returns null when no heading names an amount. */
export function pickMoneyColumns(
  candidates: ColumnProfile[],
  accountCurrency: string,
  hasDirectionColumn: boolean,
): MoneyColumns | null {
  const rank = (profile: ColumnProfile) => rankColumn(profile, accountCurrency);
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
  const extraColumns = {
    balanceColumn: balance && !isConstant(balance) ? balance.index : null,
    feeColumn: fee && amount !== net && !fee.concepts.has("original") ? fee.index : null,
  };
  const sideRowCount = countCoveredRows(sides);
  const amountRowCount = amount ? countCoveredRows([amount]) : 0;
  if (amount && amountRowCount > 0 && !sides.includes(amount)) {
    const isSigned = hasDirectionColumn || countSigns(amount, -1) > 0;
    const isBetter = isSigned && sides.every((side) => rank(side) <= rank(amount));
    if (sideRowCount < amountRowCount * 0.9 || (isBetter && amountRowCount >= sideRowCount)) {
      return { ...extraColumns, amountColumn: amount.index, debitColumn: null, creditColumn: null };
    }
  }
  if (sideRowCount === 0) return null;
  return {
    ...extraColumns,
    feeColumn: fee && !fee.concepts.has("original") ? fee.index : null,
    amountColumn: null,
    debitColumn: debit?.index ?? null,
    creditColumn: credit?.index ?? null,
  };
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
    const isOpen = role === "eitherSide" || role === "amount" || profile.concepts.size === 0;
    return isOpen && Math.abs(profile.index - side.index) === 1 && areExclusive(side, profile);
  });
  return [debit ?? otherSide, credit ?? otherSide];
}
