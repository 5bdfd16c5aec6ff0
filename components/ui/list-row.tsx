import { cx } from "class-variance-authority";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, useWindowDimensions, View } from "react-native";
import { useHasLargeText } from "@/hooks/use-theme";
import { estimateTextWidth } from "@/lib/theme/estimate-text-width";
import { Icon } from "./icon";
import { Text, type Tone } from "./text";

/** Below this window width, divided by the font scale, the text needs the space of `leading`. */
const MIN_WIDTH_WITH_LEADING = 190;
/** The width of a row's margins, padding, icon tile and shortest title. */
const WIDTH_BESIDE_VALUE = 214;
const AMOUNT_FONT_SIZE = 15;

type ListRowProps = Omit<PressableProps, "children" | "style"> & {
  title: string;
  titleTone?: Tone;
  /** Shown after the title, such as a `Badge`. */
  titleAccessory?: ReactNode;
  /** A string is drawn as a muted caption. */
  subtitle?: ReactNode;
  /** Lets the title and subtitle wrap, for sentences. Names stay on one line. */
  isMultiline?: boolean;
  /** Reserves more width for the title and subtitle, so a long value wraps below them sooner. */
  hasWideTitle?: boolean;
  /** A decoration, which is left out under very large text. */
  leading?: ReactNode;
  /** Figures at the end of the row, usually a `RowValue`. Under large text they go below the title. */
  value?: ReactNode;
  /** A control or mark that always stays at the end of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
};

/** The row of every list. It is a button when it has `onPress`. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleTone, titleAccessory, subtitle, isMultiline, hasWideTitle, ...layoutProps } =
    props;
  const { leading, value, trailing, hasChevron, className, ...pressableProps } = layoutProps;
  const hasLargeText = useHasLargeText();
  const { width, fontScale } = useWindowDimensions();
  const lineCount = isMultiline || hasLargeText ? undefined : 1;
  const titleBasis = hasWideTitle ? "basis-28" : "basis-20";
  const rowClasses = cx(
    "min-h-[52px] flex-row items-center gap-3 px-4",
    subtitle ? "py-3" : "py-2.5",
    className,
  );

  const content = (
    <>
      {width / fontScale >= MIN_WIDTH_WITH_LEADING && leading}
      {/* A value too wide to leave the title room wraps below it; an amount never truncates. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        {/* No shrink: Yoga ignores the basis of a lone child that both grows and shrinks. */}
        <View className={cx("max-w-full grow", hasLargeText ? "basis-full" : titleBasis)}>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="rowTitle" tone={titleTone} numberOfLines={lineCount} className="shrink">
              {title}
            </Text>
            {titleAccessory}
          </View>
          {typeof subtitle === "string" ? (
            <Text variant="caption" tone="mutedForeground" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {value && <View className="max-w-full">{value}</View>}
      </View>
      {trailing}
      {hasChevron && (
        <View className="-mx-1">
          <Icon icon={ChevronRight} size={18} tone="mutedForeground" />
        </View>
      )}
    </>
  );

  if (!pressableProps.onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Pressable role="button" className={cx(rowClasses, "active:bg-muted")} {...pressableProps}>
      {content}
    </Pressable>
  );
}

type RowValueProps = {
  text: string;
  tone?: Tone;
  isStruckThrough?: boolean;
  /** A string is drawn as a muted caption. */
  caption?: ReactNode;
};

/** An amount and its caption, for a `ListRow`. They share a line when they wrap below the title. */
export function RowValue({ text, tone, isStruckThrough, caption }: RowValueProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const availableWidth = useWindowDimensions().width - WIDTH_BESIDE_VALUE;
  const isBelowTitle = hasLargeText || estimateTextWidth(text) * AMOUNT_FONT_SIZE > availableWidth;
  return (
    <View
      className={isBelowTitle ? "flex-row flex-wrap items-center gap-x-2" : "items-end"}
      // Too wide for the first line, so that all the wide amounts of a list wrap alike.
      style={isBelowTitle && { minWidth: availableWidth + 1 }}
    >
      <Text
        variant="amount"
        tone={tone}
        className={cx("shrink", isStruckThrough && "line-through")}
      >
        {text}
      </Text>
      {typeof caption === "string" ? (
        <Text variant="caption" tone="mutedForeground">
          {caption}
        </Text>
      ) : (
        caption
      )}
    </View>
  );
}
