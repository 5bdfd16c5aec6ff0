import { useLocalSearchParams } from "expo-router";
import Store from "lucide-react-native/icons/store";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { MerchantContent } from "@/components/analysis/merchant-content";
import { SelectedAccountChip } from "@/components/analysis/selected-account-chip";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, StackHeader } from "@/components/ui/screen";
import { SummarySkeleton } from "@/components/ui/skeleton";
import { useMerchantReport } from "@/hooks/use-reports";
import { type AnalysisParameters, goBack } from "@/lib/navigation";
import type { AnalysisSelection } from "@/lib/reports/analysis-scope";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function MerchantRoute(): ReactNode {
  const { t } = useTranslation();
  const { normalizedMerchant, month, accountId } = useLocalSearchParams<
    AnalysisParameters & { normalizedMerchant: string }
  >();
  const [selection, setSelection] = useState<AnalysisSelection>({ month, accountId });
  const query = useMerchantReport(normalizedMerchant, selection);

  return (
    <Screen header={<StackHeader title={query.data?.latestTransactions[0].merchantName} />}>
      <ScrollContent>
        <SelectedAccountChip selection={selection} onChange={setSelection} />
        <QueryView query={query} skeleton={<SummarySkeleton />}>
          {(report) =>
            report ? (
              <MerchantContent report={report} />
            ) : (
              <EmptyState
                icon={Store}
                title={t("analysis.merchant.goneTitle")}
                message={t("analysis.merchant.goneMessage")}
                action={{ label: t("common.goBack"), onPress: goBack }}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
