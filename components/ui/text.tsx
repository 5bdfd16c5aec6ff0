import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from "react-native";

const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.4;
const TABULAR_FIGURES: TextStyle = { fontVariant: ["tabular-nums"] };

const getTextClasses = cva("", {
  variants: {
    variant: {
      display: "font-bold text-[32px] leading-[38px] tracking-[-0.8px]",
      title: "font-bold text-[26px] leading-[32px] tracking-[-0.6px]",
      section: "font-semibold text-[18px] leading-[24px] tracking-[-0.2px]",
      button: "font-semibold text-[16px] leading-[22px]",
      body: "font-regular text-[15px] leading-[20px]",
      paragraph: "font-regular text-[16px] leading-[23px]",
      rowTitle: "font-medium text-[15px] leading-[20px]",
      amount: "font-semibold text-[15px] leading-[20px]",
      caption: "font-regular text-[13px] leading-[18px]",
      captionStrong: "font-medium text-[13px] leading-[18px]",
      label: "font-semibold text-[12px] uppercase leading-[16px] tracking-[0.5px]",
      micro: "font-medium text-[11px] leading-[14px]",
    },
    tone: {
      foreground: "text-foreground",
      mutedForeground: "text-muted-foreground",
      accent: "text-accent",
      positive: "text-positive",
      negative: "text-negative",
      warning: "text-warning",
      onPrimary: "text-on-primary",
      background: "text-background",
    },
  },
  defaultVariants: { variant: "body", tone: "foreground" },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>;

export type Tone = NonNullable<TextProps["tone"]>;

/** Size, weight and colour come from `variant` and `tone`; `className` is for layout. */
export function Text({ variant, tone, className, style, ...props }: TextProps): ReactNode {
  const isTitle = variant === "display" || variant === "title";
  return (
    <NativeText
      className={getTextClasses({ variant, tone, className })}
      // Not an array: on the web NativeWind appends to it, and React Compiler reuses it.
      style={StyleSheet.flatten([variant === "amount" && TABULAR_FIGURES, style])}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
    />
  );
}
