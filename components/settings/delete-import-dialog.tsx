import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useFormatters } from "@/hooks/use-formatters";
import { useDeleteImport } from "@/hooks/use-import-history";
import type { ImportSummary } from "@/lib/db/import-batches";
import { showToast } from "@/lib/toast";

type DeleteImportDialogProps = { summary: ImportSummary; onClose: () => void };

export function DeleteImportDialog({ summary, onClose }: DeleteImportDialogProps): ReactNode {
  const { id, fileName, accountName, transactionCount, coverage } = summary;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { mutate, isPending } = useDeleteImport(() => {
    showToast(t("settings.imports.deleted"));
    onClose();
  });
  const message = coverage
    ? t("settings.imports.deleteMessage", {
        count: transactionCount,
        dates: formatDateRange(coverage, "medium"),
        fileName,
        account: accountName,
      })
    : t("settings.imports.deleteEmptyMessage", { fileName });
  return (
    <ConfirmDialog
      title={t("settings.imports.deleteTitle")}
      message={message}
      confirmLabel={t("settings.imports.deleteConfirm")}
      isLoading={isPending}
      onConfirm={() => mutate(id)}
      onCancel={onClose}
    />
  );
}
