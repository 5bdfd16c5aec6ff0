import { arc, pie } from "d3-shape";

export const DONUT_SIZE = 184;
export const RING_WIDTH = 22;

const OUTER_RADIUS = DONUT_SIZE / 2;
const INNER_RADIUS = OUTER_RADIUS - RING_WIDTH;
/** A smaller slice is drawn at this share, so that it stays visible and can be tapped. */
const MIN_DRAWN_SHARE = 0.035;
/** How far inside the ring a touch still counts, in points. */
const TOUCH_TOLERANCE = 12;

export type DonutArc<Slice> = {
  slice: Slice;
  /** An SVG path around the origin. */
  path: string;
  /** The middle of the slice, from the chart's top-left corner. */
  center: { x: number; y: number };
  endAngle: number;
};

export function layOutDonut<Slice extends { share: number }>(slices: Slice[]): DonutArc<Slice>[] {
  const createPath = arc().cornerRadius(5).padAngle(0.035);
  const layOut = pie<Slice>()
    .sort(null)
    .value(({ share }) => Math.max(share, MIN_DRAWN_SHARE));
  return layOut(slices).map(({ data, startAngle, endAngle }) => {
    const shape = { startAngle, endAngle, innerRadius: INNER_RADIUS, outerRadius: OUTER_RADIUS };
    const [x, y] = createPath.centroid(shape);
    const center = { x: x + OUTER_RADIUS, y: y + OUTER_RADIUS };
    return { slice: data, path: createPath(shape) ?? "", center, endAngle };
  });
}

/** Returns the slice at a point measured from the chart's top-left corner. */
export function findSliceAt<Slice>(
  arcs: DonutArc<Slice>[],
  x: number,
  y: number,
): Slice | undefined {
  const offsetX = x - OUTER_RADIUS;
  const offsetY = y - OUTER_RADIUS;
  // The middle describes the first slice, so a touch there chooses it.
  if (Math.hypot(offsetX, offsetY) < INNER_RADIUS - TOUCH_TOLERANCE) return arcs[0]?.slice;
  // d3 measures angles clockwise from 12 o'clock.
  const angle = (Math.atan2(offsetX, -offsetY) + 2 * Math.PI) % (2 * Math.PI);
  return arcs.find(({ endAngle }) => angle <= endAngle)?.slice;
}
