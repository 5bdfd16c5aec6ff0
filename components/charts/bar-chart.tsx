import { scaleLinear } from "d3-scale";
import { type ReactNode, useEffect } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Line, Rect } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/haptics";
import { CHART_ANIMATION_MS } from "@/lib/theme/tokens";

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.66;
/** With few bars, each stays as narrow as one of this many. */
const MIN_COLUMN_COUNT = 6;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

type Bar = {
  key: string;
  value: number;
  /** One or two characters below the bar. */
  label: string;
  accessibilityLabel: string;
  isHighlighted: boolean;
};

/** The shortest name of a month can be a number and a unit ("12月"), too wide for one column. */
function removeUnitSuffix(label: string): string {
  return /^\d+/.exec(label)?.[0] ?? label;
}

type BarShapeProps = { x: string; width: string; height: number; color: string };

function BarShape({ x, width, height, color }: BarShapeProps): ReactNode {
  const animatedHeight = useSharedValue(MIN_BAR_HEIGHT);
  useEffect(() => {
    // withTiming jumps to the end under Reduce Motion.
    animatedHeight.set(withTiming(height, { duration: CHART_ANIMATION_MS }));
  }, [animatedHeight, height]);
  const animatedProps = useAnimatedProps(() => ({
    y: PLOT_HEIGHT - animatedHeight.get(),
    height: animatedHeight.get(),
  }));
  return <AnimatedRect x={x} width={width} rx={5} fill={color} animatedProps={animatedProps} />;
}

type BarChartProps = {
  bars: readonly Bar[];
  /** The colour of highlighted bars; the primary colour by default. */
  color?: string;
  /** Drawn as a dotted line, such as the average. */
  referenceValue?: number | null;
  onSelect?: (key: string) => void;
  /** A radio bar becomes the selected one; a button bar opens another screen. */
  selectionRole?: "radio" | "button";
};

export function BarChart(props: BarChartProps): ReactNode {
  const { bars, color, referenceValue, onSelect, selectionRole = "radio" } = props;
  const role = onSelect ? selectionRole : "img";
  const palette = usePalette();
  const maxValue = Math.max(1, referenceValue ?? 0, ...bars.map(({ value }) => value));
  const getHeight = scaleLinear([0, maxValue], [0, PLOT_HEIGHT - 1]);
  const columnPercent = 100 / bars.length;
  const barPercent = (100 / Math.max(bars.length, MIN_COLUMN_COUNT)) * BAR_WIDTH_RATIO;
  const referenceY = referenceValue ? PLOT_HEIGHT - getHeight(referenceValue) : null;

  return (
    <View className="mt-4">
      <View aria-hidden className="absolute inset-x-0 top-0">
        <Svg width="100%" height={PLOT_HEIGHT}>
          {bars.map(({ key, value, isHighlighted }, index) => (
            <BarShape
              key={key}
              x={`${columnPercent * (index + 0.5) - barPercent / 2}%`}
              width={`${barPercent}%`}
              height={Math.max(MIN_BAR_HEIGHT, getHeight(value))}
              color={isHighlighted ? (color ?? palette.primary) : palette.chartInactive}
            />
          ))}
          {referenceY !== null && (
            <Line
              x1="0%"
              x2="100%"
              y1={referenceY}
              y2={referenceY}
              stroke={palette.mutedForeground}
              strokeDasharray="2 4"
            />
          )}
        </Svg>
      </View>
      <View className="flex-row">
        {bars.map((bar) => (
          <Pressable
            key={bar.key}
            role={role}
            aria-label={bar.accessibilityLabel}
            aria-checked={role === "radio" ? bar.isHighlighted : undefined}
            tabIndex={onSelect ? 0 : -1}
            onPress={
              onSelect &&
              (() => {
                playSelectionHaptic();
                onSelect(bar.key);
              })
            }
            className="flex-1 items-center rounded-md active:bg-foreground/5"
            style={{ paddingTop: PLOT_HEIGHT + 8 }}
          >
            <Text
              variant="micro"
              tone={bar.isHighlighted ? "foreground" : "mutedForeground"}
              allowFontScaling={false}
              numberOfLines={1}
              ellipsizeMode="clip"
            >
              {removeUnitSuffix(bar.label)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
