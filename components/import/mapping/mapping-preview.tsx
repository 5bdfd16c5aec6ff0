import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { GroupLabel } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import type { ParsedStatement } from "@/lib/statement/parsed-statement";
import { RejectedLine, RowAmount } from "../row-parts";

/** The first rows as the current mapping reads them, errors included, in file order. */
export function MappingPreview({ preview }: { preview: ParsedStatement }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lines = [...preview.rows, ...preview.errors].sort(
    (left, right) => left.lineNumber - right.lineNumber,
  );
  if (lines.length === 0) {
    return (
      <Card>
        <Text tone="mutedForeground">{t("import.mapping.previewEmpty")}</Text>
      </Card>
    );
  }
  return (
    <>
      <GroupLabel title={t("import.mapping.previewTitle", { count: lines.length })} />
      <ListCard>
        {lines.map((line) =>
          "reason" in line ? (
            <RejectedLine
              key={line.lineNumber}
              {...line}
              reason={t(`statement.rowErrors.${line.reason}`)}
              tone="warning"
            />
          ) : (
            <ListRow
              key={line.lineNumber}
              title={line.description || t("import.noDescription")}
              subtitle={formatDate(line.date, "medium")}
              value={<RowAmount row={line} />}
            />
          ),
        )}
      </ListCard>
    </>
  );
}
