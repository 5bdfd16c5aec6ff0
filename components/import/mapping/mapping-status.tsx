import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import type { MappedFile } from "@/hooks/use-import-mapping";
import { hasRequiredColumns } from "@/lib/statement/column-mapping";
import type { ParsedStatement } from "@/lib/statement/parsed-statement";

type MappingStatusProps = {
  mapped: MappedFile;
  /** Undefined while the whole file is being parsed. */
  statement: ParsedStatement | undefined;
};

/** Says how well the mapping reads the whole file, and whether the rows match its balance. */
export function MappingStatus({ mapped, statement }: MappingStatusProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: "import.mapping.status" });
  const renderWarning = (message: string, detail?: string): ReactNode => (
    <Banner icon={TriangleAlert} tone="warning" message={message} detail={detail} />
  );
  if (!hasRequiredColumns(mapped.mapping)) return renderWarning(t("incomplete"));
  if (!statement) return <Banner icon={Hourglass} tone="mutedForeground" message={t("pending")} />;

  const { rows, errors, balanceCheck } = statement;
  if (rows.length === 0) return renderWarning(t("noRows"));
  const errorMessage = errors.length > 0 ? t("partlyRead", { count: errors.length }) : undefined;
  if (balanceCheck.status === "breaks") {
    const { lineNumber } = balanceCheck;
    return renderWarning(
      t("balanceBreaks", { lineNumber }),
      errorMessage ?? t("balanceBreaksDetail"),
    );
  }
  const isBalanced = balanceCheck.status === "matches";
  if (errorMessage)
    return renderWarning(errorMessage, t(isBalanced ? "restBalanced" : "partlyReadDetail"));
  return (
    <Banner
      icon={CircleCheck}
      tone="positive"
      message={t(isBalanced ? "balanced" : "read", { count: rows.length })}
      detail={mapped.isSavedMappingApplied ? t("savedMapping") : undefined}
    />
  );
}
