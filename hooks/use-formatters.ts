import { getLocales } from "expo-localization";
import { memoize } from "@/lib/collections";
import { createDateFormatter, type DateFormatter } from "@/lib/dates/format-date";
import { createMoneyFormatter, type MoneyFormatter } from "@/lib/money/format-money";
import { createNumberFormatter, type NumberFormatter } from "@/lib/money/format-number";
import { useBaseCurrency } from "./use-base-currency";

type Formatters = MoneyFormatter & NumberFormatter & DateFormatter;

// Building an Intl formatter is slow on Hermes, so every component shares one set.
const getFormatters = memoize((baseCurrency: string): Formatters => {
  const locale = getLocales()[0].languageTag;
  return {
    ...createMoneyFormatter(locale, baseCurrency),
    ...createNumberFormatter(locale),
    ...createDateFormatter(locale),
  };
});

/** Formats in the device's locale. An amount without a currency is in the base currency. */
export function useFormatters(): Formatters {
  return getFormatters(useBaseCurrency());
}
