import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryTile } from "@/components/categories/category-tile";
import { CardSegment } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { ScrollContent, useContentStyle } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { divideOrZero } from "@/lib/analysis/divide-or-zero";
import { openMerchant } from "@/lib/navigation";
import {
  getEntryKey,
  type RankingEntry,
  type TopExpensesPage,
} from "@/lib/reports/top-expenses-report";
import { PaymentRow } from "./payment-row";
import { RankingSummary } from "./ranking-summary";

type RankingRowProps = { entry: RankingEntry; rank: number; firstPage: TopExpensesPage };

function RankingRow({ entry, rank, firstPage }: RankingRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const category = useCategory(entry.categoryId);
  const { scope, selection, spendingMinor } = firstPage;
  const rankText = (
    <Text variant="caption" tone="mutedForeground" className="-mx-1 min-w-4 text-center">
      {rank}
    </Text>
  );
  if (entry.kind === "payment") {
    return <PaymentRow payment={entry} prefix={rankText} hasYear={selection.monthCount === null} />;
  }
  return (
    <ListRow
      leading={
        <>
          {rankText}
          <CategoryTile category={category} />
        </>
      }
      title={entry.merchantName}
      subtitle={t("analysis.paymentCount", { count: entry.paymentCount })}
      value={
        <RowValue
          text={formatMoney(entry.spendingMinor)}
          caption={formatPercent(divideOrZero(entry.spendingMinor, spendingMinor))}
        />
      }
      onPress={() =>
        openMerchant(entry.normalizedMerchant, {
          month: selection.monthCount === null ? undefined : scope.month,
          accountId: scope.accountId,
        })
      }
    />
  );
}

type RankingListProps = {
  firstPage: TopExpensesPage;
  entries: RankingEntry[];
  onEndReached: () => void;
  onShowAll: () => void;
};

export function RankingList({
  firstPage,
  entries,
  onEndReached,
  onShowAll,
}: RankingListProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  if (entries.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={SearchX}
          title={t("analysis.topExpenses.emptyTitle")}
          message={t("analysis.topExpenses.emptyMessage")}
          action={{ label: t("analysis.topExpenses.showAll"), onPress: onShowAll }}
        />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      // Another selection is another ranking, which starts at its top.
      key={JSON.stringify(firstPage.selection)}
      data={entries}
      keyExtractor={getEntryKey}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<RankingSummary firstPage={firstPage} />}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <RankingRow entry={item} rank={index + 1} firstPage={firstPage} />
        </CardSegment>
      )}
    />
  );
}
