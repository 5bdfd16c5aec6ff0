import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CurrencyPickerSheet } from "@/components/currencies/currency-picker-sheet";
import { CurrencySymbol } from "@/components/currencies/currency-row";
import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { findCurrency } from "@/lib/money/currencies";

type CurrencyFieldProps = { code: string; onChange: (code: string) => void };

export function CurrencyField({ code, onChange }: CurrencyFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { name = code, symbol = code } = findCurrency(code) ?? {};
  const label = t("import.account.currency");
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" tone="mutedForeground" className="px-1">
        {label}
      </Text>
      <ListCard>
        <ListRow
          aria-label={`${label}: ${name}`}
          title={name}
          subtitle={code}
          leading={<CurrencySymbol symbol={symbol} />}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <CurrencyPickerSheet
          title={t("import.account.currencyTitle")}
          selectedCurrency={code}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
