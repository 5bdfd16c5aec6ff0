import Landmark from "lucide-react-native/icons/landmark";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import type { AccountSummary } from "@/lib/db/accounts";
import { RowDetails } from "./row-details";

type AccountRowProps = { account: AccountSummary; onPress: () => void };

export function AccountRow({ account, onPress }: AccountRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { name, currency, transactionCount, coverage } = account;
  const usage = `${currency} · ${t("common.transactionCount", { count: transactionCount })}`;
  const lines = coverage ? [usage, formatDateRange(coverage, "medium")] : [usage];
  return (
    <ListRow
      title={name}
      subtitle={<RowDetails lines={lines} />}
      leading={<IconTile icon={Landmark} />}
      isMultiline
      hasChevron
      onPress={onPress}
    />
  );
}
