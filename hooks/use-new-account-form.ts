import { revalidateLogic, useField, useForm } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { translateFieldError } from "@/components/ui/field-error";
import type { Account } from "@/lib/db/schema/accounts";
import { createNewAccountSchema, type NewAccountValues } from "@/lib/validation/account-schema";
import { newAccountChanged } from "@/store/import-wizard-slice";
import { useAppSelector } from "@/store/store";
import { useServices } from "./use-services";

type NewAccountFormOptions = {
  existingNames: string[];
  onSubmit: (account: Account) => void;
  onSubmitInvalid: () => void;
};

type NewAccountForm = NewAccountValues & {
  nameError: string | undefined;
  setName: (name: string) => void;
  setCurrency: (currency: string) => void;
  submit: () => void;
};

/** The form of a new account. It stores nothing: `saveImportBatch` does, with the first import. */
export function useNewAccountForm(options: NewAccountFormOptions): NewAccountForm {
  const { existingNames, onSubmit, onSubmitInvalid } = options;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { createId, getCurrentTime } = useServices();
  const schema = createNewAccountSchema(existingNames);
  const form = useForm({
    defaultValues: useAppSelector((state) => state.importWizard.newAccount),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: ({ formApi }) => dispatch(newAccountChanged(formApi.state.values)) },
    onSubmit: ({ value }) =>
      onSubmit({
        ...schema.parse(value),
        id: createId(),
        createdAt: getCurrentTime().toISOString(),
      }),
    onSubmitInvalid,
  });
  const nameField = useField({ form, name: "name" });
  const currencyField = useField({ form, name: "currency" });
  return {
    name: nameField.state.value,
    currency: currencyField.state.value,
    nameError: translateFieldError(t, nameField.state.meta.errors),
    setName: nameField.handleChange,
    setCurrency: currencyField.handleChange,
    submit: () => void form.handleSubmit(),
  };
}
