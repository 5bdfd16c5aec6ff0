import { FlashList } from "@shopify/flash-list";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { CurrencyRow, NoCurrencyResults } from "@/components/currencies/currency-row";
import { useCurrencySearch } from "@/components/currencies/use-currency-search";
import { Button } from "@/components/ui/button";
import { CardSegment } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, StackHeader } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useBaseCurrency } from "@/hooks/use-base-currency";
import { SCREEN_MARGIN } from "@/lib/theme/tokens";

type BaseCurrencyStepProps = {
  isSaving: boolean;
  onStart: (baseCurrency: string) => void;
  onBack: () => void;
};

export function BaseCurrencyStep({ isSaving, onStart, onBack }: BaseCurrencyStepProps): ReactNode {
  const { t } = useTranslation();
  const [selectedCode, setSelectedCode] = useState(useBaseCurrency());
  const { searchText, setSearchText, currencies } = useCurrencySearch(selectedCode);
  useBackHandler(onBack);

  const header = (
    <>
      <StackHeader
        title={t("onboarding.currency.title")}
        leading={<IconButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />}
      />
      <View className="px-5 pb-3">
        <SearchField
          placeholder={t("onboarding.currency.search")}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
    </>
  );
  // The selected row may be scrolled or searched out of view, so the footer names it.
  const footer = (
    <>
      <Text variant="caption" tone="mutedForeground" className="text-center">
        {t("onboarding.currency.message", { code: selectedCode })}
      </Text>
      <Button
        label={t("onboarding.start")}
        isLoading={isSaving}
        onPress={() => onStart(selectedCode)}
      />
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen header={header} footer={footer}>
        <FlashList
          // A new search starts at the top of the list.
          key={searchText}
          role="radiogroup"
          aria-label={t("onboarding.currency.listLabel")}
          data={currencies}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
          ListEmptyComponent={NoCurrencyResults}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === currencies.length - 1}>
              <CurrencyRow
                currency={item}
                isSelected={item.code === selectedCode}
                onSelect={() => {
                  setSelectedCode(item.code);
                  Keyboard.dismiss();
                }}
              />
            </CardSegment>
          )}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}
