import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { type ForeignCurrency, listForeignCurrencies } from "@/lib/db/exchange-rates";
import { changeBaseCurrency } from "@/lib/use-cases/change-base-currency";
import { type ExchangeRateInput, setExchangeRate } from "@/lib/use-cases/set-exchange-rate";
import { useDatabaseQuery, useUseCase } from "./use-database";
import { type FormMutation, useFormUseCase } from "./use-form-use-case";

export function useForeignCurrencies(): UseQueryResult<ForeignCurrency[]> {
  return useDatabaseQuery(["foreignCurrencies"], listForeignCurrencies);
}

export function useSetExchangeRate(onSaved: () => void): FormMutation<ExchangeRateInput> {
  return useFormUseCase(setExchangeRate, onSaved);
}

export function useChangeBaseCurrency(
  onChanged: (baseCurrency: string) => void,
): UseMutationResult<void, Error, string> {
  return useUseCase(changeBaseCurrency, {
    onSuccess: (_output, baseCurrency) => onChanged(baseCurrency),
  });
}
