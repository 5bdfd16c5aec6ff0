import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";

/**
 * The subtitle of a `ListRow` as several lines, which wrap so that no figure is cut off. Each is
 * its own paragraph, because a right-to-left name would reorder the text that follows it.
 */
export function RowDetails({ lines }: { lines: string[] }): ReactNode {
  return lines.map((line) => (
    <Text key={line} variant="caption" tone="mutedForeground" className="text-left">
      {line}
    </Text>
  ));
}
