import Banknote from "lucide-react-native/icons/banknote";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { CurrencyPickerSheet } from "@/components/currencies/currency-picker-sheet";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useBaseCurrency } from "@/hooks/use-base-currency";
import { useChangeBaseCurrency } from "@/hooks/use-exchange-rates";
import type { CurrencyUsage } from "@/lib/db/exchange-rates";
import { showToast } from "@/lib/toast";
import { MenuRow } from "./menu-row";

export function BaseCurrencyRow({ usage }: { usage: CurrencyUsage }): ReactNode {
  const { t } = useTranslation();
  const baseCurrency = useBaseCurrency();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [confirmation, setConfirmation] = useState<{ currency: string; message: string }>();
  const { mutate: changeBaseCurrency, isPending } = useChangeBaseCurrency((currency) => {
    setConfirmation(undefined);
    showToast(t("settings.baseCurrency.changed", { currency }));
  });

  /** Empty when the change clears no rate and leaves no transaction out of the totals. */
  function describeConsequences(currency: string): string {
    if (usage.currenciesWithRate.includes(currency)) return "";
    const cleared = usage.currenciesWithRate.join(", ");
    const needed = usage.usedCurrencies.filter((code) => code !== currency).join(", ");
    const sentences = [
      cleared && t("settings.baseCurrency.ratesCleared", { currency, currencies: cleared }),
      needed && t("settings.baseCurrency.ratesNeeded", { currency, currencies: needed }),
    ];
    return sentences.filter(Boolean).join(" ");
  }

  function selectCurrency(currency: string): void {
    if (currency === baseCurrency) return;
    const message = describeConsequences(currency);
    if (message) setConfirmation({ currency, message });
    else changeBaseCurrency(currency);
  }

  return (
    <>
      <MenuRow
        icon={Banknote}
        title={t("settings.baseCurrency.title")}
        value={baseCurrency}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CurrencyPickerSheet
          title={t("settings.baseCurrency.title")}
          selectedCurrency={baseCurrency}
          onSelect={selectCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {confirmation && (
        <ConfirmDialog
          title={t("settings.baseCurrency.confirmTitle", { currency: confirmation.currency })}
          message={confirmation.message}
          confirmLabel={t("settings.baseCurrency.confirm", { currency: confirmation.currency })}
          isLoading={isPending}
          onConfirm={() => changeBaseCurrency(confirmation.currency)}
          onCancel={() => setConfirmation(undefined)}
        />
      )}
    </>
  );
}
