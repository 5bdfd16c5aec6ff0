import Landmark from "lucide-react-native/icons/landmark";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccountRow } from "@/components/settings/account-row";
import { AccountSheet } from "@/components/settings/account-sheet";
import { SettingsList } from "@/components/settings/settings-list";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, StackHeader } from "@/components/ui/screen";
import { useAccountSummaries } from "@/hooks/use-accounts";
import { openImport } from "@/lib/navigation";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function AccountsRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useAccountSummaries();
  const [editedId, setEditedId] = useState<string>();
  const accounts = query.data ?? [];
  const editedAccount = accounts.find(({ id }) => id === editedId);
  return (
    <Screen header={<StackHeader title={t("settings.accounts.title")} />}>
      <SettingsList
        query={query}
        getKey={({ id }) => id}
        renderRow={(account) => (
          <AccountRow account={account} onPress={() => setEditedId(account.id)} />
        )}
        footnote={t("settings.accounts.footnote")}
        emptyState={
          <EmptyState
            icon={Landmark}
            title={t("settings.accounts.emptyTitle")}
            message={t("settings.accounts.emptyMessage")}
            action={{ label: t("common.importStatement"), onPress: openImport }}
          />
        }
      />
      {editedAccount && (
        <AccountSheet
          account={editedAccount}
          otherNames={accounts.filter(({ id }) => id !== editedId).map(({ name }) => name)}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Screen>
  );
}
