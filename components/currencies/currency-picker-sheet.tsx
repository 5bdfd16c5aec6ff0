import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { CurrencyRow, NoCurrencyResults } from "./currency-row";
import { useCurrencySearch } from "./use-currency-search";

type CurrencyPickerSheetProps = {
  title: string;
  selectedCurrency: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
};

/** Holds the search text inside the sheet, because props cross its portal one render late. */
function SearchableCurrencyList(props: CurrencyPickerSheetProps): ReactNode {
  const { title, selectedCurrency, onSelect, onClose } = props;
  const { t } = useTranslation();
  const { searchText, setSearchText, currencies } = useCurrencySearch(selectedCurrency);
  return (
    <>
      <SearchField
        placeholder={t("onboarding.currency.search")}
        value={searchText}
        onChange={setSearchText}
      />
      <View role="radiogroup" aria-label={title} className="-mx-4">
        {currencies.map((currency) => (
          <CurrencyRow
            key={currency.code}
            currency={currency}
            isSelected={currency.code === selectedCurrency}
            onSelect={() => {
              onSelect(currency.code);
              onClose();
            }}
          />
        ))}
      </View>
      {currencies.length === 0 && <NoCurrencyResults />}
    </>
  );
}

/** A searchable sheet of every active currency. Choosing closes it. */
export function CurrencyPickerSheet(props: CurrencyPickerSheetProps): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onClose} isFullHeight>
      <SearchableCurrencyList {...props} />
    </Sheet>
  );
}
