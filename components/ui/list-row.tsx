import { cx } from "class-variance-authority";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { useHasLargeText } from "@/hooks/use-theme";
import { Icon } from "./icon";
import { Text, type Tone } from "./text";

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
  const lineCount = isMultiline || hasLargeText ? undefined : 1;
  const titleBasis = hasWideTitle ? "basis-28" : "basis-20";
  const rowClasses = cx("min-h-[52px] flex-row items-center gap-3 px-4 py-3", className);

  const content = (
    <>
      {leading}
      {/* A value too wide to leave the title room wraps below it; an amount never truncates. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className={cx("shrink grow", hasLargeText ? "basis-full" : titleBasis)}>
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
        {value && (
          <View
            className={cx("max-w-full", hasLargeText ? "items-start pt-1" : "ml-auto items-end")}
          >
            {value}
          </View>
        )}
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
  /** A string is drawn as a muted caption. */
  caption?: ReactNode;
};

/** An amount with an optional caption below it, for the `value` of a `ListRow`. */
export function RowValue({ text, tone, caption }: RowValueProps): ReactNode {
  return (
    <>
      <Text variant="amount" tone={tone}>
        {text}
      </Text>
      {typeof caption === "string" ? (
        <Text variant="caption" tone="mutedForeground">
          {caption}
        </Text>
      ) : (
        caption
      )}
    </>
  );
}
