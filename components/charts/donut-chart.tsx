import { type ReactNode, useEffect, useRef, useState } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/hooks/use-theme";
import { estimateTextWidth } from "@/lib/theme/estimate-text-width";
import { CHART_ANIMATION_MS } from "@/lib/theme/tokens";
import { DONUT_SIZE, findSliceAt, layOutDonut, RING_WIDTH } from "./donut-geometry";

const RADIUS = DONUT_SIZE / 2;
const RING_RADIUS = RADIUS - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const LABEL_WIDTH = 124;
const MAX_AMOUNT_FONT_SIZE = 22;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export type DonutSlice = {
  key: string;
  /** From 0 to 1. */
  share: number;
  color: string;
  title: string;
  amountText: string;
  shareText: string;
  onPress: () => void;
};

/** A ring in the card's colour that withdraws clockwise, which makes the slices sweep in. */
function SweepCover(): ReactNode {
  const { card } = usePalette();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: CHART_ANIMATION_MS }));
  }, [progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: -progress.get() * CIRCUMFERENCE,
    strokeOpacity: progress.get() < 1 ? 1 : 0,
  }));
  return (
    <AnimatedCircle
      r={RING_RADIUS}
      fill="none"
      stroke={card}
      strokeWidth={RING_WIDTH + 2}
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      transform="rotate(-90)"
      animatedProps={animatedProps}
    />
  );
}

function CenterLabel({ slice }: { slice: DonutSlice }): ReactNode {
  const { title, amountText, shareText } = slice;
  const fittingSize = LABEL_WIDTH / estimateTextWidth(amountText);
  const fontSize = Math.min(MAX_AMOUNT_FONT_SIZE, fittingSize);
  // The ring cannot grow with the text size; the list below it repeats these figures.
  const captionProps = {
    variant: "caption",
    tone: "mutedForeground",
    allowFontScaling: false,
  } as const;
  return (
    <View className="items-center" style={{ width: LABEL_WIDTH + 8 }}>
      <Text {...captionProps} numberOfLines={1} className="px-3">
        {title}
      </Text>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: 28, letterSpacing: -fontSize / 50 }}
      >
        {amountText}
      </Text>
      <Text {...captionProps}>{shareText}</Text>
    </View>
  );
}

/** The centre describes the first slice, or the one under the finger. */
export function DonutChart({ slices }: { slices: DonutSlice[] }): ReactNode {
  const [pressedKey, setPressedKey] = useState<string>();
  const touchedSliceRef = useRef<DonutSlice>(undefined);
  const arcs = layOutDonut(slices);
  const labelledSlice = slices.find(({ key }) => key === pressedKey) ?? slices[0];

  return (
    <View className="self-center" style={{ width: DONUT_SIZE, height: DONUT_SIZE }}>
      <View aria-hidden className="absolute inset-0 items-center justify-center">
        <View className="absolute inset-0">
          <Svg
            width={DONUT_SIZE}
            height={DONUT_SIZE}
            viewBox={`${-RADIUS} ${-RADIUS} ${DONUT_SIZE} ${DONUT_SIZE}`}
          >
            {arcs.map(({ slice, path }) => (
              <Path
                key={slice.key}
                d={path}
                fill={slice.color}
                opacity={pressedKey === undefined || pressedKey === slice.key ? 1 : 0.4}
              />
            ))}
            <SweepCover />
          </Svg>
        </View>
        {labelledSlice && <CenterLabel slice={labelledSlice} />}
      </View>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPressIn={({ nativeEvent }) => {
          touchedSliceRef.current = findSliceAt(arcs, nativeEvent.locationX, nativeEvent.locationY);
          setPressedKey(touchedSliceRef.current?.key);
        }}
        onPressOut={() => setPressedKey(undefined)}
        onPress={() => touchedSliceRef.current?.onPress()}
      />
      {/* A finger hits the whole ring above; a screen reader needs one element per slice. */}
      {arcs.map(({ slice, center }) => (
        <Pressable
          key={slice.key}
          role="button"
          aria-label={`${slice.title}, ${slice.amountText}, ${slice.shareText}`}
          onPress={slice.onPress}
          className="absolute -m-2 h-4 w-4"
          style={{ left: center.x, top: center.y }}
        />
      ))}
    </View>
  );
}
