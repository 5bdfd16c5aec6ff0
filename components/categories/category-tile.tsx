import type { ReactNode } from "react";
import { IconTile, type TileSize } from "@/components/ui/icon-tile";
import { usePalette } from "@/hooks/use-theme";
import type { Category } from "@/lib/db/schema/categories";
import { getCategoryIcon } from "./category-icons";

type CategoryTileProps = {
  /** Undefined draws a neutral tile, for the moment before the categories have loaded. */
  category: Pick<Category, "color" | "icon"> | undefined;
  size?: TileSize;
};

export function CategoryTile({ category, size }: CategoryTileProps): ReactNode {
  const palette = usePalette();
  const color = category?.color ?? palette.mutedForeground;
  return <IconTile icon={getCategoryIcon(category?.icon)} color={color} size={size} />;
}
