const darkPalette = {
  background: "#0B0B0E",
  card: "#16161B",
  muted: "#24242C",
  border: "#272730",
  foreground: "#F4F4F6",
  mutedForeground: "#9B9BA8",
  primary: "#7450F0",
  onPrimary: "#FFFFFF",
  accent: "#B3A1FF",
  positive: "#4ACB8B",
  negative: "#FF8A8A",
  warning: "#F5B544",
  chartInactive: "#34343F",
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;
export type ColorScheme = "light" | "dark";

const lightPalette: Palette = {
  background: "#F6F6F9",
  card: "#FFFFFF",
  muted: "#ECECF2",
  border: "#E4E4EB",
  foreground: "#131318",
  mutedForeground: "#62626F",
  primary: "#6440E6",
  onPrimary: "#FFFFFF",
  accent: "#5A36D9",
  positive: "#0B7040",
  negative: "#B92733",
  warning: "#855300",
  chartInactive: "#D9D9E3",
};

/** The one source of colour for NativeWind, Paper, the router, charts, sheets and toasts. */
export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** One family per weight: Android ignores `fontWeight` for a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: "Geist_400Regular",
  medium: "Geist_500Medium",
  semibold: "Geist_600SemiBold",
  bold: "Geist_700Bold",
} as const;

export const RADII = { tile: 12, button: 16, card: 20, sheet: 28 } as const;

export const SCREEN_MARGIN = 20;

/** The width that a card's content loses to the screen margins and its own border and padding. */
export const CARD_INSET = 74;

export const CHART_ANIMATION_MS = 300;

/** Returns `hexColor` (#RRGGBB) with `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, "0");
}
