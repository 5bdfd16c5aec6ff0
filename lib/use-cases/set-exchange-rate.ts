import { upsertExchangeRate } from "@/lib/db/exchange-rates";
import type { ExchangeRate } from "@/lib/db/schema/settings";
import type { UseCaseContext } from "./use-case-context";

export type ExchangeRateInput = Omit<ExchangeRate, "updatedAt">;

export function setExchangeRate(
  { database, getCurrentTime }: UseCaseContext,
  rate: ExchangeRateInput,
): Promise<void> {
  const updatedAt = getCurrentTime().toISOString();
  return database.write((session) => upsertExchangeRate(session, { ...rate, updatedAt }));
}
