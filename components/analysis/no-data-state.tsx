import ChartPie from "lucide-react-native/icons/chart-pie";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { openImport } from "@/lib/navigation";

/** What an analysis screen shows while no transaction is stored. */
export function NoDataState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ChartPie}
      title={t("analysis.noData.title")}
      message={t("analysis.noData.message")}
      action={{ label: t("common.importStatement"), onPress: openImport }}
    />
  );
}
