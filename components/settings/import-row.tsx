import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { toIsoDate } from "@/lib/dates/iso-date";
import type { ImportSummary } from "@/lib/db/import-batches";
import { RowDeleteButton } from "./row-delete-button";
import { RowDetails } from "./row-details";

const SOURCE_ICONS = { csv: FileText, xlsx: FileSpreadsheet, screenshot: Image };

type ImportRowProps = { summary: ImportSummary; onDelete: () => void };

export function ImportRow({ summary, onDelete }: ImportRowProps): ReactNode {
  const { source, fileName, accountName, importedAt, rowsAdded, rowsDuplicate, rowsError } =
    summary;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const details = [
    formatDate(toIsoDate(new Date(importedAt)), "medium"),
    t("settings.imports.added", { count: rowsAdded }),
    rowsDuplicate > 0 && t("settings.imports.duplicates", { count: rowsDuplicate }),
    rowsError > 0 && t("settings.imports.errors", { count: rowsError }),
  ];
  return (
    <ListRow
      title={fileName}
      subtitle={<RowDetails lines={[accountName, details.filter(Boolean).join(" · ")]} />}
      leading={<IconTile icon={SOURCE_ICONS[source]} />}
      isMultiline
      trailing={
        <RowDeleteButton label={t("settings.imports.delete", { fileName })} onPress={onDelete} />
      }
    />
  );
}
