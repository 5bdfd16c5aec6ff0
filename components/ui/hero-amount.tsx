import type { ReactNode } from "react";
import { Text as NativeText, useWindowDimensions } from "react-native";
import { useFormatters } from "@/hooks/use-formatters";
import { usePalette } from "@/hooks/use-theme";
import { estimateTextWidth } from "@/lib/theme/estimate-text-width";
import { CARD_INSET } from "@/lib/theme/tokens";
import type { Tone } from "./text";

const DEFAULT_FONT_SIZE = 38;
const FRACTION_SCALE = 0.58;
const LINE_HEIGHT_SCALE = 1.21;

type HeroAmountProps = {
  amountMinor: number;
  /** The base currency by default. */
  currency?: string;
  tone?: Tone;
  /** Shows a plus sign before a positive amount. */
  isSigned?: boolean;
};

/** The large figure of a screen, with smaller minor units. It shrinks to fit and never truncates. */
export function HeroAmount(props: HeroAmountProps): ReactNode {
  const { amountMinor, currency, tone = "foreground", isSigned } = props;
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const { whole, fraction, suffix } = useFormatters().splitMoney(amountMinor, currency);
  const signedWhole = isSigned && amountMinor > 0 ? `+${whole}` : whole;
  const relativeWidth =
    estimateTextWidth(signedWhole) + estimateTextWidth(fraction + suffix) * FRACTION_SCALE;
  const fittingSize = (width - CARD_INSET) / relativeWidth;
  const fontSize = Math.floor(Math.min(DEFAULT_FONT_SIZE * fontScale, fittingSize));
  return (
    <NativeText
      className="font-bold"
      allowFontScaling={false}
      style={{
        color: palette[tone],
        fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_SCALE),
        letterSpacing: -fontSize / DEFAULT_FONT_SIZE,
      }}
    >
      {signedWhole}
      <NativeText
        className="font-semibold text-muted-foreground"
        style={{ fontSize: Math.round(fontSize * FRACTION_SCALE), letterSpacing: -0.3 }}
      >
        {fraction + suffix}
      </NativeText>
    </NativeText>
  );
}
