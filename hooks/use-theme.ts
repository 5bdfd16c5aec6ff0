import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { type ColorScheme, PALETTES, type Palette } from "@/lib/theme/tokens";

const LARGE_FONT_SCALE = 1.3;

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** For components that take no `className`: SVG, icons, Paper, sheets and animated views. */
export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()];
}

/** True when the system text size is so large that side-by-side text has to stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
