import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CurrencySymbol } from "@/components/currencies/currency-row";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { useBaseCurrency } from "@/hooks/use-base-currency";
import { useFormatters } from "@/hooks/use-formatters";
import { toIsoDate } from "@/lib/dates/iso-date";
import type { ForeignCurrency } from "@/lib/db/exchange-rates";
import { findCurrency } from "@/lib/money/currencies";
import { RowDetails } from "./row-details";
import { useRateEquation } from "./use-rate-equation";

type RateRowProps = { foreignCurrency: ForeignCurrency; onPress: () => void };

export function RateRow({ foreignCurrency, onPress }: RateRowProps): ReactNode {
  const { currency, rate, transactionCount } = foreignCurrency;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const baseCurrency = useBaseCurrency();
  const formatEquation = useRateEquation();
  const { name = currency, symbol = currency } = findCurrency(currency) ?? {};
  const lines = rate
    ? [
        formatEquation(baseCurrency, rate.ratePerBase, currency),
        t("settings.rates.updated", {
          date: formatDate(toIsoDate(new Date(rate.updatedAt)), "medium"),
        }),
      ]
    : [t("settings.rates.leftOut", { count: transactionCount })];
  return (
    <ListRow
      title={name}
      titleAccessory={!rate && <Badge tone="warning" label={t("settings.rates.missing")} />}
      subtitle={<RowDetails lines={lines} />}
      leading={<CurrencySymbol symbol={symbol} />}
      isMultiline
      hasChevron
      onPress={onPress}
    />
  );
}
