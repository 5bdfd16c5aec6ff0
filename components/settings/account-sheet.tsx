import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { EditSheet } from "@/components/ui/edit-sheet";
import { translateFieldError } from "@/components/ui/field-error";
import { TextField } from "@/components/ui/text-field";
import { useDeleteAccount, useRenameAccount } from "@/hooks/use-accounts";
import { useFormatters } from "@/hooks/use-formatters";
import type { AccountSummary } from "@/lib/db/accounts";
import { showToast } from "@/lib/toast";
import { createUniqueAccountNameSchema } from "@/lib/validation/account-schema";

type AccountSheetProps = {
  account: AccountSummary;
  otherNames: string[];
  onClose: () => void;
};

export function AccountSheet({ account, otherNames, onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const rename = useRenameAccount(onClose);
  const deletion = useDeleteAccount(() => {
    showToast(t("settings.accounts.deleted"));
    onClose();
  });
  const schema = z.object({ name: createUniqueAccountNameSchema(otherNames) });
  const form = useForm({
    defaultValues: { name: account.name },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => rename.mutate({ id: account.id, ...schema.parse(value) }),
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const deleteMessage = account.coverage
    ? t("settings.accounts.deleteMessage", {
        count: account.transactionCount,
        dates: formatDateRange(account.coverage, "medium"),
      })
    : t("settings.accounts.deleteEmptyMessage");

  return (
    <EditSheet
      title={t("settings.accounts.edit")}
      hasChanges={hasChanges}
      saveStatus={rename.status}
      onSave={() => form.handleSubmit()}
      onClose={onClose}
      deletion={{
        title: t("settings.accounts.deleteTitle", { name: account.name }),
        message: deleteMessage,
        confirmLabel: t("settings.accounts.deleteConfirm"),
        isLoading: deletion.isPending,
        onConfirm: () => deletion.mutate(account.id),
      }}
    >
      <form.Field name="name">
        {(field) => (
          <TextField
            label={t("settings.accounts.name")}
            value={field.state.value}
            onChangeText={field.handleChange}
            errorMessage={translateFieldError(t, field.state.meta.errors)}
            returnKeyType="done"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
    </EditSheet>
  );
}
