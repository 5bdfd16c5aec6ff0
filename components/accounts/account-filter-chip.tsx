import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip } from "@/components/ui/filter-chip";
import { PickerSheet } from "@/components/ui/picker-sheet";
import { useAccounts } from "@/hooks/use-accounts";
import { useAccountSubtitle } from "./use-account-subtitle";

type AccountFilterChipProps = {
  accountId: string | undefined;
  onChange: (accountId: string | undefined) => void;
  /** The label while no account is chosen; "All accounts" by default. */
  inactiveLabel?: string;
};

export function AccountFilterChip(props: AccountFilterChipProps): ReactNode {
  const { accountId, onChange, inactiveLabel } = props;
  const { t } = useTranslation();
  const getSubtitle = useAccountSubtitle();
  const [isOpen, setIsOpen] = useState(false);
  const { data: accounts = [] } = useAccounts();
  const selectedAccount = accounts.find(({ id }) => id === accountId);
  const accountOptions = accounts.map((account) => ({
    value: account.id,
    title: account.name,
    subtitle: getSubtitle(account),
  }));
  return (
    <>
      <FilterChip
        label={selectedAccount?.name ?? inactiveLabel ?? t("common.allAccounts")}
        isActive={accountId !== undefined}
        onPress={() => setIsOpen(true)}
        onRemove={() => onChange(undefined)}
      />
      {isOpen && (
        <PickerSheet<string | undefined>
          title={t("common.account")}
          options={[{ value: undefined, title: t("common.allAccounts") }, ...accountOptions]}
          selectedValue={accountId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
