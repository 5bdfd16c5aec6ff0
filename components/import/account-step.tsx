import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useDispatch } from "react-redux";
import { ErrorState } from "@/components/ui/empty-state";
import { ScrollContent, useContentStyle } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useAccounts } from "@/hooks/use-accounts";
import { useNewAccountForm } from "@/hooks/use-new-account-form";
import type { AccountWithCoverage } from "@/lib/db/accounts";
import type { Account } from "@/lib/db/schema/accounts";
import { accountChosen } from "@/store/import-wizard-slice";
import { useAppSelector } from "@/store/store";
import { AccountList } from "./account-list";
import { CurrencyField } from "./currency-field";
import { WizardButton } from "./wizard-button";
import { WizardScreen } from "./wizard-screen";

/** Keeps the focused input and its error clear of the button, which rises with the keyboard. */
const KEYBOARD_CLEARANCE = 140;

type AccountStepProps = {
  /** The name of the picked file or image. */
  sourceName: string;
  /** A new account is not stored yet; `saveImportBatch` stores it with its first import. */
  onContinue: (account: Account) => void;
};

function AccountForm(props: AccountStepProps & { accounts: AccountWithCoverage[] }): ReactNode {
  const { accounts, sourceName, onContinue } = props;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const accountId = useAppSelector((state) => state.importWizard.accountId);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useNewAccountForm({
    existingNames: accounts.map(({ name }) => name),
    onSubmit: onContinue,
    onSubmitInvalid: () => scrollRef.current?.scrollToEnd(),
  });
  const isFirstAccount = accounts.length === 0;
  const storedAccount = accounts.find(({ id }) => id === accountId);
  const submit = (): void => (storedAccount ? onContinue(storedAccount) : form.submit());

  const footer = (
    <KeyboardStickyView>
      <WizardButton label={t("import.account.continue")} onPress={submit} />
    </KeyboardStickyView>
  );
  return (
    <WizardScreen footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useContentStyle(), { gap: 16 }]}
      >
        <View className="gap-1 pt-2">
          <Text role="heading" variant="title">
            {t(isFirstAccount ? "import.account.firstTitle" : "import.account.title")}
          </Text>
          <Text tone="mutedForeground" numberOfLines={2}>
            {t("import.account.sourceName", { sourceName })}
          </Text>
        </View>
        {!isFirstAccount && (
          <AccountList
            accounts={accounts}
            selectedAccountId={storedAccount?.id ?? null}
            onSelect={(selectedId) => dispatch(accountChosen(selectedId))}
          />
        )}
        {!storedAccount && (
          <>
            <TextField
              label={t("import.account.name")}
              placeholder={t("import.account.namePlaceholder")}
              value={form.name}
              onChangeText={form.setName}
              errorMessage={form.nameError}
              autoFocus={isFirstAccount}
              returnKeyType="done"
            />
            <CurrencyField code={form.currency} onChange={form.setCurrency} />
          </>
        )}
      </KeyboardAwareScrollView>
    </WizardScreen>
  );
}

/** Picks or describes the account of an import, whatever its source. */
export function AccountStep(props: AccountStepProps): ReactNode {
  const query = useAccounts();
  if (query.isSuccess) return <AccountForm {...props} accounts={query.data} />;
  return (
    <WizardScreen>
      <ScrollContent>
        {query.isError ? (
          <ErrorState onRetry={() => query.refetch()} />
        ) : (
          <ListSkeleton rowCount={3} />
        )}
      </ScrollContent>
    </WizardScreen>
  );
}
