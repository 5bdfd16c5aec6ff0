import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { OptionRow } from "@/components/ui/option-row";
import { Text } from "@/components/ui/text";
import type { Currency } from "@/lib/money/currencies";

export function CurrencySymbol({ symbol }: { symbol: string }): ReactNode {
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-tile bg-accent/[0.12]"
    >
      <Text variant={symbol.length > 2 ? "micro" : "button"} tone="accent" allowFontScaling={false}>
        {symbol}
      </Text>
    </View>
  );
}

type CurrencyRowProps = { currency: Currency; isSelected: boolean; onSelect: () => void };

export function CurrencyRow({ currency, ...optionProps }: CurrencyRowProps): ReactNode {
  return (
    <OptionRow
      title={currency.name}
      subtitle={currency.code}
      leading={<CurrencySymbol symbol={currency.symbol} />}
      {...optionProps}
    />
  );
}

export function NoCurrencyResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t("onboarding.currency.noResultsTitle")}
      message={t("onboarding.currency.noResultsMessage")}
    />
  );
}
