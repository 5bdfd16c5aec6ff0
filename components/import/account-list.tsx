import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { OptionRow } from "@/components/ui/option-row";
import { useFormatters } from "@/hooks/use-formatters";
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
  const { formatDateRange } = useFormatters();
  return (
    <View role="radiogroup" aria-label={t("common.account")}>
      <ListCard>
        {accounts.map(({ id, name, currency, coverage }) => (
          <OptionRow
            key={id}
            title={name}
            subtitle={coverage ? `${currency} · ${formatDateRange(coverage, "medium")}` : currency}
            leading={<IconTile icon={Landmark} />}
            isSelected={id === selectedAccountId}
            onSelect={() => onSelect(id)}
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
