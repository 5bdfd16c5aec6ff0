import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { CardSegment } from "@/components/ui/card";
import { useContentStyle } from "@/components/ui/screen";
import type { TransactionPage } from "@/lib/db/transaction-list";
import { openTransaction } from "@/lib/navigation";
import { DayHeader } from "./day-header";
import { buildListItems, type ListItem } from "./list-items";
import { SwipeableRow } from "./swipeable-row";
import { TransactionRow } from "./transaction-row";
import { useRowActions } from "./use-row-actions";

const PRELOAD_SCREEN_COUNT = 3;

export type DayGroupedListRef = FlashListRef<ListItem>;

type DayGroupedListProps = {
  ref: Ref<DayGroupedListRef>;
  pages: TransactionPage[];
  header: ReactElement;
  onEndReached: () => void;
};

export function DayGroupedList({
  ref,
  pages,
  header,
  onEndReached,
}: DayGroupedListProps): ReactNode {
  const contentStyle = useContentStyle();
  const listRowActions = useRowActions();
  const [openRowKey, setOpenRowKey] = useState<string>();

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    if (item.type === "day") return <DayHeader date={item.date} totalMinor={item.totalMinor} />;
    const isOpen = item.key === openRowKey;
    const actions = listRowActions(item.transaction);
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <SwipeableRow
          actions={actions}
          isOpen={isOpen}
          onOpen={() => setOpenRowKey(item.key)}
          onClose={() => setOpenRowKey((key) => (key === item.key ? undefined : key))}
        >
          <TransactionRow
            transaction={item.transaction}
            actions={actions}
            onPress={() => !isOpen && openTransaction(item.transaction.id)}
          />
        </SwipeableRow>
      </CardSegment>
    );
  };

  return (
    <FlashList
      ref={ref}
      testID="transaction-list"
      data={buildListItems(pages)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScrollBeginDrag={() => setOpenRowKey(undefined)}
      onEndReached={onEndReached}
      onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
    />
  );
}
