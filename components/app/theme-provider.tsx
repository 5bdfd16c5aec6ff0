import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as RouterThemeProvider,
  type Theme,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { type ReactNode, useEffect } from "react";
import { useColorScheme, View } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from "react-native-paper";
import { ColorSchemeContext } from "@/hooks/use-theme";
import type { ThemePreference } from "@/lib/theme/theme-preference";
import { type ColorScheme, FONT_FAMILIES, PALETTES } from "@/lib/theme/tokens";

const BACKDROP_COLOR = "rgba(0, 0, 0, 0.6)";

/** Tailwind's colours read these variables, each as "R G B". */
function createColorVariables(scheme: ColorScheme): Record<string, string> {
  const entries = Object.entries(PALETTES[scheme]).map(([name, hexColor]) => {
    const channels = [1, 3, 5].map((start) =>
      Number.parseInt(hexColor.slice(start, start + 2), 16),
    );
    return [`--color-${name}`, channels.join(" ")];
  });
  return vars(Object.fromEntries(entries));
}

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const palette = PALETTES[scheme];
  const baseTheme = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.background,
      surface: palette.card,
      surfaceVariant: palette.muted,
      onSurface: palette.foreground,
      onSurfaceVariant: palette.mutedForeground,
      outline: palette.border,
      error: palette.negative,
      backdrop: BACKDROP_COLOR,
      elevation: { ...baseTheme.colors.elevation, level3: palette.card },
    },
  };
}

function createRouterTheme(scheme: ColorScheme): Theme {
  const { primary, background, card, foreground, border } = PALETTES[scheme];
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, card, border, text: foreground },
  };
}

/** Draws `children` in the dark palette whatever the theme is. */
export function DarkSchemeView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <View style={createColorVariables("dark")}>{children}</View>
    </ColorSchemeContext>
  );
}

type ThemeProviderProps = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;
  const backgroundColor = PALETTES[scheme].background;

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <ColorSchemeContext value={scheme}>
      <View
        testID="theme-root"
        style={[{ flex: 1, backgroundColor }, createColorVariables(scheme)]}
      >
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <PaperProvider theme={createPaperTheme(scheme)}>
          <RouterThemeProvider value={createRouterTheme(scheme)}>{children}</RouterThemeProvider>
        </PaperProvider>
      </View>
    </ColorSchemeContext>
  );
}
