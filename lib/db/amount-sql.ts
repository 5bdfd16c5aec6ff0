import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { getMinorUnitFactor } from "@/lib/money/currencies";
import type { Session } from "./database";
import { listExchangeRates } from "./exchange-rates";
import { transactions } from "./schema/transactions";
import { getSettings } from "./settings";

/**
 * The only definitions of conversion, spending and income. Each transaction is rounded before it
 * is summed, so every grouping of the same transactions adds up to the same total.
 */
export type AmountSql = {
  /** Converts any amount to minor units of the base currency; null without a rate. */
  convert: (amountMinor: SQLWrapper, currency: SQLWrapper) => SQL<number | null>;
  /** A transaction's signed amount in the base currency; null without a rate. */
  baseAmountMinor: SQL<number | null>;
  /** True when `baseAmountMinor` is not null, and cheaper to evaluate. */
  hasRate: SQL;
  /** True for money out that is not excluded and has a rate. */
  isSpending: SQL;
  /** Aggregate: the spending of the group, as a positive number. */
  spendingMinor: SQL<number>;
  /** Aggregate: the money in of the group that is not excluded and has a rate. */
  incomeMinor: SQL<number>;
};

export async function loadAmountSql(session: Session): Promise<AmountSql> {
  const { baseCurrency } = await getSettings(session);
  const rates = await listExchangeRates(session);

  const convert: AmountSql["convert"] = (amountMinor, currency) => {
    const foreignCases = rates.map((rate) => {
      const dividend = sql`1.0 * ${amountMinor} * ${getMinorUnitFactor(baseCurrency)}`;
      const divisor = rate.ratePerBase * getMinorUnitFactor(rate.currency);
      return sql` when ${rate.currency} then cast(round(${dividend} / ${divisor}) as integer)`;
    });
    return sql`(case ${currency} when ${baseCurrency} then ${amountMinor}${sql.join(foreignCases)} end)`;
  };

  const baseAmountMinor = convert(transactions.amountMinor, transactions.currency);
  const currencies = [baseCurrency, ...rates.map(({ currency }) => currency)];
  // The unary plus keeps SQLite off the currency's index, which would ignore the period.
  const hasRate = sql`+${transactions.currency} in ${currencies}`;
  const isMoneyOut = sql`${transactions.amountMinor} < 0 and not ${transactions.excluded}`;
  const isMoneyIn = sql`${transactions.amountMinor} > 0 and not ${transactions.excluded}`;
  return {
    convert,
    baseAmountMinor,
    hasRate,
    isSpending: sql`(${isMoneyOut} and ${hasRate})`,
    // sum() ignores the null amount of a transaction without a rate.
    spendingMinor: sql`coalesce(-sum(${baseAmountMinor}) filter (where ${isMoneyOut}), 0)`,
    incomeMinor: sql`coalesce(sum(${baseAmountMinor}) filter (where ${isMoneyIn}), 0)`,
  };
}
