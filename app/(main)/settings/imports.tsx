import History from "lucide-react-native/icons/history";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteImportDialog } from "@/components/settings/delete-import-dialog";
import { ImportRow } from "@/components/settings/import-row";
import { SettingsList } from "@/components/settings/settings-list";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, StackHeader } from "@/components/ui/screen";
import { useImportHistory } from "@/hooks/use-import-history";
import type { ImportSummary } from "@/lib/db/import-batches";
import { openImport } from "@/lib/navigation";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function ImportHistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useImportHistory();
  const [importToDelete, setImportToDelete] = useState<ImportSummary>();
  return (
    <Screen header={<StackHeader title={t("settings.imports.title")} />}>
      <SettingsList
        query={query}
        getKey={({ id }) => id}
        renderRow={(summary) => (
          <ImportRow summary={summary} onDelete={() => setImportToDelete(summary)} />
        )}
        footnote={t("settings.imports.footnote")}
        emptyState={
          <EmptyState
            icon={History}
            title={t("settings.imports.emptyTitle")}
            message={t("settings.imports.emptyMessage")}
            action={{ label: t("common.importStatement"), onPress: openImport }}
          />
        }
      />
      {importToDelete && (
        <DeleteImportDialog summary={importToDelete} onClose={() => setImportToDelete(undefined)} />
      )}
    </Screen>
  );
}
