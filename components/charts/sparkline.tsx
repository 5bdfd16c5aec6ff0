import { scaleLinear } from "d3-scale";
import { curveMonotoneX, line } from "d3-shape";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

const WIDTH = 48;
const HEIGHT = 22;
const STROKE_WIDTH = 2;

/** A small trend line. Its scale starts at zero, so that a small change looks small. */
export function Sparkline({ values, color }: { values: number[]; color: string }): ReactNode {
  if (values.length < 2) return null;
  const isFlat = values.every((value) => value === values[0]);
  const getX = scaleLinear([0, values.length - 1], [STROKE_WIDTH, WIDTH - STROKE_WIDTH]);
  const getY = scaleLinear([0, Math.max(...values)], [HEIGHT - STROKE_WIDTH, STROKE_WIDTH]);
  const createPath = line<number>(
    (_, index) => getX(index),
    (value) => (isFlat ? HEIGHT / 2 : getY(value)),
  ).curve(curveMonotoneX);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={createPath(values) ?? ""}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
