import StickyNote from "lucide-react-native/icons/sticky-note";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Icon } from "@/components/ui/icon";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useBaseCurrency } from "@/hooks/use-base-currency";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-theme";
import type { ListedTransaction } from "@/lib/db/transaction-list";
import type { RowAction } from "./swipeable-row";

type RowProps = { transaction: ListedTransaction };

function RowAmount({ transaction }: RowProps): ReactNode {
  const { amountMinor, baseAmountMinor, currency, excluded } = transaction;
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatters();
  const isConverted = currency !== useBaseCurrency() && baseAmountMinor !== null;
  const originalAmount = formatSignedMoney(amountMinor, currency);
  const countedTone = amountMinor > 0 ? "positive" : "foreground";
  const conversionCaption = isConverted ? originalAmount : undefined;
  return (
    <RowValue
      text={isConverted ? formatSignedMoney(baseAmountMinor) : originalAmount}
      tone={excluded ? "mutedForeground" : countedTone}
      isStruckThrough={excluded}
      caption={excluded ? t("transactions.excluded") : conversionCaption}
    />
  );
}

function RowSubtitle({ transaction: { category, accountName, note } }: RowProps): ReactNode {
  const { t } = useTranslation();
  const lineCount = useHasLargeText() ? undefined : 1;
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="caption" tone="mutedForeground" numberOfLines={lineCount} className="shrink">
        {`${category.name} · ${accountName}`}
      </Text>
      {note !== null && (
        <View role="img" aria-label={t("transactions.hasNote")}>
          <Icon icon={StickyNote} size={13} tone="mutedForeground" />
        </View>
      )}
    </View>
  );
}

type TransactionRowProps = RowProps & {
  /** Offered to screen readers, which cannot swipe. */
  actions: RowAction[];
  onPress: () => void;
};

export function TransactionRow({ transaction, actions, onPress }: TransactionRowProps): ReactNode {
  return (
    <ListRow
      leading={<CategoryTile category={transaction.category} />}
      title={transaction.merchantName}
      subtitle={<RowSubtitle transaction={transaction} />}
      value={<RowAmount transaction={transaction} />}
      onPress={onPress}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
    />
  );
}
