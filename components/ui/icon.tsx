import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { usePalette } from "@/hooks/use-theme";
import type { ColorName } from "@/lib/theme/tokens";

type IconProps = { icon: LucideIcon; size?: number; tone?: ColorName };

/** A decorative icon; the control around it carries the label. */
export function Icon({ icon: Glyph, size = 20, tone = "foreground" }: IconProps): ReactNode {
  const palette = usePalette();
  return <Glyph size={size} color={palette[tone]} aria-hidden />;
}
