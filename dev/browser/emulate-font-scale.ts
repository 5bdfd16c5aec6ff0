import type { ForwardRefRenderFunction } from "react";
import { Dimensions, Text, type TextProps, type TextStyle } from "react-native";

/** In react-native-web, Text is a `forwardRef` component that passes unknown styles on to CSS. */
type WebText = { render: ForwardRefRenderFunction<unknown, TextProps> };
type WebTextStyle = TextStyle & { textSizeAdjust?: string };

const toPercentage = (scale: number): string => `${scale * 100}%`;

/** Without a limit of its own, a text inherits the scale, as nested text does on a phone. */
function getLimitStyle(props: TextProps, fontScale: number): WebTextStyle {
  const limit = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  return limit ? { textSizeAdjust: toPercentage(Math.min(limit, fontScale)) } : {};
}

/** Emulates the phone's text size setting. Chromium applies it in device mode only. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
  });

  document.body.style.setProperty("text-size-adjust", toPercentage(fontScale));
  const webText = Text as unknown as WebText;
  const renderText = webText.render;
  webText.render = (props, ref) =>
    renderText({ ...props, style: [props.style, getLimitStyle(props, fontScale)] }, ref);
}
