import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TransactionBrowser } from "@/components/transactions/list/transaction-browser";
import { Screen, StackHeader } from "@/components/ui/screen";
import { useRouteFilter } from "@/hooks/use-transaction-filter";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function TransactionListRoute(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(useRouteFilter());
  return (
    <Screen header={<StackHeader title={t("common.tabs.transactions")} />}>
      <TransactionBrowser filter={filter} onFilterChange={setFilter} />
    </Screen>
  );
}
