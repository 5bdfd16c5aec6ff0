import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "@/components/ui/card";
import { GroupLabel } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-theme";
import { toIsoDate } from "@/lib/dates/iso-date";
import type { TransactionDetail } from "@/lib/db/transactions";

type FactRowProps = { label: string; value: string; caption?: string };

function FactRow({ label, value, caption }: FactRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const alignment = hasLargeText ? "text-left" : "text-right";
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-4 p-4">
      <Text tone="mutedForeground">{label}</Text>
      <View className={hasLargeText ? "w-full" : "flex-1"}>
        <Text variant="rowTitle" className={alignment}>
          {value}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="mutedForeground" className={alignment}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

export function StatementCard({ detail }: { detail: TransactionDetail }): ReactNode {
  const { transaction, accountName, batch } = detail;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const importDate = formatDate(toIsoDate(new Date(batch.importedAt)), "medium");
  return (
    <>
      <GroupLabel title={t("transactions.detail.statement")} />
      <ListCard>
        <View className="gap-0.5 px-4 py-3">
          <Text tone="mutedForeground">{t("transactions.detail.description")}</Text>
          <Text selectable variant="captionStrong">
            {transaction.description}
          </Text>
        </View>
        <FactRow label={t("common.account")} value={accountName} />
        <FactRow
          label={t("transactions.detail.import")}
          value={batch.fileName}
          caption={t("transactions.detail.importedOn", { date: importDate })}
        />
      </ListCard>
    </>
  );
}
