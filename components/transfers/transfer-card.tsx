import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardSegment } from "@/components/ui/card";
import { DecisionButtons } from "@/components/ui/decision-buttons";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { useAccounts } from "@/hooks/use-accounts";
import { useFormatters } from "@/hooks/use-formatters";
import { usePalette } from "@/hooks/use-theme";
import type { TransferActions } from "@/hooks/use-transfers";
import type { TransferSide, TransferSuggestion } from "@/lib/db/transfer-suggestions";
import { openTransaction } from "@/lib/navigation";

function TransferSideRow({ side }: { side: TransferSide }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate, formatSignedMoney } = useFormatters();
  const account = useAccounts().data?.find(({ id }) => id === side.accountId)?.name ?? "";
  const isIncoming = side.amountMinor > 0;
  return (
    <ListRow
      leading={
        <IconTile
          icon={isIncoming ? ArrowDownLeft : ArrowUpRight}
          color={isIncoming ? palette.positive : palette.mutedForeground}
          size="small"
        />
      }
      title={t(isIncoming ? "transfers.to" : "transfers.from", { account })}
      subtitle={side.merchantName}
      value={
        <RowValue
          text={formatSignedMoney(side.amountMinor, side.currency)}
          tone={isIncoming ? "positive" : "foreground"}
          caption={formatDate(side.date, "medium")}
        />
      }
      onPress={() => openTransaction(side.id)}
    />
  );
}

type TransferCardProps = { pair: TransferSuggestion; actions: TransferActions };

export function TransferCard({ pair, actions }: TransferCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const amount = formatMoney(pair.incoming.amountMinor, pair.incoming.currency);
  const date = formatDate(pair.outgoing.date, "medium");
  const describeAction = (label: string, onPress: () => void) => ({
    label,
    accessibilityLabel: t("transfers.actionLabel", { action: label, amount, date }),
    onPress,
  });
  return (
    <View className="pt-3">
      <CardSegment isFirst isLast>
        <TransferSideRow side={pair.outgoing} />
        <View className="ml-[60px] border-border border-t" />
        <TransferSideRow side={pair.incoming} />
        <DecisionButtons
          decline={describeAction(t("transfers.reject"), () => actions.rejectPair(pair))}
          accept={describeAction(t("transfers.excludeBoth"), () => actions.excludePairs([pair]))}
        />
      </CardSegment>
    </View>
  );
}
