import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { CardSegment } from "@/components/ui/card";
import { QueryView } from "@/components/ui/query-view";
import { ScrollContent, useContentStyle } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";

type SettingsListProps<Item> = {
  query: { data: Item[] | undefined; isError: boolean; refetch: () => unknown };
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState?: ReactNode;
  /** A sentence of help below the last row. */
  footnote?: string;
};

/** A virtualised card of rows that fills a screen, with its loading, failure and empty states. */
export function SettingsList<Item>(props: SettingsListProps<Item>): ReactNode {
  const { query, getKey, renderRow, emptyState, footnote } = props;
  const contentStyle = useContentStyle();
  const items = query.data ?? [];
  if (query.isError || items.length === 0) {
    return (
      <ScrollContent>
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {() => emptyState}
        </QueryView>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListFooterComponent={
        footnote === undefined ? null : (
          <Text variant="caption" tone="mutedForeground" className="px-1 pt-3">
            {footnote}
          </Text>
        )
      }
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
