import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { listLaggingAccounts, listRecentAccounts } from "@/lib/analysis/coverage";
import type { AnalysisScope } from "@/lib/reports/analysis-scope";

/** Names the accounts whose data ends earlier, or starts later, than that of the others. */
export function CoverageNotes({ scope: { accounts, month } }: { scope: AnalysisScope }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const notes = [
    ...listLaggingAccounts(accounts, month).map(({ name, coverage }) =>
      t("analysis.accountUpTo", { account: name, date: formatDate(coverage.endDate, "dayMonth") }),
    ),
    ...listRecentAccounts(accounts, month).map(({ name, coverage }) =>
      t("analysis.accountFrom", {
        account: name,
        date: formatDate(coverage.startDate, "dayMonth"),
      }),
    ),
  ];
  if (notes.length === 0) return null;
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon icon={Info} size={14} tone="mutedForeground" />
      {/* A right-to-left account name would otherwise reverse the whole line. */}
      <Text
        variant="caption"
        tone="mutedForeground"
        className="flex-1 text-left"
        style={{ writingDirection: "ltr" }}
      >
        {notes.join(" · ")}
      </Text>
    </View>
  );
}
