import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/theme/tokens";

const TILE_SIZES = { small: 32, medium: 40, large: 56 } as const;
const TINT_OPACITY = 0.15;

export type TileSize = keyof typeof TILE_SIZES;

type IconTileProps = {
  icon: LucideIcon;
  /** A #RRGGBB colour; the accent colour by default. */
  color?: string;
  size?: TileSize;
};

export function IconTile({ icon: Glyph, color, size = "medium" }: IconTileProps): ReactNode {
  const palette = usePalette();
  const tileColor = color ?? palette.accent;
  const sideLength = TILE_SIZES[size];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: sideLength,
        height: sideLength,
        borderRadius: sideLength * 0.3,
        backgroundColor: applyOpacity(tileColor, TINT_OPACITY),
      }}
    >
      <Glyph size={sideLength / 2} color={tileColor} aria-hidden />
    </View>
  );
}
