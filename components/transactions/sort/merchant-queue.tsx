import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CategoryGrid } from "@/components/categories/category-grid";
import { Card, ListCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { GroupLabel } from "@/components/ui/section-header";
import { ListSkeleton, Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import type { MerchantSorting } from "@/hooks/use-merchant-sorting";
import type { MerchantSpending } from "@/lib/db/merchant-ranking";
import { openTransactionList } from "@/lib/navigation";

type MerchantProps = { merchant: MerchantSpending };

function CurrentMerchant({ merchant }: MerchantProps): ReactNode {
  const { merchantName, normalizedMerchant, description, paymentCount, lastDate } = merchant;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const countText = t("common.transactionCount", { count: paymentCount });
  const dateText = t("transactions.sort.lastPaid", { date: formatDate(lastDate, "medium") });
  return (
    <Pressable
      role="button"
      onPress={() => openTransactionList({ normalizedMerchant })}
      className="flex-row items-center gap-2 py-3 pr-3 pl-4 active:bg-muted"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="section" numberOfLines={2} className="shrink">
            {merchantName}
          </Text>
          <Text variant="section">{formatMoney(merchant.spendingMinor)}</Text>
        </View>
        <Text variant="caption" tone="mutedForeground">{`${countText} · ${dateText}`}</Text>
        <Text variant="caption" tone="mutedForeground" numberOfLines={1}>
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} tone="mutedForeground" />
    </Pressable>
  );
}

/** The merchant to sort with the categories to choose from, and the merchants that follow. */
export function MerchantQueue({
  merchant,
  sorting,
}: MerchantProps & { sorting: MerchantSorting }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { nextMerchants, chooseCategory, selectMerchant } = sorting;
  return (
    <>
      <ListCard>
        <CurrentMerchant merchant={merchant} />
        <View className="p-1">
          <CategoryGrid
            selectedCategoryId={undefined}
            hiddenCategoryKeys={["income", "uncategorised"]}
            onSelect={chooseCategory}
          />
        </View>
      </ListCard>
      {nextMerchants.length > 0 && (
        <>
          <GroupLabel title={t("transactions.sort.upNext")} />
          <ListCard>
            {nextMerchants.map((next) => (
              <ListRow
                key={next.normalizedMerchant}
                title={next.merchantName}
                subtitle={t("common.transactionCount", { count: next.paymentCount })}
                value={<RowValue text={formatMoney(next.spendingMinor)} />}
                onPress={() => selectMerchant(next.normalizedMerchant)}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function MerchantQueueSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="mx-1 mt-1 h-3 w-40" />
      <Skeleton className="mx-1 h-1.5" />
      <Card className="gap-3">
        <Skeleton className="h-5 w-44" />
        <Skeleton className="h-3 w-3/5" />
        <Skeleton className="mt-3 h-80" />
      </Card>
      <ListSkeleton rowCount={2} />
    </>
  );
}
