import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountFilterChip } from "@/components/accounts/account-filter-chip";
import { CategoryFilterChip } from "@/components/categories/category-filter-chip";
import { ChipRow, FilterChip } from "@/components/ui/filter-chip";
import { useMerchantName } from "@/hooks/use-transaction-list";
import type { TransactionFilter } from "@/lib/db/transaction-filter";
import { openMerchant, openSeries } from "@/lib/navigation";
import { DateFilterChip } from "./date-filter-chip";
import { DirectionFilterChip } from "./direction-filter-chip";
import { getAnalysisParameters } from "./filter-month";

type FilterChipsProps = {
  filter: TransactionFilter;
  /** Receives only the fields that change. */
  onChange: (changes: TransactionFilter) => void;
};

function MerchantChip({ filter, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { normalizedMerchant = "" } = filter;
  return (
    <FilterChip
      isActive
      label={useMerchantName({ normalizedMerchant }) ?? t("transactions.filter.merchant")}
      onPress={() => openMerchant(normalizedMerchant, getAnalysisParameters(filter))}
      onRemove={() => onChange({ normalizedMerchant: undefined })}
    />
  );
}

function SeriesChip({ filter, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { recurringSeriesId = "" } = filter;
  const name = useMerchantName({ recurringSeriesId });
  return (
    <FilterChip
      isActive
      label={
        name ? t("transactions.filter.series", { name }) : t("transactions.filter.unknownSeries")
      }
      onPress={() => openSeries(recurringSeriesId)}
      onRemove={() => onChange({ recurringSeriesId: undefined })}
    />
  );
}

/** The active chips come first, so that no filter hides beyond the edge of the screen. */
export function FilterChips(props: FilterChipsProps): ReactNode {
  const { filter, onChange } = props;
  const { t } = useTranslation();
  const chips = [
    {
      key: "date",
      value: filter.startDate ?? filter.endDate,
      element: <DateFilterChip {...props} />,
    },
    {
      key: "account",
      value: filter.accountId,
      element: (
        <AccountFilterChip
          accountId={filter.accountId}
          inactiveLabel={t("common.account")}
          onChange={(accountId) => onChange({ accountId })}
        />
      ),
    },
    {
      key: "category",
      value: filter.categoryId,
      element: (
        <CategoryFilterChip
          categoryId={filter.categoryId}
          onChange={(categoryId) => onChange({ categoryId })}
        />
      ),
    },
    {
      key: "direction",
      value: filter.direction,
      element: (
        <DirectionFilterChip
          direction={filter.direction}
          onChange={(direction) => onChange({ direction })}
        />
      ),
    },
  ];
  const activeChips = chips.filter(({ value }) => value);
  const inactiveChips = chips.filter(({ value }) => !value);
  // The key scrolls the row back to its start when a chip moves there.
  return (
    <ChipRow key={activeChips.length}>
      {filter.recurringSeriesId && <SeriesChip {...props} />}
      {filter.normalizedMerchant && <MerchantChip {...props} />}
      {[...activeChips, ...inactiveChips].map(({ key, element }) => (
        <Fragment key={key}>{element}</Fragment>
      ))}
    </ChipRow>
  );
}
