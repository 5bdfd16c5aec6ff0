import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";

/** The subtitle of a `ListRow` as several lines. Each wraps, so no figure is cut off. */
export function RowDetails({ lines }: { lines: string[] }): ReactNode {
  return (
    <Text variant="caption" tone="mutedForeground">
      {lines.join("\n")}
    </Text>
  );
}
