import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { Geist_700Bold } from "@expo-google-fonts/geist/700Bold";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";
import { useCachedPreferences } from "@/hooks/use-startup";
import { i18n } from "@/lib/i18n";
import { createStore } from "@/store/store";
import { ThemeProvider } from "./theme-provider";

const FONTS = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold, Geist_700Bold };

type ProviderProps = { children: ReactNode };

function createQueryClient(): QueryClient {
  // Data is local: it never waits for a network, and changes only through a use case.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Number.POSITIVE_INFINITY, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Keeps the splash screen up until the first frame can have the right font and theme. */
function AppearanceGate({ children }: ProviderProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const preferences = useCachedPreferences();
  const isReady = (areFontsLoaded || fontError !== null) && preferences !== undefined;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady && <ThemeProvider preference={preferences.theme}>{children}</ThemeProvider>;
}

/** Everything that a screen needs apart from the database. */
export function AppProviders({ children }: ProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(createStore);
  return (
    <QueryClientProvider client={queryClient}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <KeyboardProvider>
            <AppearanceGate>{children}</AppearanceGate>
          </KeyboardProvider>
        </I18nextProvider>
      </StoreProvider>
    </QueryClientProvider>
  );
}
