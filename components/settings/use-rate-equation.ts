import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/use-formatters";
import { getRateDecimals } from "@/lib/money/exchange-rate";

const SIGNIFICANT_DIGITS = 6;

/** Returns a function that writes "1 EUR = 1.1 USD". */
export function useRateEquation(): (from: string, rate: number, to: string) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (from, rate, to) =>
    t("settings.rates.equation", {
      from,
      to,
      rate: formatNumber(rate, getRateDecimals(rate, SIGNIFICANT_DIGITS)),
    });
}
