import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { TransactionBrowser } from "@/components/transactions/list/transaction-browser";
import { Screen, TabHeader } from "@/components/ui/screen";
import { useAppSelector } from "@/store/store";
import { filterChanged } from "@/store/transaction-filter-slice";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function TransactionsRoute(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const filter = useAppSelector((state) => state.transactionFilter);
  return (
    <Screen header={<TabHeader title={t("common.tabs.transactions")} />}>
      <TransactionBrowser
        filter={filter}
        onFilterChange={(next) => dispatch(filterChanged(next))}
      />
    </Screen>
  );
}
