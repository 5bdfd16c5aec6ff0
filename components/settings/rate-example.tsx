import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useBaseCurrency } from "@/hooks/use-base-currency";
import { useFormatters } from "@/hooks/use-formatters";
import type { ForeignCurrency } from "@/lib/db/exchange-rates";
import { previewBaseAmount } from "@/lib/money/exchange-rate";
import { useRateEquation } from "./use-rate-equation";

type RateExampleProps = {
  foreignCurrency: ForeignCurrency;
  /** Undefined while the field holds no valid rate. */
  ratePerBase: number | undefined;
};

/** Converts one of the user's own transactions, where an inverted rate is easy to recognise. */
export function RateExample({ foreignCurrency, ratePerBase }: RateExampleProps): ReactNode {
  const { currency, largestAmountMinor, largestMerchantName } = foreignCurrency;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const baseCurrency = useBaseCurrency();
  const formatEquation = useRateEquation();
  const amount = formatMoney(largestAmountMinor, currency);
  const result = ratePerBase
    ? t("settings.rates.exampleResult", {
        amount,
        baseAmount: formatMoney(
          previewBaseAmount(largestAmountMinor, { currency, baseCurrency, ratePerBase }),
        ),
      })
    : t("settings.rates.examplePrompt", { amount, baseCurrency });
  return (
    <View
      accessible
      aria-live="polite"
      className="gap-0.5 rounded-button bg-accent/[0.12] px-4 py-3"
    >
      <Text variant="caption" tone="accent" numberOfLines={1}>
        {t("settings.rates.example", { merchant: largestMerchantName })}
      </Text>
      <Text variant="amount">{result}</Text>
      <Text variant="caption" tone="accent">
        {ratePerBase
          ? formatEquation(currency, 1 / ratePerBase, baseCurrency)
          : t("settings.rates.equation", { from: currency, rate: "…", to: baseCurrency })}
      </Text>
    </View>
  );
}
