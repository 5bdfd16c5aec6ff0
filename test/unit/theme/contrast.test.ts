import { type ColorName, type ColorScheme, PALETTES } from "@/lib/theme/tokens";

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES: ColorName[] = ["background", "card", "muted"];
const TEXT_COLORS: ColorName[] = [
  "foreground",
  "mutedForeground",
  "accent",
  "positive",
  "negative",
  "warning",
];

/** The relative luminance that WCAG 2 defines, of a #RRGGBB colour. */
function getLuminance(hexColor: string): number {
  const getChannel = (start: number) => {
    const value = Number.parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it("measures #777777 on white as just under the minimum ratio", () => {
  expect(getContrastRatio("#777777", "#FFFFFF")).toBeCloseTo(4.48);
});

describe.each<ColorScheme>(["light", "dark"])("the %s palette", (scheme) => {
  const palette = PALETTES[scheme];

  it.each<[ColorName, ColorName]>([
    ...TEXT_COLORS.flatMap((text) =>
      SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
    ),
    ["onPrimary", "primary"],
    ["background", "negative"],
  ])("has %s text that reaches 4.5:1 on %s", (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
