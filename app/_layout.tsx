import { type ErrorBoundaryProps, Stack } from "expo-router";
import type { ReactNode } from "react";
import { AppProviders } from "@/components/app/app-providers";
import { StartupFailure, StartupGate } from "@/components/app/startup-gate";
import { ToastHost } from "@/components/app/toast-host";
import { OverlayHost } from "@/components/ui/overlay-host";
import { useSettings } from "@/hooks/use-settings";

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <StartupFailure reason="startupFailure" onRetry={retry} />
    </AppProviders>
  );
}

function RootStack(): ReactNode {
  const isOnboarded = useSettings()?.onboarded ?? false;
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <StartupGate>
        <OverlayHost>
          <RootStack />
        </OverlayHost>
      </StartupGate>
      <ToastHost />
    </AppProviders>
  );
}
