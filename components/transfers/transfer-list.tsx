import { FlashList } from "@shopify/flash-list";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { HeroAmount } from "@/components/ui/hero-amount";
import { useContentStyle } from "@/components/ui/screen";
import { GroupLabel } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { usePalette } from "@/hooks/use-theme";
import { type TransferActions, useTransferActions } from "@/hooks/use-transfers";
import { sumBy } from "@/lib/collections";
import type { TransferSuggestion } from "@/lib/db/transfer-suggestions";
import { goBack } from "@/lib/navigation";
import { TransferCard } from "./transfer-card";

type TransferSummaryProps = { pairs: TransferSuggestion[]; actions: TransferActions };

function TransferSummary({ pairs, actions }: TransferSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unconvertedCount = pairs.filter((pair) => pair.baseAmountMinor === null).length;
  return (
    <View className="gap-3">
      <Card className="gap-1">
        <Text variant="caption" tone="mutedForeground">
          {t("transfers.summary")}
        </Text>
        <HeroAmount amountMinor={sumBy(pairs, (pair) => pair.baseAmountMinor ?? 0)} />
        {unconvertedCount > 0 && (
          <Text variant="caption" tone="warning">
            {t("transfers.withoutRate", { count: unconvertedCount })}
          </Text>
        )}
        <Text tone="mutedForeground" className="pt-1">
          {t("transfers.explanation")}
        </Text>
        {pairs.length > 1 && (
          <Button
            isCompact
            label={t("transfers.excludeAll")}
            onPress={() => actions.excludePairs(pairs)}
            className="mt-3"
          />
        )}
      </Card>
      <GroupLabel title={t("transfers.toReview")} detail={formatNumber(pairs.length)} />
    </View>
  );
}

export function TransferList({ pairs }: { pairs: TransferSuggestion[] }): ReactNode {
  const actions = useTransferActions();
  return (
    <FlashList
      data={pairs}
      keyExtractor={(pair) => pair.outgoingId}
      renderItem={({ item }) => <TransferCard pair={item} actions={actions} />}
      ListHeaderComponent={<TransferSummary pairs={pairs} actions={actions} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentStyle()}
    />
  );
}

export function TransfersDone(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleCheck}
      iconColor={usePalette().positive}
      title={t("transfers.done.title")}
      message={t("transfers.done.message")}
      action={{ label: t("transfers.done.action"), onPress: goBack }}
    />
  );
}
