import { router } from "expo-router";
import Coins from "lucide-react-native/icons/coins";
import History from "lucide-react-native/icons/history";
import Landmark from "lucide-react-native/icons/landmark";
import Tags from "lucide-react-native/icons/tags";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card";
import { useBaseCurrency } from "@/hooks/use-base-currency";
import { useFormatters } from "@/hooks/use-formatters";
import type { SettingsSummary } from "@/hooks/use-settings";
import { BaseCurrencyRow } from "./base-currency-row";
import { MenuRow } from "./menu-row";

export function DataMenu({ counts, currencyUsage }: SettingsSummary): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const baseCurrency = useBaseCurrency();
  const missingRateCount = currencyUsage.currenciesWithoutRate.length;
  const foreignCurrencies = currencyUsage.usedCurrencies.filter((code) => code !== baseCurrency);
  return (
    <ListCard>
      <MenuRow
        icon={Landmark}
        title={t("settings.accounts.title")}
        value={formatNumber(counts.accountCount)}
        onPress={() => router.navigate("/settings/accounts")}
      />
      <MenuRow
        icon={Tags}
        title={t("settings.categories.title")}
        value={formatNumber(counts.categoryCount)}
        onPress={() => router.navigate("/settings/categories")}
      />
      <MenuRow
        icon={WandSparkles}
        title={t("settings.rules.title")}
        value={formatNumber(counts.ruleCount)}
        onPress={() => router.navigate("/settings/rules")}
      />
      <MenuRow
        icon={Coins}
        title={t("settings.rates.title")}
        value={
          missingRateCount > 0
            ? t("settings.rates.missingCount", { count: missingRateCount })
            : formatNumber(foreignCurrencies.length)
        }
        isWarning={missingRateCount > 0}
        onPress={() => router.navigate("/settings/rates")}
      />
      <MenuRow
        icon={History}
        title={t("settings.imports.title")}
        value={formatNumber(counts.importCount)}
        onPress={() => router.navigate("/settings/imports")}
      />
      <BaseCurrencyRow usage={currencyUsage} />
    </ListCard>
  );
}
