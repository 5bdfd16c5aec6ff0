import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { getLocales } from "expo-localization";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput as NativeTextInput } from "react-native";
import { TextInput } from "react-native-paper";
import { z } from "zod";
import { EditSheet } from "@/components/ui/edit-sheet";
import { translateFieldError } from "@/components/ui/field-error";
import { TextField } from "@/components/ui/text-field";
import { useBaseCurrency } from "@/hooks/use-base-currency";
import { useSetExchangeRate } from "@/hooks/use-exchange-rates";
import type { ForeignCurrency } from "@/lib/db/exchange-rates";
import { findCurrency } from "@/lib/money/currencies";
import { formatRateInput } from "@/lib/money/exchange-rate";
import { rateSchema } from "@/lib/validation/rate-schema";
import { RateExample } from "./rate-example";

const formSchema = z.object({ rate: rateSchema });

type RateSheetProps = { foreignCurrency: ForeignCurrency; onClose: () => void };

export function RateSheet({ foreignCurrency, onClose }: RateSheetProps): ReactNode {
  const { currency, rate } = foreignCurrency;
  const { t } = useTranslation();
  const baseCurrency = useBaseCurrency();
  const save = useSetExchangeRate(onClose);
  const inputRef = useRef<NativeTextInput>(null);
  const decimalSeparator = getLocales()[0].decimalSeparator ?? ".";
  const storedText = rate ? formatRateInput(rate.ratePerBase, decimalSeparator) : "";
  const form = useForm({
    defaultValues: { rate: storedText },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => save.mutate({ currency, ratePerBase: rateSchema.parse(value.rate) }),
  });
  const typedText = useStore(form.store, (state) => state.values.rate);

  return (
    <EditSheet
      title={findCurrency(currency)?.name ?? currency}
      hasChanges={typedText !== storedText}
      saveStatus={save.status}
      onSave={() => form.handleSubmit()}
      onOpen={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <form.Field name="rate">
        {(field) => (
          <TextField
            ref={inputRef}
            label={t("settings.rates.equation", { from: baseCurrency, rate: "…", to: currency })}
            value={field.state.value}
            onChangeText={field.handleChange}
            errorMessage={translateFieldError(t, field.state.meta.errors)}
            right={<TextInput.Affix text={currency} />}
            inputMode="decimal"
            selectTextOnFocus
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <RateExample
        foreignCurrency={foreignCurrency}
        ratePerBase={rateSchema.safeParse(typedText).data}
      />
    </EditSheet>
  );
}
