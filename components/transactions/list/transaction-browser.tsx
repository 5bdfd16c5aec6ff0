import ReceiptText from "lucide-react-native/icons/receipt-text";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollContent } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useAccounts } from "@/hooks/use-accounts";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useValidFilter } from "@/hooks/use-transaction-filter";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import { openImport } from "@/lib/navigation";
import type { DayGroupedListRef } from "./day-grouped-list";
import { FilterChips } from "./filter-chips";
import { FilterResults } from "./filter-results";

const SEARCH_DEBOUNCE_MS = 200;

type TransactionBrowserProps = {
  filter: TransactionFilter;
  onFilterChange: (filter: TransactionFilter) => void;
};

/** Search, filter chips and the list, for the Transactions tab and the pushed list. */
export function TransactionBrowser(props: TransactionBrowserProps): ReactNode {
  const { t } = useTranslation();
  const filter = useValidFilter(props.filter);
  const searchText = useDebouncedValue(filter.searchText || undefined, SEARCH_DEBOUNCE_MS);
  const hasNoTransactions = useAccounts().data?.every(({ coverage }) => coverage === null);
  const listRef = useRef<DayGroupedListRef>(null);

  function changeFilter(changes: TransactionFilter): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    props.onFilterChange({ ...filter, ...changes });
  }

  if (hasNoTransactions) {
    return (
      <ScrollContent>
        <EmptyState
          icon={ReceiptText}
          title={t("transactions.empty.title")}
          message={t("transactions.empty.message")}
          action={{ label: t("common.importStatement"), onPress: openImport }}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <View className="gap-3 px-5 pb-2.5">
        <SearchField
          placeholder={t("transactions.searchPlaceholder")}
          value={filter.searchText ?? ""}
          onChange={(text) => changeFilter({ searchText: text })}
        />
        <FilterChips filter={filter} onChange={changeFilter} />
      </View>
      <FilterResults
        filter={{ ...filter, searchText }}
        listRef={listRef}
        onClearFilter={() => props.onFilterChange({})}
      />
    </>
  );
}
