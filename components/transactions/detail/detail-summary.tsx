import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { HeroAmount } from "@/components/ui/hero-amount";
import { Text } from "@/components/ui/text";
import { useBaseCurrency } from "@/hooks/use-base-currency";
import { useFormatters } from "@/hooks/use-formatters";
import type { TransactionDetail } from "@/lib/db/transactions";

export function DetailSummary({ detail }: { detail: TransactionDetail }): ReactNode {
  const { transaction, baseAmountMinor, category } = detail;
  const { merchantName, amountMinor, currency, date, excluded } = transaction;
  const { t } = useTranslation();
  const { formatDate, formatSignedMoney } = useFormatters();
  const isConverted = currency !== useBaseCurrency() && baseAmountMinor !== null;
  const countedTone = amountMinor > 0 ? "positive" : "foreground";
  return (
    <View className="items-center pb-2">
      <CategoryTile category={category} size="large" />
      <Text role="heading" variant="section" className="max-w-full pt-3 text-center">
        {merchantName}
      </Text>
      <HeroAmount
        amountMinor={amountMinor}
        currency={currency}
        tone={excluded ? "mutedForeground" : countedTone}
        isSigned
      />
      {isConverted && (
        <Text variant="rowTitle" className="pb-1 text-center">
          {t("transactions.detail.converted", { amount: formatSignedMoney(baseAmountMinor) })}
        </Text>
      )}
      <Text variant="caption" tone="mutedForeground" className="text-center">
        {formatDate(date, "full")}
      </Text>
    </View>
  );
}
