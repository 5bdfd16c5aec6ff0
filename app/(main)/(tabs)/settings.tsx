import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppVersion } from "@/components/settings/app-version";
import { DataMenu } from "@/components/settings/data-menu";
import { EraseButton } from "@/components/settings/erase-button";
import { ThemeControl } from "@/components/settings/theme-control";
import { ListCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent, TabHeader } from "@/components/ui/screen";
import { GroupLabel } from "@/components/ui/section-header";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useSettingsSummary } from "@/hooks/use-settings";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useSettingsSummary();
  return (
    <Screen header={<TabHeader title={t("common.tabs.settings")} />}>
      <ScrollContent>
        <GroupLabel title={t("settings.yourData")} />
        <QueryView query={summaryQuery} skeleton={<ListSkeleton rowCount={5} />}>
          {(summary) => <DataMenu {...summary} />}
        </QueryView>
        <GroupLabel title={t("settings.theme.title")} />
        <ThemeControl />
        <GroupLabel title={t("settings.privacy.title")} />
        <ListCard>
          <ListRow
            title={t("settings.privacy.headline")}
            subtitle={t("settings.privacy.summary")}
            leading={<IconTile icon={Lock} size="small" />}
            isMultiline
            hasChevron
            onPress={() => router.navigate("/settings/privacy")}
          />
        </ListCard>
        <EraseButton transactionCount={summaryQuery.data?.counts.transactionCount} />
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}
