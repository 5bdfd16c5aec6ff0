import { useLocalSearchParams } from "expo-router";
import Coins from "lucide-react-native/icons/coins";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RateRow } from "@/components/settings/rate-row";
import { RateSheet } from "@/components/settings/rate-sheet";
import { SettingsList } from "@/components/settings/settings-list";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, StackHeader } from "@/components/ui/screen";
import { useBaseCurrency } from "@/hooks/use-base-currency";
import { useForeignCurrencies } from "@/hooks/use-exchange-rates";
import { openImport } from "@/lib/navigation";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

/** The `currency` parameter opens that currency's rate field. */
export default function RatesRoute(): ReactNode {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ currency?: string }>();
  const baseCurrency = useBaseCurrency();
  const query = useForeignCurrencies();
  const [editedCode, setEditedCode] = useState(parameters.currency);
  const editedCurrency = query.data?.find(({ currency }) => currency === editedCode);
  return (
    <Screen header={<StackHeader title={t("settings.rates.title")} />}>
      <SettingsList
        query={query}
        getKey={({ currency }) => currency}
        renderRow={(item) => (
          <RateRow foreignCurrency={item} onPress={() => setEditedCode(item.currency)} />
        )}
        footnote={t("settings.rates.footnote")}
        emptyState={
          <EmptyState
            icon={Coins}
            title={t("settings.rates.emptyTitle")}
            message={t("settings.rates.emptyMessage", { baseCurrency })}
            action={{ label: t("common.importStatement"), onPress: openImport }}
          />
        }
      />
      {editedCurrency && (
        <RateSheet foreignCurrency={editedCurrency} onClose={() => setEditedCode(undefined)} />
      )}
    </Screen>
  );
}
