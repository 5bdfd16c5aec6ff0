import type { Config } from "tailwindcss";
import { FONT_FAMILIES, PALETTES, RADII } from "./lib/theme/tokens";

const toKebabCase = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const colors = Object.keys(PALETTES.light).map((name) => [
  toKebabCase(name),
  `rgb(var(--color-${name}) / <alpha-value>)`,
]);
const radii = Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]);

export default {
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  // No dark: classes exist; with the default, "media", NativeWind throws in the browser preview.
  darkMode: "class",
  presets: [require("nativewind/preset")],
  // font-medium and its siblings select a font family; see FONT_FAMILIES.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: "transparent", ...Object.fromEntries(colors) },
    extend: { fontFamily: FONT_FAMILIES, borderRadius: Object.fromEntries(radii) },
  },
} satisfies Config;
