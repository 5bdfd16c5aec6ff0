import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccountSubtitle } from "@/components/accounts/use-account-subtitle";
import { ListCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { OptionRow } from "@/components/ui/option-row";
import type { AccountWithCoverage } from "@/lib/db/accounts";

type AccountListProps = {
  accounts: AccountWithCoverage[];
  /** Null selects "New account". */
  selectedAccountId: string | null;
  onSelect: (accountId: string | null) => void;
};

export function AccountList({
  accounts,
  selectedAccountId,
  onSelect,
}: AccountListProps): ReactNode {
  const { t } = useTranslation();
  const getSubtitle = useAccountSubtitle();
  return (
    <View role="radiogroup" aria-label={t("common.account")}>
      <ListCard>
        {accounts.map((account) => (
          <OptionRow
            key={account.id}
            title={account.name}
            subtitle={getSubtitle(account)}
            leading={<IconTile icon={Landmark} />}
            isSelected={account.id === selectedAccountId}
            onSelect={() => onSelect(account.id)}
          />
        ))}
        <OptionRow
          title={t("import.account.new")}
          leading={<IconTile icon={Plus} />}
          isSelected={selectedAccountId === null}
          onSelect={() => onSelect(null)}
        />
      </ListCard>
    </View>
  );
}
