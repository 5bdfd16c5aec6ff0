import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OverviewSkeleton } from "@/components/overview/overview-skeleton";
import { ErrorState } from "@/components/ui/empty-state";
import { Screen, ScrollContent, TabHeader } from "@/components/ui/screen";
import { DatabaseContext } from "@/hooks/use-database";
import { SettingsContext, useSettingsQuery } from "@/hooks/use-settings";
import { useCachedPreferences, usePreferenceSync, useStartup } from "@/hooks/use-startup";
import type { Settings } from "@/lib/db/schema/settings";

type GateProps = { children: ReactNode };

function StartupSkeleton(): ReactNode {
  const { t } = useTranslation();
  const isOnboarded = useCachedPreferences()?.onboarded;
  return (
    <Screen header={isOnboarded && <TabHeader title={t("common.tabs.index")} />}>
      <ScrollContent>{isOnboarded && <OverviewSkeleton />}</ScrollContent>
    </Screen>
  );
}

type StartupFailureProps = { reason: "startupFailure" | "newerFormat"; onRetry: () => void };

export function StartupFailure(props: StartupFailureProps): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <ErrorState {...props} />
      </ScrollContent>
    </Screen>
  );
}

function SettingsProvider({
  settings,
  children,
}: GateProps & { settings: Settings | null }): ReactNode {
  usePreferenceSync(settings);
  return <SettingsContext value={settings}>{children}</SettingsContext>;
}

function SettingsGate({ children }: GateProps): ReactNode {
  const { data: settings, isError, refetch } = useSettingsQuery();
  if (settings !== undefined)
    return <SettingsProvider settings={settings}>{children}</SettingsProvider>;
  if (isError) return <StartupFailure reason="startupFailure" onRetry={() => refetch()} />;
  return <StartupSkeleton />;
}

/** Renders `children` once the database is open and the settings are read. */
export function StartupGate({ children }: GateProps): ReactNode {
  const { data: result, isError, refetch } = useStartup();
  if (isError) return <StartupFailure reason="startupFailure" onRetry={() => refetch()} />;
  if (!result) return <StartupSkeleton />;
  if (!result.ok) return <StartupFailure reason="newerFormat" onRetry={() => refetch()} />;
  return (
    <DatabaseContext value={result.value}>
      <SettingsGate>{children}</SettingsGate>
    </DatabaseContext>
  );
}
