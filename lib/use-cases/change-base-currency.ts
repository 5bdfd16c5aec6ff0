import { listExchangeRates, replaceExchangeRates } from "@/lib/db/exchange-rates";
import type { ExchangeRate } from "@/lib/db/schema/settings";
import { getSettings, updateSettings } from "@/lib/db/settings";
import type { UseCaseContext } from "./use-case-context";

/** Returns no rates when `newBase` has none, because nothing then links it to the others. */
function rebaseRates(rates: ExchangeRate[], oldBase: string, newBase: string): ExchangeRate[] {
  const newBaseRate = rates.find(({ currency }) => currency === newBase);
  if (!newBaseRate) return [];
  const oldBaseRate = { currency: oldBase, ratePerBase: 1, updatedAt: newBaseRate.updatedAt };
  return [...rates, oldBaseRate]
    .filter(({ currency }) => currency !== newBase)
    .map((rate) => ({ ...rate, ratePerBase: rate.ratePerBase / newBaseRate.ratePerBase }));
}

/** Expresses the rates against `baseCurrency` when it has a rate, and clears them otherwise. */
export function changeBaseCurrency(
  { database }: UseCaseContext,
  baseCurrency: string,
): Promise<void> {
  return database.write(async (session) => {
    const { baseCurrency: oldBase } = await getSettings(session);
    if (baseCurrency === oldBase) return;
    const rates = await listExchangeRates(session);
    await replaceExchangeRates(session, rebaseRates(rates, oldBase, baseCurrency));
    await updateSettings(session, { baseCurrency });
  });
}
