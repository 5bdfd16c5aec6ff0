import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

const RING_SEGMENTS = [
  {
    opacity: 1,
    path: "M186.9,-169.7A18,18,0,0,1,213.8,-168.1A272,272,0,0,1,-168.1,213.8A18,18,0,0,1,-169.7,186.9L-128.3,145.6A18,18,0,0,1,-105,143.7A178,178,0,0,0,143.7,-105A18,18,0,0,1,145.6,-128.3Z",
  },
  {
    opacity: 0.78,
    path: "M-186.9,169.7A18,18,0,0,1,-213.8,168.1A272,272,0,0,1,-230.2,-144.8A18,18,0,0,1,-203.7,-149.2L-158.2,-112.4A18,18,0,0,1,-153.9,-89.4A178,178,0,0,0,-143.7,105A18,18,0,0,1,-145.6,128.3Z",
  },
  {
    opacity: 0.56,
    path: "M-188.3,-168.2A18,18,0,0,1,-189.5,-195.1A272,272,0,0,1,-18.1,-271.4A18,18,0,0,1,1,-252.5L-2,-194A18,18,0,0,1,-18.2,-177.1A178,178,0,0,0,-119.4,-132A18,18,0,0,1,-142.8,-131.3Z",
  },
  {
    opacity: 0.36,
    path: "M25.4,-251.2A18,18,0,0,1,46.4,-268A272,272,0,0,1,168.1,-213.8A18,18,0,0,1,169.7,-186.9L128.3,-145.6A18,18,0,0,1,105,-143.7A178,178,0,0,0,36.6,-174.2A18,18,0,0,1,22.3,-192.8Z",
  },
];

/** The mark of assets/images/logo.svg. */
export function LogoMark({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-280 -280 620 620" fill={color} aria-hidden>
      {RING_SEGMENTS.map(({ opacity, path }) => (
        <Path key={opacity} d={path} opacity={opacity} />
      ))}
      <Path d="M250 -48H402a48 48 0 0 1 0 96H250Z" transform="rotate(45)" />
      <Rect x={-97} y={4} width={50} height={80} rx={16} />
      <Rect x={-25} y={-42} width={50} height={126} rx={16} />
      <Rect x={47} y={-88} width={50} height={172} rx={16} />
    </Svg>
  );
}
